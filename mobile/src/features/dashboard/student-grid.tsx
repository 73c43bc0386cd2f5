import type { Student } from '@classroom/domain/snapshot';
import { type ReactNode, type Ref, useImperativeHandle, useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { XStack } from 'tamagui';

import { MAX_FONT_SCALE } from '../../ui/text';
import { computeGridLayout } from './compute-grid-layout';
import { HALO_WIDTH, StudentCard } from './student-card';

export interface StudentGridHandle {
  scrollToCard: (cardIndex: number) => void;
}

interface StudentGridProps {
  students: Student[];
  /** They scroll with the cards, which get the remaining height. */
  banners: ReactNode;
  ref: Ref<StudentGridHandle>;
}

export function StudentGrid({ students, banners, ref }: StudentGridProps): ReactNode {
  const windowDimensions = useWindowDimensions();
  const scrollViewRef = useRef<ScrollView>(null);
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const [bannerHeight, setBannerHeight] = useState(0);
  const { width, height } = viewport.width > 0 ? viewport : windowDimensions;
  const layout = computeGridLayout({
    width: width - 2 * HALO_WIDTH,
    height: height - 2 * HALO_WIDTH,
    bannerHeight,
    cardCount: students.length,
    fontScale: Math.min(Math.max(windowDimensions.fontScale, 1), MAX_FONT_SCALE),
  });
  const { columnCount, cardWidth, cardHeight, gap } = layout;

  useImperativeHandle(ref, () => ({
    scrollToCard: (cardIndex) => {
      const rowIndex = Math.floor(cardIndex / columnCount);
      scrollViewRef.current?.scrollTo({ y: bannerHeight + rowIndex * (cardHeight + gap) });
    },
  }));

  return (
    <ScrollView
      ref={scrollViewRef}
      testID="student-grid"
      onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
      style={{ marginHorizontal: -HALO_WIDTH }}
      contentContainerStyle={{ padding: HALO_WIDTH }}
    >
      <View onLayout={({ nativeEvent }) => setBannerHeight(nativeEvent.layout.height)}>
        {banners}
      </View>
      <XStack
        flexWrap="wrap"
        alignSelf="center"
        gap={gap}
        // The extra point keeps rounding to device pixels from wrapping the last column.
        width={Math.min(columnCount, students.length) * (cardWidth + gap) - gap + 1}
      >
        {students.map((student) => (
          <StudentCard key={student.id} student={student} layout={layout} />
        ))}
      </XStack>
    </ScrollView>
  );
}

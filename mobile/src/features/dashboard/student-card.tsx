import type { Student } from '@classroom/domain/snapshot';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import Animated from 'react-native-reanimated';

import { formatSpokenDuration } from '../../ui/format-time';
import { Pulse } from '../../ui/pulse';
import { usePalette } from '../../ui/theme/use-palette';
import { Touchable } from '../../ui/touchable';
import { CONNECTION_LABELS } from '../watch-status/connection-labels';
import { CardFooter } from './card-footer';
import { CardHeader } from './card-header';
import { CardStateLabel } from './card-state-label';
import { getDisplayState } from '../watch-status/card-status';
import type { GridLayout } from './compute-grid-layout';
import { useCardData } from './use-card-data';
import { useStateAppearance } from '../watch-status/use-state-appearance';

export const HALO_WIDTH = 6;
const COLOR_TRANSITION_MS = 250;

interface StudentCardProps {
  student: Student;
  layout: GridLayout;
}

export function StudentCard({ student, layout }: StudentCardProps): ReactNode {
  const { id, displayName, watchId } = student;
  const { cardWidth, cardHeight, metrics } = layout;
  const palette = usePalette();
  const { isPrivacyModeEnabled, stateColors } = useStateAppearance();
  const cardData = useCardData(student);
  const { status, statusLabel, connection, fidgetMs } = cardData;
  const displayState = getDisplayState(status);
  const { fill, text } = stateColors[displayState];
  const contentProps = { student, cardData, layout, color: text };

  const spokenParts = [displayName, statusLabel.toLowerCase()];
  if (fidgetMs !== null && !isPrivacyModeEnabled) spokenParts.push(formatSpokenDuration(fidgetMs));
  if (connection === 'connected' || connection === 'lost') {
    spokenParts.push(CONNECTION_LABELS[connection].toLowerCase());
  }

  return (
    <Touchable
      aria-label={spokenParts.join(', ')}
      onPress={() => router.navigate(watchId ? `/watches/${watchId}` : `/students/${id}`)}
      style={{ width: cardWidth, minHeight: cardHeight }}
    >
      {status === 'high' && !isPrivacyModeEnabled ? (
        <Pulse
          style={{
            inset: -HALO_WIDTH,
            borderRadius: metrics.radius + HALO_WIDTH,
            backgroundColor: palette.high,
          }}
        />
      ) : null}
      <Animated.View
        testID="card-surface"
        style={{
          flexGrow: 1,
          justifyContent: 'space-between',
          padding: metrics.padding - 1,
          borderRadius: metrics.radius,
          borderWidth: 1,
          borderStyle: 'dashed',
          borderColor: displayState === 'noData' ? palette.border : 'transparent',
          backgroundColor: palette[fill],
          transitionProperty: 'backgroundColor',
          transitionDuration: COLOR_TRANSITION_MS,
          transitionTimingFunction: 'ease-out',
        }}
      >
        <CardHeader {...contentProps} />
        <CardStateLabel {...contentProps} />
        {isPrivacyModeEnabled ? null : <CardFooter {...contentProps} />}
      </Animated.View>
    </Touchable>
  );
}

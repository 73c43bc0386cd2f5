import type { Class } from '@classroom/domain/snapshot';
import { Stack } from 'expo-router';
import { type ReactNode, useRef } from 'react';
import { YStack } from 'tamagui';

import { useClassConnections } from '../../services/use-class-connections';
import { useClassStudents } from '../../services/use-class-students';
import { MAX_HEADER_FONT_SCALE } from '../../ui/header-button';
import { Screen } from '../../ui/screen';
import { ScreenCaption } from '../../ui/screen-caption';
import { useScreenPadding } from '../../ui/use-screen-padding';
import { MissingRowScreen } from '../navigation/missing-row-screen';
import { useRouteClass } from '../navigation/use-route-rows';
import { EmptyRoster } from '../roster/empty-roster';
import { MEDICAL_NOTICE } from '../settings/notices';
import { OfflineBanner } from '../sync/offline-banner';
import { DashboardBanners } from './dashboard-banners';
import { DashboardHeader } from './dashboard-header';
import { StudentGrid, type StudentGridHandle } from './student-grid';

export function DashboardScreen(): ReactNode {
  const classRow = useRouteClass();
  if (classRow) return <Dashboard classRow={classRow} />;

  return (
    <>
      <Stack.Screen options={{ headerShown: true }} />
      <MissingRowScreen rowKind="class" />
    </>
  );
}

function Dashboard({ classRow }: { classRow: Class }): ReactNode {
  const students = useClassStudents(classRow.id);
  const padding = useScreenPadding();
  const gridRef = useRef<StudentGridHandle>(null);
  useClassConnections({ classId: classRow.id, isDashboard: true });

  const header = (
    <DashboardHeader
      classRow={classRow}
      students={students}
      onRevealCard={(cardIndex) => gridRef.current?.scrollToCard(cardIndex)}
    />
  );
  const notice = (
    <ScreenCaption maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>{MEDICAL_NOTICE}</ScreenCaption>
  );

  if (students.length === 0) {
    return (
      <Screen footer={notice}>
        {header}
        <OfflineBanner />
        <EmptyRoster classId={classRow.id} />
      </Screen>
    );
  }

  return (
    <YStack flex={1} gap={2} {...padding.horizontal} paddingBottom={padding.bottom - 4}>
      {header}
      <StudentGrid
        ref={gridRef}
        students={students}
        banners={<DashboardBanners classId={classRow.id} students={students} />}
      />
      {notice}
    </YStack>
  );
}

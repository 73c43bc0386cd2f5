import type { Class } from '@classroom/domain/snapshot';
import { router } from 'expo-router';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { XStack, YStack } from 'tamagui';

import { useClassConnections } from '../../services/use-class-connections';
import { useClassStudents } from '../../services/use-class-students';
import { Button } from '../../ui/button';
import { formatCount } from '../../ui/format-count';
import { PageHeading } from '../../ui/page-heading';
import { Screen } from '../../ui/screen';
import { ScreenFooter } from '../../ui/screen-footer';
import { useIsNarrowWindow } from '../../ui/window-size-hooks';
import { MissingRowScreen } from '../navigation/missing-row-screen';
import { useRouteClass } from '../navigation/use-route-rows';
import { BluetoothBanner } from '../watch-status/bluetooth-banner';
import { OfflineBanner } from '../sync/offline-banner';
import { MissingWatchesBanner } from '../watches/missing-watches-banner';
import { EmptyRoster } from './empty-roster';
import { InitialsHint } from './initials-hint';
import { StudentList } from './student-list';

export function RosterScreen(): ReactNode {
  const classRow = useRouteClass();
  return classRow ? <Roster classRow={classRow} /> : <MissingRowScreen rowKind="class" />;
}

function Roster({ classRow: { id: classId, name } }: { classRow: Class }): ReactNode {
  const students = useClassStudents(classId);
  const isNarrow = useIsNarrowWindow();
  const watchCount = students.filter(({ watchId }) => watchId !== null).length;
  useClassConnections({ classId });

  const header = (
    <YStack gap={12} paddingBottom={12}>
      <PageHeading
        title={name}
        subtitle={`${formatCount(students.length, 'student')} · ${formatCount(watchCount, 'watch')}`}
      />
      <OfflineBanner />
      {watchCount > 0 ? <BluetoothBanner /> : null}
      <InitialsHint />
      <MissingWatchesBanner classId={classId} />
    </YStack>
  );
  const pairButton = (
    <Button
      label="Pair watches"
      icon={isNarrow ? undefined : Bluetooth}
      variant="secondary"
      onPress={() => router.navigate(`/pairing?classId=${classId}`)}
      style={{ flexGrow: 1 }}
    />
  );

  if (students.length === 0) {
    return (
      <Screen>
        {header}
        <EmptyRoster classId={classId}>{pairButton}</EmptyRoster>
      </Screen>
    );
  }

  return (
    <>
      <StudentList students={students} header={header} />
      <ScreenFooter>
        <XStack flexWrap="wrap" gap={8}>
          {pairButton}
          <Button
            label="Add student"
            icon={isNarrow ? undefined : Plus}
            onPress={() => router.navigate(`/classes/${classId}/add-students`)}
            style={{ flexGrow: 1 }}
          />
        </XStack>
      </ScreenFooter>
    </>
  );
}

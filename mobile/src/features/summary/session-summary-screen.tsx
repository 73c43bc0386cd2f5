import type { Class } from '@classroom/domain/snapshot';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { XStack } from 'tamagui';

import { ListGroup } from '../../ui/list-group';
import { PageHeading } from '../../ui/page-heading';
import { Screen } from '../../ui/screen';
import { ScreenCaption } from '../../ui/screen-caption';
import { Text } from '../../ui/text';
import { DISPLAY_STATES, SHORT_STATE_LABELS } from '../watch-status/use-state-appearance';
import { MissingRowScreen } from '../navigation/missing-row-screen';
import { ModalHeader } from '../navigation/modal-header';
import { useRouteClass } from '../navigation/use-route-rows';
import { NoSummaryScreen } from './no-summary-screen';
import { StudentSummaryRow } from './student-summary-row';
import { LegendMark } from './timeline';
import { useSessionSummary } from './use-session-summary';

export function SessionSummaryScreen(): ReactNode {
  const classRow = useRouteClass();
  return classRow ? <ClassSummary classRow={classRow} /> : <MissingRowScreen rowKind="class" />;
}

function ClassSummary({ classRow }: { classRow: Class }): ReactNode {
  const summary = useSessionSummary(classRow.id);
  if (!summary) return <NoSummaryScreen />;

  return (
    <Screen>
      <ModalHeader action={{ label: 'Done', onPress: () => router.back() }} />
      <PageHeading title={classRow.name} subtitle={summary.periodLabel} />
      <XStack flexWrap="wrap" columnGap={16} paddingHorizontal={4} aria-hidden>
        {DISPLAY_STATES.map((state) => (
          <XStack key={state} alignItems="center" gap={6}>
            <LegendMark state={state} />
            <Text variant="footnote" color="$muted">
              {SHORT_STATE_LABELS[state]}
            </Text>
          </XStack>
        ))}
      </XStack>
      <ListGroup>
        {summary.students.map((studentSummary) => (
          <StudentSummaryRow key={studentSummary.student.id} summary={studentSummary} />
        ))}
      </ListGroup>
      <ScreenCaption>
        Never uploaded. Kept until you start a new session or close the app.
      </ScreenCaption>
    </Screen>
  );
}

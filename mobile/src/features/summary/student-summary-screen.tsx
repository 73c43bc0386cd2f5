import type { Student } from '@classroom/domain/snapshot';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { YStack } from 'tamagui';

import type { StudentSummary } from '../../activity/build-session-summary';
import { formatTimer } from '../../ui/format-time';
import { ListGroup } from '../../ui/list-group';
import { PageHeading } from '../../ui/page-heading';
import { Screen } from '../../ui/screen';
import { ScreenCaption } from '../../ui/screen-caption';
import { TABULAR_FIGURES, Text } from '../../ui/text';
import { ValueRow } from '../../ui/value-row';
import {
  DISPLAY_STATES,
  SHORT_STATE_LABELS,
  useStateAppearance,
} from '../watch-status/use-state-appearance';
import { MissingRowScreen } from '../navigation/missing-row-screen';
import { ModalHeader } from '../navigation/modal-header';
import { useRouteStudent } from '../navigation/use-route-rows';
import { MEDICAL_NOTICE } from '../settings/notices';
import { formatFidgetShare } from './format-fidget-share';
import { NoSummaryScreen } from './no-summary-screen';
import { roundStateDurations } from './round-state-durations';
import { LegendMark, Timeline } from './timeline';
import { useSessionSummary } from './use-session-summary';

/** One student's part of the summary, with nothing about any other student. */
export function StudentSummaryScreen(): ReactNode {
  const student = useRouteStudent();
  return student ? (
    <StudentSummaryPage student={student} />
  ) : (
    <MissingRowScreen rowKind="student" />
  );
}

function StudentSummaryPage({ student }: { student: Student }): ReactNode {
  const { isPrivacyModeEnabled } = useStateAppearance();
  const sessionSummary = useSessionSummary(student.classId);
  const summary = sessionSummary?.students.find((entry) => entry.student.id === student.id);
  if (!sessionSummary || !summary) return <NoSummaryScreen />;

  return (
    <Screen>
      <ModalHeader action={{ label: 'Done', onPress: () => router.back() }} />
      <PageHeading title={student.displayName} subtitle={sessionSummary.periodLabel} />
      <YStack gap={12} padding={16} borderRadius="$card" backgroundColor="$surface">
        <YStack>
          <Text variant="label" color="$muted">
            {isPrivacyModeEnabled ? 'Movement time' : 'Fidgeting time'}
          </Text>
          <Text variant="largeTitle" style={TABULAR_FIGURES}>
            {summary.hasReadings ? formatTimer(summary.fidgetMs) : 'No data'}
          </Text>
          <Text color="$muted">
            {summary.hasReadings
              ? `${formatFidgetShare(summary)} observed`
              : 'No readings arrived during this session.'}
          </Text>
        </YStack>
        <Timeline segments={summary.timeline} height={44} />
      </YStack>
      {summary.hasReadings ? <SummaryBreakdown summary={summary} /> : null}
      <ScreenCaption>{MEDICAL_NOTICE}</ScreenCaption>
    </Screen>
  );
}

function SummaryBreakdown({ summary }: { summary: StudentSummary }): ReactNode {
  const durationsMs = roundStateDurations(summary);

  return (
    <>
      <ListGroup>
        {DISPLAY_STATES.map((state) => (
          <ValueRow
            key={state}
            labelAccessory={<LegendMark state={state} />}
            label={SHORT_STATE_LABELS[state]}
            value={formatTimer(durationsMs[state])}
          />
        ))}
      </ListGroup>
      <ListGroup>
        <ValueRow label="High episodes" value={summary.highEpisodeCount} />
        {summary.highEpisodeCount > 0 ? (
          <ValueRow label="Longest episode" value={formatTimer(summary.longestHighEpisodeMs)} />
        ) : null}
      </ListGroup>
    </>
  );
}

import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { XStack } from 'tamagui';

import type { StudentSummary } from '../../activity/build-session-summary';
import { usePreference } from '../../services/app-context';
import { formatSpokenDuration, formatTimer } from '../../ui/format-time';
import { Icon } from '../../ui/icon';
import { TABULAR_FIGURES, Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { formatFidgetShare } from './format-fidget-share';
import { Timeline } from './timeline';

export function StudentSummaryRow({ summary }: { summary: StudentSummary }): ReactNode {
  const { student, hasReadings, fidgetMs, timeline } = summary;
  const isPrivacyModeEnabled = usePreference('isPrivacyModeEnabled');
  const isTotalVisible = hasReadings && !isPrivacyModeEnabled;

  const spokenParts = [student.displayName];
  if (isTotalVisible) spokenParts.push(formatSpokenDuration(fidgetMs), formatFidgetShare(summary));
  if (!hasReadings) spokenParts.push('no data');

  return (
    <Touchable
      aria-label={spokenParts.join(', ')}
      onPress={() => router.navigate(`/classes/${student.classId}/summary/${student.id}`)}
      style={{ paddingHorizontal: 16, paddingTop: 10, paddingBottom: 12, gap: 4 }}
    >
      <XStack flexWrap="wrap" alignItems="center" columnGap={8}>
        <Text variant="strong">{student.displayName}</Text>
        <XStack alignItems="center" gap={8} flexShrink={1} marginLeft="auto" marginRight={-4}>
          {isTotalVisible ? (
            <>
              <Text variant="footnote" color="$muted">
                {formatFidgetShare(summary)}
              </Text>
              <Text variant="strong" flexShrink={0} style={TABULAR_FIGURES}>
                {formatTimer(fidgetMs)}
              </Text>
            </>
          ) : null}
          {hasReadings ? null : <Text color="$muted">No data</Text>}
          <Icon icon={ChevronRight} color="muted" size={16} />
        </XStack>
      </XStack>
      <Timeline segments={timeline} height={24} />
    </Touchable>
  );
}

import type { ReactNode } from 'react';
import { YStack } from 'tamagui';

import { useRoster } from '../../services/account-context';
import { CheckboxMark } from '../../ui/checkbox-mark';
import { ListRow } from '../../ui/list-row';
import { RowText } from '../../ui/row-text';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { formatStudentWithClass } from './format-student-with-class';
import type { WatchProposal } from './propose-watch-assignments';

interface ProposalRowProps {
  proposal: WatchProposal;
  isIncluded: boolean;
  onToggle: () => void;
}

export function ProposalRow({ proposal, isIncluded, onToggle }: ProposalRowProps): ReactNode {
  const { student, watch, previousStudent } = proposal;
  const source = useRoster(({ snapshot }) =>
    previousStudent ? `From ${formatStudentWithClass(snapshot, previousStudent)}` : 'Spare watch',
  );

  return (
    <Touchable role="checkbox" aria-checked={isIncluded} onPress={onToggle}>
      <ListRow minHeight={64}>
        <CheckboxMark isChecked={isIncluded} />
        <RowText title={student.displayName} subtitle={isIncluded ? source : 'Left out'} />
        <YStack
          alignItems="center"
          maxWidth="45%"
          paddingHorizontal={12}
          paddingVertical={4}
          borderRadius="$field"
          backgroundColor={isIncluded ? '$accentTint' : '$noData'}
        >
          <Text variant="strong" color={isIncluded ? '$accent' : '$muted'} textAlign="center">
            {watch.label ?? 'Watch'}
          </Text>
          <Text variant="caption" color="$muted">
            {watch.shortId}
          </Text>
        </YStack>
      </ListRow>
    </Touchable>
  );
}

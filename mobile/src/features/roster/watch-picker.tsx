import type { Student, Watch } from '@classroom/domain/snapshot';
import { findStudentByWatchId } from '@classroom/domain/snapshot-queries';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import WatchIcon from 'lucide-react-native/icons/watch';
import type { ReactNode } from 'react';

import { useSnapshot } from '../../services/account-context';
import { useServices } from '../../services/app-context';
import { ListGroup } from '../../ui/list-group';
import { RadioRow } from '../../ui/radio-row';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { createWatchMoveConfirmation } from '../watches/create-watch-move-confirmation';
import { formatStudentWithClass } from '../watches/format-student-with-class';
import { formatWatchName, sortWatches } from '../watches/watch-labels';

interface WatchOption {
  watch: Watch;
  /** The student, other than the one being edited, who has `watch`. */
  otherStudent: Student | undefined;
}

interface WatchPickerProps {
  /** Undefined for a new student. */
  studentId?: string;
  selectedWatchId: string | null;
  onSelect: (watchId: string | null) => void;
}

/** Lists the free watches, then "None", then the watches that other students have. */
export function WatchPicker({ studentId, selectedWatchId, onSelect }: WatchPickerProps): ReactNode {
  const { requestConfirmation } = useServices();
  const snapshot = useSnapshot();
  const options = sortWatches(snapshot.watches).map((watch): WatchOption => {
    const student = findStudentByWatchId(snapshot, watch.id);
    return { watch, otherStudent: student?.id === studentId ? undefined : student };
  });

  async function handleSelect({ watch, otherStudent }: WatchOption): Promise<void> {
    if (watch.id === selectedWatchId) return;
    if (otherStudent && !(await requestConfirmation(createWatchMoveConfirmation(otherStudent))))
      return;
    onSelect(watch.id);
  }

  function renderOption({ watch, otherStudent }: WatchOption): ReactNode {
    return (
      <RadioRow
        key={watch.id}
        icon={WatchIcon}
        title={formatWatchName(watch)}
        subtitle={
          otherStudent ? `With ${formatStudentWithClass(snapshot, otherStudent)}` : undefined
        }
        isSelected={watch.id === selectedWatchId}
        onSelect={() => void handleSelect({ watch, otherStudent })}
      />
    );
  }

  return (
    <Section title="Watch">
      <ListGroup role="radiogroup" aria-label="Watch">
        {options.filter(({ otherStudent }) => !otherStudent).map(renderOption)}
        <RadioRow
          icon={CircleSlash}
          title="None"
          isSelected={selectedWatchId === null}
          onSelect={() => onSelect(null)}
        />
        {options.filter(({ otherStudent }) => otherStudent).map(renderOption)}
      </ListGroup>
      {options.length === 0 ? (
        <Text variant="footnote" color="$muted" paddingHorizontal={4}>
          No paired watches yet. You can pair them later, from the roster.
        </Text>
      ) : null}
    </Section>
  );
}

import type { Student } from '@classroom/domain/snapshot';
import { findWatch, listClassStudents } from '@classroom/domain/snapshot-queries';
import { router } from 'expo-router';
import User from 'lucide-react-native/icons/user';
import { type ReactNode, useDeferredValue } from 'react';

import { useSnapshot } from '../../services/account-context';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { IconIllustration } from '../../ui/icon-illustration';
import { ListGroup } from '../../ui/list-group';
import { RadioRow } from '../../ui/radio-row';
import { Section } from '../../ui/section';
import { sortClasses } from '../classes/sort-classes';
import { EmptyRoster } from '../roster/empty-roster';
import { formatWatchName } from './watch-labels';

// The other classes render right after the first paint.
const INITIAL_SECTION_COUNT = 2;

interface StudentPickerProps {
  /** Undefined lists the students of every class. */
  classId: string | undefined;
  selectedStudentId: string | undefined;
  onSelect: (student: Student) => void;
}

export function StudentPicker({
  classId,
  selectedStudentId,
  onSelect,
}: StudentPickerProps): ReactNode {
  const snapshot = useSnapshot();
  const sectionLimit = useDeferredValue(Infinity, INITIAL_SECTION_COUNT);
  const sections = sortClasses(snapshot.classes)
    .filter(({ id }) => classId === undefined || id === classId)
    .map(({ id, name }) => ({ id, name, students: listClassStudents(snapshot, id) }))
    .filter(({ students }) => students.length > 0);

  if (sections.length === 0) {
    if (classId) return <EmptyRoster classId={classId} />;
    return (
      <EmptyState
        illustration={<IconIllustration icon={User} />}
        title="No students yet"
        message="Add a class with students, then hand out this watch from its roster."
      >
        <Button label="Back to classes" onPress={() => router.dismissTo('/')} />
      </EmptyState>
    );
  }

  return sections.slice(0, sectionLimit).map(({ id, name, students }) => (
    <Section key={id} title={name}>
      <ListGroup role="radiogroup" aria-label={name}>
        {students.map((student) => {
          const watch = findWatch(snapshot, student.watchId);
          return (
            <RadioRow
              key={student.id}
              icon={User}
              title={student.displayName}
              subtitle={watch ? `Has ${formatWatchName(watch)}` : undefined}
              isSelected={student.id === selectedStudentId}
              onSelect={() => onSelect(student)}
            />
          );
        })}
      </ListGroup>
    </Section>
  ));
}

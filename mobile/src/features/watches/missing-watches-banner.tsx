import { router } from 'expo-router';
import WatchIcon from 'lucide-react-native/icons/watch';
import type { ReactNode } from 'react';

import { useRoster } from '../../services/account-context';
import { useClassStudents } from '../../services/use-class-students';
import { Banner } from '../../ui/banner';
import { formatCount } from '../../ui/format-count';

/** Leads to bulk assignment if the account has spare watches, and to pairing if it has none at all. */
export function MissingWatchesBanner({ classId }: { classId: string }): ReactNode {
  const students = useClassStudents(classId);
  const watchCount = useRoster((state) => state.snapshot.watches.length);
  const assignedCount = students.filter(({ watchId }) => watchId !== null).length;

  if (assignedCount === students.length) return null;
  if (watchCount === 0) {
    return (
      <Banner
        icon={WatchIcon}
        message="Pair watches to see activity."
        action={{
          label: 'Pair now',
          onPress: () => router.navigate(`/pairing?classId=${classId}`),
        }}
      />
    );
  }
  if (watchCount === assignedCount) return null;

  return (
    <Banner
      icon={WatchIcon}
      message={`${formatCount(students.length - assignedCount, 'student')} with no watch.`}
      action={{
        label: 'Hand out watches',
        onPress: () => router.navigate(`/classes/${classId}/assign-watches`),
      }}
    />
  );
}

import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import type { PropsWithChildren, ReactNode } from 'react';

import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { IconIllustration } from '../../ui/icon-illustration';

export function EmptyRoster({
  classId,
  children,
}: PropsWithChildren<{ classId: string }>): ReactNode {
  return (
    <EmptyState
      illustration={<IconIllustration icon={Users} />}
      title="No students yet"
      message="Add them one by one, or paste your class list."
    >
      <Button
        label="Add student"
        icon={Plus}
        onPress={() => router.navigate(`/classes/${classId}/add-students`)}
      />
      {children}
    </EmptyState>
  );
}

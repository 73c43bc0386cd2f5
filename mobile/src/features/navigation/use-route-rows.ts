import type { Class, Student, Watch } from '@classroom/domain/snapshot';
import { findClass, findStudent, findWatch } from '@classroom/domain/snapshot-queries';
import { useLocalSearchParams } from 'expo-router';

import { useRoster } from '../../services/account-context';

// Each hook returns undefined until the roster has loaded, and after the row has been deleted.

export function useRouteClass(): Class | undefined {
  const { classId } = useLocalSearchParams<{ classId?: string }>();
  return useRoster(({ snapshot }) => findClass(snapshot, classId));
}

export function useRouteStudent(): Student | undefined {
  const { studentId } = useLocalSearchParams<{ studentId: string }>();
  return useRoster(({ snapshot }) => findStudent(snapshot, studentId));
}

export function useRouteWatch(): Watch | undefined {
  const { watchId } = useLocalSearchParams<{ watchId: string }>();
  return useRoster(({ snapshot }) => findWatch(snapshot, watchId));
}

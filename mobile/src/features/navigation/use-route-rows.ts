import type { Class, Snapshot, Student, Watch } from '@classroom/domain/snapshot';
import { findClass, findStudent, findWatch } from '@classroom/domain/snapshot-queries';
import { useLocalSearchParams } from 'expo-router';
import { useDeferredValue } from 'react';

import { useRoster } from '../../services/account-context';

/** Returns undefined until the roster has loaded, and after the row has been deleted. */
function useRouteRow<Row>(findRow: (snapshot: Snapshot) => Row | undefined): Row | undefined {
  const row = useRoster(({ snapshot }) => findRow(snapshot));
  // The router closes a screen one render after it deletes its own row. Without the deferred
  // value, the closing animation would show the screen for a missing row.
  const deferredRow = useDeferredValue(row);
  return row ?? deferredRow;
}

export function useRouteClass(): Class | undefined {
  const { classId } = useLocalSearchParams<{ classId?: string }>();
  return useRouteRow((snapshot) => findClass(snapshot, classId));
}

export function useRouteStudent(): Student | undefined {
  const { studentId } = useLocalSearchParams<{ studentId: string }>();
  return useRouteRow((snapshot) => findStudent(snapshot, studentId));
}

export function useRouteWatch(): Watch | undefined {
  const { watchId } = useLocalSearchParams<{ watchId: string }>();
  return useRouteRow((snapshot) => findWatch(snapshot, watchId));
}

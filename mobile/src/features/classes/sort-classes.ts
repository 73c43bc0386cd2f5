import type { Class } from '@classroom/domain/snapshot';

/** Returns a copy of `classes`, oldest first, so that adding or renaming one moves no other. */
export function sortClasses(classes: Class[]): Class[] {
  return [...classes].sort(
    (first, second) =>
      Date.parse(first.createdAt) - Date.parse(second.createdAt) || (first.id < second.id ? -1 : 1),
  );
}

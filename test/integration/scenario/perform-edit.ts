import { classColorSchema, type Snapshot } from '@classroom/domain/snapshot';
import { listClassStudents } from '@classroom/domain/snapshot-queries';
import type { RosterCommands } from '@classroom/mobile/src/sync/roster-commands';

import type { EditName, StepValues } from './scenario-steps';

/** Returns `items` rotated to start at `index`, modulo their count. */
function rotateItems<Item>(items: Item[], index: number): Item[] {
  const offset = index % items.length;
  return [...items.slice(offset), ...items.slice(0, offset)];
}

// A watch's id depends on the random account id, so watches sort by `hardwareId` instead.
function rotateIds(rows: { id: string; hardwareId?: string }[], index: number): string[] {
  const sortedRows = rows.toSorted((first, second) =>
    (first.hardwareId ?? first.id).localeCompare(second.hardwareId ?? second.id),
  );
  return rotateItems(sortedRows, index).map(({ id }) => id);
}

/** Runs the command for `edit` on rows of `snapshot`. Does nothing if it has no such row. */
export function performEdit(
  commands: RosterCommands,
  snapshot: Snapshot,
  { edit, rowIndex, valueIndex }: StepValues & { edit: EditName },
) {
  const [classId] = rotateIds(snapshot.classes, rowIndex);
  const [studentId] = rotateIds(snapshot.students, rowIndex);
  const watchIds = rotateIds(snapshot.watches, valueIndex);
  const [watchId] = watchIds;
  const rosterIds = listClassStudents(snapshot, classId ?? '').map(({ id }) => id);

  // Class names and hardware ids come from small sets, so that devices collide on them.
  const name = `Room ${valueIndex % 4}`;
  const hardwareId = `SN-${valueIndex % 3}`;
  const [color = 'blue'] = rotateItems(classColorSchema.options, valueIndex);
  const text = `Name ${rowIndex}-${valueIndex}`;

  const edits: Record<EditName, () => unknown> = {
    createClass: () => commands.createClass({ name, color }),
    renameClass: () => classId && commands.updateClass(classId, { name }),
    recolorClass: () => classId && commands.updateClass(classId, { color }),
    deleteClass: () => classId && commands.deleteClass(classId),
    createStudents: () => classId && commands.createStudents(classId, [text, text]),
    renameStudent: () => studentId && commands.renameStudent(studentId, text),
    reorderStudents: () => commands.reorderStudents(rotateItems(rosterIds, valueIndex)),
    deleteStudent: () => studentId && commands.deleteStudent(studentId),
    createWatch: () => commands.createWatch({ hardwareId, shortId: 'A1B2C3', label: text }),
    relabelWatch: () => watchId && commands.updateWatchLabel(watchId, text),
    deleteWatch: () => watchId && commands.deleteWatch(watchId),
    assignWatch: () => studentId && watchId && commands.assignWatches([{ studentId, watchId }]),
    assignAllWatches: () =>
      commands.assignWatches(
        rosterIds.map((id, index) => ({ studentId: id, watchId: watchIds[index] ?? null })),
      ),
    unassignWatch: () => studentId && commands.assignWatches([{ studentId, watchId: null }]),
  };
  edits[edit]();
}

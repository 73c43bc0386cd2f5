import { MAX_WATCH_LABEL_LENGTH } from '@classroom/domain/limits';
import { normalizeName } from '@classroom/domain/names';
import type { Watch } from '@classroom/domain/snapshot';

/** Returns "Watch N" with the lowest N that no watch in `watches` has. */
export function suggestWatchLabel(watches: Watch[]): string {
  const usedKeys = new Set(watches.map(({ label }) => getLabelKey(label ?? '')));
  let watchNumber = 1;
  while (usedKeys.has(getLabelKey(`Watch ${watchNumber}`))) watchNumber += 1;
  return `Watch ${watchNumber}`;
}

export function formatWatchName({ label, shortId }: Pick<Watch, 'label' | 'shortId'>): string {
  return label === null ? shortId : `${label} · ${shortId}`;
}

/** Returns a copy of `watches` in label order, with numbers by value and unlabeled watches last. */
export function sortWatches(watches: Watch[]): Watch[] {
  return [...watches].sort(
    (first, second) =>
      Number(first.label === null) - Number(second.label === null) ||
      compareStrings(getLabelKey(first.label ?? ''), getLabelKey(second.label ?? '')) ||
      compareStrings(first.shortId, second.shortId),
  );
}

/** Returns whether a watch other than `id` has `label`, in any spelling of its number. */
export function isDuplicateWatchLabel(
  watches: Watch[],
  { id, label }: { id: string | undefined; label: string | null },
): boolean {
  if (label === null) return false;
  return watches.some(
    (other) =>
      other.id !== id && other.label !== null && getLabelKey(other.label) === getLabelKey(label),
  );
}

/** Returns a key that orders numbers by value and is equal for "Watch 3", "watch #03" and "3". */
function getLabelKey(label: string): string {
  return normalizeName(label)
    .toLowerCase()
    .replace(/^(?:watch)? ?#?(?=\d)/, '')
    .replace(/\d+/g, (digits) => digits.padStart(MAX_WATCH_LABEL_LENGTH, '0'));
}

function compareStrings(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

import { MAX_DISPLAY_NAME_LENGTH } from '@classroom/domain/limits';
import { normalizeName } from '@classroom/domain/names';

import { countOccurrences } from './count-occurrences';
import { truncateName } from './truncate-name';

// Leaves room for a space and five digits, enough for every name in a text of the maximum size.
const MAX_STEM_LENGTH = MAX_DISPLAY_NAME_LENGTH - 6;

/**
 * Returns `displayNames` with a number on each name that repeats there or in `existingNames`:
 * "AB" twice becomes "AB 1" and "AB 2", and "AB" beside an existing "AB" becomes "AB 2".
 * A name that already has a number keeps it if it is free.
 */
export function numberRepeatedNames(displayNames: string[], existingNames: string[]): string[] {
  const allNames = [...existingNames, ...displayNames];
  const countsByStemKey = countOccurrences(allNames.map(getStem).map(getKey));
  const usedKeys = new Set(existingNames.map(getKey));
  const lastNumberByStemKey = new Map<string, number>();

  function appendFreeNumber(stem: string): string {
    const stemKey = getKey(stem);
    // An existing name without a number counts as number 1.
    let number = lastNumberByStemKey.get(stemKey) ?? (usedKeys.has(stemKey) ? 2 : 1);
    while (usedKeys.has(`${stemKey} ${number}`)) number += 1;
    lastNumberByStemKey.set(stemKey, number);
    return `${stem} ${number}`;
  }

  return displayNames.map(normalizeName).map((name) => {
    const stem = getStem(name);
    const isAmbiguous = name === stem && countsByStemKey.get(getKey(stem)) !== 1;
    const needsNumber = name !== '' && (isAmbiguous || usedKeys.has(getKey(name)));
    const uniqueName = needsNumber ? appendFreeNumber(truncateName(stem, MAX_STEM_LENGTH)) : name;
    usedKeys.add(getKey(uniqueName));
    return uniqueName;
  });
}

/** Returns `name` without its trailing number. */
function getStem(name: string): string {
  return normalizeName(name).replace(/ \d+$/, '');
}

function getKey(name: string): string {
  return name.toLowerCase();
}

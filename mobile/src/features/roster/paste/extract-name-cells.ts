import { countOccurrences } from './count-occurrences';
import { extractName } from './extract-name';
import { TYPED_COMMA } from './parse-rows';

// A middle initial, a list marker, a one-letter code or a generational suffix.
const ABBREVIATION_PATTERN = /^(?:[a-z]|jr|sr|ii|iii|iv)\.?$/i;
// Above 2, so that the surname of twins is not a category.
const MIN_CATEGORY_COUNT = 3;

/** Reduces `rows` to the cells that hold a name or a part of one, and omits rows without any. */
export function extractNameCells(rows: string[][], delimiter: string): string[][] {
  const textRows = rows
    .map((cells) => cells.map(extractName).filter(Boolean))
    .filter((cells) => cells.length > 0);
  const categories = new Set(delimiter === TYPED_COMMA ? [] : listCategories(textRows));

  return textRows.map((cells) => {
    const nameCells = cells.filter(
      (cell) => !ABBREVIATION_PATTERN.test(cell) && !categories.has(cell),
    );
    const hasFullName = hasSeveralWords(nameCells.join(' '));
    return hasFullName ? nameCells : cells;
  });
}

export function hasSeveralWords(name: string): boolean {
  return name.includes(' ');
}

/** Returns the values that at least a third of `rows` share, such as a class or a teacher. */
function listCategories(rows: string[][]): string[] {
  const minCount = Math.max(MIN_CATEGORY_COUNT, rows.length / 3);
  return [...countOccurrences(rows.flat())]
    .filter(([, count]) => count >= minCount)
    .map(([value]) => value);
}

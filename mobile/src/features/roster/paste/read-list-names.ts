import type { NameOrder } from './abbreviate-name';
import { findListHeadingIndex } from './column-headers';
import { removeAnnotations } from './extract-name';
import { extractNameCells, hasSeveralWords } from './extract-name-cells';
import { detectDelimiter, parseRows, TYPED_COMMA } from './parse-rows';

const INLINE_MARKER_PATTERN = / (?:[•·]|\d{1,3}[.)]) /;
const CONJUNCTION_PATTERN = /(?:^| )and /i;
const INITIALS_LIST_PATTERN = /^[A-Z]{2}(?: [A-Z]{2})+$/;

/** Returns the names in `lines` that have no table header: a typed list or spreadsheet cells. */
export function readListNames(lines: string[], nameOrder: NameOrder): string[] {
  const listLines = lines
    .slice(findListHeadingIndex(lines) + 1)
    .flatMap((line) => removeAnnotations(line).trim().split(INLINE_MARKER_PATTERN));
  return readDelimitedNames(listLines, nameOrder)
    .flatMap((name) => name.split(INITIALS_LIST_PATTERN.test(name) ? ' ' : CONJUNCTION_PATTERN))
    .filter(Boolean);
}

function readDelimitedNames(lines: string[], nameOrder: NameOrder): string[] {
  const delimiter = detectDelimiter(lines);
  const rows = extractNameCells(parseRows(lines, delimiter), delimiter);
  if (hasNamePerCell(rows, delimiter)) return rows.flat();
  return delimiter === TYPED_COMMA ? readTypedRows(rows) : readSpreadsheetRows(rows, nameOrder);
}

/** Tells an enumeration or a seating chart from rows that each describe one student. */
function hasNamePerCell(rows: string[][], delimiter: string): boolean {
  const splitRows = rows.filter((cells) => cells.length > 1);
  const cells = splitRows.flat();
  const isSingleRow = rows.length === 1;
  if (cells.every(isSingleRow ? hasSeveralWords : isCapitalizedFullName)) return true;

  const canBeEnumeration = isSingleRow || (delimiter === TYPED_COMMA && !hasAttributeColumn(rows));
  return canBeEnumeration && splitRows.filter(isEnumeration).flat().length > cells.length / 2;
}

/** True for rows such as "Brightwell, Ava, Female", whose third cell repeats a value. */
function hasAttributeColumn(rows: string[][]): boolean {
  const thirdCells = rows.flatMap((cells) => cells[2] ?? []);
  return new Set(thirdCells).size < thirdCells.length;
}

/** Where most `rows` have no comma, the text after a full name is a note and not a given name. */
function readTypedRows(rows: string[][]): string[] {
  const isFamilyFirstList = rows.filter((cells) => cells.length > 1).length >= rows.length / 2;
  return rows.map((cells) => {
    const [firstCell = ''] = cells;
    const isFullName = !isFamilyFirstList && hasSeveralWords(firstCell);
    return isFullName ? firstCell : cells.slice(0, 2).join(', ');
  });
}

/** Reads one column if most `rows` start with a full name, and otherwise two. */
function readSpreadsheetRows(rows: string[][], nameOrder: NameOrder): string[] {
  const firstCells = rows.map(([firstCell = '']) => firstCell);
  if (firstCells.filter(hasSeveralWords).length > rows.length / 2) return firstCells;
  return rows.map((cells) => cells.slice(0, 2).join(nameOrder === 'familyFirst' ? ', ' : ' '));
}

/** True for "Ava, Caleb, Elio"; false for "Brightwell, Ava". */
function isEnumeration(cells: string[]): boolean {
  return cells.length > 2 || cells.some((cell) => CONJUNCTION_PATTERN.test(cell));
}

/** True for "Ava Brightwell"; false for a note such as "Peanut allergy". */
function isCapitalizedFullName(cell: string): boolean {
  return / \P{Ll}/u.test(cell);
}

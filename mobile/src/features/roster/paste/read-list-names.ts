import type { NameOrder } from './abbreviate-name';
import { classifyHeader } from './column-headers';
import { extractName, removeAnnotations } from './extract-name';
import { detectDelimiter, parseRows, TYPED_COMMA } from './parse-rows';

const CONJUNCTION_PATTERN = /(?:^| )and /i;
const SINGLE_LETTER_PATTERN = /^[a-z]\.?$/i;

/** Returns the names in `lines` that have no table header: a typed list or spreadsheet cells. */
export function readListNames(lines: string[], nameOrder: NameOrder): string[] {
  const headingIndex = lines.findIndex((line) => classifyHeader(line) === 'fullName');
  const listLines = lines.slice(headingIndex + 1).map((line) => removeAnnotations(line).trim());
  const delimiter = detectDelimiter(listLines);
  const rows = parseRows(listLines, delimiter)
    .map(extractNameCells)
    .filter((cells) => cells.length > 0);

  return combineCells(rows, delimiter, nameOrder)
    .flatMap((name) => name.split(CONJUNCTION_PATTERN))
    .filter(Boolean);
}

function extractNameCells(cells: string[]): string[] {
  const nameCells = cells.map(extractName).filter(Boolean);
  const longCells = nameCells.filter((cell) => !SINGLE_LETTER_PATTERN.test(cell));
  // Beside a complete name, a single letter is a middle initial, a list marker or a code.
  return hasSeveralWords(longCells.join(' ')) ? longCells : nameCells;
}

/** Chooses one layout for all `rows` by majority, since a single row is often ambiguous. */
function combineCells(rows: string[][], delimiter: string, nameOrder: NameOrder): string[] {
  const isTyped = delimiter === TYPED_COMMA;
  const isEnumeration = isTyped || rows.length === 1 ? isTypedEnumeration : hasOnlyFullNames;
  const splitRows = rows.filter((cells) => cells.length > 1);
  if (isMajority(splitRows.filter(isEnumeration).flat(), splitRows.flat())) return rows.flat();

  const firstCells = rows.flatMap((cells) => cells.slice(0, 1));
  if (!isTyped && isMajority(firstCells.filter(hasSeveralWords), firstCells)) return firstCells;

  const separator = isTyped || nameOrder === 'familyFirst' ? ', ' : ' ';
  return rows.map((cells) => cells.slice(0, 2).join(separator));
}

/** Tells "Ava, Caleb, Elio" from the two parts of "Brightwell, Ava". */
function isTypedEnumeration(cells: string[]): boolean {
  const hasConjunction = cells.some((cell) => CONJUNCTION_PATTERN.test(cell));
  return cells.length > 2 || hasConjunction || cells.every(hasSeveralWords);
}

/** Tells a row of a seating chart from a name with a note, whose later words are in lower case. */
function hasOnlyFullNames(cells: string[]): boolean {
  return cells.every((cell) => / \P{Ll}/u.test(cell));
}

function hasSeveralWords(name: string): boolean {
  return name.includes(' ');
}

function isMajority(matchingCells: string[], allCells: string[]): boolean {
  return matchingCells.length > allCells.length / 2;
}

import { abbreviateName, type NameOrder } from './paste/abbreviate-name';
import { findTableHeaderIndex } from './paste/column-headers';
import { numberRepeatedNames } from './paste/number-repeated-names';
import { readListNames } from './paste/read-list-names';
import { readTableNames } from './paste/read-table-names';
import { splitLines } from './paste/split-lines';

export { type NameOrder, numberRepeatedNames };

export const MAX_ROSTER_TEXT_BYTES = 100 * 1024;

export interface ParsedName {
  /** The name as found in the text, without list markers or notes. For the preview only. */
  sourceName: string;
  /** Satisfies `displayNameSchema` and is unique within the result. */
  displayName: string;
}

export function isRosterTextTooLarge(text: string): boolean {
  return new TextEncoder().encode(text).length > MAX_ROSTER_TEXT_BYTES;
}

/**
 * Returns the students in a pasted list or spreadsheet range. `nameOrder` applies only where `text`
 * leaves the order open: column headers and the form "Family, Given" take precedence.
 */
export function parseRosterText(text: string, nameOrder: NameOrder = 'givenFirst'): ParsedName[] {
  const lines = splitLines(text);
  const headerIndex = findTableHeaderIndex(lines);
  const sourceNames =
    headerIndex === -1 ? readListNames(lines, nameOrder) : readTableNames(lines.slice(headerIndex));

  const abbreviations = sourceNames.map((name) => abbreviateName(name, nameOrder));
  return numberRepeatedNames(abbreviations, []).map((displayName, index) => ({
    sourceName: sourceNames[index] ?? displayName,
    displayName,
  }));
}

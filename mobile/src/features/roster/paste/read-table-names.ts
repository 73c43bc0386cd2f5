import { classifyHeader, type NameColumn } from './column-headers';
import { extractName } from './extract-name';
import { detectDelimiter, parseRows } from './parse-rows';

/** Returns the names in a table whose header is the first of `lines`. */
export function readTableNames(lines: string[]): string[] {
  // A printed report repeats its header on each page.
  const tableLines = lines.filter((line, index) => index === 0 || line !== lines[0]);
  const [headers = [], ...rows] = parseRows(tableLines, detectDelimiter(lines.slice(0, 1)));
  const columns = headers.map(classifyHeader);
  return rows.map((cells) => readRowName(cells, columns)).filter(Boolean);
}

function readRowName(cells: string[], columns: (NameColumn | null)[]): string {
  function readColumn(column: NameColumn): string {
    const names = cells.filter((_, index) => columns[index] === column).map(extractName);
    return names.find(Boolean) ?? '';
  }

  const familyName = readColumn('familyName');
  if (familyName === '') return readColumn('fullName') || readColumn('givenName');
  // Beside a "Surname" column, a "Name" column holds the given name.
  const givenName = readColumn('givenName') || readColumn('fullName');
  return givenName === '' ? familyName : `${familyName}, ${givenName}`;
}

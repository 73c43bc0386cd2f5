import Papa from 'papaparse';

/** A comma as people type it. A CSV export has no space after the comma. */
export const TYPED_COMMA = ', ';

// In order of precedence. Papa's own detection would split "Family, Given" in a tab-separated row.
const COLUMN_DELIMITERS = [
  { delimiter: '\t', pattern: /\t/ },
  { delimiter: '|', pattern: /\|/ },
  { delimiter: ';', pattern: /;/ },
  { delimiter: ',', pattern: /,\S/ },
  { delimiter: '  ', pattern: /[^,] {2}[^,]/ },
];

/** Returns the first column delimiter that at least half of `lines` contain, or `TYPED_COMMA`. */
export function detectDelimiter(lines: string[]): string {
  const match = COLUMN_DELIMITERS.find(
    ({ pattern }) => lines.filter((line) => pattern.test(line)).length >= lines.length / 2,
  );
  return match?.delimiter ?? TYPED_COMMA;
}

export function parseRows(lines: string[], delimiter: string): string[][] {
  const text = lines.join('\n');
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
  if (errors.length === 0) return data;
  // An unbalanced quote merges all later rows into one cell. `fastMode` reads quotes as plain text.
  return Papa.parse<string[]>(text, { delimiter, newline: '\n', fastMode: true }).data;
}

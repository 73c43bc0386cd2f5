const LINE_BREAK_PATTERN = /[\n\r\v\f\u0085\u2028\u2029]/;
const INVISIBLE_CHARACTER_PATTERN = /(?!\t)[\p{Cc}\p{Default_Ignorable_Code_Point}]/gu;
// Normalization takes quadratic time in the length of a run of combining marks.
const EXCESS_MARKS_PATTERN = /\p{Grapheme_Extend}{30,}/gu;
// The Arabic and the ideographic comma, which NFKC leaves unchanged.
const NON_LATIN_COMMA_PATTERN = /[\u060C\u3001] ?/g;

/**
 * Returns the non-blank lines of `text` in NFKC, without invisible characters. Tabs are kept and a
 * run of spaces becomes two, since both can delimit columns.
 */
export function splitLines(text: string): string[] {
  return text
    .replace(EXCESS_MARKS_PATTERN, '')
    .normalize('NFKC')
    .split(LINE_BREAK_PATTERN)
    .map((line) =>
      line
        .replace(INVISIBLE_CHARACTER_PATTERN, '')
        .replace(NON_LATIN_COMMA_PATTERN, ', ')
        .replace(/ {3,}/g, '  ')
        .replace(/^ +| +$/g, ''),
    )
    .filter((line) => line.trim() !== '');
}

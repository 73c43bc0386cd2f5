import { classifyHeader } from './column-headers';

const BRACKETED_NOTE_PATTERN = /\([^()\t]*\)|\[[^[\]\t]*\]|<[^<>\t]*>/g;
const TOKEN_PATTERN = /[^\s,;|"]+/g;
const NUMBERED_LABEL_PATTERN =
  /\b(?:room|class|grade|year|period|group|table|page) (?:\d\w*|k\b)|\b\d\w\w grade\b/gi;
const NOTE_SEPARATOR_PATTERN = /:|- | -|[–—]/;
// Bullets and most numbers need no pattern, since they are not name words.
const LIST_MARKER_PATTERN = /^(?:\d+[.-]|[a-z][.)](?=\s+\p{Lu}))/u;
const TITLE_PATTERN =
  /\b(?:roster|classroom|homeroom|class list|s class|school|students|teacher|total|(?:mrs?|ms)\.? [a-z]+)\b/i;
const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{M}\p{N}'‘’`.‐-]*/gu;
const GENERATIONAL_SUFFIX_PATTERN = /^(?:jr|sr|ii|iii|iv)\.?$/i;

/** Removes bracketed notes, email addresses and labels such as "Grade 3" from `text`. */
export function removeAnnotations(text: string): string {
  return text
    .replace(BRACKETED_NOTE_PATTERN, '')
    .replace(TOKEN_PATTERN, (token) => (token.includes('@') ? '' : token))
    .replace(NUMBERED_LABEL_PATTERN, '');
}

/** Returns the name in `cell`, or an empty string if it holds a title, a header or other data. */
export function extractName(cell: string): string {
  const text = removeAnnotations(cell).trim().replace(LIST_MARKER_PATTERN, '');
  if (text.endsWith(':')) return '';

  const names = text
    .split(NOTE_SEPARATOR_PATTERN)
    .filter((phrase) => !TITLE_PATTERN.test(phrase) && classifyHeader(phrase) === null)
    .map((phrase) => phrase.split(',').map(keepNameWords).filter(Boolean).join(', '));
  return names.find(Boolean) ?? '';
}

function keepNameWords(text: string): string {
  const spacedText = text.replaceAll(' & ', ' and ').replace(/\.(?=\p{L}{2})/gu, '. ');
  const words = (spacedText.match(WORD_PATTERN) ?? []).filter((word) => !/\p{N}/u.test(word));
  // On their own, "JR", "SR", "II" and "IV" are a student's initials.
  if (/^[A-Z]{2}$/.test(words.join(' '))) return words.join(' ');
  return words.filter((word) => !GENERATIONAL_SUFFIX_PATTERN.test(word)).join(' ');
}

import { isNameHeader } from './column-headers';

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
const GENERATIONAL_SUFFIX_PATTERN = /,? (?:jr|sr|ii|iii|iv)\.?(?=[, ]|$)/gi;
const SENTENCE_END_PATTERN = /(\p{Ll}{2})\.$/u;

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
    .filter((phrase) => !TITLE_PATTERN.test(phrase) && !isNameHeader(phrase))
    .map((phrase) => phrase.split(',').map(extractWords).filter(Boolean).join(', '));
  const name = names.find(Boolean) ?? '';
  return name.replace(GENERATIONAL_SUFFIX_PATTERN, '').replace(SENTENCE_END_PATTERN, '$1');
}

/** Returns the first run of words without digits: "9001 Ava Brightwell 3 F" is "Ava Brightwell". */
function extractWords(text: string): string {
  const spacedText = text.replaceAll(' & ', ' and ').replace(/\.(?=\p{L}{2})/gu, '. ');
  const words: string[] = [];
  for (const word of spacedText.match(WORD_PATTERN) ?? []) {
    if (!/\p{N}/u.test(word)) words.push(word);
    else if (words.length > 0) break;
  }
  return words.join(' ');
}

export type NameColumn = 'givenName' | 'familyName' | 'fullName';

const IGNORED_HEADER_PART_PATTERN = /[\s"'’()*,./:_-]|legal|preferred/g;
const SUBJECT_PREFIX_PATTERN = /^(?:student|pupil|learner|child)(?:s(?!urname))?/;

/** Returns the part of a student's name that a column with `header` holds, or null for none. */
export function classifyHeader(header: string): NameColumn | null {
  const key = header.toLowerCase().replace(IGNORED_HEADER_PART_PATTERN, '');
  if (/^(?:nameof)?(?:student|pupil|learner)s?$/.test(key)) return 'fullName';

  const field = key.replace(SUBJECT_PREFIX_PATTERN, '');
  if (/^names?$/.test(field)) return 'fullName';

  const qualifier = field.replace(/names?/g, '');
  if (/^(?:first|given|fore)$/.test(qualifier) || field === 'fname') return 'givenName';
  if (/^(?:last|family|sur)$/.test(qualifier) || field === 'lname') return 'familyName';
  if (/^(?:full|display|initials)$|^(?:lastfirst|firstlast)/.test(qualifier)) return 'fullName';
  return null;
}

/** Returns whether `line` has several column headers, including one for students' names. */
export function isTableHeader(line: string): boolean {
  const headers = line.split(/[\t|;,]| {2}/).filter((cell) => /[a-z]/i.test(cell));
  if (headers.length < 2) return false;
  const nameHeaders = headers.filter((header) => classifyHeader(header) !== null);
  return nameHeaders.length > 1 || nameHeaders.some(isNameHeader);
}

/** Returns whether `text` is the header of a name column and cannot be a surname. */
export function isNameHeader(text: string): boolean {
  return (
    classifyHeader(text) !== null && !/^(?:first|given|fore|last|sur|full)$/i.test(text.trim())
  );
}

export type NameColumn = 'givenName' | 'familyName' | 'fullName';

const IGNORED_HEADER_PART_PATTERN = /[\s"'’()*,./:_-]|legal|preferred/g;
const SUBJECT_PREFIX_PATTERN = /^(?:student|pupil|learner|child)(?:s(?!urname))?/;

/** Returns the part of a student's name that a column with `header` holds, or null for none. */
export function classifyHeader(header: string): NameColumn | null {
  const key = header.toLowerCase().replace(IGNORED_HEADER_PART_PATTERN, '');
  if (/^(?:nameof)?(?:student|pupil|learner)s?$/.test(key)) return 'fullName';

  const field = key.replace(SUBJECT_PREFIX_PATTERN, '');
  if (/^(?:(?:first|given|fore|f)names?|(?:name)?first)$/.test(field)) return 'givenName';
  if (/^(?:(?:last|family|sur|l)names?|(?:name)?last)$/.test(field)) return 'familyName';
  if (/^(?:(?:full|display)?names?|(?:name)?(?:lastfirst|firstlast))$/.test(field))
    return 'fullName';
  return null;
}

/** Returns whether `line` has several column headers, including one for students' names. */
export function isTableHeader(line: string): boolean {
  const headers = line.split(/[\t|;,]| {2}/).filter((cell) => /[a-z]/i.test(cell));
  if (headers.length < 2) return false;
  const columns = headers.map(classifyHeader);
  // A `familyName` column alone is not sufficient: "Last" is also a surname.
  return columns.includes('fullName') || columns.includes('givenName');
}

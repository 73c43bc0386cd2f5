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

/** Returns the index of the table header in `lines`, or -1 if there is none. */
export function findTableHeaderIndex(lines: string[]): number {
  // With the role "Student" in a column, every row resembles a header.
  const hasRoleColumn = lines.filter(isTableHeader).length > Math.max(1, lines.length / 2);
  return hasRoleColumn ? -1 : lines.findIndex(isTableHeader);
}

/** Returns the index of the heading above a list, or -1. A repeated "Student" is a role instead. */
export function findListHeadingIndex(lines: string[]): number {
  return lines.filter(isNameHeader).length === 1 ? lines.findIndex(isNameHeader) : -1;
}

/** Returns whether `line` has several column headers, including one for students' names. */
function isTableHeader(line: string): boolean {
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

import { expect, test } from 'vitest';

import { areNamesEqual, classNameSchema, displayNameSchema, watchLabelSchema } from './names';

const LENGTH_LIMITS = [
  { field: 'class name', schema: classNameSchema, maxLength: 40 },
  { field: 'display name', schema: displayNameSchema, maxLength: 30 },
  { field: 'watch label', schema: watchLabelSchema, maxLength: 20 },
];

test.each([
  { kind: 'outer spaces', input: '  Room 4 ', expected: 'Room 4' },
  { kind: 'inner whitespace', input: 'Room\t\n 4', expected: 'Room 4' },
  { kind: 'a non-breaking space', input: 'Room\u00A04', expected: 'Room 4' },
  { kind: 'a combining accent', input: 'Zoe\u0308', expected: 'Zo\u00EB' },
])('normalizes $kind', ({ input, expected }) => {
  expect(classNameSchema.parse(input)).toBe(expected);
});

test.each(['李明', 'ع.م', 'O’Neil', '👩\u200D🚀', '<b>AB</b>'])('accepts %s unchanged', (name) => {
  expect(displayNameSchema.parse(name)).toBe(name);
});

test.each([
  { kind: 'an empty string', input: '' },
  { kind: 'spaces', input: '   ' },
  { kind: 'a zero-width space', input: '\u200B' },
  { kind: 'a Hangul filler', input: '\u3164' },
  { kind: 'a combining mark', input: '\u0301' },
])('treats $kind as a missing name', ({ input }) => {
  expect(classNameSchema.safeParse(input).error?.issues).toMatchObject([
    { message: 'Enter a class name.' },
  ]);
});

test.each([
  { kind: 'a NUL character', input: 'A\u0000B' },
  { kind: 'an unpaired surrogate', input: 'A\uD800' },
  { kind: 'a bidirectional override', input: 'A\u202EB' },
])('rejects $kind', ({ input }) => {
  expect(displayNameSchema.safeParse(input).error?.issues).toMatchObject([
    { message: 'This has a hidden control character. Type it again.' },
  ]);
});

test.each(LENGTH_LIMITS)('accepts a $field of $maxLength code points', ({ schema, maxLength }) => {
  expect(schema.safeParse('🦊'.repeat(maxLength)).success).toBe(true);
});

test.each(LENGTH_LIMITS)('rejects a $field longer than $maxLength', ({ schema, maxLength }) => {
  expect(schema.safeParse('a'.repeat(maxLength + 1)).success).toBe(false);
});

test.each([
  { rawLength: 512, expectedMessage: undefined },
  { rawLength: 513, expectedMessage: 'This is far too long. Type it again.' },
])('reports $expectedMessage for a name padded to $rawLength characters', (testCase) => {
  const result = classNameSchema.safeParse('Room 4'.padEnd(testCase.rawLength));

  expect(result.error?.issues[0]?.message).toBe(testCase.expectedMessage);
});

test.each([
  { name: ' ROOM  4', expected: true },
  { name: 'Room 40', expected: false },
])('compares "$name" with "Room 4" as $expected', ({ name, expected }) => {
  expect(areNamesEqual(name, 'Room 4')).toBe(expected);
});

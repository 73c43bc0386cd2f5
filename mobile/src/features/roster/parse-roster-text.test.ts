import { displayNameSchema } from '@classroom/domain/names';
import fc from 'fast-check';

import {
  isRosterTextTooLarge,
  MAX_ROSTER_TEXT_BYTES,
  type NameOrder,
  parseRosterText,
} from './parse-roster-text';

function parseDisplayNames(text: string, nameOrder?: NameOrder) {
  return parseRosterText(text, nameOrder).map(({ displayName }) => displayName);
}

test.each([
  ['one name per line', 'Mira Oakes\nTheo Quist'],
  ['blank lines', '\n Mira Oakes \n\n \t\nTheo Quist\n'],
  ['Windows line ends', 'Mira Oakes\r\nTheo Quist\r\n'],
  ['carriage returns', 'Mira Oakes\rTheo Quist'],
  ['soft line breaks', 'Mira Oakes\vTheo Quist'],
  ['no-break spaces', 'Mira\u00A0Oakes\nTheo\u202FQuist'],
  ['invisible characters', '\uFEFFMira Oa\u00ADkes\n\u202ATheo Qu\u200Bist\u202C'],
  ['upper case', 'MIRA OAKES\nTHEO QUIST'],
  ['lower case', 'mira oakes\ntheo quist'],
  ['family names before commas', 'Oakes, Mira Jane\nQuist, Theo R.'],
  ['both name orders', 'Mira Oakes\nQuist, Theo'],
  ['a suffix between commas', 'OAKES, MIRA\nQUIST, JR, THEO'],
  ['numbers', '1.Mira Oakes\n2)\tTheo Quist'],
  ['letters as markers', 'a. Mira Oakes\nb) Theo Quist'],
  ['bullets', '\uF0B7\tMira Oakes\n- [x] Theo Quist'],
  ['markers on one line', '1. Mira Oakes 2. Theo Quist'],
  ['commas on one line', 'Mira Oakes, Theo Quist'],
  ['a conjunction', 'Mira Oakes & Theo Quist'],
  ['semicolons on one line', 'Oakes, Mira; Quist, Theo'],
  ['notes in brackets', 'Mira Oakes (nuts, eggs)\nTheo Quist [new]'],
  ['notes after punctuation', 'Mira Oakes - front row\nTheo Quist: speech'],
  ['data after an ID', 'Mira Oakes 7001 Active\nTheo Quist 7002 Active'],
  ['a title with a colon', 'Monday readers:\nMira Oakes\nTheo Quist'],
  ['a title above a heading', 'Monday readers\nStudent name\nMira Oakes\nTheo Quist'],
  ["a teacher's name", 'Mrs. Varga\nMira Oakes\nTheo Quist'],
  ['group labels', 'Group 1: Mira Oakes\nGroup 2\nTheo Quist'],
  ['a footer', 'Mira Oakes\nTheo Quist\nTotal: 2'],
  ['mail recipients', 'Mira Oakes <mira@example.org>, Theo Quist theo@example.org'],
  ['quoted recipients', '"Oakes, Mira" <m@example.org>, "Quist, Theo" <t@example.org>'],
  ['a role under each name', 'Mira Oakes\nStudent\nTheo Quist\nStudent'],
  ['names without a space', 'MiraOakes\nTheo\u200BQuist'],
  ['an unbalanced quote', '"Mira Oakes\nTheo Quist'],
])('reads a list with %s', (_, text) => {
  expect(parseDisplayNames(text)).toEqual(['MO', 'TQ']);
});

test.each([
  ['two name columns', 'Mira\tOakes\t2\nTheo\tQuist\t3\n\t\t'],
  ['an ID column first', 'S7001;Mira;Oakes\nS7002;Theo;Quist'],
  ['a middle initial column', 'Mira,J,Oakes\nTheo,,Quist'],
  ['quoted names', '7001,"Oakes, Mira"\n7002,"Quist, Theo"'],
  ['a role column', 'Mira Oakes\tStudent\nTheo Quist\tStudent'],
  ['a notes column', 'Mira Oakes\tFront row\nTheo Quist\t'],
  ['a line break in a note', 'Mira\tOakes\t"Front row\nLikes trains"\nTheo\tQuist\t'],
])('reads spreadsheet cells with %s', (_, text) => {
  expect(parseDisplayNames(text)).toEqual(['MO', 'TQ']);
});

test.each([
  ['the family name first', 'Last Name,First Name\nOakes,Mira\nQuist,Theo'],
  ['upper-case headers', 'STUDENT_LAST_NAME;STUDENT_FIRST_NAME\nOakes;Mira\nQuist;Theo'],
  ['British headers', 'Pupil Surname\tForename\nOakes\tMira\nQuist\tTheo'],
  ['"Name" beside "Surname"', 'Surname,Name\nOakes,Mira\nQuist,Theo'],
  ['a middle name column', 'First\tMiddle\tLast\nMira\tJane\tOakes\nTheo\t\tQuist'],
  ['an ID column', 'Student #,Student\nX,"Oakes, Mira"\nY,"Quist, Theo"'],
  ['a combined column', 'Last Name, First Name\tAge\nOakes, Mira\t7\nQuist Jr., Theo\t8'],
  ["adults' names", "Parent Name,Child's Name\nIda Oakes,Mira Oakes\nLev Quist,Theo Quist"],
  ['a title', 'Monday readers,\nName,Age\nMira Oakes,7\nTheo Quist,8'],
  ['a row without a name', 'Name,Quiz\n,Points\nMira Oakes,7\nTheo Quist,8'],
  ['a repeated header', 'First,Last\nMira,Oakes\nFirst,Last\nTheo,Quist'],
  ['Markdown borders', '| Name | Age |\n|---|---|\n| Mira Oakes | 7 |\n| Theo Quist | 8 |'],
  ['space-aligned columns', 'Name          Bus\nMira Oakes    Red\nTheo Quist    Blue'],
])('reads a table with %s', (_, text) => {
  expect(parseDisplayNames(text)).toEqual(['MO', 'TQ']);
});

test.each([
  ['a sentence', 'Mira, Theo, and Uma.', ['Mira', 'Theo', 'Uma']],
  ['a wrapped sentence', 'Mira, Theo, Uma,\nLev, Ida', ['Mira', 'Theo', 'Uma', 'Lev', 'Ida']],
  ['initials on one line', 'MO TQ UV', ['MO', 'TQ', 'UV']],
  ['a seating chart', 'Mira Oakes\tTheo Quist\nUma Varga', ['MO', 'TQ', 'UV']],
  ['a class column', 'Elm,Mira,Oakes\nElm,Theo,Quist\nElm,Uma,Varga', ['MO', 'TQ', 'UV']],
  ['a shared surname', 'Mira,Oakes\nTheo,Oakes\nUma,Oakes', ['MO', 'TO', 'UO']],
  ['a note after a comma', 'Mira Oakes, IEP\nTheo Quist\nUma Varga', ['MO', 'TQ', 'UV']],
  ['typed rows', 'Oakes, Mira, Bus\nQuist, Theo, Car\nVarga, Uma, Bus', ['MO', 'TQ', 'UV']],
  ['double surnames', 'Ruiz Soto, Ana Luz\nPaz Mora, Eva', ['AR', 'EP']],
  ['surnames that resemble headers', 'Child, Mira\nLast, Theo', ['MC', 'TL']],
])('finds each student in %s', (_, text, expectedNames) => {
  expect(parseDisplayNames(text)).toEqual(expectedNames);
});

test.each([
  ['Mira Jane Oakes', 'MO'],
  ['Mira O.', 'MO'],
  ['M.Oakes', 'MO'],
  ['Theo Quist III', 'TQ'],
  ['Theo Quist, Jr.', 'TQ'],
  ['Mary-Kate Oakes-Quist', 'MO'],
  ["D'Andre O’Hara", 'DO'],
  ['Ana de la Paz', 'AP'],
  ['De La Paz, Ana', 'AP'],
  ['e\u0301lodie O\u0308zkan', 'ÉÖ'],
  ['ʻIolana Kealoha', 'IK'],
  ['Лев Орлов', 'ЛО'],
  ['王小明', '王小'],
  ['김민준', '김민'],
])('abbreviates %s as %s', (text, expectedName) => {
  expect(parseDisplayNames(text)).toEqual([expectedName]);
});

test.each(['MO', 'T.Q.', 'JR', 'Zee', 'DeShawn', '小明'])('keeps the single word %s', (text) => {
  expect(parseDisplayNames(text)).toEqual([text]);
});

test('truncates a single word to 30 code points', () => {
  expect(parseDisplayNames('𠀀'.repeat(31))).toEqual(['𠀀'.repeat(30)]);
});

test('numbers equal initials', () => {
  expect(parseDisplayNames('Mira Oakes\nTheo Quist\nMax Orr')).toEqual(['MO 1', 'TQ', 'MO 2']);
});

test('returns the name without its surroundings as sourceName', () => {
  expect(parseRosterText('1. Mira Oakes (new)')).toMatchObject([{ sourceName: 'Mira Oakes' }]);
});

test.each([
  ['empty text', ''],
  ['punctuation', ',,\n---'],
  ['numbers', '7001\n7002'],
  ['email addresses', 'mira.oakes@example.org\ntheo@example.org'],
  ['a header alone', 'First Name,Last Name'],
])('finds no names in %s', (_, text) => {
  expect(parseRosterText(text)).toEqual([]);
});

test.each([
  ['Oakes Mira Jane', 'MO'],
  ['Ruiz Soto\tAna\nOakes\tMira', 'AR'],
  ['de la Paz Ana', 'AP'],
  ['Du Wei', 'WD'],
])('reads %j as %s when nameOrder is familyFirst', (text, expectedName) => {
  expect(parseDisplayNames(text, 'familyFirst')[0]).toBe(expectedName);
});

test.each([
  ['a comma', 'Oakes, Mira'],
  ['a header', 'First,Last\nMira,Oakes'],
])('ignores nameOrder when %s gives the order', (_, text) => {
  expect(parseDisplayNames(text, 'familyFirst')).toEqual(['MO']);
});

describe('for any text', () => {
  const syntaxArbitrary = fc.constantFrom(
    ...'\n\t ,;"(.1aß\u0301\u3164\uD800',
    ' and ',
    'Name',
    'x'.repeat(29),
  );
  const fragmentArbitrary = fc.oneof(syntaxArbitrary, fc.string({ unit: 'binary', maxLength: 2 }));
  const textArbitrary = fc.string({ unit: fragmentArbitrary, maxLength: 60, size: 'max' });

  test.each(['givenFirst', 'familyFirst'])('each %s display name is valid', (nameOrder) => {
    const property = fc.property(textArbitrary, (text) => {
      const displayNames = parseDisplayNames(text, nameOrder);

      expect(displayNames.filter((name) => !displayNameSchema.safeParse(name).success)).toEqual([]);
    });

    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

test.each([
  ['accepts the maximum size', 'a'.repeat(MAX_ROSTER_TEXT_BYTES), false],
  ['rejects one byte more', 'a'.repeat(MAX_ROSTER_TEXT_BYTES + 1), true],
  ['counts UTF-8 bytes', 'é'.repeat(MAX_ROSTER_TEXT_BYTES / 2 + 1), true],
])('isRosterTextTooLarge %s', (_, text, expected) => {
  expect(isRosterTextTooLarge(text)).toBe(expected);
});

import { SAMPLE_CLASSES } from '@classroom/dev/src/sample/sample-data';

export interface AccountContent {
  classes: typeof SAMPLE_CLASSES;
  /** How many of the simulator's sample watches are paired. */
  watchCount: number;
  /** How many students, from the first, have one of them. Defaults to `watchCount`. */
  assignedWatchCount?: number;
}

export const LONG_CLASS_NAME = 'Tuesday social and communication circles';

const DISPLAY_NAMES = [
  ...SAMPLE_CLASSES.flatMap(({ displayNames }) => displayNames),
  ...['Ace', 'BW', 'Cy', 'DJ', 'Em', 'FG', 'Jo', 'KL', 'Lu', 'MM', 'Pip'],
];

export const EMPTY_ACCOUNT: AccountContent = { classes: [], watchCount: 0 };
export const SAMPLE_ACCOUNT: AccountContent = { classes: SAMPLE_CLASSES, watchCount: 8 };

export const LONG_NAMES_ACCOUNT: AccountContent = {
  classes: [
    {
      name: LONG_CLASS_NAME,
      color: 'orange',
      displayNames: [
        'Maximiliana by the back window',
        'Christopher-Alexander Junior B',
        'Captain Dinosaur',
        'Anastasia',
        'JM',
        'Little Mo (mornings only)',
        'Wilhelmina W',
        'Zee',
      ],
    },
  ],
  watchCount: 8,
};

export const NINE_CLASSES_ACCOUNT: AccountContent = {
  ...SAMPLE_ACCOUNT,
  classes: [
    ...SAMPLE_CLASSES,
    { name: 'Morning circle', color: 'gold', displayNames: DISPLAY_NAMES.slice(0, 12) },
    { name: 'Art', color: 'pink', displayNames: DISPLAY_NAMES.slice(12, 19) },
    { name: 'Garden club', color: 'green', displayNames: DISPLAY_NAMES.slice(19, 23) },
    { name: 'Math', color: 'orange', displayNames: DISPLAY_NAMES.slice(23, 29) },
    { name: 'Speech', color: 'slate', displayNames: DISPLAY_NAMES.slice(29) },
    { name: 'After school', color: 'blue', displayNames: [] },
  ],
};

/** Returns an account whose only class is Room 4. */
export function buildAccount({
  studentCount,
  ...watchCounts
}: Omit<AccountContent, 'classes'> & { studentCount: number }): AccountContent {
  const displayNames = DISPLAY_NAMES.slice(0, studentCount);
  return { classes: [{ name: 'Room 4', color: 'blue', displayNames }], ...watchCounts };
}

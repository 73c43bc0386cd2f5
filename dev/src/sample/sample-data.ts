import type { Credentials } from '@classroom/domain/account';
import type { ClassColor } from '@classroom/domain/snapshot';

export const SAMPLE_CREDENTIALS: Credentials = {
  email: 'teacher@school.example',
  password: 'sample-password',
};

export const SAMPLE_CLASSES: { name: string; color: ClassColor; displayNames: string[] }[] = [
  {
    name: 'Room 4',
    color: 'blue',
    displayNames: ['AB', 'CD', 'Ari', 'JM', 'Kit', 'RS', 'TW', 'Zee'],
  },
  { name: 'Reading group', color: 'purple', displayNames: ['EF', 'Gus', 'HK', 'LP', 'Mo'] },
  { name: 'Life skills', color: 'teal', displayNames: ['Bo', 'DN', 'Ivy', 'NS', 'OT', 'Vi'] },
];

/** Assigned in this order to the students of the first class. */
export const PAIRED_SHORT_IDS = [
  '4F2A91',
  'B71C08',
  '93D5E2',
  'C40E77',
  '1A6B3D',
  '7E82F4',
  '58AA13',
  'E35C6A',
];

/** In range but not in the account, so that pairing has something to find. */
export const UNPAIRED_SHORT_IDS = ['D09C5B', '62E1A0'];

export function getSampleSerial(shortId: string): string {
  return `SIM-${shortId}`;
}

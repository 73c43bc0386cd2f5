import { z } from 'zod';

import {
  MAX_CLASS_NAME_LENGTH,
  MAX_DISPLAY_NAME_LENGTH,
  MAX_RAW_TEXT_LENGTH,
  MAX_WATCH_LABEL_LENGTH,
} from './limits';

// Control characters, unpaired surrogates and bidirectional overrides.
const FORBIDDEN_CHARACTER_PATTERN = /[\p{Cc}\p{Cs}\u202A-\u202E]/u;
const VISIBLE_CHARACTER_PATTERN = /[^\p{Z}\p{Cf}\p{M}\p{Default_Ignorable_Code_Point}\u2800]/u;

/** Returns `text` in NFC, trimmed, with each run of whitespace replaced by one space. */
export function normalizeName(text: string): string {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim();
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Compares two names after normalization, regardless of letter case. */
export function areNamesEqual(firstName: string, secondName: string): boolean {
  return normalizeName(firstName).toLowerCase() === normalizeName(secondName).toLowerCase();
}

/**
 * Must precede normalization, whose time is quadratic in the length of a run of combining marks.
 * Without it, one request body could block the server's event loop for many seconds.
 */
export const rawLengthCheck = z.refine<string>((text) => text.length <= MAX_RAW_TEXT_LENGTH, {
  error: 'This is far too long. Type it again.',
  abort: true,
});

export const controlCharacterCheck = z.refine<string>(
  (text) => !FORBIDDEN_CHARACTER_PATTERN.test(text),
  {
    error: 'This has a hidden control character. Type it again.',
    abort: true,
  },
);

function createNameSchema(maxLength: number, emptyMessage: string): z.ZodString {
  return z
    .string()
    .check(rawLengthCheck)
    .overwrite(normalizeName)
    .check(controlCharacterCheck)
    .refine((name) => VISIBLE_CHARACTER_PATTERN.test(name), { error: emptyMessage, abort: true })
    .refine((name) => countCodePoints(name) <= maxLength, `Use ${maxLength} characters or fewer.`)
    .meta({ minLength: 1, maxLength });
}

export const classNameSchema = createNameSchema(MAX_CLASS_NAME_LENGTH, 'Enter a class name.');
export const displayNameSchema = createNameSchema(
  MAX_DISPLAY_NAME_LENGTH,
  'Enter initials or a nickname.',
);
export const watchLabelSchema = createNameSchema(MAX_WATCH_LABEL_LENGTH, 'Enter a label.');

import { z } from 'zod';

export const classColorSchema = z.enum([
  'blue',
  'teal',
  'green',
  'gold',
  'orange',
  'pink',
  'purple',
  'slate',
]);

const classSchema = z.object({
  id: z.string(),
  name: z.string(),
  color: classColorSchema,
  createdAt: z.string(),
  updatedAt: z.string(),
});

const studentSchema = z.object({
  id: z.string(),
  classId: z.string(),
  displayName: z.string(),
  sortIndex: z.number(),
  watchId: z.string().nullable(),
  updatedAt: z.string(),
});

const watchSchema = z.object({
  id: z.string(),
  hardwareId: z.string(),
  shortId: z.string(),
  label: z.string().nullable(),
  createdAt: z.string(),
});

/** All rows of one account, in no particular order. Input bounds are in the mutation schemas. */
export const snapshotSchema = z.object({
  classes: z.array(classSchema),
  students: z.array(studentSchema),
  watches: z.array(watchSchema),
});

export type ClassColor = z.infer<typeof classColorSchema>;
export type Class = z.infer<typeof classSchema>;
export type Student = z.infer<typeof studentSchema>;
export type Watch = z.infer<typeof watchSchema>;
export type Snapshot = z.infer<typeof snapshotSchema>;

export const EMPTY_SNAPSHOT: Snapshot = { classes: [], students: [], watches: [] };

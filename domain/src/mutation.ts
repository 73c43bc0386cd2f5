import { z } from 'zod';

import {
  MAX_HARDWARE_ID_LENGTH,
  MAX_SORT_INDEX,
  MAX_STUDENTS_PER_ACCOUNT,
  SHORT_ID_LENGTH,
} from './limits';
import { classNameSchema, displayNameSchema, watchLabelSchema } from './names';
import { classColorSchema } from './snapshot';

// PostgreSQL returns UUIDs in lower case, and ids are compared as strings.
export const uuidSchema = z.uuid().toLowerCase();

export const hardwareIdSchema = z
  .string()
  .max(MAX_HARDWARE_ID_LENGTH)
  .regex(/^[^\p{Cc}\p{Cs}]+$/u, 'Expected at least one character, and no control characters');

const shortIdSchema = z
  .string()
  .length(SHORT_ID_LENGTH)
  .regex(/^[A-Z0-9]*$/, 'Expected only upper-case letters and digits');

const sortIndexSchema = z.int().min(0).max(MAX_SORT_INDEX);

export const mutationMetadataSchema = z.strictObject({
  mutationId: uuidSchema,
  updatedAt: z.iso.datetime({ offset: true }),
});

function buildBodySchema<Shape extends z.ZodRawShape>(
  rowShape: Shape,
): z.ZodObject<typeof mutationMetadataSchema.shape & { rows: z.ZodArray<z.ZodObject<Shape>> }> {
  const rowsSchema = z.array(z.strictObject(rowShape)).min(1).max(MAX_STUDENTS_PER_ACCOUNT);
  return mutationMetadataSchema.extend({ rows: rowsSchema });
}

/** The request bodies of `POST /v1/{table}`. */
export const createBodySchemas = {
  classes: buildBodySchema({ id: uuidSchema, name: classNameSchema, color: classColorSchema }),
  students: buildBodySchema({
    id: uuidSchema,
    classId: uuidSchema,
    displayName: displayNameSchema,
    sortIndex: sortIndexSchema,
  }),
  watches: buildBodySchema({
    id: uuidSchema,
    hardwareId: hardwareIdSchema,
    shortId: shortIdSchema,
    label: watchLabelSchema.nullable(),
  }),
};

/** The request bodies of `PATCH /v1/{table}`: each row is its id plus the changed fields. */
export const updateBodySchemas = {
  classes: buildBodySchema({
    id: uuidSchema,
    name: classNameSchema.optional(),
    color: classColorSchema.optional(),
  }),
  students: buildBodySchema({
    id: uuidSchema,
    displayName: displayNameSchema.optional(),
    sortIndex: sortIndexSchema.optional(),
    watchId: uuidSchema.nullable().optional(),
  }),
  watches: buildBodySchema({ id: uuidSchema, label: watchLabelSchema.nullable().optional() }),
};

const createOperation = { operation: z.literal('create') };
const createMutationSchema = z.discriminatedUnion('table', [
  createBodySchemas.classes.extend({ ...createOperation, table: z.literal('classes') }),
  createBodySchemas.students.extend({ ...createOperation, table: z.literal('students') }),
  createBodySchemas.watches.extend({ ...createOperation, table: z.literal('watches') }),
]);

const updateOperation = { operation: z.literal('update') };
const updateMutationSchema = z.discriminatedUnion('table', [
  updateBodySchemas.classes.extend({ ...updateOperation, table: z.literal('classes') }),
  updateBodySchemas.students.extend({ ...updateOperation, table: z.literal('students') }),
  updateBodySchemas.watches.extend({ ...updateOperation, table: z.literal('watches') }),
]);

export const tableNameSchema = z.enum(['classes', 'students', 'watches']);

const deleteMutationSchema = mutationMetadataSchema.extend({
  operation: z.literal('delete'),
  table: tableNameSchema,
  rowId: uuidSchema,
});

/** One user action: one request and one transaction. */
export const mutationSchema = z.discriminatedUnion('operation', [
  createMutationSchema,
  updateMutationSchema,
  deleteMutationSchema,
]);

export type TableName = z.infer<typeof tableNameSchema>;
export type CreateMutation = z.infer<typeof createMutationSchema>;
export type UpdateMutation = z.infer<typeof updateMutationSchema>;
export type DeleteMutation = z.infer<typeof deleteMutationSchema>;
export type Mutation = z.infer<typeof mutationSchema>;
export type CreatedRow<Table> = Extract<CreateMutation, { table: Table }>['rows'][number];
export type UpdatedRow<Table> = Extract<UpdateMutation, { table: Table }>['rows'][number];

import type { CreateMutation, Mutation, UpdateMutation } from '../mutation';
import type { Rejection, RejectionCode } from '../sync-response';
import { createClass, deleteClass, updateClass } from './class-rules';
import type { MutationContext } from './mutation-context';
import { createStudent, deleteStudent, updateStudent } from './student-rules';
import { createWatch, deleteWatch, updateWatch } from './watch-rules';

const DELETE_RULES = { classes: deleteClass, students: deleteStudent, watches: deleteWatch };

/** Applies each row of `mutation` to `context` in order, and returns the rejected rows. */
export function applyRules(context: MutationContext, mutation: Mutation): Rejection[] {
  switch (mutation.operation) {
    case 'create':
      return createRows(context, mutation);
    case 'update':
      return updateRows(context, mutation);
    case 'delete': {
      const code = DELETE_RULES[mutation.table](context, mutation.rowId);
      return code ? [{ rowId: mutation.rowId, code }] : [];
    }
  }
}

function createRows(context: MutationContext, { table, rows }: CreateMutation): Rejection[] {
  switch (table) {
    case 'classes':
      return applyRule(context, rows, createClass);
    case 'students':
      return applyRule(context, rows, createStudent);
    case 'watches':
      return applyRule(context, rows, createWatch);
  }
}

function updateRows(context: MutationContext, { table, rows }: UpdateMutation): Rejection[] {
  switch (table) {
    case 'classes':
      return applyRule(context, rows, updateClass);
    case 'students':
      return applyRule(context, rows, updateStudent);
    case 'watches':
      return applyRule(context, rows, updateWatch);
  }
}

function applyRule<Row extends { id: string }>(
  context: MutationContext,
  rows: Row[],
  rule: (context: MutationContext, row: Row) => RejectionCode | null,
): Rejection[] {
  const rejections: Rejection[] = [];
  for (const row of rows) {
    const code = rule(context, row);
    if (code) rejections.push({ rowId: row.id, code });
  }
  return rejections;
}

import { z } from 'zod';

import { snapshotSchema } from './snapshot';

const rejectionSchema = z.object({
  rowId: z.string(),
  code: z.enum([
    'duplicate_name',
    'row_not_found',
    'row_changed',
    'class_not_found',
    'watch_not_found',
    'limit_exceeded',
  ]),
});

export const syncResponseSchema = z.object({
  snapshot: snapshotSchema,
  rejections: z.array(rejectionSchema),
  serverTime: z.iso.datetime(),
});

export type Rejection = z.infer<typeof rejectionSchema>;
export type RejectionCode = Rejection['code'];
export type SyncResponse = z.infer<typeof syncResponseSchema>;

import { z } from 'zod';

import { idSchema } from './id';

const indexSchema = z.int().min(0);

export const mergeListSchema = z.object({
  /** The cells as imported, including the header and any rows above it. */
  rows: z.array(z.array(z.string())),
  headerRowIndex: indexSchema.nullable(),
  /** The column that fills each text node. It may name a node that an undo would bring back. */
  columnIndexByNodeId: z.record(idSchema, indexSchema),
});

/** The table of a data merge. It is stored beside its design, outside the history. */
export type MergeList = z.infer<typeof mergeListSchema>;

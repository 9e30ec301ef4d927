import { z } from 'zod';

/** What a set of labels is for. */
export const labelSubject = z.union([
  z.object({ packIds: z.array(z.string()) }),
  z.object({ receiptId: z.string() }),
  z.object({ binIds: z.array(z.string()) }),
]);

export type LabelSubject = z.infer<typeof labelSubject>;

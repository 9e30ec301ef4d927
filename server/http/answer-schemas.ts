import { z } from 'zod';
import { FIELDS, id, time } from '@/lib/warehouse/fields';

/* Answers' schemas describe the API. They are not checked on the way out. */

export const errorSchema = z
  .object({ error: z.string(), message: z.string(), field: z.string().optional() })
  .describe('A refusal, or a failure. `message` is fit to show.');

export const recordSchema = z.looseObject({ id, seq: z.int() });

export const userSchema = z.object({ ...recordSchema.shape, ...FIELDS.users.shape, createdAt: time });

export const listsSchema = z.record(z.string(), z.array(recordSchema)).describe('Records, by the name of their table.');

import { z } from 'zod';
import {
  createAmountTextSchema,
  positiveCentsSchema,
} from '../billing/money.js';

/** `lastEntryId` is the newest cash entry that the admin has seen. */
export const handInSchema = z.object({
  amountCents: positiveCentsSchema,
  lastEntryId: z.int().positive(),
});

export const handInFormSchema = z.object({
  amountCents: createAmountTextSchema(positiveCentsSchema),
});

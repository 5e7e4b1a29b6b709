import { planIdSchema, timestampSchema } from '@oftentold/contracts';
import { z } from 'zod';

/** Served by the development server only. It ends the caller's billing period at once. */
export const END_PERIOD_PATH = '/dev/billing/end-period';

const FIELD_SEPARATOR = '|';
const tokenFieldsSchema = z.tuple([z.literal('fake'), z.string(), planIdSchema, timestampSchema]);

interface FakePurchase {
  purchaseId: string;
  planId: z.infer<typeof planIdSchema>;
  purchasedAt: Date;
}

export function createFakePurchaseToken({ purchaseId, planId, purchasedAt }: FakePurchase): string {
  return ['fake', purchaseId, planId, purchasedAt.toISOString()].join(FIELD_SEPARATOR);
}

export function parseFakePurchaseToken(purchaseToken: string): FakePurchase | null {
  const fields = tokenFieldsSchema.safeParse(purchaseToken.split(FIELD_SEPARATOR)).data;
  if (!fields) return null;
  const [, purchaseId, planId, purchasedAt] = fields;
  return { purchaseId, planId, purchasedAt: new Date(purchasedAt) };
}

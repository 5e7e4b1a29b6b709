import { z } from 'zod';
import { emptyResponseSchema, familyParamsSchema, idSchema, timestampSchema } from './common';
import { planIdSchema } from './plans';
import { defineRoute } from './route';

const entitlementSchema = z.object({
  plan: z.enum(['none', ...planIdSchema.options]),
  /** The purchaser, when the caller holds a seat on another user's family plan. */
  seatOf: idSchema.nullable(),
  monthlyMinutes: z.int(),
  video: z.boolean(),
  usedSec: z.int(),
  remainingSec: z.int(),
  periodStart: timestampSchema.nullable(),
  /** The instant at which usage resets. */
  periodEnd: timestampSchema.nullable(),
  /** A downgrade that takes effect at `periodEnd`. */
  pendingPlan: planIdSchema.nullable(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export const NO_ENTITLEMENT: Entitlement = {
  plan: 'none',
  seatOf: null,
  monthlyMinutes: 0,
  video: false,
  usedSec: 0,
  remainingSec: 0,
  periodStart: null,
  periodEnd: null,
  pendingPlan: null,
};

const seatsSchema = z.object({
  /** 0 when the owner has no active family plan. */
  seatCount: z.int(),
  /** Counts the owner's seat, and seats held in the owner's other families. */
  assignedSeatCount: z.int(),
  holderUserIds: z.array(idSchema),
});
export type Seats = z.infer<typeof seatsSchema>;

export const billingErrors = {
  quota_exceeded: 402,
  plan_required: 402,
  video_plan_required: 402,
  purchase_invalid: 400,
  purchase_bound_to_other_user: 409,
  family_plan_requires_owner: 403,
  family_plan_required: 409,
  seats_full: 409,
} as const;

const seatParamsSchema = familyParamsSchema.extend({ userId: idSchema });

export const billingRoutes = {
  getEntitlement: defineRoute({
    method: 'GET',
    path: '/me/entitlement',
    access: 'user',
    summary: "Get the caller's plan and usage",
    response: entitlementSchema,
  }),
  redeemPurchase: defineRoute({
    method: 'POST',
    path: '/me/purchases',
    access: 'user',
    summary: 'Verify a purchase token and bind it to the caller',
    body: z.object({ purchaseToken: z.string().min(1).max(16_384) }),
    response: entitlementSchema,
  }),
  getSeats: defineRoute({
    method: 'GET',
    path: '/families/:familyId/seats',
    access: 'member',
    summary: "Get the seats of the owner's family plan",
    params: familyParamsSchema,
    response: seatsSchema,
  }),
  assignSeat: defineRoute({
    method: 'PUT',
    path: '/families/:familyId/seats/:userId',
    access: 'owner',
    summary: 'Assign a seat to a member',
    params: seatParamsSchema,
    response: emptyResponseSchema,
  }),
  withdrawSeat: defineRoute({
    method: 'DELETE',
    path: '/families/:familyId/seats/:userId',
    access: 'owner',
    summary: "Withdraw a member's seat",
    params: seatParamsSchema,
    response: emptyResponseSchema,
  }),
};

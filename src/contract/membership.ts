import { z } from 'zod';
import { paidTiers, RECEIPTS_AT_ONCE } from '@/src/domain/membership/entitlements';
import { tiers } from '@/src/domain/membership/tiers';
import { daySchema, idParamsSchema, idSchema, pageSchema } from './common';
import type { EndpointTable } from './endpoint';
import { orderSchema, priceSchema, termSchema } from './shop';

const standingSchema = z.object({
  /** In force today, where the user is. */
  tier: z.enum(tiers),
  /** Ended ones included. */
  entitlements: z.array(z.object({ tier: z.enum(paidTiers), expiresAt: daySchema })),
});
export type Standing = z.infer<typeof standingSchema>;

export const planFieldsSchema = termSchema.extend({ priceCents: priceSchema, onSale: z.boolean() });
const planSchema = planFieldsSchema.extend({ id: idSchema });
export type Plan = z.infer<typeof planSchema>;

const receiptsSchema = z.object({ receipts: z.array(z.string().max(2000)).max(RECEIPTS_AT_ONCE) });

export const membershipEndpoints = {
  'POST /membership/standing': {
    summary: "Note the device's time zone and read the user's entitlements",
    body: z.object({ utcOffsetMin: z.int().min(-720).max(840) }),
    reply: standingSchema,
  },
  'GET /membership/plans': { summary: 'The plans on sale', reply: z.object({ plans: z.array(planSchema) }) },
  'GET /membership/order': {
    summary: "The user's membership order that awaits payment",
    reply: z.object({ order: orderSchema.nullable() }),
  },
  'PUT /membership/order': {
    summary: 'Order a plan as it was shown. A repeat makes no second order',
    body: planSchema,
    reply: orderSchema,
  },
  'GET /membership/receipts': {
    summary: "Signed receipts for the user's settled membership orders",
    reply: receiptsSchema,
  },
  'POST /membership/receipts': {
    summary: 'Verify receipts and store what they grant. Each counts once',
    body: receiptsSchema,
    reply: standingSchema,
  },
  'GET /staff/plans': {
    summary: 'All plans, on sale or not, as one page',
    access: 'staff',
    reply: pageSchema(planSchema),
  },
  'PUT /staff/plans/:id': {
    summary: 'Add or change a plan. Orders that are placed keep their terms',
    access: 'staff',
    params: idParamsSchema,
    body: planFieldsSchema,
    reply: planSchema,
  },
  'GET /staff/member-count': {
    summary: 'How many users are members today',
    access: 'staff',
    reply: z.object({ count: z.int() }),
  },
  'GET /staff/users/:id/membership': {
    summary: "A user's tier and entitlements",
    access: 'staff',
    params: idParamsSchema,
    reply: standingSchema,
  },
} satisfies EndpointTable;

export const membershipErrors = {
  'membership.bad_receipt': 400,
  'membership.order_waiting': 409,
  'membership.plan_changed': 409,
} as const;

import { z } from 'zod';
import { paidTiers } from '@/src/domain/membership/entitlements';
import { tiers } from '@/src/domain/membership/tiers';
import { daySchema, idParamsSchema } from './common';
import type { EndpointTable } from './endpoint';

const standingSchema = z.object({
  /** In force today, where the user is. */
  tier: z.enum(tiers),
  /** Ended ones included. */
  entitlements: z.array(z.object({ tier: z.enum(paidTiers), expiresAt: daySchema })),
});
export type Standing = z.infer<typeof standingSchema>;

export const membershipEndpoints = {
  'POST /membership/standing': {
    summary: "Note the device's time zone and read the user's entitlements",
    body: z.object({ utcOffsetMin: z.int().min(-720).max(840) }),
    reply: standingSchema,
  },
  'GET /staff/users/:id/membership': {
    summary: "A user's tier and entitlements",
    access: 'staff',
    params: idParamsSchema,
    reply: standingSchema,
  },
} satisfies EndpointTable;

export const membershipErrors = {} as const;

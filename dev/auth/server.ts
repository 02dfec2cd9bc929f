import { setStaff } from '@/server/auth/users';
import type { ServerFeature } from '@/server/feature';
import type { SmsLog } from './smsLog';

/** Lets the simulator panel and the browser tests read codes back and make staff. */
export function authStandIn(sms: SmsLog): ServerFeature {
  return {
    routes(api, { pool }) {
      const open = { config: { access: 'public' } } as const;
      api.get<{ Querystring: { phone?: string } }>('/dev/last-code', open, async ({ query }) => ({
        code: sms.lastCodeFor(query.phone) ?? null,
      }));
      api.post<{ Body: { phone: string } }>('/dev/staff', open, async ({ body }) => ({
        staff: await setStaff(pool, body.phone, true),
      }));
    },
  };
}

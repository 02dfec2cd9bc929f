import { readConfig, type Environment } from '@/server/config';
import type { ServerContext } from '@/server/context';
import { createPool } from '@/server/database/pool';
import { features } from '@/server/features';
import { authStandIn } from '../auth/server';
import { createSmsLog, type SmsLog } from '../auth/smsLog';
import { devMembershipAdapters, membershipStandIn } from '../membership/server';

export interface DevContext extends ServerContext {
  sms: SmsLog;
}

/** The real server's context, with the stand-ins handed in. */
export function devContext(
  settings: Environment,
  print: (line: string) => void = () => undefined,
): DevContext {
  const config = readConfig({
    SERVER_SECRET: 'a-secret-for-development-and-tests-only',
    LOG_LEVEL: 'warn',
    SMS_HOURLY_PER_NUMBER: '10000',
    SMS_HOURLY_PER_ADDRESS: '10000',
    ...settings,
  });
  const sms = createSmsLog(print);
  return {
    config,
    sms,
    pool: createPool(config.DATABASE_URL),
    features: [...features, authStandIn(sms), membershipStandIn],
    ...devMembershipAdapters(config),
  };
}

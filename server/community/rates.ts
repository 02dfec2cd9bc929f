import type { Db } from '../database/pool';
import { HOUR_S, spendRate } from '../http/rateLimit';

export const HOURLY = { posts: 20, comments: 120, reports: 30, blocks: 60 };

export function spendHourly(db: Db, userId: string, use: keyof typeof HOURLY): Promise<void> {
  return spendRate(db, `${use}/${userId}`, { times: HOURLY[use], perSeconds: HOUR_S });
}

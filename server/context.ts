import type { Pool } from 'pg';
import type { SmsGateway } from './auth/smsGateway';
import type { Config } from './config';
import type { MembershipAdapters } from './membership/adapters';
import type { ServerFeature } from './feature';

/** All that the server is given by its entry point. */
export interface ServerContext extends MembershipAdapters {
  config: Config;
  pool: Pool;
  sms: SmsGateway;
  features: ServerFeature[];
}

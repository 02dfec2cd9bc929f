import closeWithGrace from 'close-with-grace';
import { httpSmsGateway, smsSettingsSchema } from './auth/smsGateway';
import { configSchema, readSettings } from './config';
import { createPool } from './database/pool';
import { exitWith } from './exit';
import { features } from './features';
import { membershipAdapters } from './membership/adapters';
import { startServer } from './start';

async function main(): Promise<void> {
  const config = readSettings(configSchema.and(smsSettingsSchema), {
    WEB_FOLDER: 'dist/web',
    ...process.env,
  });
  const server = await startServer({
    config,
    features,
    pool: createPool(config.DATABASE_URL),
    sms: httpSmsGateway(config),
    ...membershipAdapters(config),
  });
  closeWithGrace({ delay: 20_000 }, async ({ err }) => {
    if (err) server.log.error({ err }, 'stopping');
    await server.close();
  });
}

main().catch(exitWith);

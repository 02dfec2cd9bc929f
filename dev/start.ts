import { spawn } from 'node:child_process';
import { parseArgs } from 'node:util';
import closeWithGrace from 'close-with-grace';
import { lanNetwork } from 'lan-network';
import { exitWith } from '@/server/exit';
import { startServer } from '@/server/start';
import { devContext } from './server/context';
import { ownDatabase } from './server/database';
import { addSamples } from './server/samples';

/** `npm run dev`: the API and the app on loopback, or with `-- --phone` on this computer's network address. */
async function main(): Promise<void> {
  const { phone } = parseArgs({ options: { phone: { type: 'boolean' } } }).values;
  const host = phone ? (await lanNetwork()).address : '127.0.0.1';
  const appPort = process.env.APP_PORT ?? '8081';

  const settings = {
    ...process.env,
    DATABASE_URL: (await ownDatabase('ziwu_dev')).url,
    IMAGE_FOLDER: '.cache/dev-images',
    HOST: host,
    ALLOWED_ORIGINS: ['localhost', host].map((name) => `http://${name}:${appPort}`).join(),
  };
  const context = devContext(settings, console.log);
  const server = await startServer(context);
  await addSamples(context);

  const expoArgs = ['start', 'dev', '--dev-client', phone ? '--lan' : '--localhost', '--port', appPort];
  const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArgs], {
    stdio: 'inherit',
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      ...(!process.stdout.isTTY && { EXPO_UNSTABLE_HEADLESS: '1' }),
      ...process.env,
      EXPO_PUBLIC_API_URL: server.listeningOrigin,
    },
  });
  console.log(
    `\nZiwu 子午\n  App  http://localhost:${appPort}\n  API  ${server.listeningOrigin}/api/openapi.json\n`,
  );

  expo.on('exit', (code) => void server.close().then(() => process.exit(code ?? 0)));
  closeWithGrace(async ({ err }) => {
    if (err) console.error(err);
    expo.kill();
    await server.close();
  });
}

main().catch(exitWith);

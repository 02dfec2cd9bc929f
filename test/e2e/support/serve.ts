import closeWithGrace from 'close-with-grace';
import { addSamples } from '@/dev/server/samples';
import { exitWith } from '@/server/exit';
import { addTestBooks } from '@/test/support/testBooks';
import { startTestServer } from '@/test/support/testServer';
import { furnishTourAccount } from '@/test/support/tour/account';
import { exportDevWeb } from '@/test/support/webBuild';

async function main() {
  const settings = process.argv.includes('--api-only') ? {} : { WEB_FOLDER: exportDevWeb() };
  const { context, url, stop } = await startTestServer(settings);
  closeWithGrace(stop);
  await addSamples(context);
  await addTestBooks(context.pool);
  console.log(`Serving ${url} with ${JSON.stringify(await furnishTourAccount(context))}`);
}

main().catch(exitWith);

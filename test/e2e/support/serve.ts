import closeWithGrace from 'close-with-grace';
import { addSamples } from '@/dev/server/samples';
import { exitWith } from '@/server/exit';
import { addTestBooks } from '@/test/support/testBooks';
import { startTestServer } from '@/test/support/testServer';
import { exportDevWeb } from '@/test/support/webBuild';

async function main() {
  const { context, url, stop } = await startTestServer({ WEB_FOLDER: exportDevWeb() });
  closeWithGrace(stop);
  await addSamples(context);
  await addTestBooks(context.pool);
  console.log(`Serving ${url}`);
}

main().catch(exitWith);

import { createReadStream } from 'node:fs';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createReplay } from './replayLines';

async function* printed(log: AsyncIterable<Uint8Array>): AsyncGenerator<string> {
  const replay = createReplay();
  let count = 0;
  for await (const bytes of log) {
    const lines = replay(bytes);
    count += lines.length;
    yield lines.map((line) => `${JSON.stringify(line)}\n`).join('');
  }
  if (count === 0) console.error('The file has no NMEA GGA sentence with a right checksum.');
}

async function main([file, ...others]: string[]): Promise<void> {
  if (!file || others.length > 0) throw new Error('Usage: npm run -s replay -- FILE');
  // npm runs scripts in the project's root, and says in INIT_CWD where it was called.
  await pipeline(createReadStream(path.resolve(process.env.INIT_CWD ?? '', file)), printed, process.stdout);
}

main(process.argv.slice(2)).catch((error: NodeJS.ErrnoException) => {
  if (error.code === 'EPIPE') return;
  console.error(error.message);
  process.exitCode = 1;
});

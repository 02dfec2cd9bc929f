import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { buildSync } from 'esbuild';
import { expo, TREE_SHAKING } from './expo';

const WEB_FOLDER = 'dist/web';

buildSync({
  entryPoints: ['server/main.ts'],
  outdir: 'dist/server',
  bundle: true,
  platform: 'node',
  packages: 'external',
  sourcemap: true,
});

// Further arguments go to Expo, such as --source-maps.
expo(['export', '--platform', 'web', '--output-dir', WEB_FOLDER, ...process.argv.slice(2)], TREE_SHAKING);
for (const name of readdirSync(WEB_FOLDER, { recursive: true, encoding: 'utf8' })) {
  const file = path.join(WEB_FOLDER, name);
  if (/\.(js|css|html|ttf|otf)$/.test(name))
    writeFileSync(`${file}.gz`, gzipSync(readFileSync(file), { level: 9 }));
}

console.log(`Built dist/server and ${WEB_FOLDER}.`);

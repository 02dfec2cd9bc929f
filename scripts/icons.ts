import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import subsetFont from 'subset-font';
import { exitWith } from '@/server/exit';

const IONICONS = '@expo/vector-icons/build/vendor/react-native-vector-icons';

function sourceIn(folder: string): string[] {
  return readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((name) => /(?<!\.test)\.tsx?$/.test(name) && !name.includes('node_modules'))
    .map((name) => readFileSync(path.join(folder, name), 'utf8'));
}

/** `npm run icons` cuts Ionicons down to the names that the source quotes. `IconName` is that list. */
async function main(): Promise<void> {
  const source = ['app', 'src', 'dev'].flatMap(sourceIn).join('\n');
  const quoted = new Set(source.match(/(?<=['"])[a-z-]+(?=['"])/g));
  const all: Record<string, number> = JSON.parse(
    readFileSync(require.resolve(`${IONICONS}/glyphmaps/Ionicons.json`), 'utf8'),
  );
  const used = Object.fromEntries(Object.entries(all).filter(([name]) => quoted.has(name)));

  const font = readFileSync(require.resolve(`${IONICONS}/Fonts/Ionicons.ttf`));
  writeFileSync(
    'assets/fonts/ZiwuIcons.ttf',
    await subsetFont(font, String.fromCodePoint(...Object.values(used)), { targetFormat: 'sfnt' }),
  );
  writeFileSync('assets/fonts/ZiwuIcons.json', `${JSON.stringify(used, null, 2)}\n`);
}

main().catch(exitWith);

import { readFile, writeFile } from 'node:fs/promises';
import subsetFont from 'subset-font';
import { exitWith } from '@/server/exit';
import { directionOf, divisionWordingOf, wordingOf } from '@/src/domain/bearings/direction';
import { SERIF_FAMILY } from '@/src/domain/compass/drawing';
import { rings, type Ring } from '@/src/domain/compass/rings';

const LICENCE_NAME_IDS = [13, 14];

const names = Object.values<Ring>(rings).flatMap(({ cells }) => cells.map(({ name }) => name));
const leaning = directionOf(3);
const characters = [...names, wordingOf(leaning), divisionWordingOf(leaning), '0123456789'].join('');

/** Cuts Noto Serif CJK Bold down to the characters of the dial and of the traditional wording. */
async function main([source]: string[]): Promise<void> {
  if (!source) throw new Error('Usage: npx tsx scripts/subsetSerif.ts NotoSerifCJKsc-Bold.otf');
  const subset = await subsetFont(await readFile(source), characters, {
    targetFormat: 'sfnt',
    preserveNameIds: LICENCE_NAME_IDS,
    noLayoutClosure: true,
  });
  await writeFile(`assets/fonts/${SERIF_FAMILY}.otf`, subset);
}

main(process.argv.slice(2)).catch(exitWith);

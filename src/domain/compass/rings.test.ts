import { readFileSync } from 'node:fs';
import subsetFont from 'subset-font';
import { expect, test } from 'vitest';
import { directionOf, divisionWordingOf, wordingOf } from '../bearings/direction';
import { basicDial, faceMarks, facingMarks } from './dial';
import { ringIds, rings, ringValueAt } from './rings';

const everyRing = { rings: ringIds, clear: false };
const textsOf = (marks) =>
  marks.flatMap(
    (mark) =>
      mark.glyphs?.map(({ character, turnDeg }) => ({ text: character, turnDeg })) ?? (mark.text ? mark : []),
  );

test('each ring has its number of cells, and no hexagram or dragon occurs twice', () => {
  expect(ringIds.map((id) => rings[id].cells.length)).toEqual([8, 24, 24, 24, 60, 72, 64, 120]);
  const distinct = (id) => new Set(rings[id].cells.map(({ name }) => name).filter(Boolean)).size;
  expect(['dragons60', 'dragons72', 'hexagrams'].map(distinct)).toEqual([60, 60, 64]);
});

test.each([
  [0, '坎 子 癸 子 庚子 戊子 復 戊子'],
  [359.9, '坎 子 子 壬 庚子 戊子 坤 戊子'],
  [15, '坎 癸 丑 癸 丁丑  屯 戊子'],
  [50, '艮 艮 寅 艮 庚寅 丙寅 明夷 癸丑'],
  [179.9, '離 午 午 丙 丙午 甲午 乾 戊午'],
  [180, '離 午 丁 午 丙午 甲午 姤 戊午'],
])('at %d° the rings read %s', (degrees, values) => {
  expect(ringIds.map((id) => ringValueAt(id, degrees)).join(' ')).toBe(values);
});

test('the lit cells are the ones that the readout names, and are lettered at their centres', () => {
  expect(textsOf(facingMarks(basicDial, 12.6)).map(({ text, turnDeg }) => [text, turnDeg])).toEqual([
    ['癸', 15],
    ['丙', 12],
    ['子', 12],
  ]);
});

test('the shipped serif holds every character of the dial and the wording', async () => {
  const font = readFileSync('assets/fonts/ZiwuSerif.otf');
  const sizeWith = async (character) => (await subsetFont(font, character, { targetFormat: 'sfnt' })).length;
  const withNoGlyph = await sizeWith('貓');
  const directions = Array.from({ length: 120 }, (_, at) => directionOf(at * 3));
  const used = new Set(
    [
      ...textsOf(faceMarks(everyRing)).map(({ text }) => text),
      ...directions.map(wordingOf),
      ...directions.map(divisionWordingOf),
    ].join(''),
  );

  const lacking = [];
  for (const character of used) if ((await sizeWith(character)) === withNoGlyph) lacking.push(character);
  expect(lacking).toEqual([]);
  expect(await sizeWith('狗')).toBe(withNoGlyph);
});

import fc from 'fast-check';
import { expect, test } from 'vitest';
import { aBook, oneJuan } from '@/test/support/testBooks';
import { blockSetter, boxesOf, cellAt, stripsOf } from './blocks';
import { lineFrom } from './lines';
import { sentencesOf } from './sentences';

const words = fc.string({
  unit: fc.constantFrom(...'山水之氣𦵏𤣥，。「」 a1'),
  minLength: 1,
  maxLength: 60,
  size: 'max',
});
const paragraphs = fc.array(
  fc.record({
    kind: fc.constantFrom('heading', 'text', 'commentary'),
    runs: fc.array(fc.record({ text: words, gloss: fc.boolean() }), { minLength: 1, maxLength: 3 }),
  }),
  { minLength: 1, maxLength: 3 },
);
const areas = fc.record({
  width: fc.integer({ min: 200, max: 700 }),
  size: fc.integer({ min: 16, max: 64 }),
  leading: fc.constantFrom(1.4, 1.8, 2.4),
});

test('each character is drawn once, is picked at its place, and is highlighted exactly when it is in the span', () => {
  fc.assert(
    fc.property(paragraphs, areas, fc.nat(), fc.nat(), (paragraphs, area, from, length) => {
      const { passages } = aBook('', [{ title: '', paragraphs }]);
      const blocks = blockSetter(area)(passages);
      const characters = [...passages.map(({ text }) => text).join('')];
      expect(
        blocks
          .flatMap(stripsOf)
          .map(({ text }) => text)
          .join(''),
      ).toBe(characters.join(''));

      const start = characters.slice(0, from % characters.length).join('').length;
      const marked = characters
        .slice(from % characters.length)
        .slice(0, 1 + (length % 80))
        .join('');
      let covered = '';
      blocks.forEach((block, index) => {
        const boxes = boxesOf(block, { start, end: start + marked.length });
        block.lineStarts.forEach((lineStart, line) => {
          for (const cell of lineFrom(block.passage, lineStart, area)) {
            const [x, y] = [cell.x + cell.width / 2, block.top + (line + 0.5) * block.lineHeight];
            expect(cellAt(blocks, index, x, y).start).toBe(cell.start);
            if (
              boxes.some((box) => x > box.x && x < box.x + box.width && y > box.y && y < box.y + box.height)
            )
              covered += cell.character;
          }
        });
      });
      expect(covered).toBe(marked);
    }),
    { seed: 2, numRuns: 60 },
  );
});

test.each([
  ['a comma hangs in the margin', '一二三四五，六', ['一二三四五，', '六']],
  ['a closing mark takes a character down with it', '一二三四五。」六', ['一二三四', '五。」六']],
  ['an opening mark goes down to its words', '一二三四「五」', ['一二三四', '「五」']],
  ['a Latin word stays whole', '一二三四leaf', ['一二三四', 'leaf']],
])('%s', (_name, text, lines) => {
  const [{ lineStarts }] = blockSetter({ width: 105, size: 20, leading: 1.8 })(
    aBook('', oneJuan(text)).passages,
  );
  expect(lineStarts.map((start, at) => text.slice(start, lineStarts[at + 1]))).toEqual(lines);
});

test('reading aloud goes by sentences, by breaths where there are none, and in standard characters', () => {
  const spoken = (text, glosses = []) => sentencesOf({ start: 0, text, glosses }).map((each) => each.spoken);
  expect(spoken('子曰：「吉。」何謂也？……')).toEqual(['子曰：「吉。」', '何謂也？']);
  expect(spoken('山'.repeat(60))).toEqual(['山'.repeat(28), '山'.repeat(32)]);
  expect(spoken('隂陽如上𦵏者', [[2, 4]])).toEqual(['陰陽', '如上', '葬者']);
});

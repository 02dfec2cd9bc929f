import { expect, test } from 'vitest';
import { anchorFinder } from './anchors';
import { excerptOf } from './selection';

const TEXT = '風水之法得水為上藏風次之何以言之氣之盛雖流行而其餘者猶有止故曰得水為上雖零散而其深者猶有聚';

function foundIn(text, quote, start = TEXT.lastIndexOf(quote)) {
  const span = anchorFinder(text)(
    excerptOf([{ start: 0, text: TEXT }], { start, end: start + quote.length }),
  );
  return span && `${text.slice(span.start - 1, span.start)}[${text.slice(span.start, span.end)}]`;
}

test('a note follows its own occurrence, even when another has moved to its old offset', () => {
  expect(foundIn('序'.repeat(27) + TEXT, '得水為上')).toBe('曰[得水為上]');
});

test('a note is found in a punctuated, simplified edition', () => {
  expect(foundIn('得水为上，藏风次之。其余者犹有止，故曰：得水，为上。虽零散', '得水為上')).toBe(
    '：[得水，为上]',
  );
});

test('a note whose own words were corrected is found by those around it', () => {
  expect(foundIn(TEXT.replace('雖流行', '雖周行'), '氣之盛雖流行')).toBe('之[氣之盛雖周行]');
});

test('a note whose passage is gone does not settle on a stranger', () => {
  expect(foundIn('凡宅得水為上者吉', '得水為上')).toBeNull();
  expect(foundIn('凡宅得水為上者吉', '藏風次之')).toBeNull();
});

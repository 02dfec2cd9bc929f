import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fold, foldQuery } from './fold';

test.each([
  ['得水為上藏風次之', '得水为上，藏风次之。'],
  ['𦵏者乗生炁', '葬者乘生气'],
  ['隂陽之樞紐', '阴阳之枢纽'],
  ['以爲勾廣三', '以為勾廣三'],
  ['夘㢲𤣥', '「卯」　巽…玄'],
  ['⼀\ufe00Ａ１', '一a1'],
])('%s is found by typing %s', (text, typed) => {
  expect(fold(text)).toBe(fold(typed));
});

test('乾 is not 干, and a lost character is not skipped', () => {
  expect(fold('乾山乾向')).toBe('乾山乾向');
  expect(fold('青□奥語')).not.toContain(fold('青奥'));
});

test('every character folds to at most one, which folds to itself', () => {
  const unstable = [];
  for (let code = 0; code <= 0x323af; code++) {
    const folded = fold(String.fromCodePoint(code));
    if ([...folded].length > 1 || fold(folded) !== folded) unstable.push(code);
  }
  expect(unstable).toEqual([]);
});

test('a fold holds nothing that SQL or a pattern gives a meaning to', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary-ascii' }), (text) => /^[a-z\d]*$/.test(fold(`${text}％＿（．＊`))),
    { seed: 1 },
  );
});

test("a query's limit counts characters, not punctuation", () => {
  expect(foldQuery('𠀀，'.repeat(32))).toBe('𠀀'.repeat(32));
  expect(() => foldQuery('之'.repeat(33))).toThrow('classics.long_query');
});

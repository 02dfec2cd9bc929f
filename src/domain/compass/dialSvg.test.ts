import { expect, test } from 'vitest';
import { marksSvg } from './dialSvg';

test('a caption stays text in a printed drawing', () => {
  const caption = { kind: 'text', text: '<b>&', y: 0, turnDeg: 0, size: 10, fill: '#000', font: 'sans' };
  expect(marksSvg([caption], '0 0 1 1').source).toContain('>&lt;b&gt;&amp;</text>');
});

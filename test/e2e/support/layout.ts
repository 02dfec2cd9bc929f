/** Runs in the page. Lists the text on show that is cut off, or that spills out of its box. */
export function findLayoutFaults({ ownTexts, wholeWords }) {
  const SLACK = 2;
  const LEAST_SCROLL_HEIGHT = 100;
  const own = new Set(ownTexts);
  const root = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
  const scrolls = (overflow) => overflow === 'auto' || overflow === 'scroll';

  function rangeOf(node, start = 0, end = node.length) {
    const range = new Range();
    range.setStart(node, start);
    range.setEnd(node, end);
    return range;
  }

  function escapeOf(node) {
    // The reader hangs closing punctuation in the margin.
    const text = rangeOf(node, 0, node.data.replace(/(?<=.)[\s\p{P}]+$/u, '').length).getBoundingClientRect();
    // A glyph's box is taller than a tight line, and a space may hang past the end of one.
    const overhang = parseFloat(getComputedStyle(node.parentElement).fontSize) / 3;
    const side = node.data.includes(' ') ? overhang : SLACK;
    let [across, down] = [true, true];
    for (let box = node.parentElement; box && (across || down); box = box.parentElement) {
      const style = getComputedStyle(box);
      const { left, right, top, bottom, width, height } = box.getBoundingClientRect();
      if (style.display === 'inline' || !width || !height) continue;
      across &&= !scrolls(style.overflowX);
      if (down && scrolls(style.overflowY)) {
        if (height < Math.min(LEAST_SCROLL_HEIGHT, box.scrollHeight - SLACK)) return 'has no room to scroll';
        down = false;
      }
      const wide = across && (text.left < left - SLACK || text.right > right + side);
      const tall =
        down &&
        style.overflowY !== 'visible' &&
        (text.top < top - overhang || text.bottom > bottom + overhang);
      if (!wide && !tall) continue;
      // What users wrote may end in an ellipsis. The app's own words may not.
      if (style.textOverflow === 'ellipsis') return own.has(node.data) && 'is shortened';
      return style.overflowX === 'visible' ? 'spills' : 'is cut off';
    }
  }

  const brokenWordOf = (node) =>
    [...node.data.matchAll(/\b[A-Za-z]{2,14}\b|\d[\d.]{1,8}\b/g)].some(
      ({ 0: word, index }) => rangeOf(node, index, index + word.length).getClientRects().length > 1,
    ) && 'breaks inside a word';

  const faults = new Set();
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    const holder = node.parentElement;
    if (!node.data.trim() || holder.closest('svg, textarea, .leaflet-pane, [aria-hidden=true]')) continue;
    if (!holder.checkVisibility({ visibilityProperty: true, opacityProperty: true })) continue;
    const fault = escapeOf(node) ?? (wholeWords && brokenWordOf(node));
    if (fault) faults.add(`“${node.data.slice(0, 40)}” ${fault}`);
  }
  if (document.documentElement.scrollWidth > innerWidth) faults.add('the page scrolls sideways');
  return [...faults];
}

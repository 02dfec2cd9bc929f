import { markup, type Content, type Markup } from '@/src/domain/export/markup';
import type { Job } from '../job';

/** A table this short moves to the next page rather than break. */
const SHORT_TABLE = 9;
const BLOCK_ROWS = 20;

/** One whose value is absent is left out. */
export type Fact = [label: string, value: Content];

export interface PrintedColumn<Item> {
  title: string;
  /** Numbers stand to the right. Neither they nor short text wrap. */
  kind?: 'number' | 'short';
  cell(item: Item): Content;
}

export const serif = (text: string): Markup => markup`<span class="serif">${text}</span>`;
export const quiet = (text: Content): Markup => markup`<span class="quiet">${text}</span>`;
export const paragraph = (text: Content): Content => text && markup`<p>${text}</p>`;
export const footnote = (text: Content): Content => text && markup`<p class="quiet">${text}</p>`;

/** Content that no page break may part, such as a heading and what follows it. */
export const whole = (...content: Content[]): Markup => markup`<div class="whole">${content}</div>`;

/** Like `whole`, and it also stays with the start of whatever comes next. */
export const opening = (...content: Content[]): Markup => markup`<div class="opening">${content}</div>`;

export const beside = (picture: Content, ...text: Content[]): Content =>
  picture ? markup`<div class="beside">${picture}<div>${text}</div></div>` : text;

export function heading(level: 2 | 3 | 4, title: string, detail?: string): Markup {
  return markup`<h${level}>${title}${detail && markup` <small>${detail}</small>`}</h${level}>`;
}

export function factList(facts: Fact[], layout: 'narrow' | 'wide' | 'strip' = 'narrow'): Markup {
  const lines = facts.map(([label, value]) => value && markup`<div><dt>${label}</dt><dd>${value}</dd></div>`);
  return markup`<dl class="${layout}">${lines}</dl>`;
}

export function inBlocks<Item>(items: readonly Item[], size: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, at) =>
    items.slice(at * size, (at + 1) * size),
  );
}

/** WebKit prints a table's head only once, so there a long table is cut into blocks that each have one. */
export function table<Item>(
  { printer }: Job,
  columns: PrintedColumn<Item>[],
  items: readonly Item[],
): Content {
  if (items.length === 0) return null;
  const classes = columns.map(({ kind }) => kind && markup` class="${kind}"`);
  const head = markup`<thead><tr>${columns.map(({ title }, at) => markup`<th${classes[at]}>${title}</th>`)}</tr></thead>`;
  const rows = items.map(
    (item) => markup`<tr>${columns.map(({ cell }, at) => markup`<td${classes[at]}>${cell(item)}</td>`)}</tr>`,
  );
  const breaks = printer.repeatsTableHeads && rows.length > SHORT_TABLE;
  return breaks
    ? markup`<table>${head}<tbody>${rows}</tbody></table>`
    : inBlocks(rows, BLOCK_ROWS).map(
        (block) => markup`<table class="whole">${head}<tbody>${block}</tbody></table>`,
      );
}

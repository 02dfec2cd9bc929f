import { utils, write, type CellObject, type WorkSheet } from 'xlsx';
import type { Cell } from './columns';
import { writable } from './markup';

export interface Sheet {
  name: string;
  columns: { title: string; decimals?: number }[];
  rows: Cell[][];
}

const TIME_FORMAT = 'yyyy-mm-dd hh:mm:ss';
/** The number that spreadsheets give to 1 January 1970. */
const EPOCH_DAY = 25_569;
const WIDEST_COLUMN = 120;
const ROWS_MEASURED = 200;

/** A spreadsheet reads `_x0041_` as an escaped "A", unless its underscore is escaped in turn. */
const literal = (text: string): string => writable(text).replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_');

function cellOf(value: Cell, decimals: number, utcOffsetHours: number): CellObject | null {
  if (value === null || value === '') return null;
  if (typeof value === 'string') return { t: 's', v: literal(value) };
  if (typeof value === 'number')
    return { t: 'n', v: Number(value.toFixed(decimals)), z: (0).toFixed(decimals) };
  // The library's own conversion is 43 s out in China, whose offset in 1899 was not whole minutes.
  return { t: 'n', v: EPOCH_DAY + (value.getTime() / 3_600_000 + utcOffsetHours) / 24, z: TIME_FORMAT };
}

/** In digits. A Chinese character takes two. */
function widthOf(value: Cell | undefined, decimals: number): number {
  if (value instanceof Date) return TIME_FORMAT.length;
  if (typeof value === 'number') return value.toFixed(decimals).length;
  return value?.replace(/[\u2e80-\ud7ff\uf900-\uffef]/g, '00').length ?? 0;
}

function worksheetOf({ columns, rows }: Sheet, utcOffsetHours: number): WorkSheet {
  const cells = [columns.map(({ title }) => title), ...rows].map((row) =>
    row.map((value, at) => cellOf(value, columns[at]?.decimals ?? 0, utcOffsetHours)),
  );
  // The library's types omit `dense`, which keeps cells in arrays and not under a key each.
  const sheet = utils.aoa_to_sheet(cells, { dense: true } as object);
  sheet['!cols'] = columns.map(({ title, decimals = 0 }, at) => {
    const widths = rows.slice(0, ROWS_MEASURED).map((row) => widthOf(row[at], decimals));
    return { wch: Math.min(WIDEST_COLUMN, Math.max(widthOf(title, 0) + 2, ...widths) + 1) };
  });
  if (sheet['!ref']) sheet['!autofilter'] = { ref: sheet['!ref'] };
  return sheet;
}

/** Times are written as clocks at the given offset show them. */
export function workbookOf(sheets: Sheet[], utcOffsetHours: number): Uint8Array<ArrayBuffer> {
  const book = utils.book_new();
  for (const sheet of sheets) utils.book_append_sheet(book, worksheetOf(sheet, utcOffsetHours), sheet.name);
  // Without shared strings, text is stored as a formula's result, which iOS previews show as empty.
  return new Uint8Array(write(book, { type: 'array', bookSST: true, compression: true }) as ArrayBuffer);
}

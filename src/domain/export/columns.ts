/** Null leaves the cell empty. */
export type Cell = string | number | Date | null;

export interface Column<Item> {
  /** With its unit. */
  title: string;
  /** Set for a column of numbers. */
  decimals?: number;
  cell(item: Item): Cell;
}

/** A tenth of a millimetre on the ground. */
export const POSITION_DECIMALS = 9;
export const LENGTH_DECIMALS = 3;

/** For programs to read: a full stop, an ASCII minus, no exponent, and never "-0.000". */
export function plainNumber(value: number, decimals: number): string {
  const digits = value.toFixed(decimals);
  return value < 0 && Number(digits) === 0 ? digits.slice(1) : digits;
}

export const textColumn = <Item>(title: string, cell: Column<Item>['cell']): Column<Item> => ({
  title,
  cell,
});

function measuredIn(unit: string, decimals: number): typeof textColumn {
  return (title, cell) => ({ title: unit ? `${title} (${unit})` : title, decimals, cell });
}

export const countColumn = measuredIn('', 0);
export const lengthColumn = measuredIn('m', LENGTH_DECIMALS);
export const areaColumn = measuredIn('m²', 2);
export const angleColumn = measuredIn('°', 1);
export const fineAngleColumn = measuredIn('°', 2);
export const positionColumn = measuredIn('°', POSITION_DECIMALS);

/** The same columns for items that hold, or may hold, what they read. */
export function reaching<Outer, Inner>(
  columns: Column<Inner>[],
  innerOf: (outer: Outer) => Inner | null | undefined,
): Column<Outer>[] {
  return columns.map((column) => ({
    ...column,
    cell(outer) {
      const inner = innerOf(outer);
      return inner ? column.cell(inner) : null;
    },
  }));
}

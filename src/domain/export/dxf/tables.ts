import type { Extent } from '../../shapes/viewport';
import { groups, real, xy, type NextHandle } from './groups';

/** Each layer's name, with its AutoCAD colour number. */
export type Layers = Record<string, number>;

export interface TableEntry {
  name: string;
  body?: string;
  handle?: string;
}

/** AutoCAD refuses a drawing that lacks any of these tables, even an empty one. */
const CLASSES = {
  VPORT: 'Viewport',
  LTYPE: 'Linetype',
  LAYER: 'Layer',
  STYLE: 'TextStyle',
  VIEW: 'View',
  UCS: 'UCS',
  APPID: 'RegApp',
  DIMSTYLE: 'DimStyle',
  BLOCK_RECORD: 'Block',
};

const WINDOW_ASPECT = 1.5;
const NO_FLAGS = groups(70, 0);

function table(kind: keyof typeof CLASSES, entries: TableEntry[], nextHandle: NextHandle): string {
  const owner = nextHandle();
  const dimensions = kind === 'DIMSTYLE';
  return [
    groups(0, 'TABLE', 2, kind, 5, owner, 330, 0, 100, 'AcDbSymbolTable', 70, entries.length),
    dimensions ? groups(100, 'AcDbDimStyleTable') : '',
    ...entries.flatMap(({ name, body = '', handle = nextHandle() }) => [
      groups(0, kind, dimensions ? 105 : 5, handle, 330, owner),
      groups(100, 'AcDbSymbolTableRecord', 100, `AcDb${CLASSES[kind]}TableRecord`, 2, name),
      body,
    ]),
    groups(0, 'ENDTAB'),
  ].join('');
}

/** Without it, a drawing in grid coordinates opens on an empty window thousands of kilometres away. */
function openingView({ centre, widthM, heightM }: Extent): string {
  const wholeWindow = groups(10, 0, 20, 0, 11, 1, 21, 1);
  const fromAbove = groups(16, 0, 26, 0, 36, 1, 17, 0, 27, 0, 37, 0);
  const size = groups(40, real(1.2 * Math.max(heightM, widthM / WINDOW_ASPECT)), 41, WINDOW_ASPECT);
  return NO_FLAGS + wholeWindow + xy(12, centre) + fromAbove + size;
}

export function tablesOf(
  drawing: { layers: Layers; view: Extent; spaces: TableEntry[]; plotStyle: string },
  nextHandle: NextHandle,
): string[] {
  const solid = NO_FLAGS + groups(3, '', 72, 65, 73, 0, 40, 0);
  const lineTypes = ['ByBlock', 'ByLayer', 'Continuous'].map((name) => ({ name, body: solid }));
  const layers = Object.entries({ 0: 7, ...drawing.layers }).map(([name, colour]) => ({
    name,
    body: NO_FLAGS + groups(62, colour, 6, 'Continuous', 390, drawing.plotStyle),
  }));
  // CAD's default font has no Chinese. SimSun comes with Windows.
  const font = NO_FLAGS + groups(40, 0, 41, 1, 50, 0, 71, 0, 42, 1, 3, 'simsun.ttc', 4, '');
  return [
    table('VPORT', [{ name: '*Active', body: openingView(drawing.view) }], nextHandle),
    table('LTYPE', lineTypes, nextHandle),
    table('LAYER', layers, nextHandle),
    table('STYLE', [{ name: 'Standard', body: font }], nextHandle),
    table('VIEW', [], nextHandle),
    table('UCS', [], nextHandle),
    table('APPID', [{ name: 'ACAD', body: NO_FLAGS }], nextHandle),
    table('DIMSTYLE', [{ name: 'Standard', body: NO_FLAGS }], nextHandle),
    table('BLOCK_RECORD', drawing.spaces, nextHandle),
  ];
}

import type { Extent } from '../../shapes/viewport';
import type { Entity } from './entities';
import { groups, handleCounter, real, section, type NextHandle } from './groups';
import { tablesOf, type Layers } from './tables';

const METRES = 6;
const CIRCLED_CROSS = 34;

export interface Drawing {
  layers: Layers;
  /** What CAD shows when it opens the file. */
  view: Extent;
  /** The size of a point's mark. */
  markM: number;
  entities: Entity[];
}

const entityHead = (type: string, handle: string, owner: string, layer: string): string =>
  groups(0, type, 5, handle, 330, owner, 100, 'AcDbEntity', 8, layer);

function emptyBlock(name: string, owner: string, nextHandle: NextHandle): string {
  return [
    entityHead('BLOCK', nextHandle(), owner, '0'),
    groups(100, 'AcDbBlockBegin', 2, name, 70, 0, 10, 0, 20, 0, 30, 0, 3, name, 1, ''),
    entityHead('ENDBLK', nextHandle(), owner, '0'),
    groups(100, 'AcDbBlockEnd'),
  ].join('');
}

/** The dictionaries that AutoCAD asks for: one of groups, and one with the plot style that layers name. */
function objectsOf(plotStyle: string, nextHandle: NextHandle): string[] {
  const [root, groupList, styleList] = [nextHandle(), nextHandle(), nextHandle()];
  return [
    groups(0, 'DICTIONARY', 5, root, 330, 0, 100, 'AcDbDictionary'),
    groups(3, 'ACAD_GROUP', 350, groupList, 3, 'ACAD_PLOTSTYLENAME', 350, styleList),
    groups(0, 'DICTIONARY', 5, groupList, 330, root, 100, 'AcDbDictionary'),
    groups(0, 'ACDBDICTIONARYWDFLT', 5, styleList, 330, root, 100, 'AcDbDictionary'),
    groups(3, 'Normal', 350, plotStyle, 100, 'AcDbDictionaryWithDefault', 340, plotStyle),
    groups(0, 'ACDBPLACEHOLDER', 5, plotStyle, 330, styleList),
  ];
}

/** AutoCAD 2000's format. In the older Release 12, GDAL and QGIS do not decode escaped Chinese. */
export function dxfOf({ layers, view, markM, entities }: Drawing): string {
  const nextHandle = handleCounter();
  const [model, plotStyle] = [nextHandle(), nextHandle()];
  const spaces = [
    { name: '*Model_Space', handle: model },
    { name: '*Paper_Space', handle: nextHandle() },
  ];
  const drawn = entities.map(({ type, layer, body }) => entityHead(type, nextHandle(), model, layer) + body);
  const sections = [
    section('CLASSES'),
    section('TABLES', ...tablesOf({ layers, view, spaces, plotStyle }, nextHandle)),
    section('BLOCKS', ...spaces.map(({ name, handle }) => emptyBlock(name, handle, nextHandle))),
    section('ENTITIES', drawn.join('')),
    section('OBJECTS', ...objectsOf(plotStyle, nextHandle)),
  ];
  // It is made last, since it names the first handle that is free.
  const header = section(
    'HEADER',
    groups(9, '$ACADVER', 1, 'AC1015'),
    groups(9, '$DWGCODEPAGE', 3, 'ANSI_1252'),
    groups(9, '$HANDSEED', 5, nextHandle()),
    groups(9, '$INSUNITS', 70, METRES),
    groups(9, '$MEASUREMENT', 70, 1),
    groups(9, '$PDMODE', 70, CIRCLED_CROSS),
    groups(9, '$PDSIZE', 40, real(markM)),
  );
  return [header, ...sections, groups(0, 'EOF')].join('');
}

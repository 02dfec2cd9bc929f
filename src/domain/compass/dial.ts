import type { Bearing } from '@/src/contract/common';
import { dialColours } from './dialColours';
import { bandPath, circlePath, filled, group, spokePath, stroked, type Band, type Mark } from './drawing';
import { litCellMarks, ringMarks, scaleMarks } from './ringMarks';
import { basicRings, cellIndexAt, ringIds, rings, type RingId } from './rings';

const RIM = 500;
/** The dial is centred on the origin, and with its pointer it reaches this far. */
export const DIAL_REACH = 524;
export const DIAL_VIEW_BOX = `${-DIAL_REACH} ${-DIAL_REACH} ${2 * DIAL_REACH} ${2 * DIAL_REACH}`;

const SCALE_WEIGHT = 0.8;
const POOL_WEIGHT = 1.4;
const OPENING_WEIGHT = 4.6;

export interface DialDesign {
  rings: readonly RingId[];
  /** Open in the middle and translucent, to lie over a picture. */
  clear: boolean;
  /** Keeps a clear dial's lacquer opaque, for one that is faded as a whole. */
  solid?: boolean;
}

export const basicDial: DialDesign = { rings: basicRings, clear: false };
export const clearDial: DialDesign = { rings: ['earth', 'divisions'], clear: true };

interface Layout {
  centre: number;
  bands: [RingId, Band][];
  scale: Band;
}

function layoutOf(design: DialDesign): Layout {
  const shown = ringIds.filter((id) => design.rings.includes(id));
  const centreWeight = design.clear ? OPENING_WEIGHT : POOL_WEIGHT;
  const weightWithin = (count: number): number =>
    shown.slice(0, count).reduce((sum, id) => sum + rings[id].weight, centreWeight);
  const radiusAfter = (count: number): number =>
    Math.round((RIM * weightWithin(count)) / (weightWithin(shown.length) + SCALE_WEIGHT));
  return {
    centre: radiusAfter(0),
    bands: shown.map((id, at) => [id, { inner: radiusAfter(at), outer: radiusAfter(at + 1) }]),
    scale: { inner: radiusAfter(shown.length), outer: RIM },
  };
}

/** The "heaven pool" that holds the needle, with the line that runs from 子 to 午. */
function poolMarks(radius: number): Mark[] {
  const floor = { inner: -radius * 0.86, outer: radius * 0.86 };
  return [
    filled(circlePath(radius), dialColours.gold),
    filled(circlePath(radius * 0.94), dialColours.poolShade),
    stroked(circlePath(radius * 0.94), dialColours.lacquer, 1.5),
    filled(circlePath(floor.outer), dialColours.pool),
    stroked(spokePath(floor, 0), dialColours.gold, 2),
  ];
}

/** The plate that turns, with north at the top. */
export function faceMarks(design: DialDesign): Mark[] {
  const { centre, bands, scale } = layoutOf(design);
  const circles = [centre, ...bands.map(([, { outer }]) => outer)].map((radius) => circlePath(radius));
  return [
    filled(
      bandPath({ inner: centre, outer: RIM }),
      design.clear && !design.solid ? dialColours.clearLacquer : dialColours.lacquer,
    ),
    ...bands.flatMap(([id, band]) => ringMarks(id, band)),
    ...scaleMarks(scale),
    stroked(circles.join(''), dialColours.gold, 2),
    stroked(circlePath(RIM), dialColours.gold, 5),
    ...(design.clear ? [] : poolMarks(centre)),
  ];
}

/** The cell of each ring that holds a facing, in gold. It lies over the face and turns with it. */
export function facingMarks(design: DialDesign, facingDeg: number): Mark[] {
  const bands = layoutOf(design).bands.filter(([id]) => id !== 'trigrams');
  return litCellMarks(bands.map(([id, band]) => ({ id, band, index: cellIndexAt(id, facingDeg) })));
}

/** Where the needle lies on the face. It seeks magnetic north, also when the face is set to true north. */
export function needleDegOf({ north, declinationDeg }: Omit<Bearing, 'degrees'>): number {
  return north === 'true' ? (declinationDeg ?? 0) : 0;
}

export function needleMarks(design: DialDesign, turnDeg: number): Mark[] {
  if (design.clear) return [];
  const needle = [
    filled('M0 -82L11 0H-11Z', dialColours.needle),
    filled('M0 -82L11 0H0Z', dialColours.cinnabar),
    filled('M0 82L11 0H-11Z', dialColours.lacquer),
    filled('M0 82L-11 0H0Z', dialColours.raised),
    filled(circlePath(8), dialColours.gold),
  ];
  return [group(needle, { turnDeg, scale: layoutOf(design).centre / 100 })];
}

/** The two red threads and the pointer, which stay still while the face turns under them. */
export const crossHairMarks: readonly Mark[] = [
  stroked(`M0 ${-RIM}V${RIM}M${-RIM} 0H${RIM}`, dialColours.thread, 2),
  filled(`M-17 ${-DIAL_REACH}H17L0 ${6 - RIM}Z`, dialColours.needle),
];

/** The whole dial at rest. The pointer is on the facing, unless the phone was headed elsewhere. */
export function dialMarks(design: DialDesign, facing: Bearing, headingDeg = facing.degrees): Mark[] {
  const turning = [
    ...faceMarks(design),
    ...facingMarks(design, facing.degrees),
    ...needleMarks(design, needleDegOf(facing)),
  ];
  return [group(turning, { turnDeg: -headingDeg }), ...crossHairMarks];
}

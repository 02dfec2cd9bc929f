import type { Bearing, North } from '@/src/contract/common';
import { wrapDegrees } from '../bearings/angles';
import type { Spot } from '../shapes/viewport';
import { alongArrow, centreOf, orientedBy, outOfWall, withNorth, type Pointer } from './alignment';
import { apart } from './handling';
import { MOST_CORNERS } from './limits';
import type { Overlay } from './placement';

export const tools = ['wall', 'arrow', 'outline'] as const;
export type Tool = (typeof tools)[number];

/** What has been tapped on a plan so far, in the image's pixels. */
export interface Marking {
  tool: Tool;
  spots: Spot[];
  /** A wall faces away from the dial's centre, unless this is set. */
  flipped: boolean;
  /** Which north the plan's arrow shows. */
  arrowNorth: North;
}

export interface Tap extends Spot {
  /** Within this many pixels, a finger meant the same place. */
  reach: number;
}

export function startMarking(tool: Tool, { outline }: Overlay): Marking {
  return { tool, spots: tool === 'outline' ? outline : [], flipped: false, arrowNorth: 'true' };
}

/** A tap on a marked place, such as one that closes an outline, adds nothing. Once a line has both ends, a tap moves the nearer. */
export function tapped(marking: Marking, { reach, ...spot }: Tap): Marking {
  const { tool, spots } = marking;
  const [from, to] = spots;
  if (tool !== 'outline' && from && to) {
    return { ...marking, spots: apart(spot, from) < apart(spot, to) ? [spot, to] : [from, spot] };
  }
  if (spots.length >= MOST_CORNERS || spots.some((other) => apart(spot, other) <= reach)) return marking;
  return { ...marking, spots: [...spots, spot] };
}

export function pointerOf({ tool, spots: [from, to], flipped }: Marking, overlay: Overlay): Pointer | null {
  if (tool === 'outline' || !from || !to) return null;
  if (tool === 'arrow') return alongArrow(from, to);
  const outward = outOfWall(from, to, { x: overlay.offsetX, y: overlay.offsetY });
  return flipped ? { ...outward, turnDeg: wrapDegrees(outward.turnDeg + 180) } : outward;
}

/**
 * What a marking would change, or null while it is unfinished. The dial keeps its kind of north if a
 * declination is known. If none is, it takes the north of what was marked.
 */
export function outcomeOf(
  marking: Marking,
  overlay: Overlay,
  site: { facing: Bearing | null; declinationDeg: number | null },
): Partial<Overlay> | null {
  const { tool, spots, arrowNorth } = marking;
  if (tool === 'outline') {
    if (spots.length === 0 && overlay.outline.length > 0) return { outline: [] };
    const centre = centreOf(spots);
    return centre && { outline: spots, offsetX: centre.x, offsetY: centre.y };
  }
  const pointer = pointerOf(marking, overlay);
  const bearing = tool === 'wall' ? site.facing : { degrees: 0, north: arrowNorth, declinationDeg: null };
  if (!pointer || !bearing) return null;
  const dial = orientedBy(pointer.turnDeg, bearing);
  return withNorth(dial, overlay.north, site.declinationDeg ?? overlay.declinationDeg) ?? dial;
}

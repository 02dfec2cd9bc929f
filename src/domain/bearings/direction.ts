import { roundDegrees, turnBetween, wrapDegrees } from './angles';
import { divisionAt, type Division } from './divisions';
import { mountainAfter, mountainAt, oppositeMountain, type Mountain } from './mountains';

const SLIGHT_BEYOND_DEG = 1.5;
const STRONG_BEYOND_DEG = 4.5;
const VOID_WITHIN_DEG = 1.5;

/** What parts two neighbouring mountains: their trigrams (出卦), their polarity (陰陽差錯), or neither (同性相兼). */
export type Boundary = 'trigram' | 'polarity' | 'same';

export interface Leaning {
  grade: 'slight' | 'strong';
  toward: Mountain;
  /** From the mountain's centre, never negative. */
  offsetDeg: number;
  boundary: Boundary;
}

/** The line between two trigrams (大空亡) or between two mountains of one trigram (小空亡). */
export interface VoidLine {
  kind: 'major' | 'minor';
  degrees: number;
}

/** All that the earth plate says of a facing. */
export interface Direction {
  /** Rounded to tenths, like `sittingDeg`. */
  facingDeg: number;
  sittingDeg: number;
  facing: Mountain;
  sitting: Mountain;
  division: Division;
  sittingDivision: Division;
  /** Null within 1.5° of the mountain's centre. */
  leaning: Leaning | null;
  /** Null unless the facing is within 1.5° of one. */
  voidLine: VoidLine | null;
}

function boundaryBetween(one: Mountain, other: Mountain): Boundary {
  if (one.trigram !== other.trigram) return 'trigram';
  return one.sanYuan === other.sanYuan ? 'same' : 'polarity';
}

export function directionOf(degrees: number): Direction {
  const facingDeg = roundDegrees(degrees);
  const sittingDeg = roundDegrees(facingDeg + 180);
  const facing = mountainAt(facingDeg);
  const turn = turnBetween(facing.centreDeg, facingDeg);
  const offsetDeg = roundDegrees(Math.abs(turn));
  const toward = mountainAfter(facing, Math.sign(turn));
  const boundary = boundaryBetween(facing, toward);
  const grade = offsetDeg > STRONG_BEYOND_DEG ? 'strong' : 'slight';
  const nearestLine: VoidLine = {
    kind: boundary === 'trigram' ? 'major' : 'minor',
    degrees: wrapDegrees(facing.centreDeg + Math.sign(turn) * 7.5),
  };

  return {
    facingDeg,
    sittingDeg,
    facing,
    sitting: oppositeMountain(facing),
    division: divisionAt(facingDeg),
    sittingDivision: divisionAt(sittingDeg),
    leaning: offsetDeg > SLIGHT_BEYOND_DEG ? { grade, toward, offsetDeg, boundary } : null,
    voidLine: offsetDeg >= 7.5 - VOID_WITHIN_DEG ? nearestLine : null,
  };
}

/** The traditional wording, sitting first: 丁山癸向 兼午子. It is the same in every language. */
export function wordingOf({ facing, sitting, leaning }: Direction): string {
  const axis = `${sitting.name}山${facing.name}向`;
  return leaning ? `${axis} 兼${oppositeMountain(leaning.toward).name}${leaning.toward.name}` : axis;
}

/** The division named by both ends: 坐庚子 向庚午. */
export function divisionWordingOf({ division, sittingDivision }: Direction): string {
  return `坐${sittingDivision.name} 向${division.name}`;
}

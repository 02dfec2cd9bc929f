import { around, cellAt } from './angles';
import { mountains, type Mountain } from './mountains';

export const STEMS = '甲乙丙丁戊己庚辛壬癸';
export const BRANCHES = '子丑寅卯辰巳午未申酉戌亥';

/** San He's classes of a mountain's five divisions: 孤虛, 旺相 and 龜甲空亡. It uses only 旺相. */
const classes = ['guXu', 'wangXiang', 'guiJia', 'wangXiang', 'guXu'] as const;
export type DivisionClass = (typeof classes)[number];

/** One of the 120 分金, each 3° wide. */
export interface Division {
  /** 1 to 120. Number 1 is centred on north. */
  index: number;
  /** Such as 丙子. Every name occurs in two mountains. */
  name: string;
  centreDeg: number;
  mountain: Mountain;
  /** 0 to 4, clockwise within the mountain. */
  slot: number;
  sanHe: DivisionClass;
}

export const divisions: readonly Division[] = Array.from({ length: 120 }, (_, at) => {
  const mountain = around(mountains, Math.floor((at + 2) / 5));
  const slot = (at + 2) % 5;
  // A stem or corner mountain repeats the branch before it.
  const branch = Math.floor(mountain.index / 2);
  const name = around(STEMS, slot * 2 + (branch % 2)) + around(BRANCHES, branch);
  return { index: at + 1, name, centreDeg: at * 3, mountain, slot, sanHe: around(classes, slot) };
});

export function divisionAt(degrees: number): Division {
  return around(divisions, cellAt(degrees, 120, -1.5));
}

/** A mountain's five divisions, clockwise. */
export function divisionsOf(mountain: Mountain): Division[] {
  return classes.map((_, slot) => around(divisions, mountain.index * 5 - 2 + slot));
}

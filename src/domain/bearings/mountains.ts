import { around, cellAt } from './angles';
import { trigrams, type Trigram } from './trigrams';

export type Element = 'water' | 'wood' | 'fire' | 'earth' | 'metal';
export type Polarity = 'yang' | 'yin';

/** The three mountains of a trigram, clockwise. */
const dragons = ['earth', 'heaven', 'human'] as const;
export type Dragon = (typeof dragons)[number];

/** Name, pinyin, own element, San Yuan polarity, San He polarity. The names are the same in both scripts. */
const table = [
  ['子', 'Zi', 'water', 'yin', 'yang'],
  ['癸', 'Gui', 'water', 'yin', 'yang'],
  ['丑', 'Chou', 'earth', 'yin', 'yin'],
  ['艮', 'Gen', 'earth', 'yang', 'yin'],
  ['寅', 'Yin', 'wood', 'yang', 'yang'],
  ['甲', 'Jia', 'wood', 'yang', 'yang'],
  ['卯', 'Mao', 'wood', 'yin', 'yin'],
  ['乙', 'Yi', 'wood', 'yin', 'yang'],
  ['辰', 'Chen', 'earth', 'yin', 'yang'],
  ['巽', 'Xun', 'wood', 'yang', 'yin'],
  ['巳', 'Si', 'fire', 'yang', 'yin'],
  ['丙', 'Bing', 'fire', 'yang', 'yin'],
  ['午', 'Wu', 'fire', 'yin', 'yang'],
  ['丁', 'Ding', 'fire', 'yin', 'yin'],
  ['未', 'Wei', 'earth', 'yin', 'yin'],
  ['坤', 'Kun', 'earth', 'yang', 'yang'],
  ['申', 'Shen', 'metal', 'yang', 'yang'],
  ['庚', 'Geng', 'metal', 'yang', 'yin'],
  ['酉', 'You', 'metal', 'yin', 'yin'],
  ['辛', 'Xin', 'metal', 'yin', 'yin'],
  ['戌', 'Xu', 'earth', 'yin', 'yang'],
  ['乾', 'Qian', 'metal', 'yang', 'yang'],
  ['亥', 'Hai', 'water', 'yang', 'yin'],
  ['壬', 'Ren', 'water', 'yang', 'yang'],
] as const;

export type MountainName = (typeof table)[number][0];

export interface Mountain {
  /** 0 for 子, rising clockwise. */
  index: number;
  name: MountainName;
  pinyin: (typeof table)[number][1];
  /** On the earth plate. */
  centreDeg: number;
  trigram: Trigram;
  dragon: Dragon;
  element: Element;
  sanYuan: Polarity;
  sanHe: Polarity;
}

export const mountains: readonly Mountain[] = table.map(([name, pinyin, element, sanYuan, sanHe], index) => ({
  index,
  name,
  pinyin,
  centreDeg: index * 15,
  trigram: around(trigrams, Math.floor((index + 1) / 3)),
  dragon: around(dragons, index + 1),
  element,
  sanYuan,
  sanHe,
}));

/** Where each plate has the centre of 子. */
export const plateOffsets = { earth: 0, human: -7.5, heaven: 7.5 } as const;
export type Plate = keyof typeof plateOffsets;

export function mountainAt(degrees: number, plate: Plate = 'earth'): Mountain {
  return around(mountains, cellAt(degrees, 24, plateOffsets[plate] - 7.5));
}

export function mountainNamed(name: MountainName): Mountain {
  return around(
    mountains,
    mountains.findIndex((mountain) => mountain.name === name),
  );
}

/** The mountain some steps clockwise; negative steps go the other way. */
export function mountainAfter(mountain: Mountain, steps: number): Mountain {
  return around(mountains, mountain.index + steps);
}

export function oppositeMountain(mountain: Mountain): Mountain {
  return mountainAfter(mountain, 12);
}

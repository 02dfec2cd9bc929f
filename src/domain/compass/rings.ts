import { around, cellAt } from '../bearings/angles';
import { BRANCHES, divisions, STEMS } from '../bearings/divisions';
import { mountains, plateOffsets, type Mountain, type Plate } from '../bearings/mountains';
import { trigrams } from '../bearings/trigrams';

export interface Cell {
  /** Empty for the blanks among the 72 dragons. */
  name: string;
  /** `unlettered` cells have a name that a luopan leaves off. */
  look: 'plain' | 'cinnabar' | 'raised' | 'unlettered';
}

/** Equal cells, clockwise from `startDeg`. */
export interface Ring {
  startDeg: number;
  cells: readonly Cell[];
  /** Its share of the dial's radius. */
  weight: number;
}

const plain = (name: string): Cell => ({ name, look: 'plain' });

function plate(id: Plate, weight: number, lookOf: (mountain: Mountain) => Cell['look']): Ring {
  const cells = mountains.map((mountain) => ({ name: mountain.name, look: lookOf(mountain) }));
  return { startDeg: plateOffsets[id] - 7.5, cells, weight };
}

const sixtyCycle = Array.from({ length: 60 }, (_, at) => around(STEMS, at) + around(BRANCHES, at));

/** Each branch's five pairs, in the order of the sixty cycle. */
const dragonsByBranch = Array.from(BRANCHES, (branch) => sixtyCycle.filter((pair) => pair.endsWith(branch)));

/** The Fu Xi circle: 乾 ends at due south, and 坤 at due north. */
const hexagrams = `
  復 頤 屯 益 震 噬嗑 隨 无妄 明夷 賁 既濟 家人 豐 離 革 同人
  臨 損 節 中孚 歸妹 睽 兌 履 泰 大畜 需 小畜 大壯 大有 夬 乾
  姤 大過 鼎 恆 巽 井 蠱 升 訟 困 未濟 解 渙 坎 蒙 師
  遯 咸 旅 小過 漸 蹇 艮 謙 否 萃 晉 豫 觀 比 剝 坤`;

/** From the centre outward. The narrowest cells lie farthest out, where they have most room. */
export const rings = {
  trigrams: { startDeg: -22.5, cells: trigrams.map(({ name }) => plain(name)), weight: 1.4 },
  earth: plate('earth', 1.2, ({ sanYuan }) => (sanYuan === 'yang' ? 'cinnabar' : 'plain')),
  human: plate('human', 0.8, () => 'raised'),
  heaven: plate('heaven', 0.8, () => 'plain'),
  dragons60: {
    startDeg: 337.5,
    cells: dragonsByBranch.flat().map((name) => ({ name, look: 'raised' })),
    weight: 1.1,
  },
  dragons72: {
    startDeg: 347.5,
    cells: dragonsByBranch.flatMap((five): Cell[] => [...five.map(plain), { name: '', look: 'cinnabar' }]),
    weight: 1.1,
  },
  hexagrams: { startDeg: 0, cells: hexagrams.trim().split(/\s+/).map(plain), weight: 1.1 },
  divisions: {
    startDeg: -1.5,
    cells: divisions.map(({ name, sanHe }) => ({
      name,
      look: sanHe === 'wangXiang' ? 'raised' : 'unlettered',
    })),
    weight: 0.95,
  },
} satisfies Record<string, Ring>;

export type RingId = keyof typeof rings;

export const ringIds = Object.keys(rings) as RingId[];

/** The rings that need no membership. */
export const basicRings: readonly RingId[] = ['trigrams', 'earth', 'divisions'];

export function cellIndexAt(id: RingId, degrees: number): number {
  return cellAt(degrees, rings[id].cells.length, rings[id].startDeg);
}

export function ringValueAt(id: RingId, degrees: number): string {
  return around<Cell>(rings[id].cells, cellIndexAt(id, degrees)).name;
}

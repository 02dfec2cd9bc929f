import { around } from '../bearings/angles';
import {
  mountainNamed,
  type Element,
  type Mountain,
  type MountainName,
  type Polarity,
} from '../bearings/mountains';
import type { Trigram } from '../bearings/trigrams';
import type { DoubleMountain } from './doubleMountains';

// prettier-ignore
export const stages = [
  'changSheng', 'muYu', 'guanDai', 'linGuan', 'diWang', 'shuai', 'bing', 'si', 'mu', 'jue', 'tai', 'yang',
] as const;
export type Stage = (typeof stages)[number];

/** The stages from which water should arrive, and those by which it should leave. */
export const waterRoles: Partial<Record<Stage, 'arrives' | 'leaves'>> = {
  changSheng: 'arrives',
  guanDai: 'arrives',
  linGuan: 'arrives',
  diWang: 'arrives',
  mu: 'leaves',
  jue: 'leaves',
};

/** The four frames, in the order of their tombs: 丑, 辰, 未, 戌. */
const frames = ['metal', 'water', 'wood', 'fire'] as const;
export type Frame = (typeof frames)[number];

/** Water leaves a frame by its tomb or by one of the two double mountains after it. */
export function frameOfExit({ branch }: DoubleMountain): Frame {
  return around(frames, Math.floor((branch - 1) / 3));
}

/** 向上五行: the frame whose 長生, 帝旺 or 墓 is the facing. */
export function frameOfFacing({ branch }: DoubleMountain): Frame {
  return around(frames, 1 - branch);
}

/** Both counts share the frame's tomb. Yang runs clockwise and yin anticlockwise. */
export function stageOf({ branch }: DoubleMountain, frame: Frame, count: Polarity): Stage {
  const pastTomb = branch - (frames.indexOf(frame) * 3 + 1);
  return around(stages, stages.indexOf('mu') + (count === 'yang' ? pastTomb : -pastTomb));
}

// prettier-ignore
const killings: Record<Trigram['name'], MountainName> = {
  坎: '辰', 坤: '卯', 震: '申', 巽: '酉', 乾: '午', 兌: '巳', 艮: '寅', 離: '亥',
};

/** 八煞 */
export function killingOf(sitting: Mountain): Mountain {
  return mountainNamed(killings[sitting.trigram.name]);
}

const springPairs = ['庚坤', '丁坤', '乙巽', '丙巽', '甲艮', '癸艮', '辛乾', '壬乾'];

/** 黃泉. Each pair holds both ways, and no branch has one. */
export function yellowSpringsOf({ name }: Mountain): Mountain[] {
  return springPairs
    .filter((pair) => pair.includes(name))
    .map((pair) => mountainNamed(pair.replace(name, '') as MountainName));
}

/** The element that 賴公撥砂 gives a mountain of the human plate. */
export function hillElementOf({ index }: Mountain): Element {
  return around<Element>(['fire', 'earth', 'metal', 'wood', 'water', 'fire'], index);
}

/** Each feeds the next, and controls the one after that. */
const feeding: readonly Element[] = ['wood', 'fire', 'earth', 'metal', 'water'];

export const hillRelations = ['sheng', 'wang', 'nu', 'xie', 'sha'] as const;
export type HillRelation = (typeof hillRelations)[number];
export const favouredHills: readonly HillRelation[] = ['sheng', 'wang', 'nu'];

export function hillRelationOf(sitting: Mountain, peak: Mountain): HillRelation {
  const ahead = feeding.indexOf(hillElementOf(peak)) - feeding.indexOf(hillElementOf(sitting));
  return around<HillRelation>(['wang', 'xie', 'nu', 'sha', 'sheng'], ahead);
}

import { around } from '../bearings/angles';
import { mountainAfter, mountains, type Mountain } from '../bearings/mountains';

/** 雙山: a branch with the mountain before it, such as 壬子. */
export interface DoubleMountain {
  /** 0 for 子. */
  branch: number;
  name: string;
  mountains: readonly [Mountain, Mountain];
}

export function branchMountain(branch: number): Mountain {
  return around(mountains, branch * 2);
}

export const doubleMountains: readonly DoubleMountain[] = Array.from({ length: 12 }, (_, branch) => {
  const second = branchMountain(branch);
  const first = mountainAfter(second, -1);
  return { branch, name: first.name + second.name, mountains: [first, second] };
});

export function doubleMountainOf({ index }: Mountain): DoubleMountain {
  return around(doubleMountains, Math.ceil(index / 2));
}

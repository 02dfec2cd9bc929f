import { around } from '../bearings/angles';
import { mountains, type Mountain } from '../bearings/mountains';
import { trigrams, type Trigram } from '../bearings/trigrams';

/** The trigram that receives each mountain, from 子 clockwise. */
const RECEIVERS = '坎坎兌艮離乾震坤坎巽兌艮離兌震坤坎震兌巽離乾震離';

export function naJiaOf({ index }: Mountain): Trigram {
  return around(
    trigrams,
    trigrams.findIndex(({ name }) => name === RECEIVERS[index]),
  );
}

export function mountainsReceivedBy(trigram: Trigram): Mountain[] {
  return mountains.filter((mountain) => naJiaOf(mountain) === trigram);
}

/** The four enclosures, 三吉 as 催官篇 has them, and 六秀. */
const honoured = {
  ziWei: '亥',
  tianShi: '艮',
  taiWei: '巽',
  shaoWei: '酉',
  sanJi: '亥卯庚',
  liuXiu: '艮丙巽辛酉丁',
};
export type Honour = keyof typeof honoured;

export function honoursOf({ name }: Mountain): Honour[] {
  return (Object.keys(honoured) as Honour[]).filter((honour) => honoured[honour].includes(name));
}

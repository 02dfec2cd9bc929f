import type { AlmanacDay } from '@/src/contract/study';
import { around } from '../bearings/angles';
import { dayPillar, monthPillar } from './pillars';

// As in printed almanacs, the whole of the day on which a month opens counts with the new month.

// prettier-ignore
const officers = ['jian', 'chu', 'man', 'ping', 'ding', 'zhi', 'po', 'wei', 'cheng', 'shou', 'kai', 'bi'] as const;
export type Officer = (typeof officers)[number];
export const favouredOfficers: readonly Officer[] = ['chu', 'wei', 'ding', 'zhi', 'cheng', 'kai'];

// prettier-ignore
const spirits = [
  'qingLong', 'mingTang', 'tianXing', 'zhuQue', 'jinKui', 'tianDe',
  'baiHu', 'yuTang', 'tianLao', 'xuanWu', 'siMing', 'gouChen',
] as const;
export type Spirit = (typeof spirits)[number];
export const yellowPath: readonly Spirit[] = ['qingLong', 'mingTang', 'jinKui', 'tianDe', 'yuTang', 'siMing'];

/** 建除: 建 falls on the day whose branch is the month's. */
export function officerOf({ day, solarMonth }: AlmanacDay): Officer {
  return around(officers, dayPillar(day).branch - monthPillar(solarMonth).branch);
}

/** 黃道黑道: 青龍 falls on 申 in the 子 month, and two branches later each month. */
export function spiritOf({ day, solarMonth }: AlmanacDay): Spirit {
  return around(spirits, dayPillar(day).branch - 2 * monthPillar(solarMonth).branch + 4);
}

import fc from 'fast-check';
import { SolarDay, SolarTime } from 'tyme4ts';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import simplified from '@/assets/translations/study/zh-Hans.json';
import { almanacDay, anOccasion } from '@/test/support/study';
import { mountains } from '../bearings/mountains';
import { annualStar, monthlyStar, periodOf } from '../schools/periods';
import { almanacOf, lunarDateOf, monthStart, solarMonthAt, solarYearsOf } from './almanac';
import { dayVerdictsOf, findingsOf } from './checks';
import { officerOf, spiritOf } from './dayRulers';
import { clockAt, dayAfter, daysIn, formatUtcOffset, monthAfter, plainUtcOffset, weekdayOf } from './days';
import { dayPillar, hourPillar, monthPillar, pillarsOf, yearPillar } from './pillars';

const numbers = (text) => text.split(/\D/).map(Number);
const namesOf = (items) => items.map((item) => item.getName());
const pillarNames = (day, hour, zone) =>
  pillarsOf(almanacDay(day, zone), hour)
    .map(({ name }) => name)
    .join(' ');

describe.each([
  ['Asia/Shanghai', -480],
  ['UTC', 0],
  ['America/New_York', 300],
])('on a device in %s', (zone, offsetMinutes) => {
  beforeAll(() => void vi.stubEnv('TZ', zone));
  afterAll(() => void vi.unstubAllEnvs());

  test('the zone is in force', () => {
    expect(new Date('2024-02-04').getTimezoneOffset()).toBe(offsetMinutes);
  });

  test.each([
    [6, '1964-02-05T03:05'],
    [7, '1984-02-04T23:19'],
    [8, '2004-02-04T19:56'],
    [9, '2024-02-04T16:27'],
    [1, '2044-02-04T12:44'],
  ])('period %s begins at %s', (period, time) => {
    const start = monthStart({ year: parseInt(time), month: 0 });
    expect(Math.abs(start - Date.parse(`${time}+08:00`))).toBeLessThanOrEqual(30_000);
    expect(periodOf(solarMonthAt(start).year)).toBe(period);
    expect(periodOf(solarMonthAt(start - 1).year)).toBe(period - 1 || 9);
  });

  test.each([
    ['2024-02-04', '16:27', 8, [2023, 2023]],
    ['2024-02-04', '16:28', 8, [2024, 2024]],
    ['2024-02-04', '08:30', 0, [2024, 2024]],
    ['2024-02-03', '22:30', -10, [2024, 2024]],
    ['2024-02-04', null, 8, [2023, 2024]],
    ['2000-02-04', '20:00', 8, [1999, 1999]],
    ['2000-02-04', '21:00', 8, [2000, 2000]],
    ['0782-06-01', null, 8, [782, 782]],
    ['0002-01-01', null, 8, [1, 1]],
    ['0001-06-01', null, 14, [1, 1]],
    ['9999-12-30', null, -12, [9999, 9999]],
  ])('%s %s at UTC%s lies in %j', (day, time, utcOffsetHours, years) => {
    expect(solarYearsOf({ day, time, utcOffsetHours })).toEqual(years);
  });

  test('the year and month change at the instant of Li Chun, on the site’s clock', () => {
    expect(almanacDay('2024-02-04').term).toEqual({ index: 0, time: '16:27:07' });
    expect(almanacDay('2024-02-03', -10).term).toEqual({ index: 0, time: '22:27:07' });
    expect(pillarNames('2024-02-04', 7)).toBe('癸卯 乙丑 戊戌 己未');
    expect(pillarNames('2024-02-04', 8)).toBe('癸卯 甲辰 乙丑 丙寅 戊戌 庚申');
    expect(pillarNames('2024-02-04', 9)).toBe('甲辰 丙寅 戊戌 辛酉');
    expect(pillarNames('2024-02-04', null)).toBe('癸卯 甲辰 乙丑 丙寅 戊戌');
    expect(pillarNames('2024-02-04', null, -10)).toBe('甲辰 丙寅 戊戌');
  });

  test('days do not shift, even where clocks change', () => {
    expect(dayAfter('2024-03-09', 2)).toBe('2024-03-11');
    expect(daysIn('2024-02').at(-1)).toBe('2024-02-29');
    expect(monthAfter('2024-01', -1)).toBe('2023-12');
    expect(weekdayOf('2024-02-04')).toBe(6);
    expect(lunarDateOf('2024-02-10')).toEqual({ month: 1, leap: false, day: 1 });
    expect(lunarDateOf('2025-07-25')).toEqual({ month: 6, leap: true, day: 1 });
  });
});

test('each day of a year agrees with the library’s own almanac', () => {
  for (let at = 0; at < 13; at++) {
    for (const almanac of almanacOf(monthAfter('2026-01', at), 8)) {
      const solar = SolarDay.fromYmd(...numbers(almanac.day));
      const known = solar.getSixtyCycleDay();
      const termDay = solar.getTermDay();
      expect([
        dayPillar(almanac.day).name,
        monthPillar(almanac.solarMonth).name,
        simplified.officer[officerOf(almanac)],
        simplified.spirit[spiritOf(almanac)],
      ]).toEqual(namesOf([known.getSixtyCycle(), known.getMonth(), known.getDuty(), known.getTwelveStar()]));
      expect([almanac.suits, almanac.avoids]).toEqual(
        [known.getRecommends(), known.getAvoids()].map(namesOf),
      );
      expect(simplified.solar_term[almanac.term?.index]).toBe(
        termDay.getDayIndex() ? undefined : termDay.getName(),
      );
    }
  }
});

test('pillars and stars at any instant agree with the library’s hour route', () => {
  const instants = fc.date({ min: new Date('1900-01-01'), max: new Date('2199-12-31'), noInvalidDate: true });
  fc.assert(
    fc.property(instants, (date) => {
      const { day, time } = clockAt(date.getTime(), 8);
      fc.pre(time < '23');
      const known = SolarTime.fromYmdHms(...numbers(day), ...numbers(time)).getSixtyCycleHour();
      const knownMonth = known.getSixtyCycleDay().getSixtyCycleMonth();
      const month = solarMonthAt(date.getTime());
      const pillars = [yearPillar(month.year), monthPillar(month), hourPillar(day, known.getIndexInDay())];
      expect(pillars.map(({ name }) => name)).toEqual(
        namesOf([known.getYear(), known.getMonth(), known.getSixtyCycle()]),
      );
      expect(monthlyStar(month)).toBe(knownMonth.getNineStar().getIndex() + 1);
      expect(annualStar(month.year)).toBe(knownMonth.getSixtyCycleYear().getNineStar().getIndex() + 1);
    }),
    { seed: 8, numRuns: 200 },
  );
});

describe('the checks for a sitting', () => {
  const barredSittings = (check, kind, day, more) =>
    mountains
      .filter(({ centreDeg }) =>
        findingsOf(anOccasion(day, centreDeg + 180, more)).some(
          (finding) => finding.barred && finding.check === check && finding.pillar.kind === kind,
        ),
      )
      .map(({ name }) => name)
      .join('');

  test.each([
    ['taiSui', 'year', '2030-06-01', {}, '辰'],
    ['taiSui', 'year', '2030-06-01', { activity: 'breakGround' }, '辰戌'],
    ['taiSui', 'year', '2031-06-01', { activity: 'moveIn' }, '巳'],
    ['suiPo', 'year', '2026-06-01', {}, '子'],
    ['suiPo', 'year', '2024-02-04', {}, '酉戌'],
    ['sanSha', 'year', '2024-06-01', {}, '巳丙午丁未'],
    ['sanSha', 'year', '2025-06-01', {}, '寅甲卯乙辰'],
    ['sanSha', 'year', '2026-06-01', {}, '子癸丑亥壬'],
    ['sanSha', 'year', '2027-06-01', {}, '申庚酉辛戌'],
    ['sanSha', 'hour', '2027-06-01', { hour: 0 }, '巳丙午丁未'],
    ['wuHuang', 'year', '2026-06-01', {}, '子癸丙午丁壬'],
    ['wuHuang', 'year', '2022-06-01', {}, ''],
    ['wuHuang', 'month', '2026-02-20', {}, '丑艮寅未坤申'],
    ['chongShan', 'year', '2026-06-01', {}, '子壬'],
    ['chongShan', 'day', '2024-02-04', {}, '乙辰'],
  ])('%s of the %s on %s %j bars “%s”', (check, kind, day, more, sittings) => {
    expect(barredSittings(check, kind, day, more)).toBe(sittings);
  });

  test.each([
    [['入宅'], [], 'favourable'],
    [['入宅', '馀事勿取'], [], 'favourable'],
    [['祭祀'], ['入宅'], 'unfavourable'],
    [['祭祀'], ['诸事不宜'], 'unfavourable'],
    [['祭祀'], ['安葬'], 'neutral'],
  ])('moving in on a day that suits %j and avoids %j is %s', (suits, avoids, verdict) => {
    const almanac = { ...almanacDay('2026-06-01'), suits, avoids };
    expect(dayVerdictsOf({ almanac, activity: 'moveIn' }).lists).toBe(verdict);
  });
});

test('zones are named and typed by their offset', () => {
  expect(['UTC+8', 'gmt −3:30', '＋５：４５', '5,5'].map(plainUtcOffset)).toEqual([
    '+8',
    '-3.5',
    '+5.75',
    '5,5',
  ]);
  expect([8, 0, 5.75, -3.5].map(formatUtcOffset)).toEqual(['UTC+8', 'UTC+0', 'UTC+5:45', 'UTC−3:30']);
});

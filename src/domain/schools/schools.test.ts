import fc from 'fast-check';
import { EarthBranch, HeavenStem } from 'tyme4ts';
import { describe, expect, test } from 'vitest';
import traditional from '@/assets/translations/study/zh-Hant.json';
import mansions from '@/test/fixtures/eight-mansions.json';
import flyingStars from '@/test/fixtures/flying-stars.json';
import { turnBetween } from '../bearings/angles';
import { directionOf } from '../bearings/direction';
import { mountainAt, mountainNamed, mountains } from '../bearings/mountains';
import { trigrams } from '../bearings/trigrams';
import { groupOf, lifeGuaOf } from './baZhai';
import { dipperStars, favouredStars, starBetween } from './changingLines';
import { doubleMountainOf, doubleMountains } from './doubleMountains';
import { honoursOf, mountainsReceivedBy, naJiaOf } from './naJia';
import { errorOf, neighboursOf } from './neighbours';
import { annualStar, monthlyStar, mountainsUnderFive, periodOf } from './periods';
import * as sanHe from './sanHe';
import { chartTypeOf, patternsOf, starChartOf, starsIn, usualMethod } from './xuanKong';

const names = (items) => items.map(({ name }) => name).join('');
const trigramNamed = (name) => trigrams.find((trigram) => trigram.name === name);

describe('Xuan Kong', () => {
  test('all 432 charts, with their types and patterns', () => {
    const palaces = [...trigrams, { direction: 'C', palace: 5 }];
    expect(flyingStars.cases).toHaveLength(432);
    for (const known of flyingStars.cases) {
      const method = known.method === 'tigua' ? 'tiGua' : 'xiaGua';
      const chart = starChartOf(known.period, mountainNamed(known.facing), method);
      const type = chartTypeOf(chart);
      expect({
        ...known,
        sitting: chart.mountain.from.name,
        type: type === 'other' ? type : traditional.chart_type[type].name,
        flags: patternsOf(chart)
          .map((pattern) => traditional.pattern[pattern])
          .sort(),
        palaces: Object.fromEntries(
          palaces.map(({ direction, palace }) => [direction, starsIn(chart, palace)]),
        ),
      }).toEqual({ ...known, flags: known.flags.toSorted() });
    }
  });

  test.each([
    [180, 'xiaGua'],
    [175.5, 'xiaGua'],
    [175.4, 'tiGua'],
    [185.5, 'xiaGua'],
    [200, 'tiGua'],
  ])('%s° takes %s by default', (degrees, method) => {
    expect(usualMethod(directionOf(degrees).leaning)).toBe(method);
  });

  test('periods, also before 1864', () => {
    expect([1420, 1863, 1864, 1983, 1984, 2023, 2024, 2044].map(periodOf)).toEqual([5, 9, 1, 6, 7, 8, 9, 1]);
  });

  test('annual and monthly stars', () => {
    expect([2026, 2027].map(annualStar)).toEqual([1, 9]);
    expect([2020, 2021, 2022, 2023].map((year) => monthlyStar({ year, month: 0 }))).toEqual([8, 5, 2, 8]);
    expect([1, 9, 5].map((star) => names(mountainsUnderFive(star)))).toEqual(['丙午丁', '子癸壬', '']);
  });
});

describe('Ba Zhai', () => {
  test.each(mansions.houses)('the $gua house', (house) => {
    for (const sitting of house.mountains) {
      const { trigram } = mountainNamed(sitting);
      const stars = trigrams.map((to) => [
        to.direction,
        traditional.mansion[starBetween('mansions', trigram, to)],
      ]);
      expect({
        gua: trigram.name,
        number: trigram.palace,
        group: groupOf(trigram),
        sitting: trigram.direction,
        mountains: house.mountains,
        stars: Object.fromEntries(stars),
      }).toEqual(house);
    }
  });

  test('the life gua from 1900 to 2099', () => {
    const computed = Array.from({ length: 200 }, (_, at) => ({
      year: 1900 + at,
      male: lifeGuaOf({ solarYear: 1900 + at, sex: 'male' }).palace,
      female: lifeGuaOf({ solarYear: 1900 + at, sex: 'female' }).palace,
    }));
    expect(computed).toEqual(mansions.lifeGua);
  });
});

describe('San He', () => {
  test('a double mountain is a branch with the mountain before it', () => {
    expect(names(doubleMountains)).toBe('壬子癸丑艮寅甲卯乙辰巽巳丙午丁未坤申庚酉辛戌乾亥');
    const pairs = [344.9, 345, 14.9, 15].map((degrees) => doubleMountainOf(mountainAt(degrees, 'heaven')));
    expect(names(pairs)).toBe('乾亥壬子壬子癸丑');
  });

  test.each([
    ['fire', '辛戌乾亥壬子', '艮寅丙午辛戌', '丙乙'],
    ['metal', '癸丑艮寅甲卯', '巽巳庚酉癸丑', '庚丁'],
    ['water', '乙辰巽巳丙午', '坤申壬子乙辰', '壬辛'],
    ['wood', '丁未坤申庚酉', '乾亥甲卯丁未', '甲癸'],
  ])('the %s frame, against the calendar library’s stages', (frame, exits, facings, [yang, yin]) => {
    for (const pair of doubleMountains) {
      expect(sanHe.frameOfExit(pair) === frame).toBe(exits.includes(pair.name));
      expect(sanHe.frameOfFacing(pair) === frame).toBe(facings.includes(pair.name));
      for (const [count, stem] of Object.entries({ yang, yin })) {
        const stage = HeavenStem.fromName(stem).getTerrain(EarthBranch.fromIndex(pair.branch));
        expect(sanHe.stageOf(pair, frame, count)).toBe(sanHe.stages[stage.getIndex()]);
      }
    }
  });

  test('八煞 and 黃泉', () => {
    expect(names([...'子坤卯巽乾酉艮午'].map((name) => sanHe.killingOf(mountainNamed(name))))).toBe(
      '辰卯申酉午巳寅亥',
    );
    const springs = [...'庚丁乙丙甲癸辛壬坤乾午'].map((name) =>
      names(sanHe.yellowSpringsOf(mountainNamed(name))),
    );
    expect(springs).toEqual([...'坤坤巽巽艮艮乾乾', '庚丁', '辛壬', '']);
  });

  test('撥砂 for a fire sitting', () => {
    const peaks = sanHe.hillRelations.map((relation) =>
      names(mountains.filter((peak) => sanHe.hillRelationOf(mountainNamed('子'), peak) === relation)),
    );
    expect(peaks).toEqual(['艮巽坤乾', '子甲卯丙午庚酉壬', '丑辰未戌', '癸乙丁辛', '寅巳申亥']);
  });
});

describe('Tian Xing Na Jia', () => {
  const rowOf = (scheme, from) =>
    names(
      dipperStars.map((star) => trigrams.find((to) => starBetween(scheme, trigramNamed(from), to) === star)),
    );

  test.each([
    ['乾', '甲乾', '乾離艮巽坎坤震兌'],
    ['坤', '乙坤', '坤坎兌震離乾巽艮'],
    ['坎', '子癸辰申', '坎坤震兌乾離艮巽'],
    ['離', '寅午戌壬', '離乾巽艮坤坎兌震'],
    ['艮', '艮丙', '艮巽乾離震兌坎坤'],
    ['巽', '巽辛', '巽艮離乾兌震坤坎'],
    ['震', '卯未庚亥', '震兌坎坤艮巽乾離'],
    ['兌', '丑巳丁酉', '兌震坤坎巽艮離乾'],
  ])('%s receives %s, and has its 輔星 row', (trigram, received, row) => {
    expect(names(mountainsReceivedBy(trigramNamed(trigram)))).toBe(received);
    expect(rowOf('water', trigram)).toBe(row);
  });

  test('favoured water is exactly that of the facing’s own polarity', () => {
    for (const facing of mountains) {
      const favoured = mountains.filter((water) =>
        favouredStars.includes(starBetween('water', naJiaOf(facing), naJiaOf(water))),
      );
      expect(favoured).toEqual(mountains.filter((water) => water.sanHe === facing.sanHe));
    }
  });

  test('the hills from 坤 are the fixed nine-star ring', () => {
    expect(rowOf('hills', '坤')).toBe('坤兌坎震艮巽乾離');
  });

  test('honours', () => {
    expect([...'亥酉子'].map((name) => honoursOf(mountainNamed(name)))).toEqual([
      ['ziWei', 'sanJi'],
      ['shaoWei', 'liuXiu'],
      [],
    ]);
  });
});

describe('neighbouring results', () => {
  const mountainName = (degrees) => mountainAt(degrees).name;

  test('are offered only within the error, also across north', () => {
    expect(neighboursOf(186, 1.5, mountainName)).toEqual([{ degrees: 187.5, result: '丁' }]);
    expect(neighboursOf(185.9, 1.5, mountainName)).toEqual([]);
    expect(neighboursOf(1, 1.5, (degrees) => mountainAt(degrees, 'heaven').name)).toEqual([
      { degrees: 359.9, result: '壬' },
    ]);
  });

  test('differ from the result and lie within the error', () => {
    const tenths = (max) => fc.integer({ min: 0, max }).map((count) => count / 10);
    fc.assert(
      fc.property(tenths(3599), tenths(1800), (degrees, errorDeg) => {
        for (const neighbour of neighboursOf(degrees, errorDeg, mountainName)) {
          expect(mountainName(neighbour.degrees)).not.toBe(mountainName(degrees));
          expect(Math.abs(turnBetween(degrees, neighbour.degrees))).toBeLessThan(errorDeg + 1e-9);
        }
      }),
      { seed: 8 },
    );
  });

  test('a stated uncertainty counts where it is larger than the usual error', () => {
    expect(errorOf({ source: 'rtk', uncertaintyDeg: 2 })).toBe(2);
    expect(errorOf({ source: 'compass', uncertaintyDeg: null })).toBe(5);
  });
});

import { Taboo } from 'tyme4ts';
import { describe, expect, test, vi } from 'vitest';
import simplified from '@/assets/translations/study/zh-Hans.json';
import traditional from '@/assets/translations/study/zh-Hant.json';
import { chartRecordSchema, dateSelectionRecordSchema } from '@/src/contract/study';
import { mountains } from '@/src/domain/bearings/mountains';
import * as calendar from '@/src/domain/calendar/almanac';
import { monthAfter } from '@/src/domain/calendar/days';
import { withDerived } from '@/src/domain/sync/derived';
import { aChartPayload, aChosenDate, anOccasion, magnetic } from '@/test/support/study';
import { languages } from '../language/languages';
import { createTranslator, speak } from '../language/translator';
import { lunarText } from './dayWords';
import { chartReport, dateReport, reportOf } from './reports';
import { schoolIds, schools } from './schools';
import { searchDays } from './search';
import { studyWords } from './words';

async function wordsIn(language) {
  const translator = createTranslator();
  await speak(translator, language);
  return studyWords(translator.getFixedT(null, 'study'), translator.getFixedT(null, 'bearings'));
}

const on = (day, time = null) => ({ day, time, utcOffsetHours: 8 });
const charted = (degrees) => ({ facing: magnetic(degrees), errorDeg: 1.5 });
const everyInput = {
  waterExit: { ...magnetic(0), degrees: 360 },
  completed: on('2010-05-01'),
  born: on('1985-06-01'),
  sex: 'male',
};
const fullChart = (school, degrees) => schools[school].payloadOf(charted(degrees), everyInput, calendar);

describe('inputs', () => {
  test('a water exit stays where it is on the ground when the table changes its north', () => {
    const facing = { degrees: 175, north: 'true', declinationDeg: -5 };
    const payload = schools.sanHe.payloadOf({ facing, errorDeg: 1.5 }, { waterExit: magnetic(2) });
    expect(payload.waterExitDeg).toBe(357);
  });

  test.each(schoolIds)('a saved %s chart reopens the same', (id) => {
    const saved = fullChart(id, 186);
    expect(schools[id].payloadOf(charted(186), schools[id].inputsOf?.(saved) ?? {}, calendar)).toEqual(saved);
  });
});

describe('reports', () => {
  test('list every input, so that two versions of a record can be told apart', async () => {
    const words = await wordsIn('en');
    const inputsOf = (payload) => reportOf(payload, words).inputs.map(({ value }) => value);
    const facing = '180.0° magnetic · 子山午向';
    expect(inputsOf(aChartPayload('xuanKong'))).toEqual([facing, '8', '2026 · 庚寅 month']);
    expect(inputsOf(aChosenDate().payload)).toEqual(['入宅 Move in', facing, 'UTC+8']);
  });

  test.each(languages)('every school and mountain is fully worded in %s', async (language) => {
    const words = await wordsIn(language);
    const reports = mountains.flatMap(({ centreDeg, index }) => [
      ...schoolIds.map((school) => chartReport(fullChart(school, centreDeg + (index % 2) * 7), words)),
      dateReport(anOccasion('2024-02-04', centreDeg, { activity: 'bury', hour: index % 12 }), words),
    ]);
    expect(JSON.stringify(reports).match(/[a-z]\.[a-zA-Z]+|{{|undefined|NaN/)).toBeNull();
  });

  test.each(['zh-Hans', 'zh-Hant'])('乾 and 丑 keep their forms in %s', async (language) => {
    const words = await wordsIn(language);
    for (const school of schoolIds) {
      const [qian, chou] = [135, 210].map((degrees) =>
        JSON.stringify(chartReport(fullChart(school, degrees), words)),
      );
      expect(qian).toContain('乾山巽向');
      expect(chou).toContain('丑山未向');
      expect(qian + chou).not.toMatch(/[干幹醜]/);
    }
    expect(JSON.stringify(dateReport(anOccasion('2022-01-12', 135, { hour: 1 }), words))).toMatch(
      /辛丑年.*辛丑月.*乙丑日.*丁丑[时時]/,
    );
  });

  test('both scripts have 乾 and 丑 in the same places', () => {
    const [one, other] = [simplified, traditional].map((texts) =>
      JSON.stringify(texts).match(/[乾丑干幹醜]|":/g),
    );
    expect(one).toEqual(other);
  });

  test('the working follows the chart of 子山午向 in period 8', async () => {
    const [{ steps, figure }] = chartReport(aChartPayload('xuanKong'), await wordsIn('zh-Hant')).sections;
    expect(steps.join('')).toMatch(/運星是 4.*同元龍是巽.*4 入中順飛.*運星是 3.*同元龍是卯.*3 入中逆飛/);
    expect(figure.palaces[1]).toMatchObject({ direction: '南', role: '向', mountainStar: 8, facingStar: 8 });
  });

  test('every name in the almanac’s lists has a translation', () => {
    expect(Object.keys(traditional.deed)).toEqual(Taboo.NAMES);
  });

  test('lunar dates have their customary names', async () => {
    const words = await wordsIn('zh-Hant');
    const cells = [1, 2, 10, 11, 20, 21, 30].map((day) =>
      lunarText({ month: 11, leap: false, day }, 'cell', words),
    );
    expect(cells).toEqual(['十一月', '初二', '初十', '十一', '二十', '廿一', '三十']);
    expect(lunarText({ month: 6, leap: true, day: 1 }, 'full', words)).toBe('閏六月初一');
  });

  test('they load without the calendar library', async () => {
    vi.resetModules();
    vi.doMock('tyme4ts', () => {
      throw new Error('Loaded');
    });
    await expect(import('./reports')).resolves.toHaveProperty('dateReport');
    await expect(import('@/src/domain/calendar/almanac')).rejects.toThrow();
    vi.doUnmock('tyme4ts');
  });
});

describe('payloads', () => {
  test.each(schoolIds)('the record keeps all of a %s chart', (school) => {
    expect(chartRecordSchema.shape.payload.parse(fullChart(school, 12.6))).toEqual(fullChart(school, 12.6));
  });

  test('the record keeps any day', () => {
    for (let at = 0; at < 120; at++) {
      for (const almanac of calendar.almanacOf(monthAfter('2020-01', at), 5.75)) {
        expect(dateSelectionRecordSchema.shape.payload.shape.almanac.parse(almanac)).toEqual(almanac);
      }
    }
  });

  test('after a merge, a record’s date follows its payload', () => {
    expect(withDerived({ kind: 'chosenDate', fields: aChosenDate({ date: '2027-01-01' }) }).date).toBe(
      '2027-03-12',
    );
  });

  test('the period is never guessed', () => {
    const periodFor = (inputs) => schools.xuanKong.payloadOf(charted(180), inputs, calendar)?.period;
    expect(periodFor({})).toBeUndefined();
    expect(periodFor({ completed: on('2024-02-04') })).toBeUndefined();
    expect(periodFor({ completed: on('2024-02-04', '16:28') })).toBe(9);
    expect(periodFor({ completed: on('2010-02-04') })).toBe(8);
  });

  test('nor is the life gua', () => {
    const personFor = (inputs) => schools.baZhai.payloadOf(charted(180), inputs, calendar).person;
    expect(personFor({ born: on('1985-06-01') })).toBeNull();
    expect(personFor({ born: on('2000-02-04'), sex: 'male' })).toBeNull();
    expect(personFor({ born: on('2000-02-04', '20:00'), sex: 'male' }).solarYear).toBe(1999);
  });
});

describe('the search', () => {
  const query = {
    from: '2027-03-05',
    to: '2027-12-20',
    activity: 'moveIn',
    facing: magnetic(135),
    utcOffsetHours: 8,
  };
  const search = (changes) =>
    searchDays(calendar, { ...query, ...changes }, { signal: new AbortController().signal, onProgress() {} });

  test('ranks the days that the almanac recommends, those with nothing against them first', async () => {
    const { total, best } = await search();
    const days = Array.from({ length: 10 }, (_, at) =>
      calendar.almanacOf(monthAfter('2027-03', at), 8),
    ).flat();
    expect(total).toBe(
      days.filter(({ day, suits }) => day >= query.from && day <= query.to && suits.includes('入宅')).length,
    );
    expect(best).toHaveLength(30);
    expect(best[0].against).toEqual([]);
    const weights = best.map(({ weight }) => weight);
    expect(weights).toEqual(weights.toSorted((a, b) => a - b));
    expect((await search({ from: best[0].almanac.day, to: best[0].almanac.day })).best).toEqual([best[0]]);
  });

  test('names a year that bars the sitting on each of its days', async () => {
    const { best } = await search({ from: '2026-03-01', to: '2026-05-01', facing: magnetic(180) });
    expect(best.length).toBeGreaterThan(0);
    for (const { against } of best)
      expect(against).toEqual(expect.arrayContaining(['suiPo', 'sanSha', 'wuHuang']));
  });

  test('reports progress, and stops when cancelled', async () => {
    const control = new AbortController();
    const onProgress = vi.fn(() => control.abort());
    const everything = { ...query, from: '1900-01-01', to: '2199-12-31' };
    expect(await searchDays(calendar, everything, { signal: control.signal, onProgress })).toBeNull();
    expect(onProgress).toHaveBeenCalledOnce();
    expect(onProgress.mock.calls[0][0]).toBeLessThan(1);
  });
});

import type { PayloadOf, SolarMonth } from '@/src/contract/study';
import { directionOf } from '@/src/domain/bearings/direction';
import { trigrams, type Trigram } from '@/src/domain/bearings/trigrams';
import type { Calendar } from '@/src/domain/calendar/calendar';
import { monthPillar, yearPillar } from '@/src/domain/calendar/pillars';
import { annualStar, CENTRE, flown, monthlyStar, periodOf } from '@/src/domain/schools/periods';
import type { Verdict } from '@/src/domain/schools/verdict';
import * as rules from '@/src/domain/schools/xuanKong';
import type { Palace, ReportSection } from '../report';
import { axisOf, formatMoment, type Words } from '../words';
import type { School, SchoolInputs } from './school';

type Payload = PayloadOf<'xuanKong'>;

/** The Luo Shu, row by row with south at the top. */
const SQUARE = [4, 9, 2, 3, 5, 7, 8, 1, 6];

const typeVerdicts: Partial<Record<rules.ChartType, Verdict>> = {
  prosperous: 'favourable',
  reversed: 'unfavourable',
};

const trigramOf = (palace: number): Trigram | null => trigrams.find((each) => each.palace === palace) ?? null;

const methodOf = ({ method, facing }: Payload): rules.Method =>
  method ?? rules.usualMethod(directionOf(facing.degrees).leaning);

/** Null with neither a period nor a date, and for a date on which the period changed until it has a time. */
export function periodFrom({ period = null, completed }: SchoolInputs, calendar: Calendar): number | null {
  if (!completed) return period;
  const [first, last] = calendar.solarYearsOf(completed);
  return periodOf(first) === periodOf(last) ? periodOf(last) : null;
}

export function visitingFrom({ visiting }: SchoolInputs, calendar: Calendar): SolarMonth {
  return visiting ?? calendar.solarMonthAt(Date.now());
}

/** 2026 · 庚寅 month */
export function visitingText(month: SolarMonth, t: Words['t']): string {
  return `${month.year} · ${t('pillar_of.month', { name: monthPillar(month).name })}`;
}

function palaceOf(chart: rules.StarChart, palace: number, { t }: Words): Palace {
  const trigram = trigramOf(palace);
  const [periodStar, mountainStar, facingStar] = rules.starsIn(chart, palace);
  const roles = {
    [chart.facing.from.trigram.palace]: t('facing'),
    [chart.mountain.from.trigram.palace]: t('sitting'),
  };
  const direction = t(`direction.${trigram?.direction ?? 'C'}`);
  return { trigram, direction, role: roles[palace] ?? '', periodStar, mountainStar, facingStar };
}

function flightSteps(
  chart: rules.StarChart,
  side: 'mountain' | 'facing',
  method: rules.Method,
  { t, mountain }: Words,
): string[] {
  const { from, periodStar, reference, forward, centreStar } = chart[side];
  const values = {
    from: mountain(from),
    dragon: t(`dragon.${from.dragon}`),
    reference: mountain(reference),
    stars: t(`xuanKong.stars.${side}`),
    periodStar,
    centreStar,
  };
  const isFive = periodStar === CENTRE;
  return [
    t(`xuanKong.step.${side}`, values),
    t(`xuanKong.step.${isFive ? 'five' : 'reference'}`, values),
    ...(method === 'tiGua' ? [t(`xuanKong.step.${isFive ? 'five_stays' : 'substitute'}`, values)] : []),
    t(`xuanKong.step.${forward ? 'forward' : 'backward'}`, values),
  ];
}

function natalSection(payload: Payload, chart: rules.StarChart, words: Words): ReportSection {
  const { t, list } = words;
  const { period, completed } = payload;
  const { leaning, voidLine } = directionOf(payload.facing.degrees);
  const method = methodOf(payload);
  const type = rules.chartTypeOf(chart);
  const usual = t(`xuanKong.usual.${leaning?.grade === 'strong' ? leaning.boundary : 'centred'}`);
  const patterns = rules.patternsOf(chart).map((pattern) => t(`pattern.${pattern}`));

  return {
    title: t('xuanKong.natal', { period }),
    icon: 'grid',
    figure: { kind: 'palaces', period, palaces: SQUARE.map((palace) => palaceOf(chart, palace, words)) },
    lines: [
      {
        label: t('terms.chartType.name'),
        value: t(`chart_type.${type}.name`),
        reason: t(`chart_type.${type}.reason`, { period }),
        verdict: typeVerdicts[type],
        term: 'chartType',
      },
      { label: t('terms.patterns.name'), value: list(patterns), term: 'patterns' },
      {
        label: t('xuanKong.method'),
        value: t(`terms.${method}.name`),
        reason: method === rules.usualMethod(leaning) ? usual : t('xuanKong.overruled', { usual }),
        term: method,
      },
      ...(voidLine
        ? [{ label: t('terms.voidLine.name'), value: words.voidLine(voidLine), term: 'voidLine' as const }]
        : []),
    ],
    note: t('xuanKong.note'),
    steps: [
      ...(completed ? [t('xuanKong.step.completed', { moment: formatMoment(completed), period })] : []),
      t('xuanKong.step.period', { period }),
      ...flightSteps(chart, 'mountain', method, words),
      ...flightSteps(chart, 'facing', method, words),
    ],
    terms: ['period', 'palaces', 'flyingStars', 'dragons', 'xiaGua', 'tiGua', 'leaning'],
  };
}

function visitingSection({ visiting }: Payload, chart: rules.StarChart, words: Words): ReportSection {
  const { t, pillar } = words;
  const { year } = visiting;
  const [annual, monthly] = [annualStar(year), monthlyStar(visiting)];
  const values = { year, yearPillar: pillar(yearPillar(year)), monthPillar: pillar(monthPillar(visiting)) };
  const starName = (star: number): string => t(`star.${star as 1}`);

  return {
    title: t('xuanKong.visiting.title'),
    icon: 'calendar',
    lines: [
      { label: t('xuanKong.visiting.year', values), value: starName(annual), term: 'visiting' },
      { label: t('xuanKong.visiting.month', values), value: starName(monthly), term: 'visiting' },
    ],
    table: {
      columns: [t('xuanKong.visiting.palace'), t('pillar.year'), t('pillar.month')],
      rows: [CENTRE, ...trigrams.map(({ palace }) => palace)].map((palace) => {
        const { direction, role } = palaceOf(chart, palace, words);
        const stars = [annual, monthly].map((star) => starName(flown(star, palace)));
        return { cells: [role ? `${direction}\n${role}` : direction, ...stars], marked: role !== '' };
      }),
    },
    steps: [
      t('xuanKong.visiting.step_year', { year, annual }),
      t('xuanKong.visiting.step_month', { ...values, first: monthlyStar({ year, month: 0 }), monthly }),
    ],
    terms: ['wuHuang', 'solarTerms'],
  };
}

export const xuanKong: School<Payload> = {
  icon: 'grid',
  paid: 'xuanKong',
  needsCalendar: () => true,
  payloadOf(facing, inputs, calendar) {
    const period = calendar && periodFrom(inputs, calendar);
    if (!period) return null;
    const { completed = null, method = null } = inputs;
    return {
      school: 'xuanKong',
      ...facing,
      period,
      completed,
      method,
      visiting: visitingFrom(inputs, calendar),
    };
  },
  inputsOf: ({ period, completed, method, visiting }) => ({ period, completed, method, visiting }),
  resultOf: (payload, { t }) =>
    t('xuanKong.result', {
      axis: axisOf(payload.facing.degrees),
      period: payload.period,
      method: t(`terms.${methodOf(payload)}.name`),
    }),
  inputLines: ({ period, completed, visiting }, { t }) => [
    { label: t('xuanKong.period'), value: String(period) },
    ...(completed ? [{ label: t('xuanKong.completed'), value: formatMoment(completed) }] : []),
    { label: t('xuanKong.visiting.title'), value: visitingText(visiting, t) },
  ],
  sections(payload, words) {
    const chart = rules.starChartOf(
      payload.period,
      directionOf(payload.facing.degrees).facing,
      methodOf(payload),
    );
    return [natalSection(payload, chart, words), visitingSection(payload, chart, words)];
  },
};

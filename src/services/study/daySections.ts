import type { DatePayload } from '@/src/contract/study';
import { directionOf } from '@/src/domain/bearings/direction';
import { dayVerdictsOf, findingsOf, sittingChecks, type Finding } from '@/src/domain/calendar/checks';
import { officerOf, spiritOf } from '@/src/domain/calendar/dayRulers';
import { formatUtcOffset } from '@/src/domain/calendar/days';
import { dayPillar, monthPillar, monthsInForce, pillarKinds, pillarsOf } from '@/src/domain/calendar/pillars';
import { lunarText, termName } from './dayWords';
import type { ReportLine, ReportSection } from './report';
import { namesOf, type Words } from './words';

function almanacSection({ almanac, lunar, hour, utcOffsetHours }: DatePayload, words: Words): ReportSection {
  const { t } = words;
  const { term, suits, avoids } = almanac;
  const pillars = pillarsOf(almanac, hour);
  const kinds = pillarKinds.filter((kind) => kind !== 'hour' || hour !== null);
  const deeds = (names: string[]): string =>
    words.list(names.map((name) => t(`deed.${name}`, { defaultValue: name })));
  const termLine: ReportLine | null = term && {
    label: t('terms.solarTerms.name'),
    value: `${termName(term.index, words)} · ${term.time} ${formatUtcOffset(utcOffsetHours)}`,
    term: 'solarTerms',
  };

  return {
    title: t('day.almanac'),
    icon: 'calendar',
    lines: [
      { label: t('terms.lunar.name'), value: lunarText(lunar, 'full', words), term: 'lunar' },
      ...(termLine ? [termLine] : []),
      ...kinds.map((kind): ReportLine => ({
        label: t(`pillar.${kind}`),
        value: pillars
          .filter((pillar) => pillar.kind === kind)
          .map(words.pillar)
          .join(' → '),
        term: 'pillars',
      })),
      { label: t('day.suits'), value: '', reason: deeds(suits), term: 'lists' },
      { label: t('day.avoids'), value: '', reason: deeds(avoids), term: 'lists' },
    ],
    note: monthsInForce(almanac, hour).length > 1 ? t('day.changes', { time: term?.time }) : undefined,
    steps: [],
    terms: [],
  };
}

function findingText({ pillar, mountains, barred }: Finding, { t }: Words): string {
  return t(barred ? 'check.finding_barred' : 'check.finding', {
    pillar: t(`pillar_of.${pillar.kind}`, { name: pillar.name }),
    mountains: namesOf(mountains) || t('direction.C'),
  });
}

function sittingSection(payload: DatePayload, degrees: number, words: Words): ReportSection {
  const { t, mountain } = words;
  const { sitting, facing } = directionOf(degrees);
  const findings = findingsOf(payload);
  return {
    title: t('check.for_sitting', { sitting: mountain(sitting), facing: mountain(facing) }),
    icon: 'home',
    lines: sittingChecks.map((check) => {
      const own = findings.filter((finding) => finding.check === check);
      const barred = own.some((finding) => finding.barred);
      return {
        label: t(`terms.${check}.name`),
        value: t(barred ? 'check.barred' : 'check.clear'),
        reason: [t(`check.rule.${check}`), ...own.map((finding) => findingText(finding, words))].join('\n'),
        verdict: barred ? 'unfavourable' : 'favourable',
        term: check,
      };
    }),
    note: t('check.note'),
    steps: [],
    terms: ['sitting'],
  };
}

function rulersSection(payload: DatePayload, { t }: Words): ReportSection {
  const { almanac, activity } = payload;
  const verdicts = dayVerdictsOf(payload);
  const officer = officerOf(almanac);
  const pillars = { day: dayPillar(almanac.day).name, month: monthPillar(almanac.solarMonth).name };
  const lines: ReportLine[] = [
    {
      label: t('terms.officer.name'),
      value: t(`officer.${officer}`),
      reason: t(
        `check.officer.${officer === 'po' ? 'worst' : verdicts.officer === 'favourable' ? 'favoured' : 'other'}`,
        pillars,
      ),
      verdict: verdicts.officer,
      term: 'officer',
    },
    {
      label: t('terms.spirit.name'),
      value: t(`spirit.${spiritOf(almanac)}`),
      reason: t(verdicts.spirit === 'favourable' ? 'check.spirit.yellow' : 'check.spirit.black', pillars),
      verdict: verdicts.spirit,
      term: 'spirit',
    },
  ];
  if (activity) {
    lines.push({
      label: t('terms.lists.name'),
      value: t(`activity.${activity}`),
      reason: t(`check.lists.${verdicts.lists}`),
      verdict: verdicts.lists,
      term: 'lists',
    });
  }
  return { title: t('check.for_day'), icon: 'sunny', lines, steps: [], terms: [] };
}

export function daySections(payload: DatePayload, words: Words): ReportSection[] {
  const sitting = payload.facing ? [sittingSection(payload, payload.facing.degrees, words)] : [];
  return [almanacSection(payload, words), rulersSection(payload, words), ...sitting];
}

import type { Bearing } from '@/src/contract/common';
import type { ChartPayload, DatePayload } from '@/src/contract/study';
import { formatUtcOffset } from '@/src/domain/calendar/days';
import { daySections } from './daySections';
import { dayHeading, daySummary } from './dayWords';
import type { Report, ReportLine } from './report';
import { schools } from './schools';
import type { Words } from './words';

// Neither function loads the calendar library or asks for a membership: a payload holds all that they need.

function facingLines(facing: Bearing | null, { t, summary }: Words): ReportLine[] {
  return facing ? [{ label: t('facing'), value: summary(facing) }] : [];
}

export function chartReport(payload: ChartPayload, words: Words): Report {
  const school = schools[payload.school];
  return {
    heading: words.t(`${payload.school}.name`),
    summary: school.resultOf(payload, words),
    inputs: [...facingLines(payload.facing, words), ...(school.inputLines?.(payload, words) ?? [])],
    sections: school.sections(payload, words),
    caveat: words.t('caveat'),
  };
}

export function dateReport(payload: DatePayload, words: Words): Report {
  const { t } = words;
  const { activity, facing, almanac, utcOffsetHours } = payload;
  return {
    heading: dayHeading(payload, words),
    summary: daySummary(almanac, words),
    inputs: [
      ...(activity ? [{ label: t('dates.activity'), value: t(`activity.${activity}`) }] : []),
      ...facingLines(facing, words),
      { label: t('zone.name'), value: formatUtcOffset(utcOffsetHours) },
    ],
    sections: daySections(payload, words),
    caveat: t('caveat'),
  };
}

export function reportOf(payload: ChartPayload | DatePayload, words: Words): Report {
  return 'school' in payload ? chartReport(payload, words) : dateReport(payload, words);
}

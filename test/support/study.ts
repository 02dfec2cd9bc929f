import { almanacOf, lunarDateOf } from '@/src/domain/calendar/almanac';

export const magnetic = (degrees) => ({ degrees: degrees % 360, north: 'magnetic', declinationDeg: null });

export const almanacDay = (day, utcOffsetHours = 8) =>
  almanacOf(day.slice(0, 7), utcOffsetHours).find((almanac) => almanac.day === day);

/** The payload of a chosen date. */
export const anOccasion = (day, facingDeg, fields = {}) => ({
  almanac: almanacDay(day),
  lunar: lunarDateOf(day),
  hour: null,
  utcOffsetHours: 8,
  activity: null,
  facing: magnetic(facingDeg),
  ...fields,
});

const schoolFields = {
  sanHe: { waterExitDeg: null },
  xuanKong: { period: 8, completed: null, method: null, visiting: { year: 2026, month: 0 } },
  baZhai: { person: null },
  naJia: {},
};

export const aChartPayload = (school, facingDeg = 180, fields = {}) => ({
  school,
  facing: magnetic(facingDeg),
  errorDeg: 1.5,
  ...schoolFields[school],
  ...fields,
});

export const aChart = (fields) => ({
  title: 'Main hall chart',
  note: '',
  payload: aChartPayload('xuanKong'),
  ...fields,
});

export const aChosenDate = (fields) => ({
  title: 'Moving in',
  note: '',
  date: '2027-03-12',
  payload: anOccasion('2027-03-12', 180, { activity: 'moveIn', hour: 5 }),
  ...fields,
});

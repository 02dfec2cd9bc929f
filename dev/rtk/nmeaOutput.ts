import type { Position } from '@/src/contract/common';
import { FIX_TYPES, type FixType } from '@/src/domain/gnss/epoch';
import { toSentence } from '@/src/domain/gnss/sentences';

const GEOID_SEPARATION_M = 4.25;

export interface Report {
  timeMs: number;
  fix: FixType;
  antenna: Position;
  /** Without it there is no GST. */
  accuracyM?: number;
  correctionAgeS?: number;
  minuteDecimals?: number;
}

function angleFields(degrees: number, hemispheres: 'NS' | 'EW', decimals: number): string[] {
  const minutes = Number((Math.abs(degrees) * 60).toFixed(decimals));
  const whole = String(Math.floor(minutes / 60)).padStart(hemispheres === 'NS' ? 2 : 3, '0');
  return [
    whole + (minutes % 60).toFixed(decimals).padStart(decimals + 3, '0'),
    hemispheres.charAt(degrees < 0 ? 1 : 0),
  ];
}

/** What a receiver prints for one epoch. */
export function nmeaOf({
  timeMs,
  fix,
  antenna,
  accuracyM,
  correctionAgeS,
  minuteDecimals = 8,
}: Report): string {
  const utc = new Date(timeMs).toISOString().slice(11, 23).replaceAll(':', '');
  if (fix === 'none') return toSentence(`GNGGA,${utc},,,,,0,00,99.99,,M,,M,,`);

  const place = [
    ...angleFields(antenna.lat, 'NS', minuteDecimals),
    ...angleFields(antenna.lon, 'EW', minuteDecimals),
  ];
  const heights = `${(antenna.h - GEOID_SEPARATION_M).toFixed(4)},M,${GEOID_SEPARATION_M},M`;
  const age = correctionAgeS?.toFixed(1) ?? '';
  const gga = toSentence(
    `GNGGA,${utc},${place.join()},${FIX_TYPES.indexOf(fix)},31,0.6,${heights},${age},0000`,
  );
  if (accuracyM === undefined) return gga;

  const eachWay = (accuracyM / Math.SQRT2).toFixed(4);
  return gga + toSentence(`GNGST,${utc},,,,,${eachWay},${eachWay},${(accuracyM * 1.7).toFixed(4)}`);
}

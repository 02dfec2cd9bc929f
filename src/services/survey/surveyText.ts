import type { TFunction } from 'i18next';
import type { CorrectionSource, SurveyPoint } from '@/src/contract/survey';
import { formatAngle } from '@/src/domain/bearings/angles';
import type { Leg } from '@/src/domain/survey/guidance';
import { describeSource } from '@/src/domain/survey/sources';
import { formatCentimetres, toMu } from '@/src/domain/survey/units';
import { formatNumber } from '@/src/domain/text/numbers';

export interface SurveyText {
  /** Undefined unless Settings asks for mu. */
  mu(areaM2: number): string | undefined;
  slope(slopeDeg: number | null): string;
  /** ±0.9 cm, or the spread, named as such, when the receiver gave no accuracy. */
  accuracy(point: SurveyPoint): string;
  source(source: CorrectionSource | null): string;
  /** 12.4 cm right */
  offset(leg: Leg, format?: (metres: number) => string): string;
}

export function surveyText(t: TFunction<'survey'>, inMu: boolean): SurveyText {
  return {
    mu: (areaM2) => (inMu ? t('results.mu', { mu: formatNumber(toMu(areaM2), 3) }) : undefined),
    slope: (slopeDeg) => (slopeDeg === null ? t('results.undefined') : formatAngle(slopeDeg)),
    accuracy: ({ accuracySource, construction, hAccM }) =>
      t(`accuracy.${construction ? 'estimated' : accuracySource}`, { length: formatCentimetres(hAccM) }),
    source: (source) => (source ? describeSource(source) : t('source.own_link')),
    offset({ way, distanceM }, format = formatCentimetres) {
      const length = format(distanceM);
      return length === format(0) ? length : t('guide.offset_value', { length, way: t(`ways.${way}`) });
    },
  };
}

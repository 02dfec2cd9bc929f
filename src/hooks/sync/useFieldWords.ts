import { useTranslation } from 'react-i18next';
import type { Bearing, Place } from '@/src/contract/common';
import type { Fields } from '@/src/contract/rows';
import type { ChartPayload, DatePayload } from '@/src/contract/study';
import type { Axis, SurveyPoint } from '@/src/contract/survey';
import { formatPlace } from '@/src/domain/compass/places';
import { resultsOf } from '@/src/domain/survey/results';
import { formatArea, formatMetres } from '@/src/domain/survey/units';
import type { RowState } from '@/src/domain/sync/edits';
import { parentLinks } from '@/src/domain/sync/kinds';
import { formatNumber } from '@/src/domain/text/numbers';
import { overlayFacts, type Fact } from '@/src/services/floorplan/overlayFacts';
import { reportOf } from '@/src/services/study/reports';
import { useBearingText } from '../bearings/useBearingText';
import { useRowName } from '../projects/useRowName';
import { useStudyWords } from '../study/useStudyWords';
import { useRows } from '../useRows';

const LISTED = 12;

const listOf = (texts: string[]): string =>
  texts.slice(0, LISTED).join(', ') + (texts.length > LISTED ? '…' : '');

/** Words for any field of any row, for showing two values side by side. */
export function useFieldWords(): (row: RowState, name: string) => Fact[] {
  const { t } = useTranslation(['sync', 'common', 'projects']);
  const { t: floorplan } = useTranslation('floorplan');
  const { t: bearings } = useTranslation('bearings');
  const study = useStudyWords();
  const { summary } = useBearingText();
  const nameOf = useRowName();
  const rows = useRows();

  function pointLines(points: SurveyPoint[]): string[] {
    const count = t('value.points', { count: points.length });
    if (points.length === 0) return [count];
    const poles = new Set(points.map(({ poleHeightM }) => formatMetres(poleHeightM, 3)));
    return [count, listOf(points.map(({ name }) => name)), t('value.pole', { heights: listOf([...poles]) })];
  }

  function resultLines(record: Fields<'record'>): string[] {
    const { areaM2, lengthM } = resultsOf(record, null);
    if (areaM2 !== null) return [formatArea(areaM2)];
    return lengthM !== null && record.type === 'line' ? [formatMetres(lengthM)] : [];
  }

  function textOf(value: unknown): string {
    if (value === null || value === undefined || value === '') return t('common:not_set');
    if (typeof value === 'number') return formatNumber(value, Number.isInteger(value) ? 0 : 2);
    if (typeof value === 'boolean') return t(value ? 'value.yes' : 'value.no');
    if (typeof value !== 'object') return String(value);
    if ('degrees' in value && 'north' in value) return summary(value as Bearing).replace(' · ', '\n');
    return 'lat' in value ? formatPlace(value as Place, 6) : listOf(Object.values(value).map(textOf));
  }

  function valueOf({ kind, fields }: RowState, name: string): string {
    const value = fields[name];
    if (name === parentLinks[kind]?.field) {
      const parent = rows.stateOf(String(value));
      return parent ? nameOf(parent) : t('common:unknown');
    }
    if (name === 'points' || name === 'checks') {
      const results = name === 'points' ? resultLines(fields as Fields<'record'>) : [];
      return [...pointLines(value as SurveyPoint[]), ...results].join('\n');
    }
    if (name === 'kind' && (value === 'yang' || value === 'yin')) return t(`projects:building.${value}`);
    return textOf(name === 'axis' ? (value as Axis | null)?.facing : value);
  }

  return (row, name) => {
    const label = t(`fields.${name}`, { defaultValue: t('fields.other') });
    if (name === 'payload') {
      const report = reportOf(row.fields.payload as ChartPayload | DatePayload, study);
      return [{ label, value: `${report.heading}\n${report.summary}` }, ...report.inputs];
    }
    const own =
      row.kind === 'overlay' ? overlayFacts(row.fields as Fields<'overlay'>, floorplan, bearings) : {};
    return [own[name] ?? { label, value: valueOf(row, name) }];
  };
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { RecordType } from '@/src/contract/survey';
import { formatDegrees } from '@/src/domain/bearings/angles';
import type { HeightDifference, Results } from '@/src/domain/survey/results';
import { formatArea, formatMetres, NO_VALUE, orNone, shortName } from '@/src/domain/survey/units';
import { useSurveyText } from '@/src/hooks/survey/useSurveyText';
import { Figure } from '../ui/Figure';
import { Notice } from '../ui/Notice';
import { Section, Wrap } from '../ui/Section';
import { SegmentTable } from './SegmentTable';

function HeightFigure({ label, rise }: { label: string; rise: HeightDifference | undefined }): ReactNode {
  const { t } = useTranslation('survey');
  const ellipsoidalM = rise?.ellipsoidalM ?? null;
  return (
    <Figure
      label={label}
      value={orNone(rise?.uM, formatMetres)}
      detail={
        ellipsoidalM === null ? undefined : t('results.curvature', { length: formatMetres(ellipsoidalM) })
      }
    />
  );
}

function AreaFigure({ results: { areaM2, selfCrossing } }: { results: Results }): ReactNode {
  const { t } = useTranslation('survey');
  const text = useSurveyText();
  const waiting = selfCrossing ? undefined : t('results.area_needs');
  return (
    <Figure
      label={t('results.area')}
      value={orNone(areaM2, formatArea)}
      detail={areaM2 === null ? waiting : text.mu(areaM2)}
    />
  );
}

interface FiguresProps {
  type: RecordType;
  results: Results;
}

export function ResultFigures({ type, results }: FiguresProps): ReactNode {
  const { t } = useTranslation('survey');
  const text = useSurveyText();
  const { segments, lengthM } = results;
  const [first] = segments;
  if (type === 'point' && !first) return null;

  const span = first ? `${shortName(first.from.name)}→${shortName(first.to.name)}` : '1→2';
  return (
    <>
      {results.selfCrossing && (
        <Notice tone="warning" title={t('results.crossing')} text={t('results.crossing_hint')} />
      )}
      <Wrap>
        {type === 'area' ? (
          <>
            <AreaFigure results={results} />
            <Figure
              label={t(segments.length === 1 ? 'results.length' : 'results.perimeter')}
              value={orNone(lengthM, formatMetres)}
            />
          </>
        ) : (
          <>
            <Figure
              label={`${t('results.distance')} ${span}`}
              value={orNone(first?.horizontalM, formatMetres)}
            />
            <Figure
              label={`${t('results.azimuth')} ${span}`}
              value={orNone(first?.azimuthDeg, formatDegrees)}
            />
          </>
        )}
        <HeightFigure label={`${t('results.rise')} ${span}`} rise={first?.rise} />
        <Figure label={`${t('table.slope')} ${span}`} value={first ? text.slope(first.slopeDeg) : NO_VALUE} />
      </Wrap>
    </>
  );
}

/** What a third point adds: figures over all the points, and those of each segment. */
export function SegmentFigures({
  type,
  results: { segments, lengthM, heightRange },
}: FiguresProps): ReactNode {
  const { t } = useTranslation('survey');
  if (!heightRange) return null;
  return (
    <Section title={t('table.segments')}>
      <SegmentTable segments={segments} />
      <Wrap>
        {type === 'line' && (
          <Figure label={t('results.total_length')} value={orNone(lengthM, formatMetres)} />
        )}
        <HeightFigure label={t('results.range')} rise={heightRange} />
      </Wrap>
    </Section>
  );
}

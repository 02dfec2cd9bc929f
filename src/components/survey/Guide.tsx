import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { legsOf, type Guidance, type Target } from '@/src/domain/survey/guidance';
import { formatCentimetres, formatMetres } from '@/src/domain/survey/units';
import { useBearingText } from '@/src/hooks/bearings/useBearingText';
import { useGuidance, type LiveGuidance } from '@/src/hooks/survey/useGuidance';
import { useLiveValue } from '@/src/hooks/useLiveValue';
import { useSurveyText } from '@/src/hooks/survey/useSurveyText';
import { useSaved } from '@/src/hooks/useSaved';
import { toleranceSlot } from '@/src/services/survey/slots';
import { Figure } from '../ui/Figure';
import { Wrap } from '../ui/Section';
import { Text } from '../ui/Text';
import { Instruction } from './Instruction';
import { LiveText } from './LiveText';
import { TargetView } from './TargetView';

/** A position that is not fixed is good to decimetres at best, so it never shows centimetres. */
const roughly = (metres: number): string => `≈ ${formatMetres(metres, 1)}`;

function OffsetFigures({ kind, live }: { kind: Target['kind']; live: LiveGuidance }): ReactNode {
  const { t } = useTranslation('survey');
  const text = useSurveyText();
  const fixed = useLiveValue(live, ({ trust }) => trust === 'fixed');
  const format = fixed ? formatCentimetres : roughly;
  const across = ({ offsets }: Guidance): string => text.offset(legsOf(kind, offsets).across, format);
  const along = ({ offsets }: Guidance): string =>
    kind === 'axis' ? format(offsets.alongM) : text.offset(legsOf(kind, offsets).along, format);
  const look = {
    ink: fixed ? 'primary' : 'secondary',
    detail: fixed === false ? t('guide.not_fixed') : undefined,
  } as const;
  return (
    <Wrap>
      <Figure
        {...look}
        label={t(kind === 'point' ? 'guide.east_west' : 'guide.offset')}
        value={<LiveText live={live} of={across} />}
      />
      <Figure
        {...look}
        label={t(kind === 'point' ? 'guide.north_south' : 'guide.along')}
        value={<LiveText live={live} of={along} />}
      />
    </Wrap>
  );
}

/** Leads the pole to an axis or a point. */
export function Guide({ target }: { target: Target }): ReactNode {
  const { t } = useTranslation('survey');
  const bearing = useBearingText().bearing({ degrees: target.azimuthDeg, north: 'true' });
  const [toleranceM] = useSaved(toleranceSlot);
  const live = useGuidance(target, toleranceM);
  const { kind } = target;
  return (
    <>
      <TargetView kind={kind} toleranceM={toleranceM} live={live} />
      <Instruction kind={kind} live={live} />
      <OffsetFigures kind={kind} live={live} />
      <Text variant="caption" ink="secondary" className="text-center">
        {kind === 'point' ? t('guide.north_up') : t('guide.which_way', { bearing })}
      </Text>
    </>
  );
}

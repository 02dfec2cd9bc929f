import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { legsOf, type Guidance, type Target } from '@/src/domain/survey/guidance';
import { formatCentimetres, formatMetres, NO_VALUE } from '@/src/domain/survey/units';
import { useBearingText } from '@/src/hooks/bearings/useBearingText';
import { useGuidance } from '@/src/hooks/survey/useGuidance';
import { useSurveyText } from '@/src/hooks/survey/useSurveyText';
import { useSaved } from '@/src/hooks/useSaved';
import { toleranceSlot } from '@/src/services/survey/slots';
import { Figure } from '../ui/Figure';
import { Wrap } from '../ui/Section';
import { Text } from '../ui/Text';
import { Instruction } from './Instruction';
import { TargetView } from './TargetView';

/** A position that is not fixed is good to decimetres at best, so it never shows centimetres. */
const roughly = (metres: number): string => `≈ ${formatMetres(metres, 1)}`;

function OffsetFigures({ kind, guidance }: { kind: Target['kind']; guidance: Guidance | null }): ReactNode {
  const { t } = useTranslation('survey');
  const text = useSurveyText();
  const fixed = guidance?.trust === 'fixed';
  const format = fixed ? formatCentimetres : roughly;
  const [across, along] = guidance
    ? legsOf(kind, guidance.offsets).map((leg) => text.offset(leg, format))
    : [];
  const chainage = guidance && kind === 'axis' ? format(guidance.offsets.alongM) : along;
  const look = {
    ink: fixed ? 'primary' : 'secondary',
    detail: guidance && !fixed ? t('guide.not_fixed') : undefined,
  } as const;
  return (
    <Wrap>
      <Figure
        {...look}
        label={t(kind === 'point' ? 'guide.east_west' : 'guide.offset')}
        value={across ?? NO_VALUE}
      />
      <Figure
        {...look}
        label={t(kind === 'point' ? 'guide.north_south' : 'guide.along')}
        value={chainage ?? NO_VALUE}
      />
    </Wrap>
  );
}

/** The only part of the screen that an epoch draws again. */
function LiveGuide({ target }: { target: Target }): ReactNode {
  const [toleranceM] = useSaved(toleranceSlot);
  const guidance = useGuidance(target, toleranceM);
  return (
    <>
      <TargetView kind={target.kind} toleranceM={toleranceM} guidance={guidance} />
      <Instruction kind={target.kind} guidance={guidance} />
      <OffsetFigures kind={target.kind} guidance={guidance} />
    </>
  );
}

/** Leads the pole to an axis or a point. */
export function Guide({ target }: { target: Target }): ReactNode {
  const { t } = useTranslation('survey');
  const bearing = useBearingText().bearing({ degrees: target.azimuthDeg, north: 'true' });
  return (
    <>
      <LiveGuide target={target} />
      <Text variant="caption" ink="secondary" className="text-center">
        {target.kind === 'point' ? t('guide.north_up') : t('guide.which_way', { bearing })}
      </Text>
    </>
  );
}

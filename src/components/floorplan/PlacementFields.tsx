import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { roundDegrees, wrapDegrees } from '@/src/domain/bearings/angles';
import { plainDegrees } from '@/src/domain/bearings/typedAngles';
import { DIAL_SCALE } from '@/src/domain/floorplan/limits';
import type { Placement } from '@/src/domain/floorplan/placement';
import type { OverlayDraft } from '@/src/hooks/floorplan/useOverlayDraft';
import { NumberField, type NumberFieldProps } from '../ui/NumberField';
import { Wrap } from '../ui/Section';

export function PlacementFields({ draft: { overlay, change } }: { draft: OverlayDraft }): ReactNode {
  const { t } = useTranslation('floorplan');
  const { rotationDeg, scale, offsetX, offsetY, image } = overlay;

  const fieldFor = (
    name: keyof Placement,
    stored: (typed: number) => number = Number,
  ): Omit<NumberFieldProps, 'value' | 'min' | 'max'> => ({
    label: t(`field.${name}`),
    selectTextOnFocus: true,
    className: 'min-w-[7rem] grow basis-[45%]',
    onChange: (typed) => typed !== null && change({ [name]: stored(typed) }, name),
  });

  return (
    <Wrap>
      <NumberField
        {...fieldFor('rotationDeg', wrapDegrees)}
        unit="°"
        min={0}
        max={360}
        decimals={1}
        prepare={plainDegrees}
        value={roundDegrees(rotationDeg) === 0 ? 0 : rotationDeg}
      />
      <NumberField
        {...fieldFor('scale', (percent) => percent / 100)}
        whole
        unit="%"
        min={DIAL_SCALE.min * 100}
        max={DIAL_SCALE.max * 100}
        prepare={(typed) => typed.replace(/[%％]\s*$/, '')}
        value={Math.round(scale * 100)}
      />
      <NumberField
        {...fieldFor('offsetX')}
        unit="px"
        min={0}
        max={image.width}
        decimals={0}
        value={offsetX}
      />
      <NumberField
        {...fieldFor('offsetY')}
        unit="px"
        min={0}
        max={image.height}
        decimals={0}
        value={offsetY}
      />
    </Wrap>
  );
}

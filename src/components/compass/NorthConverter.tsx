import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { North } from '@/src/contract/common';
import { roundDegrees } from '@/src/domain/bearings/angles';
import { inNorth } from '@/src/domain/bearings/bearing';
import { mountainAt } from '@/src/domain/bearings/mountains';
import { plainDegrees } from '@/src/domain/bearings/typedAngles';
import { useBearingText } from '@/src/hooks/bearings/useBearingText';
import { NumberField } from '../ui/NumberField';
import { Section, Wrap } from '../ui/Section';
import { Text } from '../ui/Text';

/** Two fields, of which the one not being typed in follows the other. */
export function NorthConverter({ declinationDeg }: { declinationDeg: number | null }): ReactNode {
  const { t } = useTranslation('compass');
  const text = useBearingText();
  const [typed, setTyped] = useState<{ degrees: number; north: North } | null>(null);

  return (
    <Section title={t('convert.title')}>
      <Wrap>
        {(['magnetic', 'true'] as const).map((north) => {
          const bearing = typed && inNorth({ ...typed, declinationDeg }, north);
          return (
            <NumberField
              key={north}
              label={t(`convert.${north}`)}
              hint={
                bearing
                  ? `${text.bearing(bearing)} · ${text.mountain(mountainAt(bearing.degrees))}`
                  : undefined
              }
              unit="°"
              min={0}
              max={360}
              decimals={1}
              prepare={plainDegrees}
              value={typed?.north === north ? typed.degrees : bearing && roundDegrees(bearing.degrees)}
              onChange={(degrees) => setTyped(degrees === null ? null : { degrees, north })}
              className="min-w-[8rem] flex-1"
            />
          );
        })}
      </Wrap>
      <Text variant="caption" ink="secondary">
        {t('convert.rule')}
      </Text>
    </Section>
  );
}

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { otherNorth } from '@/src/domain/bearings/bearing';
import { withNorth, type Orientation } from '@/src/domain/floorplan/alignment';
import { DeclinationField } from '../bearings/DeclinationField';
import { NorthChoices } from '../bearings/NorthChoices';
import { Field } from '../ui/Field';
import { FormSheet } from '../ui/FormSheet';

interface NorthSwitchProps {
  dial: Orientation;
  onChange(dial: Orientation): void;
}

/** Turns the dial by the declination, and asks for one if none is known. */
export function NorthSwitch({ dial, onChange }: NorthSwitchProps): ReactNode {
  const { t } = useTranslation('floorplan');
  const [asked, setAsked] = useState<{ degrees: number | null } | null>(null);

  function swap(): void {
    const swapped = withNorth(dial, otherNorth(dial.north), asked?.degrees ?? null);
    if (swapped) onChange(swapped);
    setAsked(swapped ? null : { degrees: null });
  }

  return (
    <Field label={t('north')}>
      <NorthChoices value={dial.north} onChange={(north) => north !== dial.north && swap()} />
      {asked && (
        <FormSheet
          title={t('declination')}
          submitLabel={t('apply')}
          submit={{ busy: false, run: swap }}
          incomplete={asked.degrees === null}
          onClose={() => setAsked(null)}
        >
          <DeclinationField autoFocus value={asked.degrees} onChange={(degrees) => setAsked({ degrees })} />
        </FormSheet>
      )}
    </Field>
  );
}

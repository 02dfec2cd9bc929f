import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SchoolId } from '@/src/contract/study';
import { inNorth } from '@/src/domain/bearings/bearing';
import { plainDegrees } from '@/src/domain/bearings/typedAngles';
import { Choices } from '../ui/Choices';
import { Field } from '../ui/Field';
import { NumberField } from '../ui/NumberField';
import { Panel } from '../ui/Panel';
import type { ChartProps } from './chartProps';
import { MomentField } from './MomentField';
import { XuanKongFields } from './XuanKongFields';

function SanHeFields({ draft: { inputs, change }, entry }: ChartProps): ReactNode {
  const { t } = useTranslation('study');
  const { north } = entry;
  const declinationDeg = entry.facing?.declinationDeg ?? null;
  const exit = inputs.waterExit && inNorth(inputs.waterExit, north, declinationDeg);
  return (
    <NumberField
      label={t('sanHe.exit')}
      hint={t(`sanHe.exit_hint.${north}`)}
      unit="°"
      min={0}
      max={360}
      prepare={plainDegrees}
      decimals={1}
      value={exit?.degrees ?? null}
      onChange={(degrees) =>
        change({ waterExit: degrees === null ? null : { degrees, north, declinationDeg } })
      }
    />
  );
}

function BaZhaiFields({ draft: { inputs, change, calendar } }: ChartProps): ReactNode {
  const { t } = useTranslation('study');
  const sexes = (['male', 'female'] as const).map((value) => ({ value, label: t(`baZhai.${value}`) }));
  return (
    <>
      <MomentField
        label={t('baZhai.born')}
        hint={t('baZhai.born_hint')}
        calendar={calendar.data}
        value={inputs.born ?? null}
        onChange={(born) => change({ born })}
      />
      {inputs.born && (
        <Field label={t('baZhai.sex')} hint={inputs.sex ? undefined : t('baZhai.sex_hint')}>
          <Choices
            bare
            label={t('baZhai.sex')}
            options={sexes}
            value={inputs.sex}
            onChange={(sex) => change({ sex })}
          />
        </Field>
      )}
    </>
  );
}

const fieldsBySchool: Partial<Record<SchoolId, ComponentType<ChartProps>>> = {
  sanHe: SanHeFields,
  xuanKong: XuanKongFields,
  baZhai: BaZhaiFields,
};

/** What a school asks for besides the facing. */
export function SchoolFields({ school, ...props }: ChartProps & { school: SchoolId }): ReactNode {
  const Fields = fieldsBySchool[school];
  return (
    Fields && (
      <Panel className="gap-3 p-3">
        <Fields {...props} />
      </Panel>
    )
  );
}

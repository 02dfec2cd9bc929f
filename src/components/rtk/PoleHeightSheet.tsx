import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { RtkDevice } from '@/src/contract/rtk';
import { TALLEST_POLE_M, USUAL_POLES_M } from '@/src/domain/gnss/pole';
import { formatMetres } from '@/src/domain/survey/units';
import { useAction } from '@/src/hooks/useAction';
import { Choices } from '../ui/Choices';
import { FormSheet } from '../ui/FormSheet';
import { NumberField } from '../ui/NumberField';
import { SwitchRow } from '../ui/SwitchRow';

interface PoleHeightSheetProps {
  device: RtkDevice;
  onSave(poleHeightM: number): Promise<void>;
  onClose(): void;
}

const usualPoles = USUAL_POLES_M.map((value) => ({ value, label: formatMetres(value, 1) }));

export function PoleHeightSheet({ device, onSave, onClose }: PoleHeightSheetProps): ReactNode {
  const { t } = useTranslation('rtk');
  const [reportsTip, setReportsTip] = useState(device.poleHeightM === 0);
  const [typedM, setTypedM] = useState(device.poleHeightM || null);
  const heightM = reportsTip ? 0 : typedM;
  const save = useAction(async () => heightM !== null && onSave(heightM));

  return (
    <FormSheet title={t('pole.title')} submit={save} incomplete={heightM === null} onClose={onClose}>
      {!reportsTip && (
        <>
          <NumberField
            label={t('pole.field')}
            hint={t('pole.hint', { name: device.name })}
            unit="m"
            min={0}
            max={TALLEST_POLE_M}
            value={typedM}
            onChange={setTypedM}
            onSubmitEditing={() => save.run()}
          />
          <Choices bare label={t('pole.usual')} options={usualPoles} value={typedM} onChange={setTypedM} />
        </>
      )}
      <SwitchRow
        label={t('pole.tip')}
        detail={t('pole.tip_hint')}
        value={reportsTip}
        onChange={setReportsTip}
      />
    </FormSheet>
  );
}

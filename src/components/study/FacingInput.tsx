import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FacingEntry } from '@/src/hooks/study/useFacingEntry';
import { BearingField } from '../bearings/BearingField';
import { BuildingPicker } from '../projects/BuildingPicker';
import { Button } from '../ui/Button';
import { Panel } from '../ui/Panel';
import { Wrap } from '../ui/Section';
import { SwitchRow } from '../ui/SwitchRow';
import { Text } from '../ui/Text';
import { CompassSheet } from './CompassSheet';

export function FacingInput({ entry }: { entry: FacingEntry }): ReactNode {
  const { t } = useTranslation('study');
  const [sheet, setSheet] = useState<'compass' | 'building' | null>(null);
  const { entered, north, building, isBuildings, site, enter } = entry;
  const standing = building?.facing ? (isBuildings ? 'taken' : 'changed') : 'lacking';

  return (
    <Panel className="gap-2 p-3 pb-1">
      <BearingField
        label={t('entry.label')}
        value={entered}
        onChange={(facing) => enter(facing, 'typed')}
        needs={north}
        defaultNorth="magnetic"
        site={site}
      />
      {entered?.north === 'true' && (
        <SwitchRow
          label={t('entry.as_magnetic')}
          detail={t('entry.as_magnetic_hint')}
          value={north === 'magnetic'}
          onChange={(converts) => entry.setKeepTrue(!converts)}
        />
      )}
      {building && (
        <Text variant="small" ink="secondary">
          {t(`entry.building.${standing}`, { name: building.name })}
        </Text>
      )}
      <Wrap className="-mx-3 -mt-1 gap-y-0">
        <Button
          variant="quiet"
          icon="compass"
          label={t('entry.compass')}
          onPress={() => setSheet('compass')}
          className="grow"
        />
        <Button
          variant="quiet"
          icon="business"
          label={t('entry.from_building')}
          onPress={() => setSheet('building')}
          className="grow"
        />
      </Wrap>
      {sheet === 'compass' && (
        <CompassSheet onRead={(facing) => enter(facing, 'compass')} onClose={() => setSheet(null)} />
      )}
      {sheet === 'building' && (
        <BuildingPicker value={building?.id} onPick={entry.takeFrom} onClose={() => setSheet(null)} />
      )}
    </Panel>
  );
}

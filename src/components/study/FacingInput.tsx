import { useState, type ReactNode } from 'react';
import type { Bearing } from '@/src/contract/common';
import { directionOf, wordingOf } from '@/src/domain/bearings/direction';
import type { FacingEntry } from '@/src/hooks/study/useFacingEntry';
import { useStudyWords } from '@/src/hooks/study/useStudyWords';
import { BearingField } from '../bearings/BearingField';
import { BuildingPicker } from '../projects/BuildingPicker';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { Panel } from '../ui/Panel';
import { Wrap } from '../ui/Section';
import { SwitchRow } from '../ui/SwitchRow';
import { Text } from '../ui/Text';
import { CompassSheet } from './CompassSheet';

/** A facing that is already known shows as one line, which leaves the screen to the result. */
export function FacingInput({ entry }: { entry: FacingEntry }): ReactNode {
  const { t, bearing } = useStudyWords();
  const [open, setOpen] = useState(false);
  const [sheet, setSheet] = useState<'compass' | 'building' | null>(null);
  const { entered, north, building, isBuildings, site } = entry;
  const standing = building?.facing ? (isBuildings ? 'taken' : 'changed') : 'lacking';
  const origin = building && t(`entry.building.${standing}`, { name: building.name });

  function enter(facing: Bearing | null, source: 'typed' | 'compass'): void {
    entry.enter(facing, source);
    setOpen(source === 'typed');
  }

  function takeFrom(buildingId: string): void {
    entry.takeFrom(buildingId);
    setOpen(false);
  }

  if (entry.facing && !open) {
    return (
      <ListRow
        icon="compass"
        title={wordingOf(directionOf(entry.facing.degrees))}
        detail={[bearing(entry.facing), origin].filter(Boolean).join('\n')}
        onPress={() => setOpen(true)}
      />
    );
  }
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
          {origin}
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
        <BuildingPicker value={building?.id} onPick={takeFrom} onClose={() => setSheet(null)} />
      )}
    </Panel>
  );
}

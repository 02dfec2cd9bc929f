import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReadingSummary } from '@/src/components/compass/ReadingSummary';
import { BuildingPicker } from '@/src/components/projects/BuildingPicker';
import { PlaceButton } from '@/src/components/projects/PlaceButton';
import { FormText } from '@/src/components/ui/FormFields';
import { FormSheet } from '@/src/components/ui/FormSheet';
import { SwitchRow } from '@/src/components/ui/SwitchRow';
import type { Row } from '@/src/contract/rows';
import { withDeclination } from '@/src/domain/compass/corrections';
import { placeOfProject } from '@/src/domain/compass/places';
import type { Observation } from '@/src/domain/compass/reading';
import { useBearingText } from '@/src/hooks/bearings/useBearingText';
import { useDeclination } from '@/src/hooks/bearings/useDeclination';
import { useReadings } from '@/src/hooks/compass/useReadings';
import { useChosenBuilding } from '@/src/hooks/projects/useChosen';
import { useContractForm } from '@/src/hooks/useContractForm';
import { useRows } from '@/src/hooks/useRows';
import { useToast } from '@/src/hooks/useToast';

interface SaveReadingSheetProps {
  observation: Observation;
  buildingId: string | undefined;
  onClose(): void;
}

interface SaveFormProps extends Omit<SaveReadingSheetProps, 'buildingId'> {
  building: Row<'building'>;
  onChoose(buildingId: string): void;
}

function SaveForm({ observation, building, onChoose, onClose }: SaveFormProps): ReactNode {
  const { t } = useTranslation('compass');
  const text = useBearingText();
  const toast = useToast();
  const rows = useRows();
  const readings = useReadings();
  const atSite = useDeclination(placeOfProject(rows, building.projectId));
  // With no position of its own, the reading has the declination of the last known place, which may be far away.
  const reading = observation.place
    ? observation
    : { ...observation, ...withDeclination(observation, atSite.degrees) };
  const [picking, setPicking] = useState(false);
  const [chosenAsFacing, setAsFacing] = useState<boolean>();
  const asFacing = chosenAsFacing ?? !building.facing;

  const { control, formState, submit } = useContractForm({
    schema: (contract) => contract.compassReadingSchema.pick({ note: true }),
    initial: { note: '' },
    async onValid({ note }) {
      await readings.add({ ...reading, buildingId: building.id, note }, asFacing);
      onClose();
      toast.success(t('reading.saved', { name: building.name }));
    },
  });

  return (
    <FormSheet title={t('reading.save')} submit={submit} dirty={formState.isDirty} onClose={onClose}>
      <ReadingSummary reading={reading} />
      <PlaceButton
        project={rows.get('project', building.projectId)}
        building={building}
        onPress={() => setPicking(true)}
      />
      <SwitchRow
        label={t('as_facing.make')}
        detail={
          building.facing ? t('as_facing.replaces', { bearing: text.bearing(building.facing) }) : undefined
        }
        value={asFacing}
        onChange={setAsFacing}
      />
      <FormText
        control={control}
        name="note"
        label={t('reading.note')}
        placeholder={t('reading.note_example')}
      />
      {picking && <BuildingPicker value={building.id} onPick={onChoose} onClose={() => setPicking(false)} />}
    </FormSheet>
  );
}

/** With no building in use, it starts by asking for one. */
export function SaveReadingSheet({ buildingId, ...sheet }: SaveReadingSheetProps): ReactNode {
  const { building, choose } = useChosenBuilding(buildingId);
  const picked = useRef(false);
  if (building) return <SaveForm {...sheet} building={building} onChoose={choose} />;

  return (
    <BuildingPicker
      onPick={(id) => {
        picked.current = true;
        choose(id);
      }}
      onClose={() => picked.current || sheet.onClose()}
    />
  );
}

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DirectionFigures } from '@/src/components/compass/DirectionFigures';
import { EditReadingSheet } from '@/src/components/compass/EditReadingSheet';
import { Headline } from '@/src/components/compass/Headline';
import { ReadingFacts } from '@/src/components/compass/ReadingFacts';
import { ReadingPicture } from '@/src/components/compass/ReadingPicture';
import { WarningPills } from '@/src/components/compass/SensorNotices';
import { BuildingPicker } from '@/src/components/projects/BuildingPicker';
import { PlaceButton } from '@/src/components/projects/PlaceButton';
import { Button } from '@/src/components/ui/Button';
import { Notice } from '@/src/components/ui/Notice';
import { Wrap } from '@/src/components/ui/Section';
import type { Row } from '@/src/contract/rows';
import { useBearingText } from '@/src/hooks/bearings/useBearingText';
import { useReadings } from '@/src/hooks/compass/useReadings';
import { useDeleteRow } from '@/src/hooks/projects/useDeleteRow';
import { useAction } from '@/src/hooks/useAction';
import { useConfirm } from '@/src/hooks/useConfirm';
import { useRows } from '@/src/hooks/useRows';
import type { ScreenProps } from '../navigation/params';
import { MissingScreen, Screen } from '../navigation/Screen';

function AsFacing({
  reading,
  building: { facing },
}: {
  reading: Row<'reading'>;
  building: Row<'building'>;
}): ReactNode {
  const { t } = useTranslation('compass');
  const text = useBearingText();
  const confirm = useConfirm();
  const readings = useReadings();
  const make = useAction(async () => {
    const message = facing && t('as_facing.replaces', { bearing: text.bearing(facing) });
    const agreed =
      !message ||
      (await confirm({ title: t('as_facing.make'), message, confirmLabel: t('as_facing.replace') }));
    if (agreed) await readings.makeFacing(reading);
  });

  if (facing?.degrees === reading.facing.degrees && facing.north === reading.facing.north) {
    return <Notice tone="success" text={t('as_facing.is')} />;
  }
  return <Button variant="secondary" icon="navigate" label={t('as_facing.make')} onPress={make.run} />;
}

export function ReadingScreen({ navigation, route: { params } }: ScreenProps<'Reading'>): ReactNode {
  const { t } = useTranslation(['compass', 'common']);
  const text = useBearingText();
  const rows = useRows();
  const readings = useReadings();
  const deleteRow = useDeleteRow();
  const [sheet, setSheet] = useState<'edit' | 'move' | null>(null);
  const move = useAction((buildingId: string) => readings.change(params.id, { buildingId }));
  const remove = useAction((name: string) => deleteRow('reading', params.id, name, navigation.goBack));

  const reading = rows.get('reading', params.id);
  const building = rows.get('building', reading?.buildingId);
  if (!reading || !building) return <MissingScreen />;

  const footer = (
    <>
      <Button
        variant="danger"
        icon="trash"
        label={t('common:delete')}
        onPress={() => remove.run(text.bearing(reading.facing))}
        className="grow"
      />
      <Button icon="create" label={t('common:edit')} onPress={() => setSheet('edit')} className="grow" />
    </>
  );
  return (
    <Screen title={t('reading.title')} footer={footer}>
      <PlaceButton
        project={rows.get('project', building.projectId)}
        building={building}
        onPress={() => setSheet('move')}
      />
      <Headline facing={reading.facing} figure="facing" />
      {reading.warnings.length > 0 && (
        <Wrap className="justify-center">
          <WarningPills warnings={reading.warnings} />
        </Wrap>
      )}
      <ReadingPicture reading={reading} />
      <DirectionFigures facing={reading.facing} indicative={reading.source !== 'typed'} />
      <ReadingFacts reading={reading} />
      <AsFacing reading={reading} building={building} />
      {sheet === 'edit' && (
        <EditReadingSheet
          reading={reading}
          onSave={(fields) => readings.change(reading.id, fields)}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet === 'move' && (
        <BuildingPicker
          title={t('reading.move')}
          value={building.id}
          onPick={move.run}
          onClose={() => setSheet(null)}
        />
      )}
    </Screen>
  );
}

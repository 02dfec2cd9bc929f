import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AddCorner } from '@/src/components/survey/AddCorner';
import { AxisRow } from '@/src/components/survey/AxisRow';
import { CheckTable } from '@/src/components/survey/CheckTable';
import { MeasurementSketch } from '@/src/components/survey/MeasurementSketch';
import { PointPicker } from '@/src/components/survey/PointChooser';
import { PointEditor } from '@/src/components/survey/PointEditor';
import { CoordinateTable, QualityTable, StakeTable } from '@/src/components/survey/PointTables';
import { ResultFigures, SegmentFigures } from '@/src/components/survey/ResultFigures';
import { Button, IconButton } from '@/src/components/ui/Button';
import { Section } from '@/src/components/ui/Section';
import { Text } from '@/src/components/ui/Text';
import type { Row } from '@/src/contract/rows';
import { checkResultsOf } from '@/src/domain/survey/checks';
import { withAxisOrigin } from '@/src/domain/survey/origin';
import { placePoints, resultsOf } from '@/src/domain/survey/results';
import type { Revision } from '@/src/domain/survey/revisions';
import { formatPosition } from '@/src/domain/survey/units';
import { formatMinute } from '@/src/domain/text/dates';
import { useRows } from '@/src/hooks/useRows';
import { useAccount } from '@/src/hooks/useServices';
import { reviseRecord } from '@/src/services/survey/records';
import type { ScreenProps } from '../navigation/params';
import { MissingScreen, Screen } from '../navigation/Screen';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { RecordActions, RenameSheet } from './RecordActions';

interface RecordDetailProps {
  record: Row<'record'>;
  building: Row<'building'>;
  project: Row<'project'>;
}

function RecordDetail({
  record,
  building,
  project: { name: projectName, origin },
}: RecordDetailProps): ReactNode {
  const { t } = useTranslation(['survey', 'common']);
  const navigation = useAppNavigation();
  const { store } = useAccount();
  const [sheet, setSheet] = useState<'rename' | 'walk' | null>(null);
  const results = useMemo(() => resultsOf(record, origin), [record, origin]);
  const { id, axis } = record;
  const allPoints = axis ? [...placePoints([axis.origin], origin), ...results.points] : results.points;
  const revise = (revision: Revision): Promise<void> => reviseRecord(store, id, revision);

  const footer = (
    <>
      <Button icon="walk" label={t('check.walk')} onPress={() => setSheet('walk')} className="grow" />
      <Button
        variant="secondary"
        icon="share-outline"
        label={t('record.export')}
        onPress={() => navigation.navigate('Export', { buildingId: building.id })}
        className="grow"
      />
    </>
  );

  return (
    <Screen
      title={record.name}
      actions={<IconButton icon="create" label={t('common:rename')} onPress={() => setSheet('rename')} />}
      footer={footer}
    >
      <Text variant="small" ink="secondary">
        {projectName} › {building.name} · {formatMinute(record.createdAt)}
      </Text>
      {axis && <AxisRow axis={axis} />}
      <MeasurementSketch measurement={record} projectOrigin={origin} />
      <PointEditor keepsLast measurement={record} onRevise={revise}>
        {(open) => (
          <>
            {axis ? (
              <StakeTable points={results.points} onOpen={open} />
            ) : (
              <ResultFigures type={record.type} results={results} />
            )}
            <CheckTable results={checkResultsOf(record)} onOpen={open} />
            <Section title={t('table.points')}>
              <CoordinateTable points={allPoints} onOpen={open} />
              {origin && (
                <Text variant="caption" ink="secondary" selectable>
                  {t('record.origin', { position: formatPosition(origin) })}
                </Text>
              )}
              {!axis && <AddCorner measurement={record} onRevise={revise} />}
            </Section>
            <Section title={t('table.quality')}>
              <QualityTable points={allPoints} onOpen={open} />
            </Section>
          </>
        )}
      </PointEditor>
      <SegmentFigures type={record.type} results={results} />
      <RecordActions record={record} />
      {sheet === 'rename' && <RenameSheet record={record} onClose={() => setSheet(null)} />}
      {sheet === 'walk' && (
        <PointPicker
          label={t('check.walk')}
          options={withAxisOrigin(record).map((point) => ({ point }))}
          onChange={(point) => navigation.navigate('WalkToPoint', { id, pointId: point.id })}
          onClose={() => setSheet(null)}
        />
      )}
    </Screen>
  );
}

export function RecordScreen({ route }: ScreenProps<'Record'>): ReactNode {
  const rows = useRows();
  const record = rows.get('record', route.params.id);
  const building = rows.get('building', record?.buildingId);
  const project = rows.get('project', building?.projectId);
  return record && building && project ? (
    <RecordDetail record={record} building={building} project={project} />
  ) : (
    <MissingScreen />
  );
}

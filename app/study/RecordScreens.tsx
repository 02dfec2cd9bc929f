import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordHead } from '@/src/components/study/RecordHead';
import { ReportView } from '@/src/components/study/ReportView';
import { Button } from '@/src/components/ui/Button';
import { useDeleteRow } from '@/src/hooks/projects/useDeleteRow';
import type { StudyContent, StudyRow } from '@/src/hooks/study/useSaveRecord';
import { useSchoolGate } from '@/src/hooks/study/useSchoolGate';
import { useStudyWords } from '@/src/hooks/study/useStudyWords';
import { useAction } from '@/src/hooks/useAction';
import { useRows } from '@/src/hooks/useRows';
import { reportOf } from '@/src/services/study/reports';
import type { ScreenProps } from '../navigation/params';
import { MissingScreen, Screen } from '../navigation/Screen';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { RecordSheet } from './RecordSheet';

interface SavedRecordProps {
  row: StudyRow;
  content: StudyContent;
  onChangeInputs(): void;
}

/** It asks for no membership: what was saved stays readable. */
function SavedRecord({ row, content, onChangeInputs }: SavedRecordProps): ReactNode {
  const { t } = useTranslation(['study', 'common', 'projects']);
  const words = useStudyWords();
  const navigation = useAppNavigation();
  const deleteRow = useDeleteRow();
  const project = useRows().get('project', row.projectId);
  const [editing, setEditing] = useState(false);
  const remove = useAction(() => deleteRow(content.kind, row.id, row.title, navigation.goBack));
  const report = reportOf(content.payload, words);

  const footer = (
    <>
      <Button
        variant="danger"
        icon="trash"
        label={t('common:delete')}
        onPress={remove.run}
        className="grow"
      />
      <Button icon="create" label={t('common:edit')} onPress={() => setEditing(true)} className="grow" />
    </>
  );
  return (
    <Screen title={t(`projects:kind.${content.kind}`)} footer={footer}>
      <RecordHead record={row} projectName={project?.name} report={report}>
        <Button
          variant="secondary"
          icon="options"
          label={t(`record.change.${content.kind}`)}
          onPress={onChangeInputs}
        />
      </RecordHead>
      <ReportView report={report} />
      {editing && <RecordSheet content={content} editing={row} onClose={() => setEditing(false)} />}
    </Screen>
  );
}

export function ChartScreen({ navigation, route: { params } }: ScreenProps<'Chart'>): ReactNode {
  const { admit } = useSchoolGate();
  const row = useRows().get('chart', params.id);
  if (!row) return <MissingScreen />;
  return (
    <SavedRecord
      row={row}
      content={{ kind: 'chart', payload: row.payload }}
      onChangeInputs={() => admit(row.payload.school) && navigation.navigate('ChartInputs', params)}
    />
  );
}

export function ChosenDateScreen({ navigation, route: { params } }: ScreenProps<'ChosenDate'>): ReactNode {
  const row = useRows().get('chosenDate', params.id);
  if (!row) return <MissingScreen />;
  return (
    <SavedRecord
      row={row}
      content={{ kind: 'chosenDate', payload: row.payload }}
      onChangeInputs={() => navigation.navigate('ChosenDateInputs', params)}
    />
  );
}

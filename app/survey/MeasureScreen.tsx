import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AddCorner } from '@/src/components/survey/AddCorner';
import { CaptureButton, SideButton } from '@/src/components/survey/FieldButtons';
import { MeasurementSketch } from '@/src/components/survey/MeasurementSketch';
import { PointEditor } from '@/src/components/survey/PointEditor';
import { CoordinateTable } from '@/src/components/survey/PointTables';
import { ResultFigures, SegmentFigures } from '@/src/components/survey/ResultFigures';
import { Choices } from '@/src/components/ui/Choices';
import type { RecordType } from '@/src/contract/survey';
import { resultsOf } from '@/src/domain/survey/results';
import { undoPoint } from '@/src/domain/survey/revisions';
import { useChosenBuilding } from '@/src/hooks/projects/useChosen';
import { useFieldWork } from '@/src/hooks/survey/useFieldWork';
import { useSaved } from '@/src/hooks/useSaved';
import { useToast } from '@/src/hooks/useToast';
import { measureTypeSlot } from '@/src/services/survey/slots';
import type { ScreenProps } from '../navigation/params';
import { DraftScreen } from './DraftScreen';

const types: RecordType[] = ['point', 'line', 'area'];

export function MeasureScreen({ route }: ScreenProps<'Measure'>): ReactNode {
  const { t } = useTranslation('survey');
  const toast = useToast();
  const [usualType, setUsualType] = useSaved(measureTypeSlot);
  const work = useFieldWork(useChosenBuilding(route.params?.buildingId), { type: usualType, axis: null });
  const { draft, change, capture, save } = work;
  const origin = work.project?.origin ?? null;
  const results = useMemo(() => resultsOf(draft, origin), [draft, origin]);

  function chooseType(type: RecordType): void {
    setUsualType(type);
    change(() => ({ type })).catch(toast.error);
  }

  const buttons = (
    <>
      <SideButton
        icon="arrow-undo"
        label={t('measure.undo')}
        disabled={draft.points.length === 0 || capture.running || save.busy}
        onPress={() => change(undoPoint).catch(toast.error)}
      />
      <CaptureButton label={t('measure.capture')} capture={capture} disabled={save.busy} />
    </>
  );

  return (
    <DraftScreen title={t('measure.title')} work={work} buttons={buttons}>
      <Choices
        bare
        label={t('measure.type')}
        options={types.map((value) => ({ value, label: t(`types.${value}`) }))}
        value={draft.type}
        onChange={chooseType}
      />
      <MeasurementSketch live measurement={draft} projectOrigin={origin} />
      <ResultFigures type={draft.type} results={results} />
      <PointEditor measurement={draft} onRevise={change}>
        {(open) => <CoordinateTable points={results.points} onOpen={open} />}
      </PointEditor>
      <AddCorner measurement={draft} onRevise={change} />
      <SegmentFigures type={draft.type} results={results} />
    </DraftScreen>
  );
}

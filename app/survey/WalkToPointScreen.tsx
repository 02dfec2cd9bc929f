import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatLength } from '@/src/components/rtk/units';
import { CaptureButton } from '@/src/components/survey/FieldButtons';
import { CheckTable } from '@/src/components/survey/CheckTable';
import { Guide } from '@/src/components/survey/Guide';
import { PointEditor } from '@/src/components/survey/PointEditor';
import { Text } from '@/src/components/ui/Text';
import type { Row } from '@/src/contract/rows';
import type { SurveyPoint } from '@/src/contract/survey';
import { horizontalDistance } from '@/src/domain/geodesy/lines';
import { checkResultsOf } from '@/src/domain/survey/checks';
import { withAxisOrigin } from '@/src/domain/survey/origin';
import { addCheck, type Revision } from '@/src/domain/survey/revisions';
import { useCapture } from '@/src/hooks/rtk/useCapture';
import { useRows } from '@/src/hooks/useRows';
import { useAccount } from '@/src/hooks/useServices';
import { useToast } from '@/src/hooks/useToast';
import { reviseRecord } from '@/src/services/survey/records';
import type { ScreenProps } from '../navigation/params';
import { MissingScreen } from '../navigation/Screen';
import { FieldScreen } from './FieldScreen';

function WalkToPoint({ record, point }: { record: Row<'record'>; point: SurveyPoint }): ReactNode {
  const { t } = useTranslation('survey');
  const { store, newId } = useAccount();
  const toast = useToast();
  const revise = (revision: Revision): Promise<void> => reviseRecord(store, record.id, revision);
  const capture = useCapture(async (captured) => {
    await revise(addCheck(captured, newId(), point));
    toast.success(
      t('check.saved'),
      t('check.saved_detail', { length: formatLength(horizontalDistance(point, captured)) }),
    );
  });
  const checks = checkResultsOf(record).filter(({ original }) => original.id === point.id);

  return (
    <FieldScreen
      title={t('check.title', { name: point.name })}
      capture={capture}
      earlierPoints={[point]}
      place={
        <Text variant="small" weight="medium" numberOfLines={2} className="py-1">
          {record.name}
        </Text>
      }
      buttons={<CaptureButton label={t('check.capture')} capture={capture} />}
    >
      <Guide
        target={{
          kind: record.axis ? 'stake' : 'point',
          origin: point,
          azimuthDeg: record.axis?.azimuthDeg ?? 0,
        }}
      />
      <PointEditor measurement={record} onRevise={revise}>
        {(open) => <CheckTable results={checks} onOpen={open} />}
      </PointEditor>
    </FieldScreen>
  );
}

export function WalkToPointScreen({ route: { params } }: ScreenProps<'WalkToPoint'>): ReactNode {
  const record = useRows().get('record', params.id);
  const point = record && withAxisOrigin(record).find(({ id }) => id === params.pointId);
  return point ? <WalkToPoint record={record} point={point} /> : <MissingScreen />;
}

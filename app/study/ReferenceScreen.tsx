import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Gated } from '@/src/components/membership/Gated';
import { ChartResult } from '@/src/components/study/ChartResult';
import { FacingInput } from '@/src/components/study/FacingInput';
import { SchoolFields } from '@/src/components/study/SchoolFields';
import { SchoolChoices } from '@/src/components/study/SchoolTiles';
import { RetryBanner } from '@/src/components/ui/RetryBanner';
import type { Row } from '@/src/contract/rows';
import type { SchoolId } from '@/src/contract/study';
import { useChartDraft } from '@/src/hooks/study/useChartDraft';
import { useFacingEntry } from '@/src/hooks/study/useFacingEntry';
import { useSchoolGate } from '@/src/hooks/study/useSchoolGate';
import { useRows } from '@/src/hooks/useRows';
import { schoolIds } from '@/src/services/study/schools';
import type { StudyPlace } from '.';
import type { ScreenProps } from '../navigation/params';
import { MissingScreen } from '../navigation/Screen';
import { Desk } from './Desk';

interface ChartDeskProps {
  school: SchoolId;
  onSchool(school: SchoolId): void;
  place?: StudyPlace;
  editing?: Row<'chart'>;
}

function ChartDesk({ school, onSchool, place, editing }: ChartDeskProps): ReactNode {
  const { t } = useTranslation('study');
  const lock = useSchoolGate().lockOf(school);
  const entry = useFacingEntry(place?.buildingId, editing?.payload);
  const draft = useChartDraft(lock ? null : school, entry, editing?.payload);
  const { payload } = draft;

  const controls = (
    <>
      <SchoolChoices value={school} onChoose={onSchool} />
      {!lock && <FacingInput key={school} entry={entry} />}
      {!lock && <SchoolFields school={school} draft={draft} entry={entry} />}
      <RetryBanner query={draft.calendar} />
    </>
  );
  const result = <ChartResult draft={draft} entry={entry} />;

  return (
    <Desk
      title={editing?.title ?? t('reference.title')}
      controls={controls}
      content={payload && { kind: 'chart', payload }}
      suggestedTitle={entry.building?.name ?? t('record.chart_title')}
      place={{ projectId: entry.building?.projectId ?? place?.projectId }}
      editing={editing}
    >
      {lock ? <Gated feature={lock}>{result}</Gated> : result}
    </Desk>
  );
}

export function ReferenceScreen({ navigation, route: { params } }: ScreenProps<'Reference'>): ReactNode {
  return (
    <ChartDesk
      school={schoolIds.find((id) => id === params?.school) ?? 'sanHe'}
      onSchool={(school) => navigation.setParams({ school })}
      place={params}
    />
  );
}

export function ChartInputsScreen({ route: { params } }: ScreenProps<'ChartInputs'>): ReactNode {
  const chart = useRows().get('chart', params.id);
  const [school, setSchool] = useState<SchoolId>();
  if (!chart) return <MissingScreen />;
  return (
    <ChartDesk key={chart.id} school={school ?? chart.payload.school} onSchool={setSchool} editing={chart} />
  );
}

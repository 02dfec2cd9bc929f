import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DayField } from '@/src/components/study/DayField';
import { DayResult } from '@/src/components/study/DayResult';
import { MonthCalendar } from '@/src/components/study/MonthCalendar';
import { OccasionRow, OccasionSheet } from '@/src/components/study/Occasion';
import { SearchSheet } from '@/src/components/study/SearchSheet';
import { Button } from '@/src/components/ui/Button';
import { Loading } from '@/src/components/ui/Progress';
import { RetryBanner } from '@/src/components/ui/RetryBanner';
import type { Row } from '@/src/contract/rows';
import { useGate } from '@/src/hooks/membership/useGate';
import { useDateDraft } from '@/src/hooks/study/useDateDraft';
import { useDateSearch } from '@/src/hooks/study/useDateSearch';
import { useFacingEntry } from '@/src/hooks/study/useFacingEntry';
import { useRows } from '@/src/hooks/useRows';
import type { StudyPlace } from '.';
import type { ScreenProps } from '../navigation/params';
import { MissingScreen } from '../navigation/Screen';
import { Desk } from './Desk';

function DateDesk({ place, editing }: { place?: StudyPlace; editing?: Row<'chosenDate'> }): ReactNode {
  const { t } = useTranslation(['study', 'projects']);
  const { admit, allows } = useGate();
  const entry = useFacingEntry(place?.buildingId, editing?.payload);
  const draft = useDateDraft(entry.facing, editing?.payload);
  const search = useDateSearch(draft, entry.facing);
  const [sheet, setSheet] = useState<'occasion' | 'search' | null>(null);
  const { choice, change, days, payload, calendar } = draft;
  const titleParts = [entry.building?.name, choice.activity && t(`activity.${choice.activity}`)];

  const controls = (
    <>
      <OccasionRow draft={draft} entry={entry} onPress={() => setSheet('occasion')} />
      <RetryBanner query={calendar} />
      {calendar.fetching && <Loading />}
      {payload && <MonthCalendar days={days} value={choice.day} onChange={(day) => change({ day })} />}
      {payload && (
        <DayField label={t('dates.go_to')} value={choice.day} onChange={(day) => change({ day })} />
      )}
      {sheet === 'occasion' && <OccasionSheet draft={draft} entry={entry} onClose={() => setSheet(null)} />}
      {sheet === 'search' && allows('dateSearch') && (
        <SearchSheet draft={draft} search={search} facing={entry.facing} onClose={() => setSheet(null)} />
      )}
    </>
  );
  const searchButton = (
    <Button
      variant="secondary"
      icon={allows('dateSearch') ? 'search' : 'lock-closed'}
      label={t('search.open')}
      disabled={!payload}
      onPress={() => admit('dateSearch') && setSheet('search')}
      className="grow"
    />
  );

  return (
    <Desk
      title={editing?.title ?? t('dates.title')}
      controls={controls}
      action={searchButton}
      content={payload && { kind: 'chosenDate', payload }}
      suggestedTitle={titleParts.filter(Boolean).join(' · ') || t('projects:kind.chosenDate')}
      place={{ projectId: entry.building?.projectId ?? place?.projectId }}
      editing={editing}
    >
      {payload && <DayResult payload={payload} onHour={(hour) => change({ hour })} />}
    </Desk>
  );
}

export function DateSelectionScreen({ route: { params } }: ScreenProps<'DateSelection'>): ReactNode {
  return <DateDesk place={params} />;
}

export function ChosenDateInputsScreen({ route: { params } }: ScreenProps<'ChosenDateInputs'>): ReactNode {
  const chosen = useRows().get('chosenDate', params.id);
  return chosen ? <DateDesk key={chosen.id} editing={chosen} /> : <MissingScreen />;
}

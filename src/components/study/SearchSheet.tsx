import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Bearing } from '@/src/contract/common';
import type { DateDraft } from '@/src/hooks/study/useDateDraft';
import type { DateSearch } from '@/src/hooks/study/useDateSearch';
import { useStudyWords } from '@/src/hooks/study/useStudyWords';
import { daySummary } from '@/src/services/study/dayWords';
import type { FoundDays } from '@/src/services/study/search';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Pill } from '../ui/Pill';
import { ProgressBar } from '../ui/Progress';
import { Wrap } from '../ui/Section';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { DayField } from './DayField';
import { FaultPills } from './FaultPills';
import { ActivityChoices } from './Occasion';

interface SearchSheetProps {
  draft: DateDraft;
  search: DateSearch;
  facing: Bearing | null;
  onClose(): void;
}

function Question({ draft, search: { range, setRange }, facing }: SearchSheetProps): ReactNode {
  const { t, summary } = useStudyWords();
  return (
    <>
      <Notice
        tone={facing ? 'primary' : 'neutral'}
        text={facing ? summary(facing) : t('search.no_sitting')}
      />
      <ActivityChoices draft={draft} />
      <Wrap>
        {(['from', 'to'] as const).map((end) => (
          <DayField
            key={end}
            label={t(`search.${end}`)}
            error={end === 'to' && range.to < range.from ? t('search.backward') : undefined}
            value={range[end]}
            onChange={(day) => setRange({ ...range, [end]: day })}
            className="min-w-[9rem] flex-1"
          />
        ))}
      </Wrap>
    </>
  );
}

function Results({
  found: { total, best },
  onPick,
}: {
  found: FoundDays;
  onPick(day: string): void;
}): ReactNode {
  const words = useStudyWords();
  const { t } = words;
  if (total === 0)
    return <EmptyState icon="calendar" title={t('search.nothing')} hint={t('search.nothing_hint')} />;
  return (
    <>
      <Text variant="small" ink="secondary">
        {t('search.found', { count: total, shown: best.length })}
      </Text>
      {best.map(({ almanac, against }, at) => (
        <ListRow
          key={almanac.day}
          leading={<Pill label={String(at + 1)} />}
          title={almanac.day}
          detail={daySummary(almanac, words)}
          onPress={() => onPick(almanac.day)}
        >
          <FaultPills against={against} />
        </ListRow>
      ))}
    </>
  );
}

function Footer({ search: { progress, found, start, cancel, clear } }: { search: DateSearch }): ReactNode {
  const { t } = useTranslation(['study', 'common']);
  if (found)
    return (
      <Button variant="secondary" icon="options" label={t('search.again')} onPress={clear} className="grow" />
    );
  if (progress === null) {
    return (
      <Button
        icon="search"
        label={t('search.start')}
        disabled={!start}
        onPress={() => start?.()}
        className="grow"
      />
    );
  }
  return (
    <View className="w-full gap-3">
      <ProgressBar label={t('search.running')} fraction={progress} />
      <Button variant="secondary" label={t('common:cancel')} onPress={cancel} />
    </View>
  );
}

export function SearchSheet(props: SearchSheetProps): ReactNode {
  const { t } = useTranslation('study');
  const { draft, search, onClose } = props;

  function close(): void {
    search.cancel();
    onClose();
  }

  function pick(day: string): void {
    draft.change({ day, hour: null });
    onClose();
  }

  return (
    <Sheet title={t('search.title')} footer={<Footer search={search} />} onClose={close}>
      {search.found ? <Results found={search.found} onPick={pick} /> : <Question {...props} />}
    </Sheet>
  );
}

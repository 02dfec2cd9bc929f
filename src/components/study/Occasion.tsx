import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { activityIds } from '@/src/domain/calendar/activities';
import { formatUtcOffset } from '@/src/domain/calendar/days';
import type { DateDraft } from '@/src/hooks/study/useDateDraft';
import type { FacingEntry } from '@/src/hooks/study/useFacingEntry';
import { useStudyWords } from '@/src/hooks/study/useStudyWords';
import { Button } from '../ui/Button';
import { Choices } from '../ui/Choices';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { FacingInput } from './FacingInput';
import { ZoneField } from './ZoneField';

interface OccasionProps {
  draft: DateDraft;
  entry: FacingEntry;
}

export function ActivityChoices({
  draft: { choice, change },
  optional,
}: {
  draft: DateDraft;
  optional?: boolean;
}): ReactNode {
  const { t } = useTranslation('study');
  return (
    <Choices
      perRow={2}
      label={t('dates.activity')}
      options={(optional ? [...activityIds, null] : activityIds).map((value) => ({
        value,
        label: t(value ? `activity.${value}` : 'none'),
      }))}
      value={choice.activity}
      onChange={(activity) => change({ activity })}
    />
  );
}

/** What the days are checked for. */
export function OccasionRow({ draft, entry, onPress }: OccasionProps & { onPress(): void }): ReactNode {
  const { t, summary } = useStudyWords();
  const { activity, utcOffsetHours } = draft.choice;
  const { building, facing } = entry;
  const title = [building?.name, activity && t(`activity.${activity}`)].filter(Boolean).join(' · ');
  return (
    <ListRow
      icon="home"
      title={title || t('dates.occasion')}
      detail={`${facing ? summary(facing) : t('dates.no_sitting')} · ${formatUtcOffset(utcOffsetHours)}`}
      onPress={onPress}
    />
  );
}

export function OccasionSheet({ draft, entry, onClose }: OccasionProps & { onClose(): void }): ReactNode {
  const { t } = useTranslation(['study', 'common']);
  return (
    <Sheet
      title={t('dates.occasion')}
      footer={<Button label={t('common:done')} onPress={onClose} className="grow" />}
      onClose={onClose}
    >
      <FacingInput entry={entry} />
      <ActivityChoices optional draft={draft} />
      <ZoneField
        value={draft.choice.utcOffsetHours}
        onChange={(utcOffsetHours) => draft.change({ utcOffsetHours })}
      />
    </Sheet>
  );
}

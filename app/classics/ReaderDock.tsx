import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Dock, DockButton } from '@/src/components/classics/Dock';
import { HitBar } from '@/src/components/classics/HitBar';
import { PlayerBar } from '@/src/components/classics/PlayerBar';
import { SelectionBar } from '@/src/components/classics/SelectionBar';
import { IconButton } from '@/src/components/ui/Button';
import { Text } from '@/src/components/ui/Text';
import { QUERY_LENGTH } from '@/src/domain/classics/limits';
import { textIn, type Span } from '@/src/domain/classics/passages';
import type { OpenReader } from '@/src/hooks/classics/useReader';
import { useRows } from '@/src/hooks/useRows';
import { useSetting } from '@/src/hooks/useSaved';
import { tipSeenSetting } from '@/src/services/classics/slots';
import { useAppNavigation } from '../navigation/useAppNavigation';
import type { BookSheet } from './BookSheets';

export type ReaderSheet = BookSheet | 'type';

interface ReaderDockProps {
  reader: OpenReader;
  onOpen(sheet: ReaderSheet): void;
}

/** Shown until it is closed or the first note is made. */
function SelectionTip(): ReactNode {
  const { t } = useTranslation('classics');
  const [seen, setSeen] = useSetting(tipSeenSetting);
  const hasNotes = useRows().list('annotation').length > 0;
  if (seen || hasNotes) return null;
  return (
    <View className="mx-2 mb-2 sm:mx-4 flex-row items-center rounded-xl bg-tint px-1 pl-3">
      <Text variant="caption" className="flex-1 py-1">
        {t('select.tip')}
      </Text>
      <IconButton icon="close" ink="secondary" label={t('select.hide_tip')} onPress={() => setSeen(true)} />
    </View>
  );
}

/** One bar at a time: for whatever was begun last. */
export function ReaderDock({
  reader: { place, selecting, marking, trail, player },
  onOpen,
}: ReaderDockProps): ReactNode {
  const { t } = useTranslation('classics');
  const navigation = useAppNavigation();
  const { span, selector } = selecting;

  function searchLibrary({ start, end }: Span): void {
    const q = textIn(place.stretch.passages, { start, end: Math.min(end, start + QUERY_LENGTH) }, '');
    selector.clear();
    navigation.push('Classics', { q });
  }

  if (span) {
    return (
      <SelectionBar
        onUse={(chosen) => marking.apply(chosen, span)}
        onSearch={() => searchLibrary(span)}
        onCancel={selector.clear}
      />
    );
  }
  if (player.narration) return <PlayerBar player={player} narration={player.narration} />;
  if (trail.hit) return <HitBar hit={trail.hit} onStep={trail.step} onClose={trail.follow} />;
  return (
    <>
      <SelectionTip />
      <Dock label={t('book.tools')}>
        <DockButton icon="list" label={t('book.contents')} onPress={() => onOpen('contents')} />
        <DockButton icon="search" label={t('search.title')} onPress={() => onOpen('search')} />
        <DockButton icon="create" label={t('notes.title')} onPress={() => onOpen('notes')} />
        <DockButton icon="text" label={t('type.title')} onPress={() => onOpen('type')} />
        <DockButton icon="headset" label={t('player.title')} onPress={() => player.play(place.top())} />
      </Dock>
    </>
  );
}

import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type NativeScrollEvent } from 'react-native';
import type { Action } from '@/src/hooks/useAction';
import type { Remark } from '@/src/services/support/conversation';
import { Button, IconButton } from '../ui/Button';
import { List } from '../ui/List';
import { Bubble } from './Bubble';

/** Within this share of a screen from the end, the list follows new messages. */
const NEAR_END = 0.3;
const POSITION = { startRenderingFromBottom: true, autoscrollToBottomThreshold: NEAR_END };

function isAwayFromEnd({
  contentOffset,
  contentSize,
  layoutMeasurement: { height },
}: NativeScrollEvent): boolean {
  return contentSize.height - contentOffset.y - height > height * NEAR_END;
}

interface TranscriptProps {
  remarks: Remark[];
  portrait: ReactNode;
  /** Given while there are earlier messages to load. */
  earlier?: Action<[]>;
  onResend(id: string): void;
  onGiveUp(id: string): void;
}

export function Transcript({ remarks, portrait, earlier, onResend, onGiveUp }: TranscriptProps): ReactNode {
  const { t } = useTranslation('support');
  const list = useRef<FlashListRef<Remark>>(null);
  const [away, setAway] = useState(false);

  const last = remarks.at(-1);
  const justWrittenId = last?.state === 'sending' && last.id;
  useEffect(() => {
    if (justWrittenId) list.current?.scrollToEnd({ animated: true });
  }, [justWrittenId]);

  return (
    <View role="region" aria-label={t('transcript')} className="flex-1">
      <List
        ref={list}
        tabIndex={0}
        data={remarks}
        keyExtractor={({ id }) => id}
        getItemType={({ image }) => (image ? 'picture' : 'text')}
        maintainVisibleContentPosition={POSITION}
        onScroll={({ nativeEvent }) => setAway(isAwayFromEnd(nativeEvent))}
        onStartReached={earlier?.run}
        ListHeaderComponent={
          earlier && <Button variant="quiet" label={t('earlier')} busy={earlier.busy} onPress={earlier.run} />
        }
        renderItem={({ item, index }) => (
          <Bubble
            remark={item}
            previous={remarks[index - 1]}
            next={remarks[index + 1]}
            portrait={portrait}
            onResend={() => onResend(item.id)}
            onGiveUp={() => onGiveUp(item.id)}
          />
        )}
      />
      {away && (
        <IconButton
          icon="arrow-down"
          ink="onPrimary"
          label={t('to_end')}
          onPress={() => list.current?.scrollToEnd({ animated: true })}
          className="absolute bottom-2 right-4 rounded-full bg-primary shadow-lg shadow-black/25"
        />
      )}
    </View>
  );
}

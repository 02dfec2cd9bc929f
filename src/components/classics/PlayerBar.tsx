import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Player } from '@/src/hooks/classics/usePlayer';
import { useErrorText } from '@/src/hooks/useWords';
import type { Narration } from '@/src/services/classics/narrator';
import { IconButton } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { Dock } from './Dock';

const SPEED = { slowest: 0.5, fastest: 2, step: 0.25 };

/** A screen that went dark would take the voice with it. */
function KeepAwake(): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

export function PlayerBar({ player, narration }: { player: Player; narration: Narration }): ReactNode {
  const { t } = useTranslation('classics');
  const errorText = useErrorText();
  const { playing, sentence, error } = narration;
  const { speed, setSpeed } = player;
  return (
    <Dock active label={t('player.title')}>
      {playing && <KeepAwake />}
      {!!error && (
        <View className="w-full px-1 pt-2">
          <Notice tone="warning" text={errorText(error)} />
        </View>
      )}
      <IconButton
        icon={playing ? 'pause' : 'play'}
        ink="onPrimary"
        label={t(playing ? 'player.pause' : 'player.play')}
        onPress={playing ? player.pause : () => player.play(sentence.start)}
        className="ml-1 rounded-full bg-primary"
      />
      <View className="min-h-14 flex-1 flex-row items-center justify-center">
        <IconButton
          icon="remove"
          label={t('player.slower')}
          disabled={speed <= SPEED.slowest}
          onPress={() => setSpeed(speed - SPEED.step)}
        />
        <Text aria-live="polite" weight="semibold" numeric className="min-w-[3rem] text-center">
          {speed}×
        </Text>
        <IconButton
          icon="add"
          label={t('player.faster')}
          disabled={speed >= SPEED.fastest}
          onPress={() => setSpeed(speed + SPEED.step)}
        />
      </View>
      <IconButton icon="close" ink="secondary" label={t('player.stop')} onPress={player.close} />
    </Dock>
  );
}

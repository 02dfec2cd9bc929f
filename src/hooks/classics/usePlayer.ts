import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { createNarrator, type Narration } from '@/src/services/classics/narrator';
import { speedSetting, type Edition } from '@/src/services/classics/slots';
import { useSetting } from '../useSaved';
import { useAccount } from '../useServices';
import { useLibrary } from './useLibraryQuery';

export interface Player {
  /** Null while the player is closed. */
  narration: Narration | null;
  speed: number;
  play(offset: number): void;
  pause(): void;
  setSpeed(speed: number): void;
  close(): void;
}

export function usePlayer({ id, version, length }: Edition): Player {
  const { speech } = useAccount().classics;
  const ask = useLibrary();
  const [speed, saveSpeed] = useSetting(speedSetting);
  const [narration, setNarration] = useState<Narration | null>(null);
  const narrator = useMemo(
    () =>
      createNarrator({
        speech,
        sentencesFrom: (offset) => ask((library) => library.sentencesFrom({ id, version, length }, offset)),
        onChange: setNarration,
      }),
    [speech, ask, id, version, length],
  );

  const pause = useCallback(() => {
    narrator.stop();
    setNarration((current) => current && { ...current, playing: false });
  }, [narrator]);
  useFocusEffect(useCallback(() => pause, [pause]));

  return {
    narration,
    speed,
    pause,
    play: (offset) => narrator.play(offset, speed),
    setSpeed(chosen) {
      saveSpeed(chosen);
      if (narration?.playing) narrator.play(narration.sentence.start, chosen);
    },
    close() {
      narrator.stop();
      setNarration(null);
    },
  };
}

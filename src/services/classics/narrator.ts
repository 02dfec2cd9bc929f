import type { Span } from '@/src/domain/classics/passages';
import type { Sentence } from '@/src/domain/classics/sentences';
import { CodedError } from '@/src/domain/errors';
import type { Speech, Voice } from './speech';

export interface Narration {
  playing: boolean;
  /** The sentence being read, or the place from which reading would go on. */
  sentence: Span;
  error?: unknown;
}

/** Reads a sentence at a time. A pause is a stop that keeps the place, so it works alike on every platform. */
export interface Narrator {
  play(offset: number, rate: number): void;
  stop(): void;
}

interface NarratorOptions {
  speech: Speech;
  sentencesFrom(offset: number): Promise<Sentence[]>;
  /** Given null at the end of the book. */
  onChange(narration: Narration | null): void;
}

/** Mainland Mandarin first, then any Mandarin, then any Chinese. */
const PREFERENCES = [/^(zh|cmn).*[-_](CN|CHN|Hans)/i, /^(zh|cmn)(?!.*(HK|MO))/i, /^(zh|yue)/i];

async function chineseVoice(speech: Speech): Promise<Voice> {
  const voices = await speech.voices();
  const chinese = PREFERENCES.flatMap((tag) => voices.filter(({ language }) => tag.test(language)));
  // Android lists voices that need a connection beside those that do not.
  const voice = chinese.find(({ identifier }) => !identifier.endsWith('-network')) ?? chinese[0];
  if (!voice) throw new CodedError('classics.no_voice');
  return voice;
}

export function createNarrator({ speech, sentencesFrom, onChange }: NarratorOptions): Narrator {
  /** Counts starts and stops. Whatever an earlier turn is told later is ignored. */
  let turn = 0;

  function say(text: string, voice: Voice, rate: number): Promise<void> {
    return new Promise((onDone, reject) => {
      speech.speak({
        text,
        voice,
        rate,
        onDone,
        onError: () => reject(new CodedError('classics.speech_failed')),
      });
    });
  }

  async function read(offset: number, rate: number): Promise<void> {
    const mine = ++turn;
    let sentence: Span = { start: offset, end: offset };
    onChange({ playing: true, sentence });
    try {
      await speech.stop();
      const voice = await chineseVoice(speech);
      let ahead = await sentencesFrom(offset);
      for (let next = ahead.shift(); next && mine === turn; next = ahead.shift()) {
        sentence = next;
        onChange({ playing: true, sentence });
        await say(next.spoken, voice, rate);
        if (ahead.length === 0) ahead = await sentencesFrom(next.end);
      }
      if (mine === turn) onChange(null);
    } catch (error) {
      if (mine === turn) onChange({ playing: false, sentence, error });
    }
  }

  return {
    play: (offset, rate) => void read(offset, rate),
    stop() {
      if (turn === 0) return;
      turn++;
      void speech.stop().catch(() => undefined);
    },
  };
}

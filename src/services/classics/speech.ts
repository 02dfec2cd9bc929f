export interface Voice {
  identifier: string;
  language: string;
}

export interface Utterance {
  text: string;
  voice: Voice;
  /** 1 is the voice's usual pace. */
  rate: number;
  onDone(): void;
  onError(): void;
}

/** The device's own voices. There is no pause, because Android has none. */
export interface Speech {
  voices(): Promise<Voice[]>;
  speak(utterance: Utterance): void;
  stop(): Promise<void>;
}

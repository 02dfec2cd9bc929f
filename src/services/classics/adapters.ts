import { getAvailableVoicesAsync, speak, stop } from 'expo-speech';
import { Platform } from 'react-native';
import type { ClassicsAdapters } from '.';

/** A browser with no voices never answers. */
const VOICES_WAIT_MS = Platform.OS === 'web' ? 1500 : 10_000;

export const classicsAdapters: ClassicsAdapters = {
  speech: {
    stop,
    voices: () =>
      Promise.race([
        getAvailableVoicesAsync(),
        new Promise<never[]>((resolve) => setTimeout(() => resolve([]), VOICES_WAIT_MS)),
      ]),
    speak({ text, voice, ...options }) {
      // Android takes all of "zh-CN" for the name of a language, and then falls back to the device's own.
      const language = Platform.OS === 'android' ? 'zh' : voice.language;
      // The app's own audio session obeys the iPhone's mute switch.
      speak(text, { ...options, language, voice: voice.identifier, useApplicationAudioSession: false });
    },
  },
};

import { atom, createStore, type Atom } from 'jotai/vanilla';
import { createSession, type Session } from './auth/session';
import type { AppCore } from './core';
import { addFeatures, type Adapters } from './features';
import { languageFor, type Language } from './language/languages';
import { createTranslator, speak } from './language/translator';
import { languageSetting } from './settings';
import { createSavedValues } from './storage/savedValues';

export type Startup = { phase: 'opening' | 'ready' } | { phase: 'failed'; error: unknown };

export interface Services extends AppCore {
  session: Session;
  startupAtom: Atom<Startup>;
  /** Reads what the device holds. It can be called again after a failure. */
  start(): Promise<void>;
  /** Null follows the device. */
  chooseLanguage(language: Language | null): Promise<void>;
}

export function createServices(adapters: Adapters): Services {
  const state = createStore();
  const startupAtom = atom<Startup>({ phase: 'opening' });
  const onlineAtom = atom(true);
  const foregroundAtom = atom(true);
  adapters.core.presence.watchOnline((online) => state.set(onlineAtom, online));
  adapters.core.presence.watchForeground((foreground) => state.set(foregroundAtom, foreground));

  const translator = createTranslator();
  const settings = createSavedValues(adapters.core.storage, 'device/', state);
  const app: AppCore = { ...adapters.core, state, translator, settings, onlineAtom, foregroundAtom };
  const session = createSession(app, adapters.sync.tabs, (core) => addFeatures(core, adapters));
  const speakOrFollow = (language: Language | null): Promise<void> =>
    speak(translator, language ?? languageFor(app.languageTags));

  return {
    ...app,
    session,
    startupAtom,
    async start() {
      try {
        await settings.load();
        await speakOrFollow(settings.get(languageSetting));
        await session.resume();
        state.set(startupAtom, { phase: 'ready' });
      } catch (error) {
        state.set(startupAtom, { phase: 'failed', error });
      }
    },
    async chooseLanguage(language) {
      await speakOrFollow(language);
      await settings.set(languageSetting, language);
    },
  };
}

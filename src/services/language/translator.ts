import { createInstance, type FlatNamespace, type i18n, type ParseKeys } from 'i18next';
import english from '@/assets/translations/en';
import type { Language } from './languages';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof english;
  }
}

const loaders: Record<Language, () => Promise<{ default: typeof english }>> = {
  en: async () => ({ default: english }),
  'zh-Hans': () => import('@/assets/translations/zh-Hans'),
  'zh-Hant': () => import('@/assets/translations/zh-Hant'),
};

export function createTranslator(): i18n {
  const translator = createInstance();
  void translator.init({
    lng: 'en',
    fallbackLng: 'en',
    load: 'currentOnly',
    defaultNS: 'common',
    resources: { en: english },
    interpolation: { escapeValue: false },
  });
  return translator;
}

export async function speak(translator: i18n, language: Language): Promise<void> {
  const namespaces = (await loaders[language]()).default;
  for (const [name, texts] of Object.entries(namespaces)) translator.addResourceBundle(language, name, texts);
  await translator.changeLanguage(language);
}

/** A checked reference to a text, for tables that are built outside React. */
export type Phrase = `${FlatNamespace}:${string}`;

export function phrase<Namespace extends FlatNamespace>(
  namespace: Namespace,
  key: ParseKeys<Namespace>,
): Phrase {
  return `${namespace}:${String(key)}`;
}

import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { CodedError, type ErrorValues } from '@/src/domain/errors';
import type { Language } from '@/src/services/language/languages';
import type { Phrase } from '@/src/services/language/translator';

type Say = (text: Phrase, values?: ErrorValues) => string;

export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}

/** Translates the phrases in registries. Everything else uses `useTranslation` with its feature's name. */
export function useSay(): Say {
  return useTranslation().t as unknown as Say;
}

/** The sentence for any error: its code's own, or a general one. */
export function useErrorText(): (error: unknown) => string {
  const say = useSay();
  return useCallback(
    (error) => {
      const defaultValue = say('common:errors.unexpected');
      if (!(error instanceof CodedError)) return defaultValue;
      return say(error.code.replace('.', ':errors.') as Phrase, { ...error.values, defaultValue });
    },
    [say],
  );
}

import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { bearingText, type BearingText } from '@/src/services/bearings/bearingText';

export function useBearingText(): BearingText {
  const { t } = useTranslation('bearings');
  return useMemo(() => bearingText(t), [t]);
}

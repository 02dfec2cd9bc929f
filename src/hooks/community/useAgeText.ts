import { useTranslation } from 'react-i18next';
import { ageOf } from '@/src/domain/community/age';
import { formatDay } from '@/src/domain/text/dates';

/** Words such as "5 min ago", and the date once a week has passed. */
export function useAgeText(): (instant: string) => string {
  const { t } = useTranslation('community');
  return (instant) => {
    const age = ageOf(instant, Date.now());
    if ('count' in age) return t(`age.${age.unit}`, { count: age.count });
    return age.unit === 'now' ? t('age.now') : formatDay(instant);
  };
}

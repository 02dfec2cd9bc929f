import { useTranslation } from 'react-i18next';
import type { Term } from '@/src/domain/membership/entitlements';

/** A plan's name, such as "VIP · 365 days". */
export function useTermText(): (term: Term) => string {
  const { t } = useTranslation('membership');
  return ({ tier, days }) => `${t(`tiers.${tier}`)} · ${t('days', { count: days })}`;
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { categories, type Category } from '@/src/domain/shop/catalogue';
import { FilterStrip } from './FilterStrip';

interface CategoryChoicesProps {
  /** Missing for all of them. */
  value: Category | undefined;
  onChange(category: Category | undefined): void;
}

export function CategoryChoices(props: CategoryChoicesProps): ReactNode {
  const { t } = useTranslation('shop');
  const options = [undefined, ...categories].map((value) => ({
    value,
    label: t(`categories.${value ?? 'all'}`),
  }));
  return <FilterStrip {...props} label={t('category')} options={options} />;
}

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CategoryChoices } from '@/src/components/shop/CategoryChoices';
import { SalePill, StockPill } from '@/src/components/shop/Pills';
import { ProductPicture } from '@/src/components/shop/ProductPicture';
import { StaffTable } from '@/src/components/staff/StaffTable';
import { TwoLines } from '@/src/components/staff/TwoLines';
import { Button, IconButton } from '@/src/components/ui/Button';
import { EmptyState } from '@/src/components/ui/EmptyState';
import type { Category } from '@/src/domain/shop/catalogue';
import { formatMoney } from '@/src/domain/shop/money';
import { usePagedQuery } from '@/src/hooks/useApi';
import { useSearchTerm } from '@/src/hooks/useSearchTerm';
import type { ScreenProps } from '../../navigation/params';
import { StaffScreen } from '../../staff/StaffScreen';

export function ProductListScreen({ navigation }: ScreenProps<'StaffProducts'>): ReactNode {
  const { t } = useTranslation('shop');
  const search = useSearchTerm();
  const [category, setCategory] = useState<Category>();
  const query = usePagedQuery('GET /staff/products', { query: { search: search.term, category } });
  const add = {
    icon: 'add',
    label: t('office.product.add'),
    onPress: () => navigation.navigate('StaffProduct'),
  } as const;

  return (
    <StaffScreen title={t('office.products')} actions={<IconButton {...add} />}>
      <StaffTable
        label={t('office.products')}
        query={query}
        search={{ ...search, label: t('search') }}
        filters={<CategoryChoices value={category} onChange={setCategory} />}
        keyOf={({ id }) => id}
        onOpen={({ id }) => navigation.navigate('StaffProduct', { id })}
        columns={[
          {
            title: t('product.title'),
            width: 260,
            cell: (product) => (
              <TwoLines
                main={product.name}
                detail={t(`categories.${product.category}`)}
                leading={<ProductPicture image={product.image} className="h-10 w-10 rounded-lg" />}
              />
            ),
          },
          { title: t('office.status'), width: 100, cell: ({ onSale }) => <SalePill onSale={onSale} /> },
          { title: t('office.stock'), width: 120, cell: ({ stock }) => <StockPill stock={stock} /> },
          {
            title: t('office.price'),
            width: 90,
            numeric: true,
            cell: ({ priceCents }) => formatMoney(priceCents),
          },
        ]}
        empty={
          <EmptyState icon="pricetags" title={t('office.no_products')} hint={t('office.no_products_hint')}>
            <Button {...add} />
          </EmptyState>
        }
      />
    </StaffScreen>
  );
}

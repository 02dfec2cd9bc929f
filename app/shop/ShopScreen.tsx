import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CartButton } from '@/src/components/shop/CartButton';
import { CategoryChoices } from '@/src/components/shop/CategoryChoices';
import { ProductTile } from '@/src/components/shop/ProductTile';
import { IconButton } from '@/src/components/ui/Button';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { PagedList } from '@/src/components/ui/List';
import { SearchBar } from '@/src/components/ui/SearchBar';
import type { Category } from '@/src/domain/shop/catalogue';
import { usePagedQuery } from '@/src/hooks/useApi';
import { useSearchTerm } from '@/src/hooks/useSearchTerm';
import { useIsWide } from '@/src/hooks/useTheme';
import type { ScreenProps } from '../navigation/params';
import { Screen } from '../navigation/Screen';

export function ShopScreen({ navigation }: ScreenProps<'Shop'>): ReactNode {
  const { t } = useTranslation('shop');
  const search = useSearchTerm();
  const [category, setCategory] = useState<Category>();
  const query = usePagedQuery('GET /products', { query: { search: search.term, category } });
  const lack = search.term || category ? 'no_match' : 'empty';

  return (
    <Screen fixed title={t('title')} actions={<CartButton onPress={() => navigation.navigate('Cart')} />}>
      <PagedList
        query={query}
        numColumns={useIsWide() ? 3 : 2}
        ItemSeparatorComponent={null}
        contentContainerStyle={{ paddingHorizontal: 12, paddingBottom: 12 }}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <ProductTile product={item} onPress={() => navigation.navigate('Product', { id: item.id })} />
        )}
        ListHeaderComponent={
          <View className="gap-2 px-1 pb-1">
            <View className="flex-row items-center gap-2">
              <SearchBar
                label={t('search')}
                value={search.text}
                onChange={search.setText}
                className="flex-1"
              />
              <IconButton
                icon="receipt"
                label={t('orders.title')}
                onPress={() => navigation.navigate('Orders')}
                className="rounded-lg border border-border bg-surface"
              />
            </View>
            <CategoryChoices value={category} onChange={setCategory} />
          </View>
        }
        empty={<EmptyState icon="bag-handle" title={t(`${lack}.title`)} hint={t(`${lack}.hint`)} />}
      />
    </Screen>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProductFields } from '@/src/components/shop/ProductFields';
import type { Product } from '@/src/contract/shop';
import { useProductForm } from '@/src/hooks/shop/useProductForm';
import { useFirstAnswer } from '@/src/hooks/staff/useFirstAnswer';
import { useApiQuery } from '@/src/hooks/useApi';
import type { ScreenProps } from '../../navigation/params';
import { History } from '../../staff/History';
import { PendingStaffForm, StaffForm } from '../../staff/StaffForm';

function ProductForm({ title, product }: { title: string; product?: Product }): ReactNode {
  const form = useProductForm(product);
  return (
    <StaffForm title={title} form={form}>
      <ProductFields control={form.control} />
      {product && <History subjectId={product.id} />}
    </StaffForm>
  );
}

function ExistingProduct({ id }: { id: string }): ReactNode {
  const title = useTranslation('shop').t('office.product.edit');
  const query = useApiQuery('GET /products/:id', { params: { id } });
  const product = useFirstAnswer(query);
  return product ? (
    <ProductForm title={title} product={product} />
  ) : (
    <PendingStaffForm title={title} query={query} />
  );
}

export function ProductFormScreen({ route }: ScreenProps<'StaffProduct'>): ReactNode {
  const { t } = useTranslation('shop');
  const id = route.params?.id;
  return id ? <ExistingProduct key={id} id={id} /> : <ProductForm title={t('office.product.add')} />;
}

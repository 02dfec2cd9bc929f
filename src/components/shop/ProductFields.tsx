import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { categories } from '@/src/domain/shop/catalogue';
import { MOST_STOCK, PRODUCT_PICTURES } from '@/src/domain/shop/limits';
import type { ProductDraft } from '@/src/hooks/shop/useProductForm';
import { AttachmentStrip } from '../images/AttachmentStrip';
import { PickSheet } from '../images/PickSheet';
import { Choices } from '../ui/Choices';
import { Field } from '../ui/Field';
import { FormNumber, FormText } from '../ui/FormFields';
import { AddRow } from '../ui/ListRow';
import { Wrap } from '../ui/Section';
import { SwitchRow } from '../ui/SwitchRow';
import { PriceField } from './PriceField';

interface ProductFieldsProps {
  control: Control<ProductDraft, unknown, ProductDraft>;
}

function PicturesField({ control }: ProductFieldsProps): ReactNode {
  const { t } = useTranslation('shop');
  const { value: images, onChange } = useController({ control, name: 'images' }).field;
  const [picking, setPicking] = useState(false);
  const room = PRODUCT_PICTURES - images.length;

  return (
    <Field
      label={t('office.product.pictures')}
      hint={t('office.product.pictures_hint', { limit: PRODUCT_PICTURES })}
    >
      <AttachmentStrip
        images={images}
        onRemove={(image) => onChange(images.filter(({ id }) => id !== image.id))}
      />
      {room > 0 && <AddRow label={t('office.product.add_pictures')} onPress={() => setPicking(true)} />}
      {picking && (
        <PickSheet
          title={t('office.product.add_pictures')}
          limit={room}
          onPicked={(picked) => onChange([...images, ...picked])}
          onClose={() => setPicking(false)}
        />
      )}
    </Field>
  );
}

export function ProductFields({ control }: ProductFieldsProps): ReactNode {
  const { t } = useTranslation(['shop', 'common']);
  const { value: category, onChange: setCategory } = useController({ control, name: 'category' }).field;
  const { value: onSale, onChange: setOnSale } = useController({ control, name: 'onSale' }).field;

  return (
    <View className="gap-3">
      <FormText control={control} name="name" label={t('common:name')} />
      <Choices
        label={t('category')}
        value={category}
        onChange={setCategory}
        options={categories.map((value) => ({ value, label: t(`categories.${value}`) }))}
      />
      <Wrap>
        <PriceField control={control} name="price" className="min-w-[8rem] flex-1" />
        <FormNumber
          control={control}
          name="stock"
          label={t('office.stock')}
          hint={t('office.product.stock_hint')}
          whole
          min={0}
          max={MOST_STOCK}
          className="min-w-[8rem] flex-1"
        />
      </Wrap>
      <FormText
        control={control}
        name="description"
        label={t('office.product.description')}
        multiline
        numberOfLines={7}
      />
      <PicturesField control={control} />
      <SwitchRow
        label={t('office.on_sale')}
        detail={t('office.product.on_sale_hint')}
        value={onSale}
        onChange={setOnSale}
      />
    </View>
  );
}

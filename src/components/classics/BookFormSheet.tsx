import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { StaffBook } from '@/src/contract/classics';
import { categories } from '@/src/domain/classics/limits';
import { useBookForm } from '@/src/hooks/classics/useBookForm';
import { Choices } from '../ui/Choices';
import { FormText } from '../ui/FormFields';
import { FormSheet } from '../ui/FormSheet';
import { SwitchRow } from '../ui/SwitchRow';

export function BookFormSheet({ book, onClose }: { book: StaffBook; onClose(): void }): ReactNode {
  const { t } = useTranslation('classics');
  const { control, submit, formState } = useBookForm(book, onClose);
  const options = categories.map((value) => ({ value, label: t(`shelves.${value}`) }));
  return (
    <FormSheet title={t('staff.edit')} submit={submit} dirty={formState.isDirty} onClose={onClose}>
      {(['title', 'author', 'edition', 'source', 'licence'] as const).map((name) => (
        <FormText key={name} control={control} name={name} label={t(`book.${name}`)} />
      ))}
      <Controller
        control={control}
        name="category"
        render={({ field }) => (
          <Choices
            label={t('book.category')}
            options={options}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      {(['memberOnly', 'withdrawn'] as const).map((name) => (
        <Controller
          key={name}
          control={control}
          name={name}
          render={({ field }) => (
            <SwitchRow
              label={t(`staff.${name}`)}
              detail={t(`staff.${name}_hint`)}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      ))}
    </FormSheet>
  );
}

import { useState, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';
import { Table } from '../ui/Table';

const ROWS_AT_A_TIME = 50;

/** A table that draws a long list a part at a time. */
export function LongTable<Item>({ items, ...table }: ComponentProps<typeof Table<Item>>): ReactNode {
  const { t } = useTranslation('survey');
  const [shown, setShown] = useState(ROWS_AT_A_TIME);
  return (
    <>
      <Table {...table} items={items.slice(0, shown)} />
      {items.length > shown && (
        <Button
          variant="quiet"
          label={t('table.more', { shown, total: items.length })}
          onPress={() => setShown(2 * shown)}
        />
      )}
    </>
  );
}

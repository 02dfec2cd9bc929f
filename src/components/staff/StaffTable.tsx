import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PagedQuery } from '@/src/hooks/useApi';
import type { Search } from '@/src/hooks/useSearchTerm';
import { useIsWide } from '@/src/hooks/useTheme';
import { Button, IconButton } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Loading } from '../ui/Progress';
import { RetryBanner } from '../ui/RetryBanner';
import { SearchBar } from '../ui/SearchBar';
import { Wrap } from '../ui/Section';
import { Table, type Column } from '../ui/Table';
import { StaffCards, type StaffRows } from './StaffCards';

const OPEN_BUTTON_WIDTH = 72;

type RowsProps<Item> = StaffRows<Item> & { label: string; items: Item[] };

function WideRows<Item>({ columns, actions, onOpen, ...table }: RowsProps<Item>): ReactNode {
  const { t } = useTranslation('staff');
  const buttons: Column<Item> = {
    title: t('table.actions'),
    width: (actions?.width ?? 0) + (onOpen ? OPEN_BUTTON_WIDTH : 0),
    numeric: true,
    cell: (item) => (
      <Wrap className="max-w-full items-center justify-end">
        {actions?.of(item)}
        {onOpen && (
          <IconButton
            icon="chevron-forward"
            label={t('table.open')}
            onPress={() => onOpen(item)}
            className="rounded-lg bg-tint"
          />
        )}
      </Wrap>
    ),
  };
  return (
    <Table {...table} columns={actions || onOpen ? [...columns, buttons] : columns} onRowPress={onOpen} />
  );
}

interface StaffTableProps<Item> extends StaffRows<Item> {
  label: string;
  query: PagedQuery<Item>;
  /** From `useSearchTerm`, with what can be searched for. */
  search?: Search & { label: string };
  /** Chips or a line of help, above the rows. */
  filters?: ReactNode;
  /** Shown when there are no rows and nothing is searched for. */
  empty: ReactNode;
}

/** A list for staff, with search, refresh and further pages: a table in a wide window, cards on a phone. */
export function StaffTable<Item>({
  query,
  search,
  filters,
  empty,
  ...rows
}: StaffTableProps<Item>): ReactNode {
  const { t } = useTranslation('staff');
  const Rows = useIsWide() ? WideRows : StaffCards;
  const { items, loading, error } = query;
  const noMatch = <EmptyState icon="search" title={t('table.no_match')} hint={t('table.no_match_hint')} />;

  return (
    <View className="grow gap-2">
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          {search ? (
            <SearchBar label={search.label} value={search.text} onChange={search.setText} />
          ) : (
            filters
          )}
        </View>
        <IconButton
          icon="refresh"
          label={t('table.refresh')}
          disabled={query.fetching}
          onPress={query.retry}
          className="rounded-lg border border-border bg-surface"
        />
      </View>
      {search && filters}
      <RetryBanner query={query} />
      {loading && <Loading />}
      {items.length > 0 ? (
        <Rows {...rows} items={items} />
      ) : (
        !loading && !error && (search?.term ? noMatch : empty)
      )}
      {query.hasMore && (
        <Button
          variant="secondary"
          label={t('table.more')}
          busy={query.fetching}
          onPress={error ? query.retry : query.loadMore}
        />
      )}
    </View>
  );
}

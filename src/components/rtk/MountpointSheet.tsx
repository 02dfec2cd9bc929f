import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { CasterLogin } from '@/src/contract/rtk';
import type { RankedMountpoint } from '@/src/domain/ntrip/sourceTable';
import { matcherFor } from '@/src/domain/text/matching';
import { useMountpoints } from '@/src/hooks/rtk/useMountpoints';
import { EmptyState } from '../ui/EmptyState';
import { List } from '../ui/List';
import { ListRow } from '../ui/ListRow';
import { Pill } from '../ui/Pill';
import { Loading } from '../ui/Progress';
import { SearchBar } from '../ui/SearchBar';
import { Wrap } from '../ui/Section';
import { Sheet } from '../ui/Sheet';
import { Trouble } from './Trouble';
import { formatLength } from './units';

function MountpointRow({
  mountpoint,
  onPress,
}: {
  mountpoint: RankedMountpoint;
  onPress(): void;
}): ReactNode {
  const { t } = useTranslation('rtk');
  const { name, description, format, systems, distanceM, needsGga, usable } = mountpoint;
  return (
    <ListRow
      title={name}
      detail={[description, format, systems].filter(Boolean).join(' · ')}
      onPress={usable ? onPress : undefined}
    >
      <Wrap className="pt-1">
        {distanceM !== null && <Pill icon="navigate" label={formatLength(distanceM)} />}
        {needsGga && <Pill tone="neutral" label={t('mountpoints.network')} />}
        {!usable && <Pill tone="warning" label={t('mountpoints.unusable')} />}
      </Wrap>
    </ListRow>
  );
}

interface MountpointSheetProps {
  login: CasterLogin;
  onPick(mountpoint: string): void;
  onClose(): void;
}

export function MountpointSheet({ login, onPick, onClose }: MountpointSheetProps): ReactNode {
  const { t } = useTranslation('rtk');
  const { data, error, fetching, retry } = useMountpoints(login);
  const [query, setQuery] = useState('');
  const matches = matcherFor(query);

  return (
    <Sheet fixed title={t('mountpoints.title')} onClose={onClose}>
      <View className="gap-2 px-4 pb-2">
        <SearchBar label={t('mountpoints.search')} value={query} onChange={setQuery} />
        {!!error && !fetching && <Trouble error={error} onRetry={retry} />}
      </View>
      {fetching && <Loading />}
      {data && (
        <List
          data={data.filter(({ name, description }) => matches(name, description))}
          renderItem={({ item }) => <MountpointRow mountpoint={item} onPress={() => onPick(item.name)} />}
          ListEmptyComponent={
            <EmptyState icon="search" title={t('mountpoints.none')} hint={t('mountpoints.none_hint')} />
          }
        />
      )}
    </Sheet>
  );
}

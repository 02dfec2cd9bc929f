import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { RowKind } from '@/src/contract/rows';
import type { DeletedRow } from '@/src/domain/projects/deleted';
import { imagesOf } from '@/src/domain/sync/kinds';
import { useRowName } from '@/src/hooks/projects/useRowName';
import { Picture } from '../images/Picture';
import { IconButton } from '../ui/Button';
import type { IconName } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

const icons: Partial<Record<RowKind, IconName>> = {
  project: 'folder',
  building: 'home',
  record: 'locate',
  reading: 'compass',
  chart: 'grid',
  chosenDate: 'calendar',
};
const LAST_DAYS = 3;

export function DeletedItem({ item, onRestore }: { item: DeletedRow; onRestore(): void }): ReactNode {
  const { t } = useTranslation('projects');
  const rowName = useRowName();
  const { row, ancestors, daysLeft } = item;
  const [image] = imagesOf(row);
  const name = rowName(row);
  return (
    <ListRow
      icon={icons[row.kind] ?? 'document-text'}
      tone="neutral"
      leading={image && <Picture image={image} className="h-[44px] w-[44px] rounded-lg" />}
      title={name}
      detail={ancestors.map(rowName).join(' › ')}
      actions={
        <IconButton
          icon="arrow-undo"
          label={t('deleted.restore_named', { name })}
          onPress={onRestore}
          className="rounded-lg bg-tint"
        />
      }
    >
      <Text variant="caption" ink={daysLeft <= LAST_DAYS ? 'danger' : 'secondary'}>
        {t(`kind.${row.kind}`)} · {t('deleted.days_left', { count: daysLeft })}
      </Text>
    </ListRow>
  );
}

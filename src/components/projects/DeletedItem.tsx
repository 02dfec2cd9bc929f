import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DeletedRow } from '@/src/domain/projects/deleted';
import { imagesOf } from '@/src/domain/sync/kinds';
import { useRowName } from '@/src/hooks/projects/useRowName';
import { Picture } from '../images/Picture';
import { kindIcons } from '../sync/kindIcons';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const LAST_DAYS = 3;

export function DeletedItem({ item, onRestore }: { item: DeletedRow; onRestore(): void }): ReactNode {
  const { t } = useTranslation('projects');
  const rowName = useRowName();
  const { row, ancestors, daysLeft } = item;
  const [image] = imagesOf(row);
  const name = rowName(row);
  return (
    <ListRow
      icon={kindIcons[row.kind]}
      tone="neutral"
      leading={image && <Picture image={image} className="h-[44px] w-[44px] rounded-lg" />}
      title={name}
      detail={ancestors.map(rowName).join(' › ')}
      actions={
        <Touchable
          aria-label={t('deleted.restore_named', { name })}
          onPress={() => onRestore()}
          className="min-h-11 min-w-11 justify-center px-2"
        >
          <Text weight="medium" ink="primary">
            {t('deleted.restore')}
          </Text>
        </Touchable>
      }
    >
      <Text variant="caption" ink={daysLeft <= LAST_DAYS ? 'danger' : 'secondary'}>
        {t(`kind.${row.kind}`)} · {t('deleted.days_left', { count: daysLeft })}
      </Text>
    </ListRow>
  );
}

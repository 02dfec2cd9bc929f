import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { subjectOf } from '@/src/domain/sync/agenda';
import type { QueuedEdit } from '@/src/domain/sync/queue';
import { formatMinute } from '@/src/domain/text/dates';
import { useRowName } from '@/src/hooks/projects/useRowName';
import { useRowPlace } from '@/src/hooks/sync/useRowPlace';
import { useRows } from '@/src/hooks/useRows';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { kindIcons } from './kindIcons';

export function UnsentRow({ edit }: { edit: QueuedEdit }): ReactNode {
  const { t } = useTranslation('sync');
  const nameOf = useRowName();
  const { op, row } = subjectOf(edit, useRows());
  const place = useRowPlace(row);
  return (
    <ListRow icon={kindIcons[row.kind]} title={nameOf(row)} detail={place}>
      <Text variant="caption" ink="secondary">
        {t(`did.${op}`, { time: formatMinute(edit.at) })}
      </Text>
    </ListRow>
  );
}

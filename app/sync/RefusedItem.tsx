import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReviewCard } from '@/src/components/sync/ReviewCard';
import { Button } from '@/src/components/ui/Button';
import { Wrap } from '@/src/components/ui/Section';
import { Text } from '@/src/components/ui/Text';
import { subjectOf } from '@/src/domain/sync/agenda';
import type { Refused } from '@/src/domain/sync/queue';
import { useRefusedEdit } from '@/src/hooks/sync/useRefusedEdit';
import { useRows } from '@/src/hooks/useRows';
import { useErrorText } from '@/src/hooks/useWords';

export function RefusedItem({ refused }: { refused: Refused }): ReactNode {
  const { t } = useTranslation(['sync', 'common']);
  const errorText = useErrorText();
  const { edit, error, waiting } = refused;
  const { row } = subjectOf(edit, useRows());
  const { retry, share, discard } = useRefusedEdit(refused, row);

  return (
    <ReviewCard tone="danger" row={row} at={edit.at} text={errorText(error)}>
      {waiting.length > 0 && (
        <Text variant="small" ink="secondary">
          {t('refused.waiting', { count: waiting.length })}
        </Text>
      )}
      <Wrap>
        <Button variant="secondary" label={t('common:retry')} onPress={retry.run} className="grow" />
        <Button
          variant="secondary"
          label={t('refused.export')}
          busy={share.busy}
          onPress={share.run}
          className="grow"
        />
        <Button variant="danger" label={t('common:discard.confirm')} onPress={discard.run} className="grow" />
      </Wrap>
    </ReviewCard>
  );
}

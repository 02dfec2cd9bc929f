import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { QueryStatus } from '@/src/hooks/useApi';
import { useErrorText } from '@/src/hooks/useWords';
import { Button } from './Button';
import { Notice } from './Notice';

/** Shows why a call to the API failed, and nothing while it has not. */
export function RetryBanner({
  query,
}: {
  query: Pick<QueryStatus, 'error' | 'fetching'> & { retry(): unknown };
}): ReactNode {
  const { t } = useTranslation();
  const errorText = useErrorText();
  if (!query.error) return null;
  return (
    <Notice tone="warning" icon="cloud-offline" text={errorText(query.error)}>
      <Button
        variant="secondary"
        icon="refresh"
        label={t('retry')}
        busy={query.fetching}
        onPress={query.retry}
        className="grow"
      />
    </Notice>
  );
}

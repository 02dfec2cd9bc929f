import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '@/src/hooks/useWords';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ScreenFrame } from './ScreenFrame';

interface FailureProps {
  error: unknown;
  onRetry(): void;
  onLeave?(): void;
}

/** Shown in place of a screen that could not be opened. */
export function Failure({ error, onRetry, onLeave }: FailureProps): ReactNode {
  const { t } = useTranslation();
  const errorText = useErrorText();
  return (
    <ScreenFrame>
      <EmptyState icon="alert-circle" title={t('failure.title')} hint={errorText(error)}>
        <Button icon="refresh" label={t('retry')} onPress={onRetry} />
        {onLeave && <Button variant="secondary" icon="home" label={t('go_home')} onPress={onLeave} />}
      </EmptyState>
    </ScreenFrame>
  );
}

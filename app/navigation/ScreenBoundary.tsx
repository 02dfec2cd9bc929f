import { Suspense, type ReactElement, type ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { Platform } from 'react-native';
import { Failure } from '@/src/components/navigation/Failure';
import { Loading } from '@/src/components/ui/Progress';
import { hasCode } from '@/src/domain/errors';
import { useAppNavigation } from './useAppNavigation';

function ScreenFailure({ error, resetErrorBoundary }: FallbackProps): ReactNode {
  const navigation = useAppNavigation();
  // React remembers a script that failed to arrive, so only loading the page again retries it.
  const mustReload = Platform.OS === 'web' && hasCode(error, 'common.not_loaded');
  return (
    <Failure
      error={error}
      onRetry={mustReload ? () => location.reload() : resetErrorBoundary}
      onLeave={navigation.canGoBack() ? () => navigation.popTo('Tabs', { screen: 'Home' }) : undefined}
    />
  );
}

/** One screen's fault or wait leaves the rest of the app, and the receiver link, running. */
export function screenBoundary({ children }: { children: ReactElement }): ReactElement {
  return (
    <ErrorBoundary FallbackComponent={ScreenFailure}>
      <Suspense fallback={<Loading />}>{children}</Suspense>
    </ErrorBoundary>
  );
}

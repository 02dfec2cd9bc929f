import '@/global.css';
import { Provider, useAtomValue } from 'jotai';
import { Suspense, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { SlidesProps } from '@/src/components/images/Slides';
import { SlidesContext } from '@/src/components/images/slidesContext';
import { Failure } from '@/src/components/navigation/Failure';
import { GestureRoot } from '@/src/components/ui/GestureRoot';
import { Loading } from '@/src/components/ui/Progress';
import { ThemeRoot } from '@/src/components/ui/ThemeRoot';
import { Toasts } from '@/src/components/ui/Toasts';
import { ServicesContext, useServices } from '@/src/hooks/useServices';
import type { Services } from '@/src/services/createServices';
import { Navigation } from './navigation/Navigation';
import { part } from './navigation/parts';

const Slides = part('Slides');
const drawSlides = (props: SlidesProps): ReactNode => (
  <Suspense fallback={<Loading />}>
    <Slides {...props} />
  </Suspense>
);

function WhenReady({ children }: { children: ReactNode }): ReactNode {
  const { startupAtom, start } = useServices();
  const startup = useAtomValue(startupAtom);
  if (startup.phase === 'failed') return <Failure error={startup.error} onRetry={start} />;
  return startup.phase === 'ready' ? children : <Loading />;
}

/** The app is a function of its services. An entry point may hand in something to draw above every screen. */
export function createApp(services: Services, above?: ReactNode): () => ReactNode {
  void services.start();

  return function App(): ReactNode {
    return (
      <ServicesContext value={services}>
        <Provider store={services.state}>
          <I18nextProvider i18n={services.translator}>
            <GestureRoot style={{ flex: 1 }}>
              <SafeAreaProvider>
                <ThemeRoot>
                  <ErrorBoundary
                    fallbackRender={({ error, resetErrorBoundary }) => (
                      <Failure error={error} onRetry={resetErrorBoundary} />
                    )}
                  >
                    <WhenReady>
                      <SlidesContext value={drawSlides}>
                        <Navigation>{above}</Navigation>
                      </SlidesContext>
                    </WhenReady>
                  </ErrorBoundary>
                  <Toasts />
                </ThemeRoot>
              </SafeAreaProvider>
            </GestureRoot>
          </I18nextProvider>
        </Provider>
      </ServicesContext>
    );
  };
}

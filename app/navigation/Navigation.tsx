import {
  DefaultTheme,
  getFocusedRouteNameFromRoute,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useAtomValue } from 'jotai';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ConfirmDialog } from '@/src/components/ui/ConfirmDialog';
import { AccountContext, useServices } from '@/src/hooks/useServices';
import { useIsWide, useTheme } from '@/src/hooks/useTheme';
import { SignInScreen } from '../auth/SignInScreen';
import { features, screens } from './features';
import { linking } from './linking';
import type { RootParams } from './params';
import { FeaturesContext } from './registry';
import { MissingScreen } from './Screen';
import { screenBoundary } from './ScreenBoundary';
import { AppTabButtons, Tabs } from './Tabs';

const Stack = createStackNavigator<RootParams>();

function RootStack({ signedIn }: { signedIn: boolean }): ReactNode {
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, cardStyle: { flex: 1 } }}
      screenLayout={screenBoundary}
    >
      {signedIn ? (
        <>
          <Stack.Screen name="Tabs" component={Tabs} />
          {screens.map(([name, { component }]) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
          <Stack.Screen name="Missing" component={MissingScreen} />
        </>
      ) : (
        <Stack.Screen name="SignIn" component={SignInScreen} />
      )}
    </Stack.Navigator>
  );
}

export function Navigation({ children }: { children?: ReactNode }): ReactNode {
  const appName = useTranslation().t('app_name');
  const account = useAtomValue(useServices().session.accountAtom);
  const container = useNavigationContainerRef<RootParams>();
  const wide = useIsWide();
  const { scheme, colours } = useTheme();
  const [tab, setTab] = useState<string>();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colours.background },
    }),
    [scheme, colours],
  );

  function followTab(): void {
    const tabsRoute = container.getRootState()?.routes[0];
    setTab((tabsRoute && getFocusedRouteNameFromRoute(tabsRoute)) ?? 'Home');
  }

  return (
    <FeaturesContext value={features}>
      <AccountContext value={account}>
        <NavigationContainer
          ref={container}
          theme={theme}
          linking={linking}
          documentTitle={{
            formatter: (options) => [...new Set([options?.title ?? appName, appName])].join(' · '),
          }}
          onReady={followTab}
          onStateChange={followTab}
        >
          <View className="flex-1 flex-row">
            {wide && account && (
              <AppTabButtons
                layout="rail"
                current={tab}
                onChoose={(screen) => container.navigate('Tabs', { screen }, { pop: true })}
              />
            )}
            <View role="main" className="flex-1">
              <RootStack signedIn={account !== null} />
            </View>
          </View>
          {children}
          {account && features.map(({ Overlay }, at) => Overlay && <Overlay key={at} />)}
          <ConfirmDialog />
        </NavigationContainer>
      </AccountContext>
    </FeaturesContext>
  );
}

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { TabButtons } from '@/src/components/navigation/TabButtons';
import { useIsWide } from '@/src/hooks/useTheme';
import { useSay } from '@/src/hooks/useWords';
import { tabs } from './features';
import type { TabName, TabParams } from './params';
import { screenBoundary } from './ScreenBoundary';

const Tab = createBottomTabNavigator<TabParams>();

interface AppTabButtonsProps {
  layout: 'bar' | 'rail';
  current: string | undefined;
  onChoose(name: TabName): void;
}

export function AppTabButtons(props: AppTabButtonsProps): ReactNode {
  const say = useSay();
  return (
    <TabButtons {...props} tabs={tabs.map(({ name, icon, label }) => ({ name, icon, label: say(label) }))} />
  );
}

/** The web keeps a visited tab in the page, where the keyboard would still reach its controls. */
function TabPage({ children }: { children: ReactElement }): ReactNode {
  return (
    <View className={`flex-1 ${useIsFocused() ? '' : 'web:invisible'}`}>{screenBoundary({ children })}</View>
  );
}

export function Tabs(): ReactNode {
  const wide = useIsWide();
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabPage>{children}</TabPage>}
      tabBar={({ state, navigation }) =>
        !wide && (
          <AppTabButtons
            layout="bar"
            current={state.routeNames[state.index]}
            onChoose={(name) => navigation.navigate(name)}
          />
        )
      }
    >
      {tabs.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}

import type { LinkingOptions } from '@react-navigation/native';
import { screens, tabs } from './features';
import type { RootParams } from './params';

export const linking: LinkingOptions<RootParams> = {
  prefixes: ['ziwu://'],
  config: {
    // A screen opened by its address has the tabs under it, so there is always a way back.
    initialRouteName: 'Tabs',
    screens: {
      SignIn: 'sign-in',
      Tabs: { screens: Object.fromEntries(tabs.map(({ name, path }) => [name, path])) },
      ...Object.fromEntries(screens.map(([name, { path }]) => [name, path])),
      Missing: '*',
    },
  },
};

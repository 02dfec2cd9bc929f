import { useAtomValue } from 'jotai';
import { createContext, useContext, useMemo } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { paletteOf, type Palette, type Scheme } from '@/constants/themes';
import { presetSetting, schemeSetting } from '@/src/services/settings';
import { useServices } from './useServices';

export interface Theme {
  scheme: Scheme;
  colours: Palette;
}

export const ThemeContext = createContext<Theme>({ scheme: 'light', colours: paletteOf('jade', 'light') });

/** Raw colours, for the props that take no class. */
export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** The theme that the settings ask for. Light or dark follows the system unless the user has chosen. */
export function useChosenTheme(): Theme {
  const { settings } = useServices();
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const preset = useAtomValue(settings.atomOf(presetSetting));
  const scheme = useAtomValue(settings.atomOf(schemeSetting)) ?? system;
  return useMemo(() => ({ scheme, colours: paletteOf(preset, scheme) }), [preset, scheme]);
}

/** From 768 px there is a side rail, and lists stand beside their details. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= 768;
}

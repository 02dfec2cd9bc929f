import { StatusBar } from 'expo-status-bar';
import { rem, vars } from 'nativewind';
import { useLayoutEffect, useMemo, type ReactNode } from 'react';
import { Appearance, Platform, useWindowDimensions, View } from 'react-native';
import { LARGEST_TEXT_SCALE, variablesOf } from '@/constants/themes';
import { useSetting } from '@/src/hooks/useSaved';
import { ThemeContext, useChosenTheme } from '@/src/hooks/useTheme';
import { useLanguage } from '@/src/hooks/useWords';
import { schemeSetting } from '@/src/services/settings';

/** Makes a rem follow the phone's text size, and its keyboard, pickers and bars follow a chosen light or dark. */
function usePhoneLook(): void {
  const { fontScale } = useWindowDimensions();
  const [scheme] = useSetting(schemeSetting);
  useLayoutEffect(() => {
    if (Platform.OS === 'web') return;
    rem.set(16 * Math.min(fontScale, LARGEST_TEXT_SCALE));
    Appearance.setColorScheme(scheme ?? 'unspecified');
  }, [fontScale, scheme]);
}

/** Publishes the chosen palette as the variables behind every colour class. */
export function ThemeRoot({ children }: { children: ReactNode }): ReactNode {
  const theme = useChosenTheme();
  const language = useLanguage();
  const variables = useMemo(() => variablesOf(theme.colours), [theme]);
  usePhoneLook();

  useLayoutEffect(() => {
    if (Platform.OS !== 'web') return;
    // A browser draws modals outside this view, and picks Chinese glyph forms by the page's language.
    const page = document.documentElement;
    for (const [name, value] of Object.entries(variables)) page.style.setProperty(name, value);
    page.style.colorScheme = theme.scheme;
    page.lang = language;
  }, [variables, theme, language]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
      <View className="flex-1" style={vars(variables)}>
        <View className="flex-1 bg-background">{children}</View>
      </View>
    </ThemeContext>
  );
}

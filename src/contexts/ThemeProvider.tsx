import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { useSettingsStore } from '../stores/settingsStore';
import { darkTheme, lightTheme, ThemeContext } from '../theme';
import { useAdapters } from './AdaptersContext';

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const { setNativeAppearance } = useAdapters();
  const systemScheme = useColorScheme();
  const appearance = useSettingsStore((state) => state.appearance);
  const scheme = appearance === 'system' ? systemScheme : appearance;

  useEffect(() => setNativeAppearance?.(appearance), [setNativeAppearance, appearance]);

  return <ThemeContext value={scheme === 'dark' ? darkTheme : lightTheme}>{children}</ThemeContext>;
}

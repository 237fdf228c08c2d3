import type { PropsWithChildren, ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { useSettingsStore } from '../stores/settingsStore';
import { darkTheme, lightTheme, ThemeContext } from '../theme';

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const systemScheme = useColorScheme();
  const appearance = useSettingsStore((state) => state.appearance);
  const scheme = appearance === 'system' ? systemScheme : appearance;

  return <ThemeContext value={scheme === 'dark' ? darkTheme : lightTheme}>{children}</ThemeContext>;
}

import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { OverlayHost } from '@/components/ui/OverlayHost';
import { NowContext, useMinuteClock } from '@/hooks/useNow';
import { PreferenceContext, useUserPreferenceStore } from '@/hooks/usePreferences';
import { ThemeContext, useSystemTheme } from '@/hooks/useTheme';

export function RootProviders({ children }: { children: ReactNode }): ReactNode {
  const theme = useSystemTheme();
  const now = useMinuteClock();
  const preferenceStore = useUserPreferenceStore();

  const navigationTheme = useMemo(() => {
    const baseTheme = theme.isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: theme.colors.background } };
  }, [theme]);

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider value={navigationTheme}>
          <ThemeContext value={theme}>
            <NowContext value={now}>
              <PreferenceContext value={preferenceStore}>
                <StatusBar style="auto" />
                <OverlayHost>{children}</OverlayHost>
              </PreferenceContext>
            </NowContext>
          </ThemeContext>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

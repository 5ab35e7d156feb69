import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { i18n } from '../i18n';
import { useTheme } from '../theme/useTheme';
import { ModalQueueProvider } from './ModalQueue';
import { SheetProvider } from './SheetProvider';
import { ToastProvider } from './Toast';

/** Provides everything that the design system's components need. */
export function UiProvider({ children }: { children: ReactNode }) {
  const { scheme, colors } = useTheme();
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const navigationTheme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider value={navigationTheme}>
        <GestureHandlerRootView>
          <KeyboardProvider>
            <ModalQueueProvider>
              <ToastProvider>
                <SheetProvider>{children}</SheetProvider>
              </ToastProvider>
            </ModalQueueProvider>
          </KeyboardProvider>
        </GestureHandlerRootView>
        <StatusBar style="auto" />
      </ThemeProvider>
    </I18nextProvider>
  );
}

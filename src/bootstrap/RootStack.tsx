import { DefaultTheme, router, Stack, ThemeProvider } from 'expo-router';
import type { PropsWithChildren } from 'react';

import { ErrorBoundary } from '@/components/ErrorBoundary';
import { CRASH_TEXT } from '@/constants/commonText';
import { useTheme } from '@/design/theme';
import { CrashScreen } from '@/screens/shared/CrashScreen';
import { useSetting } from '@/state/hooks';

import { ToastPresenter } from './ToastPresenter';

const ROUTES_AFTER_LIMITS = [
  'index',
  'vision',
  'ar',
  'data',
  'sessions/index',
  'sessions/[id]',
  'scans/[id]',
  'compare',
  'settings',
  'limits',
];

/** One boundary for each screen, so that the stack and a running recording survive a crash. */
function renderScreenLayout({ children }: PropsWithChildren) {
  const renderFallback = (_error: unknown, retry: () => void) => {
    const goHome = () => {
      router.dismissTo('/');
      retry();
    };
    return <CrashScreen action={{ label: CRASH_TEXT.goHome, onPress: goHome }} />;
  };
  return <ErrorBoundary renderFallback={renderFallback}>{children}</ErrorBoundary>;
}

export function RootStack() {
  const { background } = useTheme().colors;
  // The navigator paints this colour behind the screens, where a transition reveals it.
  const navigationTheme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background } };
  const limitsAcknowledged = useSetting('limitsAcknowledged');
  return (
    <ThemeProvider value={navigationTheme}>
      <Stack
        screenLayout={renderScreenLayout}
        screenOptions={{
          headerShown: false,
          // iOS 26 would swipe back from anywhere, against sliders, scrubbing and orbiting.
          fullScreenGestureEnabled: false,
        }}
      >
        <Stack.Protected guard={limitsAcknowledged}>
          {ROUTES_AFTER_LIMITS.map((name) => (
            <Stack.Screen key={name} name={name} />
          ))}
        </Stack.Protected>
        <Stack.Protected guard={!limitsAcknowledged}>
          <Stack.Screen name="welcome" />
        </Stack.Protected>
      </Stack>
      <ToastPresenter />
    </ThemeProvider>
  );
}

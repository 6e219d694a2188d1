import { router, Stack } from 'expo-router';
import { type PropsWithChildren, useEffect } from 'react';
import { useStore } from 'zustand';

import { ErrorBoundary } from '@/components/ErrorBoundary';
import { ToastHost } from '@/components/ToastHost';
import { CRASH_TEXT } from '@/constants/commonText';
import { describeNotice } from '@/constants/noticeText';
import { useTheme } from '@/design/theme';
import { CrashScreen } from '@/screens/shared/CrashScreen';
import { useToast } from '@/screens/shared/useToast';
import { useAppStores } from '@/state/AppStoresContext';
import { useSetting } from '@/state/hooks';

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

function NoticeToasts() {
  const { noticeStore } = useAppStores();
  const notices = useStore(noticeStore, (state) => state.notices);
  const showToast = useToast();
  useEffect(() => {
    if (notices.length === 0) return;
    noticeStore.setState((state) => ({ notices: state.notices.slice(notices.length) }));
    notices.map(describeNotice).forEach(showToast);
  }, [notices, noticeStore, showToast]);
  return <ToastHost />;
}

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
  const { colors } = useTheme();
  const limitsAcknowledged = useSetting('limitsAcknowledged');
  return (
    <>
      <Stack
        screenLayout={renderScreenLayout}
        screenOptions={{
          headerShown: false,
          // iOS 26 would swipe back from anywhere, against sliders, scrubbing and orbiting.
          fullScreenGestureEnabled: false,
          contentStyle: { backgroundColor: colors.background },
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
      <NoticeToasts />
    </>
  );
}

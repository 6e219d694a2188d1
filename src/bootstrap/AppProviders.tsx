import { ActionSheetProvider } from '@expo/react-native-action-sheet';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type PropsWithChildren, useEffect, useState } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ErrorBoundary } from '@/components/ErrorBoundary';
import { COMMON_TEXT } from '@/constants/commonText';
import { ThemeProvider } from '@/design/theme';
import { COLORS } from '@/design/tokens';
import { CrashScreen } from '@/screens/shared/CrashScreen';
import { AppStoresContext, useAppStores } from '@/state/AppStoresContext';
import type { AppStores } from '@/state/createAppStores';
import { useSetting } from '@/state/hooks';

function AppThemeProvider({ children }: PropsWithChildren) {
  const { accessibility, setSystemAppearance } = useAppStores().services;
  const appearance = useSetting('appearance');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const [isTransparencyReduced, setIsTransparencyReduced] = useState(false);

  useEffect(() => {
    const subscription = accessibility.subscribeToReduceTransparency(setIsTransparencyReduced);
    return () => subscription.remove();
  }, [accessibility]);
  useEffect(() => void setSystemAppearance(appearance), [appearance, setSystemAppearance]);
  useEffect(() => void setBackgroundColorAsync(COLORS[scheme].background), [scheme]);

  return (
    <ThemeProvider scheme={scheme} isTransparencyReduced={isTransparencyReduced}>
      {children}
    </ThemeProvider>
  );
}

interface AppProvidersProps extends PropsWithChildren {
  readonly stores: AppStores;
}

export function AppProviders({ stores, children }: AppProvidersProps) {
  return (
    <AppStoresContext value={stores}>
      <AppThemeProvider>
        <GestureHandlerRootView>
          <ActionSheetProvider>
            <ErrorBoundary
              renderFallback={(_error, retry) => (
                <CrashScreen action={{ label: COMMON_TEXT.tryAgain, onPress: retry }} />
              )}
            >
              {children}
            </ErrorBoundary>
          </ActionSheetProvider>
        </GestureHandlerRootView>
      </AppThemeProvider>
    </AppStoresContext>
  );
}

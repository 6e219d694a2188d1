import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { registerRootComponent } from 'expo';
import { loadAsync } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import type { Services } from '@/services/Services';
import { createAppStores } from '@/state/createAppStores';

import { AppProviders } from './AppProviders';

export function registerApp(services: Services): void {
  void preventAutoHideAsync();
  const routes = require.context('../../app');
  const stores = createAppStores(services);
  // If the fonts fail to load, the system font takes over.
  const startup = Promise.allSettled([
    loadAsync({ Inter_400Regular, Inter_500Medium, Inter_600SemiBold }),
    stores.load(),
  ]);

  function App() {
    const [isReady, setIsReady] = useState(false);
    useEffect(() => void startup.then(() => setIsReady(true)), []);
    useEffect(() => {
      if (isReady) hide();
    }, [isReady]);
    if (!isReady) return null;
    return (
      <AppProviders stores={stores}>
        <ExpoRoot context={routes} />
      </AppProviders>
    );
  }
  registerRootComponent(App);
}

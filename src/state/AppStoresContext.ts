import { createContext, useContext } from 'react';

import type { AppStores } from './createAppStores';

export const AppStoresContext = createContext<AppStores | null>(null);

export function useAppStores(): AppStores {
  const stores = useContext(AppStoresContext);
  if (stores === null) throw new Error('useAppStores requires an AppStoresContext provider.');
  return stores;
}

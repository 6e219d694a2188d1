import { type AppStores, createAppStores } from '@/state/createAppStores';

import type { FakeDevice } from './FakeDevice';

/** Starts the app without its user interface. */
export async function launchStores(device: FakeDevice): Promise<AppStores> {
  const stores = createAppStores(device.services);
  await stores.load();
  return stores;
}

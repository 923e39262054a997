import type { StoreServices } from '@/services/services';
import { createAppStores, type AppStores } from '@/store/appStores';

/** Launches the app's stores with no screen mounted. */
export async function launchStores(services: StoreServices): Promise<AppStores> {
  const stores = createAppStores(services);
  await stores.launch.getState().launchApp();

  const { status, errorMessage } = stores.launch.getState();
  if (status === 'failed') throw new Error(`launchApp failed: ${errorMessage}`);

  return stores;
}

import type { Services } from '../services/services';
import { closeAppData, type AppData } from '../state/appData';
import { syncPush } from './syncPush';

/** False if something could not be removed. It can then be called again. */
export function clearAllData(data: AppData, services: Services): Promise<boolean> {
  const clearing = removeEverything(data, services);
  closeAppData(services, clearing);
  void syncPush(data, services);
  return clearing;
}

async function removeEverything(
  data: AppData,
  { storage, alerts, clearPictureCache }: Services,
): Promise<boolean> {
  const results = await Promise.allSettled([
    storage.getAllKeys().then((keys) => Promise.all(keys.map((key) => storage.removeItem(key)))),
    data.inTurn.alerts(() => alerts.replaceAll([])),
    alerts.dismissDelivered(),
    clearPictureCache(),
  ]);
  return results.every(({ status }) => status === 'fulfilled');
}

import type { Services } from '../services/services';
import { closeAppData, type AppData } from '../state/appData';
import { syncPush } from './syncPush';

export async function clearAllData(data: AppData, services: Services): Promise<void> {
  const { storage, alerts, clearPictureCache } = services;
  closeAppData(services);
  void syncPush(data, services);

  const keys = await storage.getAllKeys();
  await Promise.all([
    ...keys.map((key) => storage.removeItem(key)),
    data.inTurn.alerts(() => alerts.replaceAll([])),
    alerts.dismissDelivered(),
    clearPictureCache(),
  ]);
}

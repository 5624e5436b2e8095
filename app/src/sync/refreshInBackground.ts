import type { Services } from '../services/services';
import { openAppData } from '../state/appData';
import { recomputeForecast } from './recompute';
import { refreshOrbitIfDue } from './refreshOrbit';
import { rereadRegion } from './rereadRegion';
import { rescheduleAlerts } from './rescheduleAlerts';
import { syncPush } from './syncPush';

/** What the system's background task runs, with or without any screen. */
export async function refreshInBackground(services: Services): Promise<void> {
  const data = await openAppData(services);
  if (data.settings.getState().welcomeDone) {
    rereadRegion(data, services);
    await refreshOrbitIfDue(data, services);
    recomputeForecast(data, services.clock);
    await rescheduleAlerts(data, services);
  }
  await syncPush(data, services);
}

import type { Services } from '../services/services';
import type { AppData } from '../state/appData';

/**
 * Registers for station news, or withdraws. Either is repeated at every launch, which retries
 * one that failed: a withdrawal needs nothing stored, so it outlives "Clear all data".
 */
export function syncPush(
  data: AppData,
  { pushRegistrar, alerts }: Pick<Services, 'pushRegistrar' | 'alerts'>,
): Promise<void> {
  return data.inTurn
    .push(async () => {
      const { notificationsOn, newsOn } = data.settings.getState();
      const { registration } = data.push.getState();
      const isWanted = data.isOpen() && notificationsOn && newsOn;

      if (isWanted && (await alerts.permission.status()) === 'granted') {
        data.push.setState({ registration: await pushRegistrar.register() });
      } else {
        await pushRegistrar.unregister(registration);
        if (registration) data.push.setState({ registration: null });
      }
    })
    .catch(() => {
      // The app works without news.
    });
}

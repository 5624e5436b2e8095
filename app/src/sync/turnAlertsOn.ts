import type { Services } from '../services/services';
import type { AppData } from '../state/appData';
import { channelNames } from './rescheduleAlerts';

/** The switch stays on after a refusal, so alerts begin as soon as the system's settings allow them. */
export async function turnAlertsOn(
  data: AppData,
  { alerts, systemUi }: Pick<Services, 'alerts' | 'systemUi'>,
): Promise<void> {
  const { wording } = data.locale.getState();
  await alerts.createChannels(channelNames(wording));
  const permission = await alerts.permission.request();
  data.alertStatus.setState({ permission });
  data.settings.setState({ notificationsOn: true, alertOfferDone: true });
  if (permission !== 'granted' || (await alerts.hasExactTiming())) return;

  const { t } = wording;
  const agreed = await systemUi.confirm({
    title: t('notifications.allowExact'),
    message: t('notifications.inexact'),
    confirmLabel: t('common.openSettings'),
    cancelLabel: t('common.notNow'),
    isDestructive: false,
  });
  if (agreed) await alerts.openExactTimingSettings();
}

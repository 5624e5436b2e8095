import { HOUR_MS } from '@sighting/core';

import type { Wording } from '../i18n/wording';
import { planAlerts, runsOutAtMs, type PlanInputs } from '../model/alerts/planAlerts';
import { TEST_PLACE_ID } from '../model/sightings/testSighting';
import type { ChannelNames } from '../services/alerts';
import type { Services } from '../services/services';
import type { AppData } from '../state/appData';
import { remindersOf, scheduledPassesOf } from '../state/reminders';
import { lookUpPass } from '../state/sightings';
import { reportError } from './reportError';

type AlertServices = Pick<Services, 'alerts' | 'clock' | 'diagnostics' | 'app'>;

/** Longer than the longest lead time and the farthest that a pass can move, together. */
const LOG_KEPT_MS = 2 * HOUR_MS;

/** The one place that schedules alerts. Runs take turns, and each plans from what is true when its turn comes. */
export function rescheduleAlerts(data: AppData, services: AlertServices): Promise<void> {
  return data.inTurn.alerts(async () => {
    if (!data.isOpen()) return;
    try {
      await applyPlan(data, services);
    } catch (error) {
      data.alertStatus.setState({ schedulingFailed: true });
      reportError(data, services, 'alerts', error);
    }
  });
}

export function channelNames({ t }: Wording): ChannelNames {
  return {
    sightings: t('alert.channel.sightings'),
    quiet: t('alert.channel.quiet'),
    news: t('notifications.news'),
  };
}

async function applyPlan(data: AppData, { alerts, clock }: AlertServices): Promise<void> {
  const [permission, hasExactTiming] = await Promise.all([
    alerts.permission.status(),
    alerts.hasExactTiming(),
  ]);
  data.alertStatus.setState({ permission, hasExactTiming });
  await alerts.createChannels(channelNames(data.locale.getState().wording));

  const nowMs = clock.nowMs();
  const goneOff = data.alertLog
    .getState()
    .scheduled.filter(({ fireAtMs }) => nowMs - LOG_KEPT_MS < fireAtMs && fireAtMs <= nowMs);
  const plan = permission === 'granted' ? planAlerts(planInputs(data, nowMs)) : [];
  await alerts.replaceAll(plan);

  const pending = plan.flatMap(({ payload, fireAtMs }) =>
    payload.type === 'sighting' ? { sightingId: payload.sightingId, fireAtMs } : [],
  );
  data.alertLog.setState({ scheduled: [...goneOff, ...pending] });
  data.alertStatus.setState({ plan, schedulingFailed: false });
}

function planInputs(data: AppData, nowMs: number): PlanInputs {
  const forecast = data.forecast.getState();
  const reminders = remindersOf(data);
  const { testStartMs } = data.reminders.getState();
  const remindedElsewhere = reminders
    .filter(({ isOn, placeId }) => isOn && placeId !== forecast?.place.id)
    .flatMap((reminder) => lookUpPass(data, reminder) ?? []);
  return {
    nowMs,
    reminders,
    scheduled: scheduledPassesOf(data),
    settings: data.settings.getState(),
    wording: data.locale.getState().wording,
    sightings: [...(forecast?.sightings ?? []), ...remindedElsewhere],
    testSighting:
      testStartMs === null
        ? null
        : lookUpPass(data, { placeId: TEST_PLACE_ID, startMs: testStartMs }),
    runsOutAtMs: forecast && runsOutAtMs(forecast.outlook, nowMs),
  };
}

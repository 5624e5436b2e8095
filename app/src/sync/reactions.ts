/** What follows from what. Screens change inputs only, and everything else starts here. */
import { HOUR_MS, SECOND_MS } from '@sighting/core';
import type { StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';

import { activePlaceOf } from '../model/places/placeList';
import { alertSettingsOf } from '../model/settings';
import type { Services } from '../services/services';
import type { Unsubscribe } from '../services/system';
import type { AppData } from '../state/appData';
import { renewDevicePlace } from './devicePlace';
import { recomputeForecast } from './recompute';
import { refreshOrbitIfDue } from './refreshOrbit';
import { reportError } from './reportError';
import { rereadRegion } from './rereadRegion';
import { rescheduleAlerts } from './rescheduleAlerts';
import { syncPush } from './syncPush';

export function startReactions(data: AppData, services: Services): Unsubscribe {
  const { clock, lifecycle } = services;

  // Until the user is past the welcome, nothing is fetched and nothing is stored.
  const onceWelcomed = (work: (data: AppData, services: Services) => Promise<void>) => () => {
    if (data.settings.getState().welcomeDone) void work(data, services);
  };
  const refresh = onceWelcomed(refreshOrbitIfDue);
  const reschedule = onceWelcomed(rescheduleAlerts);
  const recompute = (): void => recomputeForecast(data, clock);
  const updatePush = (): void => void syncPush(data, services);

  function relocate(): void {
    if (activePlaceOf(data.places.getState())?.isDevice) void renewDevicePlace(data, services);
  }

  function catchUp(): void {
    rereadRegion(data, services);
    recompute();
    refresh();
    relocate();
  }

  function tick(): void {
    if (!data.moment.getState().isForeground) return;
    const nowMs = clock.nowMs();
    const lastSighting = data.forecast.getState()?.sightings.at(-1);
    if (hourOf(nowMs) !== hourOf(data.moment.getState().nowMs)) catchUp();
    else if (lastSighting && Date.parse(lastSighting.end) < nowMs) recompute();
    data.moment.setState({ nowMs });
  }

  const ticker = setInterval(tick, SECOND_MS);
  const subscriptions = [
    () => clearInterval(ticker),
    lifecycle.onForegroundChange((isForeground) => {
      data.moment.setState({ isForeground, nowMs: clock.nowMs() });
      if (isForeground) catchUp();
    }),
    onChange(data.settings, ({ welcomeDone }) => welcomeDone, refresh),
    onChange(data.places, (list) => activePlaceOf(list)?.id, relocate),
    onChange(data.settings, ({ precision }) => precision, relocate),

    data.places.subscribe(recompute),
    onChange(data.orbit, ({ ephemeris }) => ephemeris, recompute),
    onChange(data.settings, ({ precision }) => precision, recompute),

    data.forecast.subscribe(reschedule),
    onChange(data.settings, alertSettingsOf, reschedule),
    data.reminders.subscribe(reschedule),

    onChange(data.settings, ({ notificationsOn, newsOn }) => notificationsOn && newsOn, updatePush),
    data.alertStatus.subscribe((status, before) => {
      if (before.permission !== 'unread' && status.permission !== before.permission) updatePush();
    }),

    lifecycle.onUncaughtError((error) => reportError(data, services, 'uncaught', error)),
    data.unsaved.subscribe(({ keys }, before) => {
      if (keys.length > before.keys.length) reportError(data, services, 'storage', null);
    }),
  ];

  catchUp();
  updatePush();
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

function hourOf(timeMs: number): number {
  return Math.floor(timeMs / HOUR_MS);
}

function onChange<T>(
  store: StoreApi<T>,
  select: (state: T) => unknown,
  react: () => void,
): Unsubscribe {
  return store.subscribe((state, before) => {
    if (!shallow(select(state), select(before))) react();
  });
}

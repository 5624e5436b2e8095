import { RETURN_ESTIMATE_MS, type Outlook } from '@sighting/core';

import type { Wording } from '../../i18n/wording';
import type { PlacedSighting } from '../sightings/placedSighting';
import { briefingText } from '../words/sighting';
import { localTime, markedClockText } from '../words/time';
import { alertTimer, type TimingInputs } from './alertTimes';
import type { PlannedAlert } from './plannedAlert';
import { isQuietTime } from './quietHours';
import { choicesById, isWanted, type Reminder } from './reminders';

/** One of these is kept for the notice to open the app. */
const MAX_PENDING = 20;

export interface PlanInputs extends TimingInputs {
  wording: Wording;
  reminders: Reminder[];
  testSighting: PlacedSighting | null;
  /** When `sightings` stops being the whole story, or null if opening the app would bring no more. */
  runsOutAtMs: number | null;
}

/** Every alert that should be pending, in order of time. */
export function planAlerts(inputs: PlanInputs): PlannedAlert[] {
  const { settings, sightings, testSighting } = inputs;
  if (!settings.notificationsOn) return [];

  const choices = choicesById(inputs.reminders, sightings);
  const wanted = sightings
    .filter((sighting) => isWanted(sighting, choices.get(sighting.id), settings))
    .sort((a, b) => Date.parse(a.start) - Date.parse(b.start));
  const byHand = [
    ...(testSighting ? [testSighting] : []),
    ...wanted.filter(({ id }) => choices.has(id)),
  ];
  const byThreshold = wanted.filter(({ id }) => !choices.has(id));

  const alertTimeOf = alertTimer(inputs);
  const claims = [...byHand, ...byThreshold].flatMap((sighting) => {
    const fireAtMs = alertTimeOf(sighting);
    return fireAtMs === null ? [] : { sighting, fireAtMs };
  });

  const plan = claims.slice(0, MAX_PENDING - 1).map(({ sighting, fireAtMs }) => {
    const alert = sightingAlert(sighting, fireAtMs, inputs);
    return byHand.includes(sighting) ? alert : hushedInQuietHours(alert, inputs);
  });
  const leftOutMs = claims.slice(plan.length).map(({ fireAtMs }) => fireAtMs);
  const endsAtMs = Math.min(inputs.runsOutAtMs ?? Infinity, ...leftOutMs);
  if (endsAtMs < Infinity) plan.push(hushedInQuietHours(refreshNotice(endsAtMs, inputs), inputs));

  return plan.sort((a, b) => a.fireAtMs - b.fireAtMs);
}

export function runsOutAtMs(outlook: Outlook, nowMs: number): number | null {
  switch (outlook.kind) {
    case 'sightings':
    case 'outOfDate':
      return outlook.knownUntilMs;
    case 'offSeason':
      return outlook.returnsAroundMs ?? nowMs + RETURN_ESTIMATE_MS;
    case 'neverVisible':
      return null;
  }
}

function sightingAlert(
  sighting: PlacedSighting,
  fireAtMs: number,
  { wording }: PlanInputs,
): PlannedAlert {
  const { id, place, start, isTest } = sighting;
  return {
    id,
    fireAtMs,
    // The clock time, and not "in 10 minutes": an alert may be read late.
    title: wording.t(isTest ? 'alert.testTitle' : 'alert.title', {
      place: place.name,
      time: markedClockText(wording, place, start),
    }),
    body: briefingText(wording, sighting),
    silent: false,
    payload: { type: 'sighting', sightingId: id },
  };
}

/** Due at the last noon before the plan ends, or at the next noon if that one has passed. */
function refreshNotice(endsAtMs: number, { nowMs, wording }: PlanInputs): PlannedAlert {
  const end = localTime(Math.max(endsAtMs, nowMs), wording.phoneTimeZone);
  const lastNoon = end
    .minus({ days: end.hour < 12 ? 1 : 0 })
    .set({ hour: 12 })
    .startOf('hour');
  const noon = lastNoon.toMillis() > nowMs ? lastNoon : lastNoon.plus({ days: 1 });
  return {
    id: 'refresh',
    fireAtMs: noon.toMillis(),
    title: wording.t('alert.refreshTitle'),
    body: wording.t('alert.refreshBody'),
    silent: false,
    payload: { type: 'refresh' },
  };
}

function hushedInQuietHours(alert: PlannedAlert, { settings, wording }: PlanInputs): PlannedAlert {
  return { ...alert, silent: isQuietTime(settings, alert.fireAtMs, wording.phoneTimeZone) };
}

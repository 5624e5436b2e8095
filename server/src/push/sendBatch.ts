import pLimit from 'p-limit';

import { HOUR_MS } from '@sighting/core';

import type { Services } from '../services';
import { queueBatchAfter, type Batch } from './batches';
import type { Outcome, Platform, PushSender } from './sender';
import { deleteRecipients, loadRecipients } from './store';

const SENDS_AT_ONCE = 50;

/** FCM advises giving up after about an hour. */
const PATIENCE_MS = HOUR_MS;

/** A wait grows by up to this share, so that batches put off together do not return together. */
const JITTER = 0.2;

type Delivery = Outcome & { key: string };

export async function sendBatch(
  services: Services,
  sender: PushSender,
  batch: Batch,
): Promise<void> {
  if (batch.notice.expiresAtMs <= services.now()) return;

  const { platform } = sender;
  const recipients = await loadRecipients(services.db, platform, batch.keys);
  const sendTo = await sender.prepare(batch.notice);
  const deliveries = await pLimit(SENDS_AT_ONCE).map(recipients, async ({ key, token }) => ({
    key,
    ...(await sendTo(token)),
  }));

  await settleRefusals(services, platform, deliveries);
  await retryLater(services, platform, deliveries, batch);
}

/** Deletes the tokens that are to blame for a refusal, and reports the refusals that are ours. */
async function settleRefusals(
  { db, log }: Services,
  platform: Platform,
  deliveries: Delivery[],
): Promise<void> {
  const sent = deliveries.filter((delivery) => delivery.type === 'sent');
  const unregistered = deliveries.filter((delivery) => delivery.type === 'unregistered');
  const rejected = deliveries.filter((delivery) => delivery.type === 'rejected');
  const ourFaults = deliveries.filter((delivery) => delivery.type === 'ourFault');

  // One success proves little: Apple's sandbox takes a developer's token and rejects all others.
  const isSetUpRight = sent.length > rejected.length;
  const dead = isSetUpRight ? [...unregistered, ...rejected] : unregistered;
  const refused = isSetUpRight ? ourFaults : [...ourFaults, ...rejected];

  if (dead.length > 0) await deleteRecipients(db, platform, keysOf(dead));
  if (refused.length > 0) {
    log.error({ platform, ...summaryOf(refused) }, 'Notices were refused. Check the push settings');
  }
}

async function retryLater(
  { db, log }: Services,
  platform: Platform,
  deliveries: Delivery[],
  { notice, waitedMs }: Batch,
): Promise<void> {
  const putOff = deliveries.filter((delivery) => delivery.type === 'retry');
  if (putOff.length === 0) return;

  const summary = { platform, ...summaryOf(putOff) };
  if (waitedMs >= PATIENCE_MS) return log.error(summary, 'Notices were given up');

  // Waiting as long again as so far doubles the wait each time.
  const shortestMs = Math.max(waitedMs, ...putOff.map(({ afterMs }) => afterMs));
  const delayMs = Math.round(shortestMs * (1 + JITTER * Math.random()));
  const rest = { notice, keys: keysOf(putOff), waitedMs: waitedMs + delayMs };
  await queueBatchAfter(db, platform, rest, delayMs);
  log.warn({ ...summary, delayMs }, 'Notices were put off');
}

function keysOf(deliveries: Delivery[]): string[] {
  return deliveries.map(({ key }) => key);
}

function summaryOf(failures: { reason: string }[]): { count: number; reasons: string[] } {
  return { count: failures.length, reasons: [...new Set(failures.map(({ reason }) => reason))] };
}

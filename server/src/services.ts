import type { Pool } from 'pg';
import type { Logger } from 'pino';

import type { Config } from './config';
import { createPool } from './database/pool';
import { createFetchText, type FetchText } from './http/fetchText';
import { createLog } from './log';
import { createApnsSender } from './push/apns';
import { createFcmSender } from './push/fcm';
import type { PushSender } from './push/sender';

/** All that touches the world. */
export interface Services {
  config: Config;
  /** Unix milliseconds. */
  now: () => number;
  log: Logger;
  db: Pool;
  fetchText: FetchText;
  /** One for each platform that has credentials. */
  pushSenders: PushSender[];
  close: () => Promise<void>;
}

export function createServices(
  config: Config,
  now: () => number,
  log: Logger = createLog(config.logLevel),
): Services {
  const db = createPool(config, log);
  const fetchText = createFetchText(config.contact);
  const pushSenders = [
    config.apns && createApnsSender(config.apns),
    config.fcm && createFcmSender(config.fcm),
  ].filter((sender) => sender !== null);

  async function close(): Promise<void> {
    await Promise.all([db.end(), ...pushSenders.map((sender) => sender.close())]);
  }
  return { config, now, log, db, fetchText, pushSenders, close };
}

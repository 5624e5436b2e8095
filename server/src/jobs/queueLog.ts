import { Logger as QueueLogger } from 'graphile-worker';
import type { Logger } from 'pino';

const LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' } as const;

/** Passes on graphile-worker's messages, without the jobs and errors that come with them. */
export function queueLogOf(log: Logger): QueueLogger {
  return new QueueLogger(() => (level, message) => log[LEVELS[level]](message));
}

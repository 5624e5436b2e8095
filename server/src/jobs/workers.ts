import { EventEmitter } from 'node:events';

import { runTaskList, type TaskList, type WorkerEvents } from 'graphile-worker';

import { batchJobName, batchSchema } from '../push/batches';
import { sendBatch } from '../push/sendBatch';
import type { Services } from '../services';
import { queueLogOf } from './queueLog';
import { RECURRING_JOBS } from './recurring';

export function taskListOf(services: Services): TaskList {
  const tasks: TaskList = {};
  for (const { name, run } of RECURRING_JOBS) tasks[name] = () => run(services);
  for (const sender of services.pushSenders) {
    tasks[batchJobName(sender.platform)] = (payload) =>
      sendBatch(services, sender, batchSchema.parse(payload));
  }
  return tasks;
}

/** The result stops the workers and waits for the jobs in hand. */
export function startWorkers(services: Services): () => Promise<void> {
  const { config, db, log } = services;
  const events: WorkerEvents = new EventEmitter();
  const options = {
    concurrency: config.jobConcurrency,
    logger: queueLogOf(log),
    noHandleSignals: true,
    events,
  };
  const tasks = taskListOf(services);
  let workers = runTaskList(options, tasks, db);

  // A worker that loses the database in mid-job exits, and graphile-worker starts no other.
  events.on('worker:fatalError', ({ worker }) => {
    const isReplaced = worker.workerPool !== workers;
    if (isReplaced) return;
    void workers.gracefulShutdown();
    workers = runTaskList(options, tasks, db);
  });

  return () => {
    events.removeAllListeners();
    return workers.gracefulShutdown();
  };
}

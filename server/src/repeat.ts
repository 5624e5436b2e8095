/**
 * Calls `work` now and at each interval, unless it is still running. It must handle its own errors.
 * The result stops the calls and waits for the one in hand.
 */
export function repeat(everyMs: number, work: () => Promise<void>): () => Promise<void> {
  let running: Promise<void> | null = null;
  function start(): void {
    running ??= work().finally(() => (running = null));
  }

  start();
  const timer = setInterval(start, everyMs);
  return async () => {
    clearInterval(timer);
    await running;
  };
}

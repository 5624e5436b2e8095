import { useState } from 'react';

/** Gives whether `work` is under way, and a function that starts it. */
export function useBusy(work: () => unknown): [boolean, () => void] {
  const [isBusy, setIsBusy] = useState(false);

  function start(): void {
    const result = work();
    if (!(result instanceof Promise)) return;
    setIsBusy(true);
    void result.finally(() => setIsBusy(false));
  }
  return [isBusy, start];
}

import { useEffect, useReducer, useState } from 'react';

import type { Services } from '../services/services';
import { closeAppData, openAppData, type AppData } from '../state/appData';
import { startReactions } from './reactions';

export interface Launch {
  data: AppData | 'loading' | 'unreadable';
  /** Reads the storage anew, as a fresh start of the app would. */
  relaunch: () => void;
}

export function useLaunch(services: Services): Launch {
  const [data, setData] = useState<Launch['data']>('loading');
  const [launches, countLaunch] = useReducer((count: number) => count + 1, 1);

  useEffect(() => {
    const started = openAppData(services).then(
      (opened) => {
        const stopReactions = startReactions(opened, services);
        setData(opened);
        return stopReactions;
      },
      () => setData('unreadable'),
    );
    return () => {
      closeAppData(services);
      void started.then((stopReactions) => stopReactions?.());
    };
  }, [services, launches]);

  function relaunch(): void {
    setData('loading');
    countLaunch();
  }
  return { data, relaunch };
}

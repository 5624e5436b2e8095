import { useIsFetching } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useServices } from '../services/ServicesContext';
import { useAppData } from '../state/AppDataContext';
import { ORBIT_QUERY, refreshOrbit } from './refreshOrbit';

export interface OrbitRefresh {
  refresh: () => Promise<void>;
  isRefreshing: boolean;
  hasFailed: boolean;
}

export function useOrbitRefresh(): OrbitRefresh {
  const data = useAppData();
  const services = useServices();
  return {
    refresh: () => refreshOrbit(data, services),
    isRefreshing: useIsFetching(ORBIT_QUERY) > 0,
    hasFailed: useStore(data.orbit, ({ refreshFailed }) => refreshFailed),
  };
}

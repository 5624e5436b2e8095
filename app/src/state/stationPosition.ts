import {
  SECOND_MS,
  stationPositionAt,
  trustedOrbitAt,
  type Orbit,
  type PositionRecord,
  type StationPosition,
} from '@sighting/core';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../services/ServicesContext';
import { useAppData } from './AppDataContext';
import { useIsInView, useNowMs } from './moment';

const TICK_MS = 5 * SECOND_MS;
const BACK_OFF_MS = 30 * SECOND_MS;
const STALE_AFTER_MS = 30 * SECOND_MS;

export interface SourcedPosition {
  /** Null when there is no live record and the orbit data is too old to trust. */
  position: StationPosition | null;
  source: 'live' | 'propagated';
}

export function useTrustedOrbit(timeMs: number): Orbit | null {
  return useStore(useAppData().orbit, ({ ephemeris }) => trustedOrbitAt(ephemeris, timeMs));
}

/** Moves every 5 s and makes no request. */
export function usePropagatedPosition(): StationPosition | null {
  const nowMs = useNowMs(TICK_MS);
  const orbit = useTrustedOrbit(nowMs);
  return useMemo(() => orbit && stationPositionAt(orbit, nowMs), [orbit, nowMs]);
}

/** Asks the backend every 5 s while the screen is in view, and propagates whenever that fails. */
export function useLivePosition(): SourcedPosition {
  const { positionSource, clock } = useServices();
  const { moment } = useAppData();
  const propagated = usePropagatedPosition();
  const { data: live, isError } = useQuery({
    queryKey: ['position'],
    queryFn: async () => ({
      position: positionOf(await positionSource.fetchPosition()),
      receivedAtMs: clock.nowMs(),
    }),
    enabled: useIsInView(),
    refetchInterval: ({ state }) => (state.status === 'error' ? BACK_OFF_MS : TICK_MS),
  });

  const receivedAtMs = live?.receivedAtMs ?? -Infinity;
  const isOverdue = useStore(moment, ({ nowMs }) => nowMs - receivedAtMs > 2 * TICK_MS);
  const isStale = useStore(moment, ({ nowMs }) => nowMs - receivedAtMs > STALE_AFTER_MS);
  if (!live || isStale) return { position: propagated, source: 'propagated' };

  const hasStalled = isError || isOverdue;
  return { position: hasStalled && propagated ? propagated : live.position, source: 'live' };
}

function positionOf({
  latitude,
  longitude,
  altitude,
  velocity,
  visibility,
  timestamp,
}: PositionRecord): StationPosition {
  return {
    lat: latitude,
    lon: longitude,
    altitudeKm: altitude,
    velocityKmh: velocity,
    visibility,
    timestamp,
  };
}

import { useIsFocused } from '@react-navigation/native';
import { useStore } from 'zustand';

import { useAppData } from './AppDataContext';

/** The time, rounded down to a multiple of `stepMs`. The caller renders once a step. */
export function useNowMs(stepMs: number): number {
  return useStore(useAppData().moment, ({ nowMs }) => Math.floor(nowMs / stepMs) * stepMs);
}

/** Whether the caller's screen is the one in front, in an app that is in front. */
export function useIsInView(): boolean {
  const isForeground = useStore(useAppData().moment, (moment) => moment.isForeground);
  return useIsFocused() && isForeground;
}

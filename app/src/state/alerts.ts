import { useStore } from 'zustand';

import type { AlertObstacle } from '../model/alerts/plannedAlert';
import { useAppData } from './AppDataContext';
import { useSetting } from './settings';

/** The master switch as it stands once the system has had its say. */
export function useAlertSwitch(): { isOn: boolean; trouble: AlertObstacle | null } {
  const [isOn] = useSetting('notificationsOn');
  const { permission, hasExactTiming, schedulingFailed } = useStore(useAppData().alertStatus);

  if (permission === 'denied' || (isOn && permission === 'askable'))
    return { isOn: false, trouble: 'blocked' };
  if (isOn && schedulingFailed) return { isOn, trouble: 'failed' };
  return { isOn, trouble: isOn && !hasExactTiming ? 'inexact' : null };
}

import { PermissionStatus as SystemStatus, type PermissionResponse } from 'expo';

import type { Permission, PermissionStatus } from '../services/sensors';

type Ask = () => Promise<PermissionResponse>;

export function permissionFrom(read: Ask, request: Ask): Permission {
  return { status: () => read().then(statusOf), request: () => request().then(statusOf) };
}

/**
 * On Android, notifications read "denied" before they were ever asked for, and `granted` stays
 * true once they are switched off. So only these two fields can be believed.
 */
function statusOf({ status, canAskAgain }: PermissionResponse): PermissionStatus {
  if (status === SystemStatus.GRANTED) return 'granted';
  return canAskAgain ? 'askable' : 'denied';
}

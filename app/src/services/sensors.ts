import type { Coordinates } from '@sighting/core';

import type { Unsubscribe } from './system';

/** `askable`: not granted, but the system would still show its prompt. */
export type PermissionStatus = 'granted' | 'askable' | 'denied';

export interface Permission {
  status: () => Promise<PermissionStatus>;
  request: () => Promise<PermissionStatus>;
}

export interface DeviceLocation {
  permission: Permission;
  /** Null without permission, or if no fix comes in time. It never prompts. */
  currentFix: () => Promise<Coordinates | null>;
}

/** Signs of how far the compass can be trusted. The direction itself comes from `AttitudeSensor`. */
export interface CompassQuality {
  /** The system's own verdict, which it gives only with location permission. */
  isAccurate?: boolean;
  fieldMicrotesla?: number;
}

export interface Compass {
  watchQuality: (listener: (quality: CompassQuality) => void) => Unsubscribe;
}

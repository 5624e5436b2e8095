import type { PlannedAlert } from '../model/alerts/plannedAlert';
import type { Permission } from './sensors';
import type { Unsubscribe } from './system';

/** What Android's settings call each kind of notification. */
export interface ChannelNames {
  sightings: string;
  quiet: string;
  news: string;
}

export interface Tap {
  /** The same for each delivery of one tap. */
  id: string;
  payload: unknown;
}

export interface Alerts {
  permission: Permission;
  /** Comes before any request for permission and any alert. */
  createChannels: (names: ChannelNames) => Promise<void>;
  /** Without it, Android may deliver an alert an hour late. */
  hasExactTiming: () => Promise<boolean>;
  openExactTimingSettings: () => Promise<void>;
  /** Leaves exactly these pending. Calls must not overlap. */
  replaceAll: (plan: PlannedAlert[]) => Promise<void>;
  dismissDelivered: () => Promise<void>;
  /** Also gives the tap that launched the app. */
  onTap: (listener: (tap: Tap) => void) => Unsubscribe;
}

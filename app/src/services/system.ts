export type Unsubscribe = () => void;

export interface AppInfo {
  platform: 'ios' | 'android';
  version: string;
}

export interface Clock {
  nowMs: () => number;
}

export interface Storage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
  getAllKeys: () => Promise<readonly string[]>;
}

export interface Lifecycle {
  isForeground: () => boolean;
  onForegroundChange: (listener: (isForeground: boolean) => void) => Unsubscribe;
  onUncaughtError: (listener: (error: unknown) => void) => Unsubscribe;
}

/** How the phone is set up. */
export interface Region {
  /** BCP 47 tags, the preferred one first. */
  languageTags: string[];
  timeZone: string;
  uses24HourClock: boolean;
  usesMiles: boolean;
}

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive: boolean;
}

export interface CalendarEvent {
  title: string;
  location: string;
  notes: string;
  start: string;
  end: string;
}

/** Dialogs and pages that belong to the system. */
export interface SystemUi {
  confirm: (question: Question) => Promise<boolean>;
  share: (text: string) => Promise<void>;
  /** Rejects if the calendar's dialog cannot be opened. */
  addToCalendar: (event: CalendarEvent) => Promise<void>;
  openUrl: (url: string) => Promise<void>;
  openAppSettings: () => Promise<void>;
}

export interface Feedback {
  hapticTap: () => void;
  /** Spoken only if a screen reader is on. */
  announce: (text: string) => void;
}

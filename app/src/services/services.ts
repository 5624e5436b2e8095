import type { ElementsRecord } from '@sighting/core';

import type { Alerts } from './alerts';
import type {
  CloudSource,
  ContentFeed,
  DiagnosticsSink,
  OrbitSource,
  PositionSource,
  PushRegistrar,
} from './backend';
import type { Compass, DeviceLocation, Permission } from './sensors';
import type { AppInfo, Clock, Feedback, Lifecycle, Region, Storage, SystemUi } from './system';
import type { NativeViews } from './views';

/** Everything through which the app touches the world. */
export interface Services {
  app: AppInfo;
  clock: Clock;
  storage: Storage;
  lifecycle: Lifecycle;
  readRegion: () => Region;
  systemUi: SystemUi;
  feedback: Feedback;
  location: DeviceLocation;
  compass: Compass;
  cameraPermission: Permission;
  alerts: Alerts;
  views: NativeViews;
  clearPictureCache: () => Promise<unknown>;

  /** What a first launch with no network starts from. */
  bundledElements: ElementsRecord;
  orbitSource: OrbitSource;
  positionSource: PositionSource;
  contentFeed: ContentFeed;
  cloudSource: CloudSource;
  pushRegistrar: PushRegistrar;
  diagnostics: DiagnosticsSink;
}

/** What the app asks of its backend. Each call rejects on any failure, a malformed reply included. */
import type {
  Article,
  CloudCell,
  CloudForecast,
  Diagnostic,
  ElementsRecord,
  Feed,
  PositionRecord,
  PushRegistration,
  Trajectory,
} from '@sighting/core';

export interface TaggedTrajectory {
  trajectory: Trajectory;
  etag: string | null;
}

export interface OrbitSource {
  fetchElements: () => Promise<ElementsRecord>;
  /** Null if the backend has none, or only the one that `heldEtag` names. */
  fetchTrajectory: (heldEtag: string | null) => Promise<TaggedTrajectory | null>;
}

export interface PositionSource {
  fetchPosition: () => Promise<PositionRecord>;
}

export interface ContentFeed {
  fetchFeed: () => Promise<Feed>;
  fetchArticle: (postId: string) => Promise<Article>;
}

export interface CloudSource {
  fetchForecast: (cell: CloudCell) => Promise<CloudForecast>;
}

export interface DiagnosticsSink {
  send: (diagnostic: Diagnostic) => Promise<void>;
}

export interface PushRegistrar {
  register: () => Promise<PushRegistration>;
  /** Gives up the device's token, and has the backend forget the registration if there is one. */
  unregister: (registration: PushRegistration | null) => Promise<void>;
}

/** The device's half of `PushRegistrar`. */
export interface PushToken {
  obtain: () => Promise<PushRegistration>;
  giveUp: () => Promise<void>;
}

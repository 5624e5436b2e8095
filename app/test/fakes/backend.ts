import { orbitFromElements, stationPositionAt } from '@sighting/core';

import { fakeContentFeed } from '../../../dev/fakes/contentFeed';
import { EXAMPLE_POSITION } from '../../../dev/fakes/positionSource';
import { fakePushRegistrar } from '../../../dev/fakes/pushRegistrar';

/** Change `server` to change what the backend holds, or to go offline. */
export function fakeBackend(elements) {
  const server = { isReachable: true, elements, trajectory: null, cloudPoints: [] };
  const endpoint = (answer) =>
    jest.fn(async (...request) => {
      if (!server.isReachable) throw new TypeError('Network request failed');
      return answer(...request);
    });

  function positionNow() {
    const { lat, lon, timestamp } = stationPositionAt(
      orbitFromElements(server.elements),
      Date.now(),
    );
    return { ...EXAMPLE_POSITION, latitude: lat, longitude: lon, timestamp };
  }

  return {
    server,
    orbitSource: {
      fetchElements: endpoint(() => ({ ...server.elements, fetchedAt: Date.now() / 1000 })),
      fetchTrajectory: endpoint(
        () => server.trajectory && { trajectory: server.trajectory, etag: '"1"' },
      ),
    },
    positionSource: { fetchPosition: endpoint(positionNow) },
    contentFeed: {
      fetchFeed: endpoint(fakeContentFeed.fetchFeed),
      fetchArticle: endpoint(fakeContentFeed.fetchArticle),
    },
    cloudSource: { fetchForecast: endpoint(() => ({ points: server.cloudPoints })) },
    pushRegistrar: {
      register: endpoint(fakePushRegistrar.register),
      unregister: endpoint(fakePushRegistrar.unregister),
    },
    diagnostics: { send: endpoint(() => {}) },
  };
}

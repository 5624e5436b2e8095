import { startApns, startFcm } from './pushServices';
import { startUpstreams } from './upstreams';

/** A stand-in for every outside service, and the settings that point a server at them. */
export async function startSurroundings(databaseUrl, now) {
  const [upstreams, apns, fcm] = await Promise.all([startUpstreams(now), startApns(), startFcm()]);
  return {
    answers: upstreams.answers,
    requests: upstreams.requests,
    apns,
    fcm,
    settings: {
      DATABASE_URL: databaseUrl,
      ...upstreams.settings,
      ...apns.settings,
      ...fcm.settings,
    },
    close: () => Promise.all([upstreams.close(), apns.close(), fcm.close()]),
  };
}

import { HOUR_MS } from '@sighting/core';

import { RECORDED_ELEMENTS, REPLAY_START_MS } from '../../dev/fakes/recordedElements';
import { startStandIn } from '../../dev/server/standIns/loopback';
import { oemOf } from '../../dev/server/standIns/oem';
import { replayUpstreams } from '../../dev/server/standIns/upstreams';

const SHORT_OEM = oemOf(RECORDED_ELEMENTS, {
  fromMs: REPLAY_START_MS - HOUR_MS,
  toMs: REPLAY_START_MS + HOUR_MS,
});

/** The replay's outside services. A test may replace `answers` and read `requests`. */
export async function startUpstreams(now) {
  const answers = { ...replayUpstreams(now), trajectory: () => ({ body: SHORT_OEM }) };
  const requests = {};
  const recorders = {};
  for (const name of Object.keys(answers)) {
    requests[name] = [];
    recorders[name] = (request) => {
      requests[name].push(request);
      return answers[name](request);
    };
  }

  const { urls, close } = await startStandIn(recorders);
  const settings = {
    CELESTRAK_URL: urls.celestrak,
    SATNOGS_URL: urls.satnogs,
    NASA_TRAJECTORY_URL: urls.trajectory,
    NASA_BLOG_URL: urls.blog,
    NASA_ARTICLES_URL: urls.articles,
    MET_URL: urls.met,
    YOUTUBE_SEARCH_URL: urls.youtubeSearch,
    CONTACT: 'operator@example.org',
  };
  return { answers, requests, settings, close };
}

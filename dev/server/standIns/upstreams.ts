import { DAY_MS, HOUR_MS, type Article, type Elements } from '@sighting/core';
import type { Config } from '@sighting/server/src/config';

import { RECORDED_ELEMENTS, REPLAY_START_MS } from '../../fakes/recordedElements';
import { SAMPLE_ARTICLES } from '../../fakes/sampleArticles';
import type { Answer, StandInReply } from './loopback';
import { metNorwayReply } from './metNorway';
import { oemOf } from './oem';
import { rssOf } from './rss';

const PLAN_START_MS = REPLAY_START_MS - 10 * HOUR_MS;
const PLAN_SPAN = { fromMs: PLAN_START_MS, toMs: PLAN_START_MS + 15 * DAY_MS };

export function replayUpstreams(now: () => number): Record<keyof Config['upstreamUrls'], Answer> {
  return {
    celestrak: () => celestrakReply(RECORDED_ELEMENTS),
    satnogs: () => satnogsReply(RECORDED_ELEMENTS),
    trajectory: () => ({ body: oemOf(RECORDED_ELEMENTS, PLAN_SPAN) }),
    blog: () => sampleFeedReply('blog'),
    articles: () => sampleFeedReply('resource'),
    met: (request) => metNorwayReply(request, now()),
    // A replay has no API key.
    youtubeSearch: () => ({ status: 403 }),
  };
}

export function celestrakReply({ line1, line2 }: Elements): StandInReply {
  return { body: `${'ISS (ZARYA)'.padEnd(24)}\r\n${line1}\r\n${line2}\r\n` };
}

export function satnogsReply({ line1, line2 }: Elements): StandInReply {
  return { body: JSON.stringify([{ tle0: '0 ISS (ZARYA)', tle1: line1, tle2: line2 }]) };
}

function sampleFeedReply(kind: Article['kind']): StandInReply {
  return { body: rssOf(SAMPLE_ARTICLES.filter((article) => article.kind === kind)) };
}

import type { Elements } from '@sighting/core';

/** A real set from CelesTrak. A replay moves the clock to its date and never alters its epoch. */
export const RECORDED_ELEMENTS: Elements = {
  line1: '1 25544U 98067A   27002.18126997  .00007002  00000+0  13005-3 0  9994',
  line2: '2 25544  51.6330  35.1212 0006314 193.5723 166.5097 15.50105224602601',
};

export const REPLAY_START_MS = Date.parse('2027-01-02T22:00:00Z');

import { test } from 'node:test';

import { expect } from 'expect';
import fc from 'fast-check';

import { cloudForecastSchema } from '@sighting/core';

import '../../../core/test/seedPropertyTests';
import { parseForecast } from './parseForecast';

const time = '2027-01-03T18:00:00Z';

function replyOf(percents) {
  const timeseries = percents.map((percent) => ({
    time,
    data: { instant: { details: { air_temperature: 3.5, cloud_area_fraction: percent } } },
  }));
  return JSON.stringify({ properties: { timeseries } });
}

test('a clear sky is a point, and a step without a figure is none', () => {
  expect(parseForecast(replyOf([0, undefined])).points).toEqual([
    { timeMs: Date.parse(time), coverPercent: 0 },
  ]);
});

test('figures a little out of range still give a forecast that the app accepts', () => {
  fc.assert(
    fc.property(fc.array(fc.double({ min: -1, max: 101, noNaN: true })), (percents) => {
      const forecast = cloudForecastSchema.parse(parseForecast(replyOf(percents)));

      expect(forecast.points).toHaveLength(percents.length);
    }),
  );
});

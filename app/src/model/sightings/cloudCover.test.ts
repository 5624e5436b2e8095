import { cloudCoverAt } from './cloudCover';

const forecast = {
  points: [
    { timeMs: 1000, coverPercent: 20 },
    { timeMs: 2000, coverPercent: 60 },
  ],
};

test('between two forecast times, the cover lies between theirs', () => {
  expect(cloudCoverAt(forecast, 1250)).toBe(30);
});

test.each([999, 2001])('there is no cover at %d, outside the forecast', (timeMs) => {
  expect(cloudCoverAt(forecast, timeMs)).toBeNull();
});

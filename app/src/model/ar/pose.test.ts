import { RAD_PER_DEG } from '@sighting/core';

import { attitudeToward } from '../../../../dev/fakes/attitude';
import { SYDNEY } from '../../../test/builders';
// Simulated from Reanimated's source, not recorded on a phone.
import simulated from '../../../test/reference/attitude.json';
import { earthFieldAt } from './magnetism';
import { attitudeOf, directionOf, poseOf, smoothed, turnDeg } from './pose';

const bearingOf = (attitude, correctionDeg = 0) =>
  directionOf(poseOf(attitude, correctionDeg).forward).azimuthDeg;

describe.each(['ios', 'android'])('on %s', (platform) => {
  test.each(simulated[platform])('$name', ({ raw, expected }) => {
    const pose = poseOf(attitudeOf(raw, platform), 0);

    for (const axis of ['forward', 'right', 'up']) {
      const [x, y, z] = expected[axis];
      const missDeg =
        Math.hypot(pose[axis].x - x, pose[axis].y - y, pose[axis].z - z) / RAD_PER_DEG;
      expect(missDeg).toBeLessThan(simulated.about.toleranceDeg);
    }
  });

  test('the zeros before the first reading are no attitude', () => {
    expect(attitudeOf({ qx: 0, qy: 0, qz: 0, qw: 0 }, platform)).toBeNull();
  });
});

test.each([0, 1, 45, 85])(
  'facing south with the camera raised %d°, the bearing is 180°',
  (elevationDeg) => {
    expect(bearingOf(attitudeToward({ azimuthDeg: 180, elevationDeg }))).toBeCloseTo(180);
  },
);

test('in Sydney, magnetic north is a true bearing of 12.8°', () => {
  const { declinationDeg } = earthFieldAt(SYDNEY, Date.parse('2027-01-07'));

  expect(bearingOf(attitudeToward({ azimuthDeg: 0, elevationDeg: 0 }), declinationDeg)).toBeCloseTo(
    12.8,
    1,
  );
});

test('smoothing takes the short way across north', () => {
  const between = smoothed(
    attitudeToward({ azimuthDeg: 358, elevationDeg: 0 }),
    attitudeToward({ azimuthDeg: 2, elevationDeg: 0 }),
  );

  expect(Math.abs(turnDeg(0, bearingOf(between)))).toBeLessThan(2);
});

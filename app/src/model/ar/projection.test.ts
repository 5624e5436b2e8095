import fc from 'fast-check';

import { attitudeToward } from '../../../../dev/fakes/attitude';
import { poseOf, vectorOf } from './pose';
import {
  dragCorrectionDeg,
  lensFor,
  projectArrow,
  projectHorizon,
  projectPoint,
  projectSegment,
} from './projection';

const lens = lensFor({ width: 390, height: 844 });
const sky = (azimuthDeg, elevationDeg) => vectorOf({ azimuthDeg, elevationDeg });
const aimedAt = (azimuthDeg, elevationDeg, errorDeg = 0) =>
  poseOf(attitudeToward({ azimuthDeg, elevationDeg }), errorDeg);
const at = (x, y) => ({ x: expect.closeTo(x, 0), y: expect.closeTo(y, 0) });

/** The top edge leans a quarter turn to the right. */
function rolled({ forward, right, up }) {
  return { forward, up: right, right: { x: -up.x, y: -up.y, z: -up.z } };
}

test('the top edge is half the field of view above the middle', () => {
  expect(projectPoint(sky(0, 34.5), aimedAt(0, 0), lens)).toEqual(at(0, -422));
});

test('a point just across north is just to the right', () => {
  expect(projectPoint(sky(5, 0), aimedAt(355, 0), lens)).toEqual(at(108, 0));
});

test('a point behind the phone is not drawn', () => {
  expect(projectPoint(sky(180, 0), aimedAt(0, 0), lens)).toBeNull();
});

test('with the phone rolled to the right, what is higher lies to the left', () => {
  expect(projectPoint(sky(0, 10), rolled(aimedAt(0, 0)), lens)).toEqual(at(-108, 0));
});

test('the zenith can be in the middle of the view', () => {
  expect(projectPoint(sky(123, 90), aimedAt(0, 90), lens)).toEqual(at(0, 0));
});

test.each([
  ['upright', aimedAt(40, 15)],
  ['rolled', rolled(aimedAt(40, 15))],
])('%s, the horizon runs through the level point ahead', (_, pose) => {
  const { x, y } = projectPoint(sky(40, 0), pose, lens);

  expect(projectHorizon(pose, lens)).toMatchObject(at(x, y));
});

test('a segment that runs behind the phone leaves the view on its own side', () => {
  const { x, length } = projectSegment(sky(0, 0), sky(120, 0), aimedAt(0, 0), lens);

  expect(x - length / 2).toBeCloseTo(0);
});

test('the arrow points left at a target behind the left shoulder', () => {
  expect(projectArrow(sky(200, 0), aimedAt(0, 0), lens).x).toBeLessThan(-100);
});

test('there is no arrow while the target is in view', () => {
  expect(projectArrow(sky(5, 5), aimedAt(0, 0), lens)).toBeNull();
});

test('dragging the drawn Moon onto the real one removes a compass error of 20°', () => {
  const moon = sky(90, 55);
  const misled = aimedAt(80, 45, 20);
  const drawn = projectPoint(moon, misled, lens);
  const real = projectPoint(moon, aimedAt(80, 45), lens);

  expect(dragCorrectionDeg(drawn, real, misled, lens)).toBeCloseTo(-20);
});

test('no pose and no direction give a NaN', () => {
  const directions = fc.tuple(
    fc.oneof(fc.constantFrom(0, 90, 180), fc.nat(359)),
    fc.oneof(fc.constantFrom(-90, 0, 90), fc.integer({ min: -90, max: 90 })),
  );

  fc.assert(
    fc.property(directions, directions, directions, (aim, from, to) => {
      const pose = aimedAt(...aim);
      const drawn = [
        projectPoint(sky(...from), pose, lens),
        projectSegment(sky(...from), sky(...to), pose, lens),
        projectArrow(sky(...to), pose, lens),
        projectHorizon(pose, lens),
      ];

      expect(drawn.flatMap((shape) => Object.values(shape ?? {})).every(Number.isFinite)).toBe(
        true,
      );
    }),
    { numRuns: 1000 },
  );
});

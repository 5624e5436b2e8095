import { attitudeToward } from '../../../../dev/fakes/attitude';
import { guidanceFor } from './guidance';
import { poseOf } from './pose';

const justWestOfNorth = poseOf(attitudeToward({ azimuthDeg: 350, elevationDeg: 30 }), 0);

test.each([
  [20, 30, 'right'],
  [300, 50, 'left'],
  [170, 30, 'around'],
  [355, 60, 'higher'],
  [350, 10, 'lower'],
  [170, 88, 'higher'],
  [352, 33, 'found'],
])(
  'aimed at 350°, 30° up, a target at %d°, %d° up gives "%s"',
  (azimuthDeg, elevationDeg, guidance) => {
    expect(guidanceFor(justWestOfNorth, { azimuthDeg, elevationDeg }, false)).toBe(guidance);
  },
);

test('a target once found survives a small wobble', () => {
  const nearby = { azimuthDeg: 350, elevationDeg: 39 };

  expect(guidanceFor(justWestOfNorth, nearby, false)).toBe('higher');
  expect(guidanceFor(justWestOfNorth, nearby, true)).toBe('found');
});

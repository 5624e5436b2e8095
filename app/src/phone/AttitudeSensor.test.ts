import { Platform } from 'react-native';
import { IOSReferenceFrame, useAnimatedReaction, useAnimatedSensor } from 'react-native-reanimated';

import simulated from '../../test/reference/attitude.json';
import { plainFunctionsCalledBy } from '../../test/worklets';
import { directionOf, poseOf } from '../model/ar/pose';
import { AttitudeSensor } from './AttitudeSensor';

jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated'),
  useAnimatedSensor: jest.fn(),
  useAnimatedReaction: jest.fn(),
}));

const attitude = { get: () => null, set: jest.fn() };

beforeEach(() => {
  const { raw } = simulated[Platform.OS].find(({ name }) => name === 'upright east');
  useAnimatedSensor.mockReturnValue({ sensor: { get: () => raw } });
  AttitudeSensor({ attitude });
});

test('it asks for the unadjusted quaternion, to magnetic north', () => {
  expect(useAnimatedSensor.mock.lastCall[1]).toMatchObject({
    adjustToInterfaceOrientation: false,
    iosReferenceFrame: IOSReferenceFrame.XMagneticNorthZVertical,
  });
});

test("it reads this platform's quaternion", () => {
  const [read, react] = useAnimatedReaction.mock.lastCall;

  react(read());

  expect(directionOf(poseOf(attitude.set.mock.lastCall[0], 0).forward).azimuthDeg).toBeCloseTo(90);
});

test('a reading is handled by worklets alone', () => {
  expect(useAnimatedReaction.mock.lastCall.flatMap(plainFunctionsCalledBy)).toEqual([]);
});

import { screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import Animated from 'react-native-reanimated';

import { attitudeToward } from '../../../../dev/fakes/attitude';
import { CABIN, realSightings, SVALBARD, TOKYO } from '../../../test/builders';
import {
  happen,
  openTab,
  phoneInUse,
  press,
  renderApp,
  setClock,
  wait,
} from '../../../test/renderApp';
import { plainFunctionsCalledBy } from '../../../test/worklets';
import * as pose from '../../model/ar/pose';

const CABIN_DECLINATION_DEG = -13.55;
const [NEXT] = realSightings(CABIN, '2027-01-07T12:00Z');

async function openAr(phone = phoneInUse(), options = {}) {
  await renderApp(phone, options);
  await openTab('AR');
  return phone;
}

async function aim(phone, trueAzimuthDeg, elevationDeg) {
  phone.sensorReadings.emit(
    attitudeToward({ azimuthDeg: trueAzimuthDeg - CABIN_DECLINATION_DEG, elevationDeg }),
  );
  await wait(400);
}

const running = () =>
  screen.queryAllByTestId(/^(camera|sensor|keep-awake)$/, { includeHiddenElements: true }).length;

test('the camera, the sensor and the wake lock stop on leaving the tab', async () => {
  await openAr();
  expect(running()).toBe(3);

  await openTab('Home');
  expect(running()).toBe(0);
});

test('they stop in the background', async () => {
  const { foreground } = await openAr();

  await happen(() => foreground.emit(false));

  expect(running()).toBe(0);
});

test('sensor readings move the overlay and render nothing', async () => {
  const onRender = jest.fn();
  const wrapper = ({ children }) => (
    <Profiler id="app" onRender={onRender}>
      {children}
    </Profiler>
  );
  const phone = await openAr(phoneInUse(), { wrapper });
  const styles = () =>
    JSON.stringify(
      screen.UNSAFE_root.findAll(({ props }) => props.jestAnimatedStyle).map(
        ({ props }) => props.jestAnimatedStyle.value,
      ),
    );
  await wait(300);
  const before = styles();
  onRender.mockClear();

  for (let azimuthDeg = 0; azimuthDeg < 10; azimuthDeg++) {
    phone.sensorReadings.emit(attitudeToward({ azimuthDeg, elevationDeg: 20 }));
    await wait(16);
  }

  expect(styles()).not.toBe(before);
  expect(onRender).not.toHaveBeenCalled();
});

test('everything that runs for a frame is a worklet', async () => {
  await openAr();
  const styleUpdaters = screen
    .UNSAFE_getAllByType(Animated.View)
    .flatMap(({ props }) => props.style.at(-1).initial.updater);
  const perFrame = [
    ...styleUpdaters,
    ...Object.values(pose),
    getByGestureTestId('align').handlers.onChange,
  ];

  expect(styleUpdaters.length).toBeGreaterThan(20);
  expect(perFrame.flatMap(plainFunctionsCalledBy)).toEqual([]);
});

test('words lead to where the station will appear', async () => {
  const phone = await openAr();

  await aim(phone, NEXT.appearAzDeg + 40, 10);
  expect(screen.getByText('Turn left')).toBeOnTheScreen();

  await aim(phone, NEXT.appearAzDeg, 10);
  expect(screen.getByText('It will appear here')).toBeOnTheScreen();
});

test('finding the station gives one tap', async () => {
  setClock('2027-01-09T23:45:30Z');
  const phone = await openAr();
  const { azimuthDeg, elevationDeg } = NEXT.directionAt(Date.now());

  await aim(phone, azimuthDeg, elevationDeg);
  await aim(phone, azimuthDeg + 2, elevationDeg);

  expect(screen.getByText('There it is!')).toBeOnTheScreen();
  expect(phone.feedback.hapticTap).toHaveBeenCalledTimes(1);
});

test('a screen reader hears "south-west" once, not at every reading', async () => {
  const phone = await openAr();

  for (let azimuthDeg = 220; azimuthDeg <= 230; azimuthDeg++) await aim(phone, azimuthDeg, 10);

  expect(phone.feedback.announce.mock.calls).toEqual([['Facing south-west. Turn left']]);
});

test('a future arc carries its day and time', async () => {
  await openAr();

  expect(screen.getByText('Sat, Jan 9 · 18:45', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('with no arc, the station is shown as not visible', async () => {
  await openAr(phoneInUse({ places: [SVALBARD] }));

  expect(
    screen.getByText('Station (not visible)', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

describe('with a compass that is 20° out', () => {
  async function dragIntoLine() {
    const phone = await openAr();
    await aim(phone, NEXT.appearAzDeg + 20, 10);
    await press('Align');
    const drag = [
      { state: State.ACTIVE, x: 20, y: 300, translationX: 0 },
      { x: 180, y: 300, translationX: 160 },
    ];
    await happen(() => fireGestureHandler(getByGestureTestId('align'), drag));
    return phone;
  }

  test('dragging the overlay removes the error', async () => {
    await dragIntoLine();

    await press('Done');
    await wait(400);

    expect(screen.getByText('It will appear here')).toBeOnTheScreen();
  });

  test('the alignment outlasts a look at another tab', async () => {
    const phone = await dragIntoLine();

    await openTab('Home');
    await openTab('AR');
    await aim(phone, NEXT.appearAzDeg + 20, 10);

    expect(screen.getByText('It will appear here')).toBeOnTheScreen();
  });

  test('Reset brings it back', async () => {
    await dragIntoLine();

    await press('Reset');
    await press('Done');
    await wait(400);

    expect(screen.getByText('Turn left')).toBeOnTheScreen();
  });
});

test('a compass that stays poor asks to be calibrated', async () => {
  const phone = await openAr();
  await aim(phone, 0, 0);

  await happen(() => phone.compassQuality.emit({ isAccurate: false }));
  expect(screen.queryByText('Calibrate the compass')).toBeNull();

  await wait(4000);
  await happen(() => phone.compassQuality.emit({ isAccurate: false }));
  expect(screen.getByText('Calibrate the compass')).toBeOnTheScreen();
});

test('a phone with no magnetometer gets the chart and words, and no prompt to calibrate', async () => {
  const phone = await openAr();

  await wait(5000);
  await happen(() => phone.compassQuality.emit({ isAccurate: false }));

  expect(screen.getByRole('img', { name: /Sky chart/ })).toBeOnTheScreen();
  expect(screen.getByText('Appears 10° up in the south')).toBeOnTheScreen();
  expect(screen.queryByText('Calibrate the compass')).toBeNull();
});

test('it says when the place is far from the phone', async () => {
  const phone = phoneInUse({ places: [TOKYO], region: { timeZone: TOKYO.timeZone } });
  phone.location.permission.current = 'granted';

  await openAr(phone);

  expect(screen.getByText(/Tokyo, which is far from this phone/)).toBeOnTheScreen();
});

test('offline, the Info sheet calls the position estimated', async () => {
  const phone = phoneInUse();
  phone.server.isReachable = false;
  await openAr(phone);

  await press('Station info');

  expect(screen.getByText('Position estimated')).toBeOnTheScreen();
});

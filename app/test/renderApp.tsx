import { NOW_MS } from '@sighting/core/test/examples';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '../src/App';
import { Measured } from '../src/ui/Measured';
import { CABIN } from './builders';
import { fakePhone } from './fakes/phone';

const VIEW_SIZE = { width: 360, height: 600 };

beforeEach(() => jest.useFakeTimers({ now: NOW_MS }));

/** A phone whose owner has given a place and seen the tutorials. The first place is the active one. */
export function phoneInUse({ places = [CABIN], settings = {}, saved = {}, ...options } = {}) {
  const phone = fakePhone({
    ...options,
    saved: {
      places: { places, activeId: places[0]?.id ?? null },
      settings: { welcomeDone: true, tutorialHomeDone: true, tutorialArDone: true, ...settings },
      ...saved,
    },
  });
  if (settings.notificationsOn) phone.alerts.permission.current = 'granted';
  return phone;
}

export async function renderApp(phone = phoneInUse(), options = {}) {
  render(<App services={phone} />, options);
  await settle();
  return phone;
}

export async function killAndReopen(phone) {
  screen.unmount();
  await renderApp(phone);
}

export function setClock(time) {
  jest.setSystemTime(Date.parse(time));
}

export async function wait(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Lets promises and navigation run their course, and gives maps and the AR view a size. */
export async function settle() {
  await wait(20);
  await wait(20);
  for (const measured of screen.UNSAFE_queryAllByType(Measured)) {
    fireEvent(measured.children[0], 'layout', { nativeEvent: { layout: VIEW_SIZE } });
  }
}

/** Something that the world does to the app. */
export async function happen(event) {
  await act(async () => event());
  await settle();
}

export async function returnToApp(phone) {
  await happen(() => phone.foreground.emit(false));
  await happen(() => phone.foreground.emit(true));
}

export async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle();
}

export async function openTab(name) {
  fireEvent.press(screen.getByLabelText(name));
  await settle();
}

export async function openSettings(page) {
  await openTab('Settings');
  await press(page);
}

export async function type(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settle();
}

export async function pullToRefresh() {
  const [{ props }] = screen.UNSAFE_root.findAll((node) => node.props.refreshControl);
  await happen(props.refreshControl.props.onRefresh);
}

/** What a screen reader says for each row of the list. */
export function sightingRows() {
  return screen.queryAllByLabelText(/, rated /).map(({ props }) => props.accessibilityLabel);
}

import { screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { CABIN, TOKYO } from '../../../test/builders';
import { happen, openSettings, phoneInUse, press, renderApp, type } from '../../../test/renderApp';
import { SvgLabel } from '../../ui/SvgLabel';
import { PlaceScreen } from './PlaceScreen';

async function openForm(button, phone = phoneInUse()) {
  await renderApp(phone);
  await openSettings('Locations');
  await press(button);
  return phone;
}

const storedPlaces = ({ storage }) => JSON.parse(storage.items.get('places')).state.places;
const tapMap = ({ x, y }) =>
  happen(() => fireGestureHandler(getByGestureTestId('map-tap'), [{ x, y }]));

test('a city from the search is saved with its time zone, and becomes active', async () => {
  const phone = await openForm('Add a place');

  await type('Search for a city', 'sao paulo');
  await press('São Paulo');
  await press('Save place');

  expect(screen.getByRole('radio', { name: 'São Paulo' })).toBeChecked();
  expect(storedPlaces(phone)[1].timeZone).toBe('America/Sao_Paulo');
});

test("picking another city replaces a city's name", async () => {
  await openForm('Edit Tokyo', phoneInUse({ places: [TOKYO] }));

  await type('Search for a city', 'sao paulo');
  await press('São Paulo');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('São Paulo');
});

test('a pair pasted as the latitude fills both fields', async () => {
  await openForm('Add a place');

  await type('Latitude', '45.5, -73.6');

  expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('45.5');
  expect(screen.getByLabelText('Longitude')).toHaveDisplayValue('-73.6');
});

test('a tap on the map zooms in, and a second one picks a town', async () => {
  await openForm('Add a place');
  await press('Pick on the map');

  await tapMap({ x: 185, y: 160 });
  await tapMap(
    screen.UNSAFE_getAllByType(SvgLabel).find(({ props }) => props.children === 'Boston').props,
  );
  await press('Use this spot');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Boston');
  expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('42.36');
});

test('an edited coordinate is there when the place is opened again', async () => {
  await openForm('Edit Cabin');
  await type('Latitude', `52°37'48"N`);
  await press('Save place');

  await press('Edit Cabin');

  expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('52.63');
});

test('typed text is not lost without a question', async () => {
  const { systemUi } = await openForm('Add a place');
  await type('Name', 'Lake');
  systemUi.confirm.mockResolvedValue(false);

  await happen(screen.UNSAFE_getByType(PlaceScreen).props.navigation.goBack);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Lake');
});

test('deleting the active place makes another one active', async () => {
  await openForm('Edit Cabin', phoneInUse({ places: [CABIN, TOKYO] }));

  await press('Delete place');

  expect(screen.getByRole('radio', { name: 'Tokyo' })).toBeChecked();
});

test('the last place cannot be deleted without a device location', async () => {
  const phone = await openForm('Edit Cabin');

  await press('Delete place');

  expect(screen.getByText(/This is your only place/)).toBeOnTheScreen();
  expect(storedPlaces(phone)).toEqual([CABIN]);
});

test("the device's location takes over from the last place", async () => {
  const phone = await openForm('Edit Cabin');
  phone.location.permission.current = 'granted';

  await press('Delete place');

  expect(storedPlaces(phone)).toMatchObject([{ isDevice: true }]);
});

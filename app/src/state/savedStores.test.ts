import { AFTER_REBOOST, JANUARY_ELEMENTS } from '@sighting/core/test/examples';

import { CABIN, fetchedAtEpoch } from '../../test/builders';
import { fakeStorage } from '../../test/fakes/storage';
import formatOne from '../../test/storedFormats/1.json';
import { openSavedStores } from './savedStores';

const bundled = fetchedAtEpoch(JANUARY_ELEMENTS);

test.each(Object.keys(formatOne))('%s stored in format 1 opens whole', async (key) => {
  const stores = await openSavedStores(fakeStorage(formatOne), bundled);

  expect(stores[key].getState()).toMatchObject(formatOne[key]);
});

test.each(['{"state":', '"text"', 'null', '{"state":{"line1":"x"},"version":1}'])(
  'caches that hold %s cost no places',
  async (damage) => {
    const storage = fakeStorage({ places: { places: [CABIN], activeId: CABIN.id } });
    for (const key of ['elements', 'trajectory', 'feed', 'articles'])
      storage.items.set(key, damage);

    const stores = await openSavedStores(storage, bundled);

    expect(stores.places.getState().places).toEqual([CABIN]);
    expect(stores.elements.getState()).toEqual(bundled);
  },
);

test('a damaged place is dropped alone', async () => {
  const storage = fakeStorage({ places: { places: [{ ...CABIN, lat: 'north' }, CABIN] } });

  const { places } = await openSavedStores(storage, bundled);

  expect(places.getState().places).toEqual([CABIN]);
});

test('a damaged setting alone returns to its default', async () => {
  const storage = fakeStorage({ settings: { leadMin: 7, precision: 'rounded' } });

  const { settings } = await openSavedStores(storage, bundled);

  expect(settings.getState()).toMatchObject({ leadMin: 10, precision: 'rounded' });
});

test('bundled elements replace older cached ones', async () => {
  const { elements } = await openSavedStores(
    fakeStorage({ elements: fetchedAtEpoch(AFTER_REBOOST) }),
    bundled,
  );

  expect(elements.getState()).toEqual(bundled);
});

import { searchCities } from './citySearch';
import { areaOfCity } from './cityTable';
import { nameOf } from './nearbyCities';

test.each([
  ['sao paulo', 'São Paulo'],
  ['ZURICH', 'Zürich'],
  ['montréal', 'Montréal'],
  [' new  york ', 'New York City'],
  ['st. petersburg', 'Saint Petersburg'],
  ['ft worth', 'Fort Worth'],
  ['lodz', 'Łódź'],
  ['München', 'Munich'],
  ['東京', 'Tokyo'],
  ['lond', 'London'],
])('"%s" finds %s first', (query, name) => {
  expect(searchCities(query, 'en')[0].name).toBe(name);
});

test.each(['Paris, Texas', 'paris tx', 'paris usa'])(
  '"%s" picks among cities of that name',
  (query) => {
    const [paris] = searchCities(query, 'en');

    expect(areaOfCity(paris.row, 'en')).toBe('Texas, United States');
  },
);

test("the country is named in the user's language", () => {
  const [paris] = searchCities('Paris', 'de');

  expect(areaOfCity(paris.row, 'de')).toMatch(/Frankreich$/);
});

test.each(['', '|', 'qqqq'])('"%s" finds nothing', (query) => {
  expect(searchCities(query, 'en')).toEqual([]);
});

test('a place far from any city has no name', () => {
  expect(nameOf({ lat: 0, lon: -30 })).toBe('');
});

test('the Eiffel Tower is in Paris, though a suburb is nearer', () => {
  expect(nameOf({ lat: 48.858, lon: 2.294 })).toBe('Paris');
});

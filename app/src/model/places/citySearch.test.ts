import { searchCities } from './citySearch';
import { areaOfCity } from './cityTable';
import { nearestCity } from './nearbyCities';

test.each([
  ['sao paulo', 'São Paulo'],
  ['ZURICH', 'Zürich'],
  ['montréal', 'Montréal'],
  [' new  york ', 'New York City'],
  ['st. petersburg', 'Saint Petersburg'],
  ['lodz', 'Łódź'],
  ['München', 'Munich'],
  ['東京', 'Tokyo'],
  ['lond', 'London'],
])('"%s" finds %s first', (query, name) => {
  expect(searchCities(query, 'en')[0].name).toBe(name);
});

test('a region after the name picks among cities of that name', () => {
  const [paris] = searchCities('Paris, Texas', 'en');

  expect(areaOfCity(paris.row, 'en')).toBe('Texas, United States');
});

test("the country is named in the user's language", () => {
  const [paris] = searchCities('Paris', 'de');

  expect(areaOfCity(paris.row, 'de')).toMatch(/Frankreich$/);
});

test.each(['', '|', 'qqqq'])('"%s" finds nothing', (query) => {
  expect(searchCities(query, 'en')).toEqual([]);
});

test('a place far from any city has no name', () => {
  expect(nearestCity({ lat: 0, lon: -30 })).toBeNull();
});

import { readDraft } from './placeForm';

const read = (changes) =>
  readDraft(
    { name: 'Cabin', lat: '45.5', lon: '-73.6', timeZone: null, ...changes },
    { n: 'N', e: 'E', s: 'S', w: 'W' },
  );

test('the time zone of raw coordinates is looked up', () => {
  expect(read({}).details.timeZone).toBe('America/Toronto');
});

test('coordinates in a border town get its time zone', () => {
  expect(read({ lat: '32.73', lon: '-114.62' }).details.timeZone).toBe('America/Phoenix');
});

test("a city's own time zone wins", () => {
  expect(read({ timeZone: 'America/Phoenix' }).details.timeZone).toBe('America/Phoenix');
});

test('a zone that the phone does not know gives way to solar time', () => {
  expect(read({ timeZone: 'America/Not_Yet_Known' }).details.timeZone).toBe('UTC-5');
});

test('latitude 0 and longitude 180 are a valid place', () => {
  expect(read({ lat: '0', lon: '180' }).details).toMatchObject({ lat: 0, lon: 180 });
});

test('a pair typed into the latitude alone is understood', () => {
  expect(read({ lat: '45.5, -73.6', lon: '' }).details).toMatchObject({ lat: 45.5, lon: -73.6 });
});

test.each([
  ['  ', 'empty'],
  ['x'.repeat(41), 'tooLong'],
  ['🛰'.repeat(40), undefined],
])('the name "%s" has the fault %s', (name, fault) => {
  expect(read({ name }).faults.name).toBe(fault);
});

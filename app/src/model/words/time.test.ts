import { aWording, CABIN, TOKYO } from '../../../test/builders';
import { clockText, countdownText, dateText, dayText, localTime, markedClockText } from './time';

const british = aWording({ languageTags: ['en-GB'] });

test.each([
  ['2027-01-10T08:59:05Z', 'Asia/Tokyo', /Sunday,? 10 January/, '17:59'],
  ['2027-01-10T15:50:11Z', 'Pacific/Apia', /Monday,? 11 January/, '04:50'],
  ['2027-01-10T15:50:11Z', 'Pacific/Pago_Pago', /Sunday,? 10 January/, '04:50'],
  ['2027-03-14T00:15:00Z', 'America/Toronto', /13 March/, '19:15'],
  ['2027-03-14T23:28:00Z', 'America/Toronto', /14 March/, '19:28'],
])('%s in %s', (iso, zone, date, clock) => {
  const time = localTime(iso, zone);

  expect(dateText(british, time, 'weekday')).toMatch(date);
  expect(clockText(british, time)).toBe(clock);
});

test.each([
  ['17:54:44', '17:54', '5:54 PM'],
  ['00:05:00', '00:05', '12:05 AM'],
  ['12:00:59', '12:00', '12:00 PM'],
])('%s reads %s or %s', (clock, on24HourClock, on12HourClock) => {
  const time = localTime(`2027-01-14T${clock}Z`, 'utc');

  expect(clockText(aWording({ uses24HourClock: true }), time)).toBe(on24HourClock);
  expect(clockText(aWording({ uses24HourClock: false }), time)).toBe(on12HourClock);
});

test("a time is marked when it is not the phone's", () => {
  const inLosAngeles = aWording({ timeZone: 'America/Los_Angeles' });

  expect(markedClockText(inLosAngeles, TOKYO, '2027-01-10T08:59:05Z')).toBe('17:59 (Tokyo time)');
});

test('another zone with the same clock is not marked', () => {
  const inNewYork = aWording({ timeZone: 'America/New_York' });

  expect(markedClockText(inNewYork, CABIN, '2027-01-14T22:54:44Z')).toBe('17:54');
});

test("today and tomorrow go by the place's calendar", () => {
  const start = localTime('2027-01-10T08:59Z', TOKYO.timeZone);

  expect(dayText(british, start, Date.parse('2027-01-09T14:59Z'))).toMatch(/^Tomorrow/);
  expect(dayText(british, start, Date.parse('2027-01-09T15:00Z'))).toMatch(/^Today/);
});

test.each([
  [59, 'in 59 s'],
  [61, 'in 1 min 1 s'],
  [7500, 'in 2 h 5 min'],
  [90_000, 'in 1 day 1 h'],
  [180_000, 'in 2 days 2 h'],
])('%d seconds are "%s"', (seconds, text) => {
  expect(countdownText(british, seconds * 1000)).toBe(text);
});

import fc from 'fast-check';

import { AFTER_REBOOST, BEFORE_REBOOST, JANUARY_ELEMENTS } from '../../test/examples';
import { elementsFault, epochMsOf, newerElements, orbitFromElements } from './elements';

const { line1, line2 } = JANUARY_ELEMENTS;

test.each([
  ['an HTML page', '<!DOCTYPE html>', '<html>', 'not a two-line element set'],
  ['a message', 'No GP data found', '', 'not a two-line element set'],
  ['a cut line', line1, line2.slice(0, 60), 'not a two-line element set'],
  ['swapped lines', line2, line1, 'not a two-line element set'],
  ['a wrong checksum', line1.replace(/4$/, '5'), line2, 'wrong checksum'],
  [
    'another satellite',
    line1.replace('25544', '25454'),
    line2.replace('25544', '25454'),
    'not for satellite 25544',
  ],
  ['a far higher orbit', line1, line2.replace('15.501', '11.505'), 'not an orbit'],
])('%s is refused', (_, first, second, reason) => {
  expect(() => orbitFromElements({ line1: first, line2: second })).toThrow(reason);
});

test('any one wrong digit is noticed', () => {
  const digitColumns = [...line2].flatMap((character, column) =>
    /\d/.test(character) ? [column] : [],
  );

  fc.assert(
    fc.property(
      fc.constantFrom(...digitColumns),
      fc.integer({ min: 1, max: 9 }),
      (column, error) => {
        const wrongDigit = (Number(line2[column]) + error) % 10;
        const damaged = line2.slice(0, column) + wrongDigit + line2.slice(column + 1);

        expect(elementsFault({ line1, line2: damaged })).not.toBeNull();
      },
    ),
  );
});

test('the epoch is read from the first line', () => {
  expect(new Date(epochMsOf(JANUARY_ELEMENTS)).toISOString()).toBe('2027-01-02T04:21:01.725Z');
});

test('newer elements win, whichever came first', () => {
  expect(newerElements(BEFORE_REBOOST, AFTER_REBOOST)).toBe(AFTER_REBOOST);
  expect(newerElements(AFTER_REBOOST, BEFORE_REBOOST)).toBe(AFTER_REBOOST);
});

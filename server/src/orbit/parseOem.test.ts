import { test } from 'node:test';
import { gzipSync } from 'node:zlib';

import { expect } from 'expect';
import fc from 'fast-check';

import { DAY_MS, HOUR_MS, MINUTE_MS, orbitFromElements, orbitFromTrajectory } from '@sighting/core';

import '../../../core/test/seedPropertyTests';
import { oemOf } from '../../../dev/server/standIns/oem';
import { parseOem } from './parseOem';

const ELEMENTS = {
  line1: '1 25544U 98067A   26182.50817465  .00006185  00000+0  11827-3 0  9996',
  line2: '2 25544  51.6311 229.1989 0004224 255.0896 104.9625 15.49503254573972',
};
const fromMs = Date.parse('2026-07-01T12:00:00Z');
const SPAN = { fromMs, toMs: fromMs + 2 * HOUR_MS + MINUTE_MS };
const OEM = oemOf(ELEMENTS, SPAN);

function kmFromElements(text, timeMs) {
  const a = orbitFromTrajectory(parseOem(text)).positionKmAt(timeMs);
  const b = orbitFromElements(ELEMENTS).positionKmAt(timeMs);
  return Math.hypot(a.x - b.x, a.y - b.y, a.z - b.z);
}

test('the trajectory has the date and the whole span of the file', () => {
  const trajectory = parseOem(OEM);

  expect(trajectory.issuedAtMs).toBe(fromMs);
  expect(orbitFromTrajectory(trajectory).span).toEqual(SPAN);
});

test("NASA's own vectors, once rotated, lie within 5 km of that day's elements", () => {
  const header = oemOf(ELEMENTS, { fromMs, toMs: fromMs + 28 * MINUTE_MS }).replace(
    /^2026.*/gm,
    '',
  );
  // From NASA's issue of 1 July 2026, rounded to the metre.
  const rows = `
    2026-07-01T12:00:00.000 -5409.858 -1601.046 -3793.860 -1.081 -6.307 4.203
    2026-07-01T12:04:00.000 -5469.929 -3038.195 -2659.322 0.584 -5.596 5.194
    2026-07-01T12:08:00.000 -5132.680 -4254.647 -1331.080 2.209 -4.479 5.807
    2026-07-01T12:12:00.000 -4422.246 -5161.751 94.216 3.675 -3.034 5.998
    2026-07-01T12:16:00.000 -3390.088 -5693.329 1512.636 4.874 -1.369 5.750
    2026-07-01T12:20:00.000 -2111.271 -5810.670 2820.685 5.718 0.397 5.083
    2026-07-01T12:24:00.000 -678.886 -5505.367 3922.987 6.146 2.132 4.046
    2026-07-01T12:28:00.000 802.852 -4799.855 4739.307 6.127 3.711 2.715`;

  expect(kmFromElements(header + rows, fromMs + 14 * MINUTE_MS)).toBeLessThan(5);
});

test('whatever the step, the trajectory keeps within 100 m of the path in the file', () => {
  const stepMs = fc.integer({ min: 20_000, max: 240_000 });
  const timeMs = fc.integer({ min: fromMs + 15 * MINUTE_MS, max: SPAN.toMs - 15 * MINUTE_MS });

  fc.assert(
    fc.property(stepMs, timeMs, (stepMs, timeMs) => {
      expect(kmFromElements(oemOf(ELEMENTS, SPAN, stepMs), timeMs)).toBeLessThan(0.1);
    }),
  );
});

test('the two-second rows of a burn are thinned out', () => {
  expect(parseOem(oemOf(ELEMENTS, SPAN, 2000)).offsetsS).toHaveLength(35);
});

test('15 days at the closest step that is kept fit in 100 kB compressed', () => {
  const text = oemOf(ELEMENTS, { fromMs, toMs: fromMs + 15 * DAY_MS }, 210_000);

  expect(gzipSync(JSON.stringify(parseOem(text))).length).toBeLessThan(100_000);
});

test('a byte-order mark and CRLF endings change nothing', () => {
  expect(parseOem(`\uFEFF${OEM.replaceAll('\n', '\r\n')}`)).toEqual(parseOem(OEM));
});

test('a file cut anywhere before its last figure is refused', () => {
  fc.assert(
    fc.property(fc.nat(OEM.lastIndexOf(' ')), (length) => {
      expect(() => parseOem(OEM.slice(0, length))).toThrow('Damaged trajectory file');
    }),
  );
});

for (const [name, text, fault] of [
  ['an error page', '<Error><Code>AccessDenied</Code></Error>', 'no CCSDS_OEM_VERS'],
  ['a file without its last line', OEM.replace(/.*\n$/, ''), 'cut short'],
  ['another frame', OEM.replace('EME2000', 'ITRF'), 'REF_FRAME'],
  ['another time system', OEM.replace('= UTC', '= TAI'), 'TIME_SYSTEM'],
  ['another spacecraft', OEM.replace('= ISS', '= HST'), 'OBJECT_NAME'],
  ['a missing hour', OEM.replace(/^2026-07-01T13.*\n/gm, ''), 'rows are missing'],
  ['a row out of order', OEM.replace('T12:08', 'T12:02'), 'row 3 is out of order'],
  ['a row that is not a number', OEM.replace(/(T12:08\S+) \S+/, '$1 n/a'), 'row 3 is not a time'],
  ['a row far out in space', OEM.replace(/(T12:08\S+) \S+/, '$1 42164'), 'row 3 is not where'],
  ['a file of ten minutes', oemOf(ELEMENTS, { fromMs, toMs: fromMs + 10 * MINUTE_MS }), 'too few'],
]) {
  test(`${name} is refused`, () => {
    expect(() => parseOem(text)).toThrow(fault);
  });
}

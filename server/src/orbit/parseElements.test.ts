import { test } from 'node:test';

import { expect } from 'expect';
import fc from 'fast-check';

import '../../../core/test/seedPropertyTests';
import { RECORDED_ELEMENTS } from '../../../dev/fakes/recordedElements';
import { celestrakReply, satnogsReply } from '../../../dev/server/standIns/upstreams';
import { parseCelestrakReply, parseSatnogsReply } from './parseElements';

const REPLY = celestrakReply(RECORDED_ELEMENTS).body;

test("CelesTrak's padded name line and CRLF endings are left behind", () => {
  expect(parseCelestrakReply(REPLY)).toEqual(RECORDED_ELEMENTS);
});

test("SatNOGS's record gives the same elements", () => {
  expect(parseSatnogsReply(satnogsReply(RECORDED_ELEMENTS).body)).toEqual(RECORDED_ELEMENTS);
});

for (const [name, text, fault] of [
  ['an HTML page', '<html><body>Busy</body></html>', 'not a two-line element set'],
  ['"No GP data found"', 'No GP data found', 'not a two-line element set'],
  ['a wrong checksum', REPLY.replace('51.6330', '51.6331'), 'wrong checksum'],
  ['another satellite', REPLY.replaceAll('25544', '25553'), 'not for satellite 25544'],
]) {
  test(`${name} is refused`, () => {
    expect(() => parseCelestrakReply(text)).toThrow(fault);
  });
}

test('a reply cut anywhere is refused', () => {
  fc.assert(
    fc.property(fc.nat(REPLY.trimEnd().length - 1), (length) => {
      expect(() => parseCelestrakReply(REPLY.slice(0, length))).toThrow('Damaged orbit elements');
    }),
  );
});

test('whatever else SatNOGS may send is refused as damaged', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.json()), (text) => {
      expect(() => parseSatnogsReply(text)).toThrow('Damaged orbit elements');
    }),
  );
});

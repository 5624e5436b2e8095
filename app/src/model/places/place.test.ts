import fc from 'fast-check';

import { atPrecision } from './place';

test('rounded precision cuts toward zero', () => {
  expect(atPrecision({ lat: 45.59, lon: -73.69 }, 'rounded')).toEqual({ lat: 45.5, lon: -73.6 });
});

test('rounding twice moves a place no further', () => {
  fc.assert(
    fc.property(fc.integer({ min: -180_000, max: 180_000 }), (thousandths) => {
      const once = atPrecision({ lat: 0, lon: thousandths / 1000 }, 'rounded');

      expect(atPrecision(once, 'rounded')).toEqual(once);
    }),
    { numRuns: 1000 },
  );
});

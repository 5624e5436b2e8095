import { aSighting, aWording, CABIN, realSightings, SYDNEY } from '../../../test/builders';
import { appearText, sentenceText } from './sighting';

test('directions give the reason and the height', () => {
  const [sighting] = realSightings(SYDNEY, '2027-01-16T17:00Z');

  expect(appearText(aWording(), sighting)).toBe('Comes out of shadow 35° up in the north');
});

test.each(['Tom & <Ana>', '{{time}}', '$t(app.name)', '$&'])('the name %s stays text', (name) => {
  const sighting = aSighting({ place: { ...CABIN, name } });

  expect(sentenceText(aWording(), sighting, 'shared')).toContain(
    `over ${name} on Thursday, January 14 at 17:54:`,
  );
});

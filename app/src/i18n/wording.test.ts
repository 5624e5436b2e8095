import { aWording } from '../../test/builders';

test.each([
  [['de-AT'], 'de'],
  [['pt-PT'], 'pt-BR'],
  [['zh-Hans-CN'], 'zh-Hans'],
  [['sv-SE', 'fr-FR', 'en-US'], 'fr'],
  [['sv-SE'], 'en'],
])('a phone set to %j gets %s', (languageTags, language) => {
  expect(aWording({ languageTags }).language).toBe(language);
});

test("numbers follow the phone's language", () => {
  expect(aWording({ languageTags: ['de-DE'] }).t('units.kmh', { value: 27590 })).toMatch(
    /^27\.590\skm\/h$/,
  );
});

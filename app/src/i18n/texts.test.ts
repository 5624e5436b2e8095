import { LANGUAGES } from './languages';
import { TEXTS } from './texts';

const TRANSLATED = LANGUAGES.filter((language) => language !== 'en');
const COUNTS = Array.from({ length: 101 }, (_, count) => count);

/** `{ tabs: { home: 'Home' } }` becomes `[['tabs.home', 'Home']]`. */
function entriesOf(texts, prefix = '') {
  return Object.entries(texts).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : entriesOf(value, `${prefix}${name}.`),
  );
}

function keysOf(language) {
  return entriesOf(TEXTS[language])
    .map(([key]) => key)
    .sort();
}

function placeholdersByKey(language) {
  return Object.fromEntries(
    entriesOf(TEXTS[language]).map(([key, text]) => [key, (text.match(/{{.*?}}/g) ?? []).sort()]),
  );
}

test.each(TRANSLATED)('%s has the same keys as English', (language) => {
  expect(keysOf(language)).toEqual(keysOf('en'));
});

test.each(TRANSLATED)('%s has the same placeholders and formats as English', (language) => {
  expect(placeholdersByKey(language)).toEqual(placeholdersByKey('en'));
});

test.each(LANGUAGES)('%s has a plural form for every count from 0 to 100', (language) => {
  const rules = new Intl.PluralRules(language);
  const categories = [...new Set(COUNTS.map((count) => rules.select(count)))];
  const keys = keysOf(language);
  const pluralKeys = keys.filter((key) => key.includes('_')).map((key) => key.split('_')[0]);

  const missing = [...new Set(pluralKeys)]
    .flatMap((key) => categories.map((category) => `${key}_${category}`))
    .filter((form) => !keys.includes(form));

  expect(missing).toEqual([]);
});

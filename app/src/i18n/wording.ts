// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { createInstance, type TFunction } from 'i18next';

import type { Region } from '../services/system';
import { chooseLanguage, type Language } from './languages';
import { TEXTS } from './texts';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof TEXTS.en };
  }
}

/** All that is needed to put something into words for this phone's owner. */
export interface Wording {
  t: TFunction;
  language: Language;
  locale: string;
  phoneTimeZone: string;
  uses24HourClock: boolean;
}

export function wordingFor(region: Region): Wording {
  const { language, locale } = chooseLanguage(region.languageTags);
  const i18n = createInstance();
  void i18n.init({
    lng: locale,
    fallbackLng: language,
    resources: { [language]: { translation: TEXTS[language] } },
    initAsync: false,
    // Text goes to native views, never to HTML.
    interpolation: { escapeValue: false },
  });
  return {
    t: i18n.t,
    language,
    locale,
    phoneTimeZone: region.timeZone,
    uses24HourClock: region.uses24HourClock,
  };
}

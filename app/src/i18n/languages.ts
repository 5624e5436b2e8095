export const LANGUAGES = ['en', 'es', 'fr', 'de', 'pt-BR', 'ja', 'zh-Hans', 'hi'] as const;

export type Language = (typeof LANGUAGES)[number];

const baseLanguage = (tag: string): string | undefined => tag.split('-')[0];

/**
 * The first of the phone's languages that the app speaks. `locale` keeps the phone's region,
 * so that British English gets "10 January".
 */
export function chooseLanguage(languageTags: string[]): { language: Language; locale: string } {
  for (const locale of languageTags) {
    const language = LANGUAGES.find((ours) => baseLanguage(ours) === baseLanguage(locale));
    if (language) return { language, locale };
  }
  return { language: 'en', locale: 'en' };
}

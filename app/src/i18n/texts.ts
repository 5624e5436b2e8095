import type { Language } from './languages';
import en from './locales/en.json';

export const TEXTS: Record<Language, typeof en> = {
  en,
  es: en,
  fr: en,
  de: en,
  'pt-BR': en,
  ja: en,
  'zh-Hans': en,
  hi: en,
};

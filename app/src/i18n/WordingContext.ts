import { createContext, useContext } from 'react';

import type { Wording } from './wording';

export const WordingContext = createContext<Wording | null>(null);

export function useWording(): Wording {
  const wording = useContext(WordingContext);
  if (!wording) throw new Error('useWording was called outside <App>');
  return wording;
}

import { useStore } from 'zustand';

import type { Settings, Units } from '../model/settings';
import { useAppData } from './AppDataContext';

export function useSetting<Key extends keyof Settings>(
  key: Key,
): [Settings[Key], (value: Settings[Key]) => void] {
  const { settings } = useAppData();
  return [
    useStore(settings, (state) => state[key]),
    (value) => settings.setState({ [key]: value }),
  ];
}

export function useUnits(): Units {
  const [chosen] = useSetting('units');
  const usesMiles = useStore(useAppData().locale, ({ region }) => region.usesMiles);
  return chosen ?? (usesMiles ? 'imperial' : 'metric');
}

import { wordingFor } from '../i18n/wording';
import type { Services } from '../services/services';
import type { AppData } from '../state/appData';

/** Language, time zone and the 24-hour switch can all change while the app is in the background. */
export function rereadRegion(
  { locale }: AppData,
  { readRegion }: Pick<Services, 'readRegion'>,
): void {
  const region = readRegion();
  if (JSON.stringify(region) !== JSON.stringify(locale.getState().region)) {
    locale.setState({ region, wording: wordingFor(region) });
  }
}

import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import { useWording } from '../../i18n/WordingContext';
import { Notice } from '../Notice';

export function EstimatedNotice(): ReactElement {
  return <Notice icon={WifiOff} text={useWording().t('sighting.estimated')} />;
}

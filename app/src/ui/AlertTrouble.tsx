import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';

import { useWording } from '../i18n/WordingContext';
import type { AlertObstacle } from '../model/alerts/plannedAlert';
import { useServices } from '../services/ServicesContext';
import { Notice } from './Notice';

export function AlertTrouble({ trouble }: { trouble: AlertObstacle }): ReactElement {
  const { t } = useWording();
  const { alerts, systemUi } = useServices();
  switch (trouble) {
    case 'blocked': {
      const action = {
        label: t('notifications.allowInSettings'),
        onPress: systemUi.openAppSettings,
      };
      return <Notice icon={BellOff} text={t('notifications.blocked')} action={action} />;
    }
    case 'inexact': {
      const action = {
        label: t('notifications.allowExact'),
        onPress: alerts.openExactTimingSettings,
      };
      return <Notice icon={AlarmClock} text={t('notifications.inexact')} action={action} />;
    }
    case 'failed':
      return <Notice icon={BellOff} text={t('notifications.failed')} />;
  }
}

import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useWording } from '../../i18n/WordingContext';
import { useServices } from '../../services/ServicesContext';
import { useAlertSwitch } from '../../state/alerts';
import { useAppData } from '../../state/AppDataContext';
import { turnAlertsOn } from '../../sync/turnAlertsOn';
import { AlertTrouble } from '../../ui/AlertTrouble';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';

/** Offers alerts once. After that it appears only if something keeps them from arriving. */
export function AlertOffer(): ReactElement | null {
  const { t } = useWording();
  const data = useAppData();
  const services = useServices();
  const { notificationsOn, alertOfferDone, leadMin } = useStore(data.settings);
  const { trouble } = useAlertSwitch();

  if (notificationsOn && trouble === 'blocked') {
    return (
      <Column>
        <AlertTrouble trouble={trouble} />
        <Button
          kind="plain"
          label={t('common.notNow')}
          onPress={() => data.settings.setState({ notificationsOn: false })}
        />
      </Column>
    );
  }
  if (notificationsOn) return trouble && <AlertTrouble trouble={trouble} />;
  if (alertOfferDone) return null;
  return (
    <Card>
      <Row gap="m">
        <Icon glyph={BellRing} />
        <Text>{t('home.alertOffer', { minutes: leadMin })}</Text>
      </Row>
      <Row wrap style={{ justifyContent: 'flex-end' }}>
        <Button
          kind="plain"
          label={t('common.notNow')}
          onPress={() => data.settings.setState({ alertOfferDone: true })}
        />
        <Button
          kind="primary"
          label={t('home.turnOnAlerts')}
          onPress={() => turnAlertsOn(data, services)}
        />
      </Row>
    </Card>
  );
}

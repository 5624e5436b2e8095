import { MIN_ELEVATION_DEG } from '@sighting/core';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useWording } from '../../i18n/WordingContext';
import { ALERT_HEIGHTS_DEG, LEAD_TIMES_MIN } from '../../model/settings';
import { dateText, localTime } from '../../model/words/time';
import { useServices } from '../../services/ServicesContext';
import { useAlertSwitch } from '../../state/alerts';
import { useAppData } from '../../state/AppDataContext';
import { useForecast } from '../../state/sightings';
import { turnAlertsOn } from '../../sync/turnAlertsOn';
import { AlertTrouble } from '../../ui/AlertTrouble';
import { Card } from '../../ui/Card';
import { LabelledChips } from '../../ui/Chips';
import { List, SwitchRow } from '../../ui/List';
import { Page } from '../../ui/Page';
import { QuietHours } from './QuietHours';
import { TestAlert } from './TestAlert';

export function NotificationsScreen(): ReactElement {
  const { t } = useWording();
  const data = useAppData();
  const services = useServices();
  const { isOn, trouble } = useAlertSwitch();
  const planText = usePlanText();

  function switchAlerts(shouldBeOn: boolean): void {
    if (shouldBeOn) void turnAlertsOn(data, services);
    else data.settings.setState({ notificationsOn: false });
  }

  return (
    <Page>
      <List>
        <SwitchRow
          label={t('notifications.master')}
          note={isOn ? planText : t('notifications.masterText')}
          isOn={isOn}
          onChange={switchAlerts}
        />
      </List>
      {trouble && <AlertTrouble trouble={trouble} />}
      {isOn && <AlertOptions />}
    </Page>
  );
}

/** Says until when alerts are set, or why none is. */
function usePlanText(): string {
  const wording = useWording();
  const { t } = wording;
  const { plan } = useStore(useAppData().alertStatus);
  const refreshNotice = plan.find(({ payload }) => payload.type === 'refresh');

  if (useForecast()?.outlook.kind === 'outOfDate') return t('empty.outOfDate');
  if (!refreshNotice || plan.length === 1) return t('notifications.noneSet');
  const end = localTime(refreshNotice.fireAtMs, wording.phoneTimeZone);
  return t('notifications.setUntil', { date: dateText(wording, end, 'weekday') });
}

function AlertOptions(): ReactElement {
  const { t } = useWording();
  const { settings } = useAppData();
  const chosen = useStore(settings);
  return (
    <>
      <Card gap="xs">
        <LabelledChips
          label={t('notifications.lead')}
          options={LEAD_TIMES_MIN}
          labelOf={String}
          selected={chosen.leadMin}
          onSelect={(leadMin) => settings.setState({ leadMin })}
        />
        <LabelledChips
          label={t('notifications.threshold')}
          options={ALERT_HEIGHTS_DEG}
          labelOf={(degrees) => (degrees === MIN_ELEVATION_DEG ? t('filter.any') : `≥${degrees}°`)}
          selected={chosen.notifyMinElevDeg}
          onSelect={(notifyMinElevDeg) => settings.setState({ notifyMinElevDeg })}
        />
      </Card>
      <QuietHours />
      <List>
        <SwitchRow
          label={t('notifications.news')}
          note={t('notifications.newsText')}
          isOn={chosen.newsOn}
          onChange={(newsOn) => settings.setState({ newsOn })}
        />
      </List>
      <TestAlert />
    </>
  );
}

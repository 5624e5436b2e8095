import Bell from 'lucide-react-native/icons/bell';
import Eye from 'lucide-react-native/icons/eye';
import Info from 'lucide-react-native/icons/info';
import MapPin from 'lucide-react-native/icons/map-pin';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Shield from 'lucide-react-native/icons/shield';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useWording } from '../../i18n/WordingContext';
import type { TabProps } from '../../navigation/routes';
import { useAlertSwitch } from '../../state/alerts';
import { useAppData } from '../../state/AppDataContext';
import { useUnits } from '../../state/settings';
import { useForecast } from '../../state/sightings';
import { Card } from '../../ui/Card';
import { LabelledChips } from '../../ui/Chips';
import { LinkRow, List, ListRow, SwitchRow } from '../../ui/List';
import { BelowStatusBar, Page } from '../../ui/Page';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

export function SettingsScreen({ navigation }: TabProps<'Settings'>): ReactElement {
  const { t } = useWording();
  const { settings } = useAppData();
  const { nightVisionOn, tutorialHomeDone, tutorialArDone } = useStore(settings);
  const alertsNote = t(useAlertSwitch().isOn ? 'common.on' : 'common.off');

  return (
    <BelowStatusBar>
      <Page>
        <Text variant="title" role="heading">
          {t('tabs.settings')}
        </Text>
        <List>
          <LinkRow
            icon={MapPin}
            label={t('locations.title')}
            note={useForecast()?.place.name}
            onPress={() => navigation.navigate('Locations')}
          />
          <LinkRow
            icon={Bell}
            label={t('notifications.title')}
            note={alertsNote}
            onPress={() => navigation.navigate('Notifications')}
          />
          <LinkRow
            icon={Shield}
            label={t('privacy.title')}
            onPress={() => navigation.navigate('Privacy')}
          />
          <SwitchRow
            icon={Eye}
            label={t('settings.nightVision')}
            note={t('settings.nightVisionText')}
            isOn={nightVisionOn}
            onChange={(isOn) => settings.setState({ nightVisionOn: isOn })}
          />
        </List>
        <Card>
          <LabelledChips
            label={t('settings.units')}
            options={['metric', 'imperial'] as const}
            labelOf={(option) => t(`settings.${option}`)}
            selected={useUnits()}
            onSelect={(units) => settings.setState({ units })}
          />
        </Card>
        <List>
          <Touchable
            onPress={() => settings.setState({ tutorialHomeDone: false, tutorialArDone: false })}
          >
            <ListRow
              icon={RotateCcw}
              label={t('settings.restartTutorials')}
              note={tutorialHomeDone || tutorialArDone ? null : t('settings.tutorialsWillPlay')}
            />
          </Touchable>
          <LinkRow
            icon={Info}
            label={t('about.title')}
            onPress={() => navigation.navigate('About')}
          />
        </List>
      </Page>
    </BelowStatusBar>
  );
}

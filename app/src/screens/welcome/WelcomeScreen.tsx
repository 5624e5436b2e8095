import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactElement } from 'react';

import { useWording } from '../../i18n/WordingContext';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { useAppData } from '../../state/AppDataContext';
import { switchToDevicePlace } from '../../sync/devicePlace';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/layout';
import { BelowStatusBar, Page } from '../../ui/Page';
import { Text } from '../../ui/Text';
import { DuskScene } from './DuskScene';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const { t } = useWording();
  const data = useAppData();
  const services = useServices();

  async function locate(): Promise<void> {
    const result = await switchToDevicePlace(data, services);
    // Someone who tired of waiting is typing a place by now.
    if (!navigation.isFocused()) return;
    if (result === 'done') data.settings.setState({ welcomeDone: true });
    else navigation.navigate('FirstPlace', { reason: result });
  }

  return (
    <BelowStatusBar>
      <Page>
        <DuskScene />
        <Column gap="s">
          <Text variant="title" role="heading">
            {t('welcome.title')}
          </Text>
          <Text color="muted">{t('welcome.text')}</Text>
        </Column>
        <Column gap="s">
          <Button
            kind="primary"
            icon={LocateFixed}
            label={t('locations.useDevice')}
            onPress={locate}
          />
          <Button
            label={t('welcome.choosePlace')}
            onPress={() => navigation.navigate('FirstPlace', {})}
          />
        </Column>
        <Text variant="caption" color="muted" centered>
          {t('welcome.privacy')}
        </Text>
      </Page>
    </BelowStatusBar>
  );
}

import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useWording } from '../../i18n/WordingContext';
import { activePlaceOf } from '../../model/places/placeList';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { useAppData } from '../../state/AppDataContext';
import { switchToDevicePlace } from '../../sync/devicePlace';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { space } from '../../ui/theme';
import { PlaceRow } from './PlaceRow';

export function LocationsScreen({ navigation }: ScreenProps<'Locations'>): ReactElement {
  const { t } = useWording();
  const data = useAppData();
  const services = useServices();
  const list = useStore(data.places);
  const active = activePlaceOf(list);
  const [result, setResult] = useState<'done' | 'denied' | 'noFix'>('done');
  const openSettings = {
    label: t('common.openSettings'),
    onPress: services.systemUi.openAppSettings,
  };

  return (
    <FlatList
      data={list.places}
      renderItem={({ item }) => <PlaceRow place={item} isActive={item === active} />}
      contentContainerStyle={{
        gap: space.s,
        padding: space.l,
        paddingBottom: space.l + useSafeAreaInsets().bottom,
      }}
      ListHeaderComponent={
        <Column gap="s" style={{ paddingBottom: space.s }}>
          <Button
            kind="primary"
            icon={Plus}
            label={t('locations.add')}
            onPress={() => navigation.navigate('Place', {})}
          />
          <Button
            icon={LocateFixed}
            label={t('locations.useDevice')}
            onPress={() => switchToDevicePlace(data, services).then(setResult)}
          />
          {result !== 'done' && (
            <Notice
              icon={LocateOff}
              text={t(`locations.${result}`)}
              action={result === 'denied' ? openSettings : undefined}
            />
          )}
        </Column>
      }
    />
  );
}

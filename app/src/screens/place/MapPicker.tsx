import type { Coordinates } from '@sighting/core';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWording } from '../../i18n/WordingContext';
import { nameOf } from '../../model/places/nearbyCities';
import { draftOf, type PickedPlace, type PlaceDraft } from '../../model/places/placeForm';
import { coordinatesText } from '../../model/words/directions';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Column, Row } from '../../ui/layout';
import { Measured } from '../../ui/Measured';
import { Text } from '../../ui/Text';
import { space, themedStyles } from '../../ui/theme';
import { PickerMap } from './PickerMap';

interface Props {
  /** Where the map opens, if the form has a spot already. */
  near: Coordinates | null;
  onPick: (draft: PlaceDraft) => void;
  onClose: () => void;
}

export function MapPicker({ near, onPick, onClose }: Props): ReactElement {
  const wording = useWording();
  const { t } = wording;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [picked, setPicked] = useState<PickedPlace | null>(null);

  function pickPoint({ lat, lon }: Coordinates): void {
    const point = { lat: Number(lat.toFixed(2)), lon: Number(lon.toFixed(2)) };
    setPicked({ ...point, name: nameOf(point), timeZone: null });
  }

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      transparent
      animationType="fade"
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={[styles.screen, { paddingTop: insets.top }]}>
        <Row gap="m" style={styles.header}>
          <Column fill accessible>
            <Text variant="heading">{picked?.name || t('place.pickOnMap')}</Text>
            <Text variant="small" color="muted">
              {picked ? coordinatesText(wording, picked) : t('place.mapHint')}
            </Text>
          </Column>
          <IconButton icon={X} label={t('common.close')} onPress={onClose} />
        </Row>
        <Column fill>
          <Measured>
            {(size) => (
              <PickerMap
                size={size}
                near={near}
                pin={picked}
                onTapCity={setPicked}
                onTapPoint={pickPoint}
              />
            )}
          </Measured>
          {picked && (
            <Column style={[styles.footer, { bottom: insets.bottom + space.l }]}>
              <Button
                kind="primary"
                label={t('place.useSpot')}
                onPress={() => onPick(draftOf(picked))}
              />
            </Column>
          )}
        </Column>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = themedStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
  header: { padding: space.l },
  footer: { position: 'absolute', left: space.l, right: space.l },
}));

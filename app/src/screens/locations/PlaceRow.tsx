import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactElement } from 'react';

import { useWording } from '../../i18n/WordingContext';
import type { Place } from '../../model/places/place';
import { coordinatesText } from '../../model/words/directions';
import { useRootNavigation } from '../../navigation/routes';
import { useAppData } from '../../state/AppDataContext';
import { removePlace } from '../../state/places';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Column, Row } from '../../ui/layout';
import { List, ListRow } from '../../ui/List';
import { Touchable } from '../../ui/Touchable';

export const PlaceRow = memo(function PlaceRow({
  place,
  isActive,
}: {
  place: Place;
  isActive: boolean;
}): ReactElement {
  const wording = useWording();
  const { t } = wording;
  const navigation = useRootNavigation();
  const data = useAppData();
  const coordinates = coordinatesText(wording, place);
  const texts = place.isDevice
    ? { label: t('locations.current'), note: place.name || coordinates }
    : { label: place.name, note: coordinates };

  return (
    <List>
      <Row>
        <Touchable
          role="radio"
          aria-checked={isActive}
          onPress={() => data.places.setState({ activeId: place.id })}
          style={{ flex: 1 }}
        >
          <Row gap="m">
            <Icon
              glyph={isActive ? CircleCheck : Circle}
              size={24}
              color={isActive ? 'text' : 'muted'}
            />
            <Column fill>
              <ListRow {...texts} />
            </Column>
          </Row>
        </Touchable>
        {place.isDevice && !isActive && (
          <IconButton
            icon={Trash}
            label={t('locations.forget')}
            onPress={() => removePlace(data, place.id)}
          />
        )}
        {!place.isDevice && (
          <IconButton
            icon={Pencil}
            label={t('locations.edit', { place: place.name })}
            onPress={() => navigation.navigate('Place', { placeId: place.id })}
          />
        )}
      </Row>
    </List>
  );
});

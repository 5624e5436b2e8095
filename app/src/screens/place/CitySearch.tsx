import MapPin from 'lucide-react-native/icons/map-pin';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';

import { useWording } from '../../i18n/WordingContext';
import { searchCities } from '../../model/places/citySearch';
import { areaOfCity, type City } from '../../model/places/cityTable';
import { Field } from '../../ui/Field';
import { Column } from '../../ui/layout';
import { List, ListRow } from '../../ui/List';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

export function CitySearch({ onPick }: { onPick: (city: City) => void }): ReactElement {
  const { t, language } = useWording();
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed).trim();
  const cities = useMemo(() => searchCities(query, language), [query, language]);

  function pick(city: City): void {
    setTyped('');
    onPick(city);
  }

  return (
    <Column gap="s">
      <Field
        label={t('place.search')}
        placeholder={t('place.searchHint')}
        value={typed}
        onChangeText={setTyped}
        returnKeyType="search"
      />
      {cities.length > 0 && (
        <List>
          {cities.map((city) => (
            <Touchable key={city.row} onPress={() => pick(city)}>
              <ListRow icon={MapPin} label={city.name} note={areaOfCity(city.row, language)} />
            </Touchable>
          ))}
        </List>
      )}
      {query !== '' && cities.length === 0 && (
        <Text variant="small" color="muted">
          {t('place.noCity')}
        </Text>
      )}
    </Column>
  );
}

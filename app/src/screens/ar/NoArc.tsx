import type { ReactElement } from 'react';

import { useRootNavigation } from '../../navigation/routes';
import { useForecast } from '../../state/sightings';
import { useOrbitRefresh } from '../../sync/useOrbitRefresh';
import { NoSightings } from '../../ui/sighting/NoSightings';

export function NoArc(): ReactElement {
  const navigation = useRootNavigation();
  return (
    <NoSightings
      forecast={useForecast()}
      orbit={useOrbitRefresh()}
      onAddPlace={() => navigation.navigate('Place', {})}
    />
  );
}

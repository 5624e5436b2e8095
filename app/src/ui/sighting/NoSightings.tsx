import type { Outlook } from '@sighting/core';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';

import { useWording } from '../../i18n/WordingContext';
import type { Place } from '../../model/places/place';
import { dateText, localTime } from '../../model/words/time';
import { EmptyState, Loading } from '../EmptyState';

interface Props {
  forecast: { place: Place; outlook: Outlook } | null;
  orbit: { isRefreshing: boolean; refresh: () => Promise<void> };
  onAddPlace: () => void;
}

/** Says why there is nothing to list. */
export function NoSightings({ forecast, orbit, onAddPlace }: Props): ReactElement | null {
  const wording = useWording();
  const { t } = wording;
  const addPlace = { label: t('locations.add'), onPress: onAddPlace };
  if (!forecast)
    return (
      <EmptyState
        icon={MapPinPlus}
        title={t('empty.noPlace')}
        text={t('empty.noPlaceText')}
        action={addPlace}
      />
    );

  const { place, outlook } = forecast;
  switch (outlook.kind) {
    case 'neverVisible': {
      const title = t(place.lat > 0 ? 'empty.tooFarNorth' : 'empty.tooFarSouth');
      return (
        <EmptyState icon={Snowflake} title={title} text={t('empty.tooFarText')} action={addPlace} />
      );
    }
    case 'outOfDate': {
      if (orbit.isRefreshing) return <Loading text={t('empty.updating')} />;
      const retry = { label: t('common.retry'), onPress: orbit.refresh };
      return (
        <EmptyState
          icon={CloudOff}
          title={t('empty.outOfDate')}
          text={t('empty.outOfDateText')}
          action={retry}
        />
      );
    }
    case 'offSeason': {
      const { returnsAroundMs } = outlook;
      const date =
        returnsAroundMs &&
        dateText(wording, localTime(returnsAroundMs, place.timeZone), 'dayAndMonth');
      return (
        <EmptyState
          icon={Sun}
          title={t('empty.offSeason')}
          text={date ? t('empty.returns', { date }) : t('empty.returnsLater')}
        />
      );
    }
    case 'sightings':
      return null;
  }
}

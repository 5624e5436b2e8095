import { ratingOf } from '@sighting/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useRef, type ReactElement } from 'react';
import { View, type ScrollView } from 'react-native';
import { useStore } from 'zustand';

import { useWording } from '../../i18n/WordingContext';
import type { PlacedSighting } from '../../model/sightings/placedSighting';
import { dayAndClockText } from '../../model/words/time';
import type { TabProps } from '../../navigation/routes';
import { useAppData } from '../../state/AppDataContext';
import { useForecast, useUpcomingSightings } from '../../state/sightings';
import { useOrbitRefresh } from '../../sync/useOrbitRefresh';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/layout';
import { LinkRow, List } from '../../ui/List';
import { Notice } from '../../ui/Notice';
import { BelowStatusBar, Page, usePullToRefresh } from '../../ui/Page';
import { EstimatedNotice } from '../../ui/sighting/EstimatedNotice';
import { NoSightings } from '../../ui/sighting/NoSightings';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { AlertOffer } from './AlertOffer';
import { HomeTutorial } from './HomeTutorial';
import { MiniMap } from './MiniMap';
import { NextSightingCard } from './NextSightingCard';

export function HomeScreen({ navigation }: TabProps<'Home'>): ReactElement {
  const wording = useWording();
  const { t } = wording;
  const forecast = useForecast();
  const orbit = useOrbitRefresh();
  const { lastFixFailed } = useStore(useAppData().location);
  const sightings = useUpcomingSightings();
  const [next] = sightings;
  const nextGood = sightings.find((sighting) => ratingOf(sighting) !== 'poor');
  const open = ({ id }: PlacedSighting): void =>
    navigation.navigate('Sighting', { sightingId: id });

  const pageRef = useRef<ScrollView>(null);
  const placeRef = useRef<View>(null);
  const sightingRef = useRef<View>(null);
  const mapRef = useRef<View>(null);

  return (
    <BelowStatusBar>
      <Page ref={pageRef} refreshControl={usePullToRefresh(orbit.refresh)}>
        <View ref={placeRef} collapsable={false}>
          <Touchable
            accessibilityHint={t('home.changePlace')}
            onPress={() => navigation.navigate('Locations')}
          >
            <Row>
              <Icon glyph={forecast?.place.isDevice ? Navigation : MapPin} />
              <Text variant="title" numberOfLines={1}>
                {forecast?.place.name ?? t('locations.title')}
              </Text>
              <Icon glyph={ChevronDown} />
            </Row>
          </Touchable>
        </View>

        <View ref={sightingRef} collapsable={false}>
          {next ? (
            <NextSightingCard sighting={next} onPress={() => open(next)} />
          ) : (
            <Card>
              <NoSightings
                forecast={forecast}
                orbit={orbit}
                onAddPlace={() => navigation.navigate('Place', {})}
              />
            </Card>
          )}
        </View>

        {forecast?.place.isDevice && lastFixFailed && (
          <Notice icon={LocateOff} text={t('locations.stale')} />
        )}
        {next && orbit.hasFailed && <EstimatedNotice />}
        {nextGood && nextGood !== next && (
          <List>
            <LinkRow
              icon={Sparkles}
              label={t('home.nextGood')}
              note={dayAndClockText(wording, nextGood.place, nextGood.start)}
              onPress={() => open(nextGood)}
            />
          </List>
        )}
        {next && <AlertOffer />}

        <View ref={mapRef} collapsable={false}>
          <MiniMap onPress={() => navigation.navigate('Map')} />
        </View>
      </Page>
      <HomeTutorial
        pageRef={pageRef}
        placeRef={placeRef}
        sightingRef={sightingRef}
        mapRef={mapRef}
      />
    </BelowStatusBar>
  );
}

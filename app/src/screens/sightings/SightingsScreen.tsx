import { matchesFilter, MINUTE_MS, NO_FILTER } from '@sighting/core';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { SectionList, StyleSheet } from 'react-native';

import { useWording } from '../../i18n/WordingContext';
import { groupByDay, type Day } from '../../model/sightings/groupByDay';
import { dateText, dayText, localTime, zoneNote } from '../../model/words/time';
import type { TabProps } from '../../navigation/routes';
import { useCloudCover } from '../../state/clouds';
import { useNowMs } from '../../state/moment';
import { useForecast, useUpcomingSightings } from '../../state/sightings';
import { useOrbitRefresh } from '../../sync/useOrbitRefresh';
import { EmptyState } from '../../ui/EmptyState';
import { Column, Row } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { BelowStatusBar, usePullToRefresh } from '../../ui/Page';
import { CloudCredit } from '../../ui/sighting/CloudCredit';
import { EstimatedNotice } from '../../ui/sighting/EstimatedNotice';
import { NoSightings } from '../../ui/sighting/NoSightings';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { ListHeader } from './ListHeader';
import { SightingRow } from './SightingRow';

export function SightingsScreen({ navigation }: TabProps<'Sightings'>): ReactElement {
  const { t } = useWording();
  const forecast = useForecast();
  const orbit = useOrbitRefresh();
  // The place is switched on another screen, which should not wait for these rows.
  const sightings = useDeferredValue(useUpcomingSightings());
  const cloudCoverOf = useCloudCover(forecast?.place);
  const [filter, setFilter] = useState(NO_FILTER);
  const shown = useMemo(
    () => sightings.filter((sighting) => matchesFilter(sighting, filter)),
    [sightings, filter],
  );
  const days = useMemo(() => groupByDay(shown), [shown]);

  return (
    <BelowStatusBar>
      <SectionList
        sections={days}
        stickySectionHeadersEnabled={false}
        initialNumToRender={16}
        contentContainerStyle={styles.content}
        refreshControl={usePullToRefresh(orbit.refresh)}
        renderSectionHeader={({ section }) => <DayHeading day={section} />}
        renderItem={({ item }) => <SightingRow sighting={item} cloudPercent={cloudCoverOf(item)} />}
        ListHeaderComponent={
          <Column gap="m">
            <ListHeader
              placeName={forecast?.place.name}
              total={sightings.length}
              shown={shown.length}
              filter={filter}
              onFilter={setFilter}
            />
            {orbit.hasFailed && sightings.length > 0 && <EstimatedNotice />}
          </Column>
        }
        ListEmptyComponent={
          sightings.length > 0 ? (
            <EmptyState
              icon={SearchX}
              title={t('empty.noMatch')}
              action={{ label: t('common.reset'), onPress: () => setFilter(NO_FILTER) }}
            />
          ) : (
            <NoSightings
              forecast={forecast}
              orbit={orbit}
              onAddPlace={() => navigation.navigate('Place', {})}
            />
          )
        }
        ListFooterComponent={
          <Column style={styles.footer}>
            <CutShortNotice />
            {shown.some((sighting) => cloudCoverOf(sighting) !== null) && <CloudCredit />}
          </Column>
        }
      />
    </BelowStatusBar>
  );
}

function DayHeading({ day: { date, place } }: { day: Day }): ReactElement {
  const wording = useWording();
  return (
    <Row spread wrap accessible role="heading" style={styles.day}>
      <Text variant="strong">{dayText(wording, date, useNowMs(MINUTE_MS))}</Text>
      <Text variant="caption" color="muted">
        {zoneNote(wording, place, date)}
      </Text>
    </Row>
  );
}

function CutShortNotice(): ReactElement | null {
  const wording = useWording();
  const forecast = useForecast();
  if (forecast?.outlook.kind !== 'sightings' || !forecast.outlook.isCutShort) return null;

  const date = dateText(
    wording,
    localTime(forecast.outlook.knownUntilMs, forecast.place.timeZone),
    'dayAndMonth',
  );
  return <Notice icon={CloudOff} text={wording.t('list.cutShort', { date })} />;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.l, paddingVertical: space.s },
  day: { paddingTop: space.xl - space.xs, rowGap: 0 },
  footer: { paddingTop: space.l },
});

import { brightnessOf, SECOND_MS } from '@sighting/core';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Cloud from 'lucide-react-native/icons/cloud';
import ScanEye from 'lucide-react-native/icons/scan-eye';
import Sparkle from 'lucide-react-native/icons/sparkle';
import type { ReactElement } from 'react';

import { useWording } from '../../i18n/WordingContext';
import { visibleStationAt } from '../../model/sightings/arc';
import type { PlacedSighting } from '../../model/sightings/placedSighting';
import { degreesText } from '../../model/words/directions';
import { useRootNavigation, type ScreenProps } from '../../navigation/routes';
import { useCloudCover } from '../../state/clouds';
import { useNowMs } from '../../state/moment';
import { useSetting } from '../../state/settings';
import { useSighting } from '../../state/sightings';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Column } from '../../ui/layout';
import { LinkRow, List, ListRow } from '../../ui/List';
import { Page } from '../../ui/Page';
import { CloudCredit } from '../../ui/sighting/CloudCredit';
import { Directions } from '../../ui/sighting/Directions';
import { SightingHeadline } from '../../ui/sighting/SightingHeadline';
import { SkyChart } from '../../ui/sighting/SkyChart';
import { tagsOf } from '../../ui/sighting/tags';
import { Stats } from '../../ui/Stats';
import { Tags } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { PassOn } from './PassOn';
import { ReminderToggle } from './ReminderToggle';

export function SightingScreen({ navigation, route }: ScreenProps<'Sighting'>): ReactElement {
  const { t } = useWording();
  const sighting = useSighting(route.params.sightingId);
  const toList = {
    label: t('detail.seeAll'),
    onPress: () => navigation.popTo('Tabs', { screen: 'Sightings' }),
  };
  return (
    <Page>
      {sighting ? (
        <Details sighting={sighting} />
      ) : (
        <EmptyState icon={CalendarX} title={t('sighting.gone')} action={toList} />
      )}
    </Page>
  );
}

function Details({ sighting }: { sighting: PlacedSighting }): ReactElement {
  const wording = useWording();
  const { t } = wording;
  const navigation = useRootNavigation();
  const [cloudsOn] = useSetting('cloudsOn');
  const cloudPercent = useCloudCover(sighting.place)(sighting);

  return (
    <>
      <Overview sighting={sighting} />
      <Button
        kind="primary"
        icon={ScanEye}
        label={t('detail.openInAr')}
        onPress={() =>
          navigation.popTo('Tabs', { screen: 'Ar', params: { sightingId: sighting.id } })
        }
      />
      <Directions sighting={sighting} />
      <Card>
        <Stats
          stats={[
            {
              label: t('sighting.duration'),
              value: t('units.minutes', { value: sighting.durationMin }),
            },
            { label: t('sighting.maxHeight'), value: degreesText(sighting.maxElevationDeg) },
            { label: t('filter.timeOfDay'), value: t(`filter.${sighting.timeOfDay}`) },
          ]}
        />
        <Tags tags={tagsOf(wording, sighting, cloudPercent)} />
      </Card>
      <List>
        <ListRow
          icon={Sparkle}
          label={t(`brightness.${brightnessOf(sighting.magnitude)}`)}
          note={t('brightness.magnitude', { value: sighting.magnitude, maximumFractionDigits: 1 })}
        />
        <ReminderToggle sighting={sighting} />
        {!cloudsOn && (
          <LinkRow
            icon={Cloud}
            label={t('clouds.offer')}
            onPress={() => navigation.navigate('Privacy')}
          />
        )}
      </List>
      <PassOn sighting={sighting} />
      {cloudPercent !== null && <CloudCredit />}
    </>
  );
}

/** The parts that change every second. */
function Overview({ sighting }: { sighting: PlacedSighting }): ReactElement {
  const { t } = useWording();
  const nowMs = useNowMs(SECOND_MS);
  const station = visibleStationAt(sighting, nowMs);
  return (
    <Column gap="xs">
      <SightingHeadline label={sighting.place.name} sighting={sighting} nowMs={nowMs} />
      <SkyChart
        place={sighting.place}
        sighting={sighting}
        skyTimeMs={Date.parse(sighting.maxAt)}
        station={station}
      />
      <Text variant="caption" color="muted" centered>
        {t('chart.caption')}
      </Text>
    </Column>
  );
}

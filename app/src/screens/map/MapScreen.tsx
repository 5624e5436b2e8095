import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWording } from '../../i18n/WordingContext';
import type { MapMode } from '../../model/map/viewport';
import { mapDescription } from '../../model/words/station';
import { useServices } from '../../services/ServicesContext';
import { useMapShapes } from '../../state/mapShapes';
import { useUnits } from '../../state/settings';
import { useLivePosition } from '../../state/stationPosition';
import { Chips } from '../../ui/Chips';
import { IconButton } from '../../ui/IconButton';
import { Column, Row } from '../../ui/layout';
import { OutlineMap } from '../../ui/outlineMap/OutlineMap';
import { StationStats } from '../../ui/station/StationStats';
import { space, themedStyles } from '../../ui/theme';
import { Legend } from './Legend';

const MODES: MapMode[] = ['flat', 'globe'];

export function MapScreen(): ReactElement {
  const wording = useWording();
  const { t } = wording;
  const styles = useStyles();
  const { TileMap } = useServices().views;
  const [mode, setMode] = useState<MapMode>('flat');
  const [isFollowing, setIsFollowing] = useState(true);
  const [tilesFailed, setTilesFailed] = useState(false);

  const { position, source } = useLivePosition();
  const map = {
    mode,
    shapes: useMapShapes(position),
    follow: isFollowing ? position : null,
    onPan: () => setIsFollowing(false),
  };

  return (
    <Column fill>
      <Column fill>
        {TileMap && !tilesFailed ? (
          <TileMap {...map} onLoadError={() => setTilesFailed(true)} />
        ) : (
          <OutlineMap {...map} />
        )}
        <View
          accessible
          role="img"
          aria-label={mapDescription(wording, position)}
          style={[StyleSheet.absoluteFill, styles.description]}
        />
        <Row spread style={styles.controls}>
          <Chips
            label={t('map.view')}
            options={MODES}
            labelOf={(option) => t(`map.${option}`)}
            selected={mode}
            onSelect={setMode}
          />
          {!isFollowing && position && (
            <IconButton
              icon={LocateFixed}
              label={t('map.follow')}
              onPress={() => setIsFollowing(true)}
            />
          )}
        </Row>
      </Column>
      <ScrollView
        style={styles.panel}
        contentContainerStyle={[
          styles.panelContent,
          { paddingBottom: space.l + useSafeAreaInsets().bottom },
        ]}
      >
        <StationStats position={position} source={source} units={useUnits()} />
        {position && <Legend />}
      </ScrollView>
    </Column>
  );
}

const useStyles = themedStyles((palette) => ({
  description: { pointerEvents: 'none' },
  controls: { paddingHorizontal: space.l, paddingTop: space.s, pointerEvents: 'box-none' },
  panel: { flexGrow: 0, maxHeight: '48%', backgroundColor: palette.card },
  panelContent: { gap: space.s, padding: space.l },
}));

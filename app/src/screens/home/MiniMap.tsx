import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useWording } from '../../i18n/WordingContext';
import { mapDescription } from '../../model/words/station';
import { useMapShapes } from '../../state/mapShapes';
import { usePropagatedPosition } from '../../state/stationPosition';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/List';
import { OutlineMap } from '../../ui/outlineMap/OutlineMap';
import { radius, space, themedStyles } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

export function MiniMap({ onPress }: { onPress: () => void }): ReactElement {
  const wording = useWording();
  const { t } = wording;
  const styles = useStyles();
  const position = usePropagatedPosition();
  return (
    <Touchable aria-label={mapDescription(wording, position)} onPress={onPress} style={styles.card}>
      <View style={styles.map}>
        <OutlineMap mode="flat" shapes={useMapShapes(position)} follow={position} />
      </View>
      <View style={styles.caption}>
        <ListRow
          label={t('map.title')}
          note={t(position ? `station.${position.visibility}` : 'station.unknown')}
        >
          <Icon glyph={ChevronRight} />
        </ListRow>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { borderRadius: radius.card, overflow: 'hidden', backgroundColor: palette.card },
  map: { aspectRatio: 2.3, pointerEvents: 'none' },
  caption: { paddingHorizontal: space.l },
}));

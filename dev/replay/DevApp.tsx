import { App } from '@sighting/app/src/App';
import type { Services } from '@sighting/app/src/services/services';
import { DARK } from '@sighting/app/src/ui/palettes';
import { use, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { inReplay } from './replay';

export interface DevSetup {
  services: Services;
  replayStartMs: number | null;
}

export function devSetup(services: Services, replayStartMs: number | null): DevSetup {
  return {
    services: replayStartMs === null ? services : inReplay(services, replayStartMs),
    replayStartMs,
  };
}

/** The app, with a label over it when its sky is not today's. */
export function DevApp({ setup }: { setup: Promise<DevSetup> }): ReactElement {
  const { services, replayStartMs } = use(setup);
  return (
    <View style={styles.screen}>
      <App services={services} />
      {replayStartMs !== null && (
        <Text id="replay-label" style={styles.label}>
          Replay of {new Date(replayStartMs).toISOString().slice(0, 10)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: DARK.background },
  label: {
    position: 'absolute',
    top: initialWindowMetrics?.insets.top ?? 0,
    right: 0,
    paddingHorizontal: 6,
    fontSize: 10,
    color: DARK.background,
    backgroundColor: DARK.muted,
    pointerEvents: 'none',
  },
});

import CameraOff from 'lucide-react-native/icons/camera-off';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactElement } from 'react';

import { useWording } from '../../i18n/WordingContext';
import { useServices } from '../../services/ServicesContext';
import { Notice } from '../../ui/Notice';
import { Page } from '../../ui/Page';
import { Directions } from '../../ui/sighting/Directions';
import { SkyChart } from '../../ui/sighting/SkyChart';
import type { Scene } from './useScene';

/** The sky chart and directions in words, for a phone that cannot lay them over the real sky. */
export function ChartInstead({
  scene,
  lacks,
}: {
  scene: Scene;
  lacks: 'camera' | 'compass';
}): ReactElement {
  const { t } = useWording();
  const { systemUi } = useServices();
  const { place, sighting, skyTimeMs, station } = scene;
  return (
    <Page>
      {lacks === 'camera' ? (
        <Notice
          icon={CameraOff}
          text={t('ar.noCamera')}
          action={{ label: t('common.openSettings'), onPress: systemUi.openAppSettings }}
        />
      ) : (
        <Notice icon={Compass} text={t('ar.noCompass')} />
      )}
      <SkyChart
        place={place}
        sighting={sighting}
        skyTimeMs={sighting ? Date.parse(sighting.maxAt) : skyTimeMs}
        station={station}
      />
      {sighting && <Directions sighting={sighting} />}
    </Page>
  );
}

import Clock from 'lucide-react-native/icons/clock';
import Compass from 'lucide-react-native/icons/compass';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useState, type ReactElement } from 'react';

import { useWording } from '../../i18n/WordingContext';
import type { EarthField } from '../../model/ar/magnetism';
import { Notice } from '../../ui/Notice';
import { space } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useNeedsCalibrating } from './useNeedsCalibrating';
import type { Scene } from './useScene';

interface Props {
  scene: Scene;
  hasCompass: boolean;
  earthField: EarthField;
  isFarFromPlace: boolean;
}

export function Warnings({
  scene: { place, missed },
  hasCompass,
  earthField,
  isFarFromPlace,
}: Props): ReactElement {
  const { t } = useWording();
  const needsCalibrating = useNeedsCalibrating(earthField);
  return (
    <>
      {missed && (
        <Dismissible>
          <Notice icon={Clock} text={t(`sighting.${missed}`)} />
        </Dismissible>
      )}
      {isFarFromPlace && (
        <Dismissible>
          <Notice icon={MapPinOff} text={t('ar.farAway', { place: place.name })} />
        </Dismissible>
      )}
      {hasCompass && needsCalibrating && (
        <Dismissible>
          <Notice icon={Compass} title={t('ar.calibrate')} text={t('ar.calibrateText')} />
        </Dismissible>
      )}
    </>
  );
}

/** A warning covers some of the sky, so a tap puts it away. */
function Dismissible({ children }: { children: ReactElement }): ReactElement | null {
  const { t } = useWording();
  const [isDismissed, setIsDismissed] = useState(false);
  if (isDismissed) return null;
  return (
    <Touchable
      accessibilityHint={t('common.close')}
      onPress={() => setIsDismissed(true)}
      style={{ marginTop: space.s, marginHorizontal: space.l }}
    >
      {children}
    </Touchable>
  );
}

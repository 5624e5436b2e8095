import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { useWording } from '../../i18n/WordingContext';
import type { Place } from '../../model/places/place';
import { useServices } from '../../services/ServicesContext';
import { useSetting } from '../../state/settings';
import { useLivePosition } from '../../state/stationPosition';
import { Column } from '../../ui/layout';
import { Measured } from '../../ui/Measured';
import { NightVeil } from '../../ui/NightVeil';
import { space } from '../../ui/theme';
import { Tutorial } from '../../ui/Tutorial';
import { AlignPanel } from './AlignPanel';
import { ChartInstead } from './ChartInstead';
import { CompassRibbon } from './CompassRibbon';
import { Controls } from './Controls';
import { GuidancePanel } from './GuidancePanel';
import { InfoSheet } from './InfoSheet';
import { SkyOverlay } from './overlay/SkyOverlay';
import { useAim } from './useAim';
import type { CameraAccess } from './useCameraAccess';
import { useScene } from './useScene';
import { useWhereabouts } from './useWhereabouts';
import { Warnings } from './Warnings';

interface Props {
  activePlace: Place;
  sightingId: string | undefined;
  camera: CameraAccess;
  alignmentDeg: SharedValue<number>;
  isInfoOpen: boolean;
  onInfoOpen: (isOpen: boolean) => void;
}

export function ArView({
  activePlace,
  sightingId,
  camera,
  alignmentDeg,
  isInfoOpen,
  onInfoOpen,
}: Props): ReactElement {
  const { t } = useWording();
  const { AttitudeSensor, CameraPreview, KeepAwake } = useServices().views;
  const [tutorialDone, setTutorialDone] = useSetting('tutorialArDone');
  const [isAligning, setIsAligning] = useState(false);

  const scene = useScene(activePlace, sightingId);
  const whereabouts = useWhereabouts(scene.place);
  const aim = useAim(whereabouts.earthField.declinationDeg, alignmentDeg);
  const livePosition = useLivePosition();
  const showsSky = aim.hasCompass && camera !== 'refused';

  const ribbonRef = useRef<View>(null);
  const guidanceRef = useRef<View>(null);
  const toolsRef = useRef<View>(null);

  return (
    <Column fill>
      <AttitudeSensor attitude={aim.attitude} />
      <KeepAwake />

      {/* These two views are never flattened: iOS stops the camera for good if its native parent changes. */}
      <Column fill collapsable={false} aria-hidden={isInfoOpen}>
        {showsSky && camera === 'granted' && (
          <View collapsable={false} style={StyleSheet.absoluteFill}>
            <CameraPreview />
            <NightVeil />
          </View>
        )}
        {showsSky && (
          <Measured>
            {(size) => <SkyOverlay size={size} aim={aim} scene={scene} isAligning={isAligning} />}
          </Measured>
        )}
        <CompassRibbon ref={ribbonRef} aim={aim} target={scene.target} />

        <Column fill style={styles.seeThrough}>
          <Warnings scene={scene} hasCompass={aim.hasCompass} {...whereabouts} />
          {!showsSky && (
            <ChartInstead scene={scene} lacks={aim.hasCompass ? 'camera' : 'compass'} />
          )}
        </Column>

        <View style={styles.controls}>
          {isAligning ? (
            <AlignPanel aim={aim} onDone={() => setIsAligning(false)} />
          ) : (
            <Controls
              ref={toolsRef}
              onAlign={showsSky ? () => setIsAligning(true) : undefined}
              onInfo={() => onInfoOpen(true)}
            >
              <Column fill ref={guidanceRef} collapsable={false}>
                <GuidancePanel aim={aim} scene={scene} isSilent={isInfoOpen || !tutorialDone} />
              </Column>
            </Controls>
          )}
        </View>
      </Column>

      {isInfoOpen && (
        <InfoSheet scene={scene} livePosition={livePosition} onClose={() => onInfoOpen(false)} />
      )}
      {!isInfoOpen && !tutorialDone && (
        <Tutorial
          onDone={() => setTutorialDone(true)}
          steps={[
            {
              title: t('tutorial.compassTitle'),
              text: t('tutorial.compassText'),
              target: ribbonRef,
            },
            { title: t('tutorial.guideTitle'), text: t('tutorial.guideText'), target: guidanceRef },
            { title: t('tutorial.toolsTitle'), text: t('tutorial.toolsText'), target: toolsRef },
          ]}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  controls: { padding: space.m },
  seeThrough: { pointerEvents: 'box-none' },
});

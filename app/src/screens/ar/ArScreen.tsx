import { useEffect, type ReactElement } from 'react';

import type { TabProps } from '../../navigation/routes';
import { useIsInView } from '../../state/moment';
import { useSetting } from '../../state/settings';
import { useForecast } from '../../state/sightings';
import { BelowStatusBar, Page } from '../../ui/Page';
import { ArView } from './ArView';
import { NoArc } from './NoArc';
import { useAlignment } from './useAlignment';
import { useCameraAccess } from './useCameraAccess';

export function ArScreen({ navigation, route }: TabProps<'Ar'>): ReactElement | null {
  const { sightingId, isInfoOpen = false } = route.params ?? {};
  const place = useForecast()?.place;
  const isInView = useIsInView();
  const [tutorialDone] = useSetting('tutorialArDone');
  const alignmentDeg = useAlignment(isInView);
  const camera = useCameraAccess({
    isInView,
    mayAsk: place !== undefined && tutorialDone && !isInfoOpen,
  });

  // The next visit through the tab bar is about the next sighting again.
  useEffect(() => navigation.addListener('blur', () => navigation.replaceParams({})), [navigation]);

  // The camera and the sensors run for as long as they are mounted.
  if (!isInView) return null;
  if (!place) {
    return (
      <BelowStatusBar>
        <Page>
          <NoArc />
        </Page>
      </BelowStatusBar>
    );
  }
  return (
    <ArView
      activePlace={place}
      sightingId={sightingId}
      camera={camera}
      alignmentDeg={alignmentDeg}
      isInfoOpen={isInfoOpen}
      onInfoOpen={(isOpen) => navigation.setParams({ isInfoOpen: isOpen })}
    />
  );
}

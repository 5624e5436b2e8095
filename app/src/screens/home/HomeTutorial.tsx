import { useIsFocused } from '@react-navigation/native';
import { useRef, type ReactElement, type RefObject } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';

import { useWording } from '../../i18n/WordingContext';
import { useSetting } from '../../state/settings';
import { space, TAB_BAR_HEIGHT } from '../../ui/theme';
import { Tutorial } from '../../ui/Tutorial';

interface Props {
  pageRef: RefObject<ScrollView | null>;
  placeRef: RefObject<View | null>;
  sightingRef: RefObject<View | null>;
  mapRef: RefObject<View | null>;
}

export function HomeTutorial({
  pageRef,
  placeRef,
  sightingRef,
  mapRef,
}: Props): ReactElement | null {
  const { t } = useWording();
  const [isDone, setIsDone] = useSetting('tutorialHomeDone');
  const isFocused = useIsFocused();
  const tabBarRef = useRef<View>(null);
  if (isDone || !isFocused) return null;

  const toTop = (): void => pageRef.current?.scrollTo({ y: 0, animated: false });
  const toEnd = (): void => pageRef.current?.scrollToEnd({ animated: false });

  function finish(): void {
    toTop();
    setIsDone(true);
  }

  return (
    <>
      <View ref={tabBarRef} collapsable={false} style={styles.whereTheTabBarIs} />
      <Tutorial
        onDone={finish}
        steps={[
          {
            title: t('tutorial.sightingTitle'),
            text: t('tutorial.sightingText'),
            target: sightingRef,
            reveal: toTop,
          },
          { title: t('tutorial.placeTitle'), text: t('tutorial.placeText'), target: placeRef },
          {
            title: t('tutorial.mapTitle'),
            text: t('tutorial.mapText'),
            target: mapRef,
            reveal: toEnd,
          },
          { title: t('tutorial.tabsTitle'), text: t('tutorial.tabsText'), target: tabBarRef },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  whereTheTabBarIs: {
    position: 'absolute',
    left: space.s,
    right: space.s,
    bottom: -TAB_BAR_HEIGHT,
    height: TAB_BAR_HEIGHT,
  },
});

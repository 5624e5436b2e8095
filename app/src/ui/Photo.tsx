import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useServices } from '../services/ServicesContext';
import type { PictureProps } from '../services/views';
import { NightVeil } from './NightVeil';
import { radius, usePalette } from './theme';

export function Photo({
  style,
  ...picture
}: PictureProps & { style: StyleProp<ViewStyle> }): ReactElement {
  const { Picture } = useServices().views;
  return (
    <View
      style={[
        { borderRadius: radius.control, overflow: 'hidden', backgroundColor: usePalette().raised },
        style,
      ]}
    >
      <Picture {...picture} />
      <NightVeil />
    </View>
  );
}

import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useWording } from '../../i18n/WordingContext';
import { useAppData } from '../../state/AppDataContext';
import { saveAgain } from '../../state/savedStores';
import { Notice } from '../../ui/Notice';
import { space, usePalette } from '../../ui/theme';

export function SaveFailedBanner(): ReactElement | null {
  const { t } = useWording();
  const data = useAppData();
  const { keys } = useStore(data.unsaved);
  const paddingBottom = space.s + useSafeAreaInsets().bottom;
  const backgroundColor = usePalette().background;
  if (keys.length === 0) return null;

  return (
    <View style={{ padding: space.s, paddingBottom, backgroundColor }}>
      <Notice
        icon={TriangleAlert}
        text={t('trouble.saveFailed')}
        action={{ label: t('common.retry'), onPress: () => saveAgain(data, keys) }}
      />
    </View>
  );
}

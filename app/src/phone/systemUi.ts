import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Alert, Linking, Platform, Share } from 'react-native';

import type { SystemUi } from '../services/system';

export const systemUi: SystemUi = {
  confirm: ({ title, message, confirmLabel, cancelLabel, isDestructive }) =>
    new Promise((resolve) => {
      Alert.alert(
        title,
        message,
        [
          { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
          {
            text: confirmLabel,
            style: isDestructive ? 'destructive' : 'default',
            onPress: () => resolve(true),
          },
        ],
        { cancelable: true, onDismiss: () => resolve(false) },
      );
    }),

  async share(message) {
    await Share.share({ message });
  },

  // This dialog needs no permission on Android, or from iOS 17 on. The package's newer one always does.
  async addToCalendar({ start, end, ...texts }) {
    if (Platform.OS === 'ios' && parseInt(Platform.Version, 10) < 17)
      await requestCalendarPermissionsAsync();
    await createEventInCalendarAsync({ ...texts, startDate: start, endDate: end });
  },

  async openUrl(url) {
    await Linking.openURL(url);
  },

  openAppSettings: () => Linking.openSettings(),
};

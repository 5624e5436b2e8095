import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';

import { payloadSchema } from '../model/alerts/plannedAlert';
import { useServices } from '../services/ServicesContext';
import { useAppData } from '../state/AppDataContext';
import type { RootRoutes } from './routes';

export function useNotificationTaps(
  navigation: NavigationContainerRef<RootRoutes>,
  isReady: boolean,
): void {
  const { alerts } = useServices();
  const { alertLog, settings } = useAppData();

  useEffect(() => {
    if (!isReady) return;
    return alerts.onTap((tap) => {
      // Android gives the tap that once launched the app again at a later launch.
      if (!settings.getState().welcomeDone || tap.id === alertLog.getState().lastTapId) return;
      alertLog.setState({ lastTapId: tap.id });

      const payload = payloadSchema.safeParse(tap.payload).data;
      if (payload?.type === 'sighting') {
        const params = { sightingId: payload.sightingId, isInfoOpen: true };
        navigation.navigate('Tabs', { screen: 'Ar', params }, { pop: true });
      } else if (payload?.type === 'post') {
        navigation.navigate('Article', { postId: payload.postId });
      }
    });
  }, [alertLog, alerts, isReady, navigation, settings]);
}

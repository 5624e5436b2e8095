import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';

import { useWording } from '../i18n/WordingContext';
import { AboutScreen } from '../screens/about/AboutScreen';
import { ArticleScreen } from '../screens/article/ArticleScreen';
import { LiveStreamScreen } from '../screens/liveStream/LiveStreamScreen';
import { LocationsScreen } from '../screens/locations/LocationsScreen';
import { MapScreen } from '../screens/map/MapScreen';
import { NotificationsScreen } from '../screens/notifications/NotificationsScreen';
import { FirstPlaceScreen } from '../screens/place/FirstPlaceScreen';
import { PlaceScreen } from '../screens/place/PlaceScreen';
import { PrivacyScreen } from '../screens/privacy/PrivacyScreen';
import { SightingScreen } from '../screens/sighting/SightingScreen';
import { WelcomeScreen } from '../screens/welcome/WelcomeScreen';
import { useSetting } from '../state/settings';
import type { Palette } from '../ui/palettes';
import { usePalette } from '../ui/theme';
import type { RootRoutes } from './routes';
import { Tabs } from './Tabs';
import { useNotificationTaps } from './useNotificationTaps';

const Stack = createNativeStackNavigator<RootRoutes>();

function navigationTheme({ background, text, line, station }: Palette): Theme {
  return {
    ...DarkTheme,
    colors: {
      background,
      card: background,
      text,
      primary: text,
      border: line,
      notification: station,
    },
  };
}

export function RootNavigator({ onCleared }: { onCleared: () => void }): ReactElement {
  const { t } = useWording();
  const [welcomeDone] = useSetting('welcomeDone');
  const navigation = useNavigationContainerRef<RootRoutes>();
  const [isReady, setIsReady] = useState(false);
  useNotificationTaps(navigation, isReady);

  return (
    <NavigationContainer
      ref={navigation}
      theme={navigationTheme(usePalette())}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator
        screenOptions={{ headerShadowVisible: false, headerBackButtonDisplayMode: 'minimal' }}
      >
        {welcomeDone ? (
          <>
            <Stack.Screen
              name="Tabs"
              component={Tabs}
              options={{ headerShown: false, title: t('app.name') }}
            />
            <Stack.Screen
              name="Sighting"
              component={SightingScreen}
              options={{ title: t('detail.title') }}
            />
            <Stack.Screen
              name="Map"
              component={MapScreen}
              options={{ title: t('map.title'), fullScreenGestureEnabled: false }}
            />
            <Stack.Screen name="Article" component={ArticleScreen} options={{ title: '' }} />
            <Stack.Screen
              name="LiveStream"
              component={LiveStreamScreen}
              options={{ title: t('stream.title') }}
            />
            <Stack.Screen
              name="Locations"
              component={LocationsScreen}
              options={{ title: t('locations.title') }}
            />
            <Stack.Screen
              name="Place"
              component={PlaceScreen}
              options={({ route }) => ({
                title: t(route.params.placeId ? 'place.editTitle' : 'locations.add'),
              })}
            />
            <Stack.Screen
              name="Notifications"
              component={NotificationsScreen}
              options={{ title: t('notifications.title') }}
            />
            <Stack.Screen name="Privacy" options={{ title: t('privacy.title') }}>
              {() => <PrivacyScreen onCleared={onCleared} />}
            </Stack.Screen>
            <Stack.Screen
              name="About"
              component={AboutScreen}
              options={{ title: t('about.title') }}
            />
          </>
        ) : (
          <>
            <Stack.Screen
              name="Welcome"
              component={WelcomeScreen}
              options={{ headerShown: false, title: t('app.name') }}
            />
            <Stack.Screen
              name="FirstPlace"
              component={FirstPlaceScreen}
              options={{ title: t('place.firstTitle') }}
            />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

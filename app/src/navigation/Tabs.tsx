import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import House from 'lucide-react-native/icons/house';
import Newspaper from 'lucide-react-native/icons/newspaper';
import ScanEye from 'lucide-react-native/icons/scan-eye';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWording } from '../i18n/WordingContext';
import { ArScreen } from '../screens/ar/ArScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { ResourcesScreen } from '../screens/resources/ResourcesScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SightingsScreen } from '../screens/sightings/SightingsScreen';
import { TAB_BAR_HEIGHT, usePalette } from '../ui/theme';
import type { TabRoutes } from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();

function tab(title: string, Icon: LucideIcon): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ color }) => <Icon color={color} size={23} />,
  };
}

export function Tabs(): ReactElement {
  const { t } = useWording();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: palette.muted,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      <Tab.Screen name="Home" component={HomeScreen} options={tab(t('tabs.home'), House)} />
      <Tab.Screen
        name="Sightings"
        component={SightingsScreen}
        options={tab(t('tabs.sightings'), CalendarClock)}
      />
      <Tab.Screen name="Ar" component={ArScreen} options={tab(t('tabs.ar'), ScanEye)} />
      <Tab.Screen
        name="Resources"
        component={ResourcesScreen}
        options={tab(t('tabs.resources'), Newspaper)}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={tab(t('tabs.settings'), Settings)}
      />
    </Tab.Navigator>
  );
}

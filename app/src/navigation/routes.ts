import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import {
  useNavigation,
  type CompositeScreenProps,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type TabRoutes = {
  Home: undefined;
  Sightings: undefined;
  /** Without a sighting, it shows the next one. */
  Ar: { sightingId?: string; isInfoOpen?: boolean } | undefined;
  Resources: undefined;
  Settings: undefined;
};

export type RootRoutes = {
  Welcome: undefined;
  FirstPlace: { reason?: 'denied' | 'noFix' };
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Sighting: { sightingId: string };
  Map: undefined;
  Article: { postId: string };
  LiveStream: undefined;
  Locations: undefined;
  /** Without a place, it adds one. */
  Place: { placeId?: string };
  Notifications: undefined;
  Privacy: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;

export type TabProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  ScreenProps<'Tabs'>
>;

export const useRootNavigation = useNavigation<NativeStackNavigationProp<RootRoutes>>;

import { Platform } from 'react-native';

export const PLATFORM = Platform.OS === 'ios' ? 'ios' : 'android';

import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';

import type { Feedback } from '../services/system';

export const feedback: Feedback = {
  hapticTap: () => void impactAsync(ImpactFeedbackStyle.Medium),
  announce: (text) => AccessibilityInfo.announceForAccessibility(text),
};

import { AppState } from 'react-native';

import type { Lifecycle } from '../services/system';

/** iOS's "inactive", as under a system prompt, still shows the app and so counts as the foreground. */
export const lifecycle: Lifecycle = {
  isForeground: () => AppState.currentState !== 'background',

  onForegroundChange(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'inactive') listener(state !== 'background');
    });
    return () => subscription.remove();
  },

  onUncaughtError(listener) {
    const handleAsBefore = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) => {
      listener(error);
      handleAsBefore(error, isFatal);
    });
    return () => ErrorUtils.setGlobalHandler(handleAsBefore);
  },
};

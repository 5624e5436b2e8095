import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { wordingFor } from './i18n/wording';
import { WordingContext } from './i18n/WordingContext';
import { RootNavigator } from './navigation/RootNavigator';
import { SaveFailedBanner } from './screens/trouble/SaveFailedBanner';
import { TroubleScreen } from './screens/trouble/TroubleScreen';
import type { Services } from './services/services';
import { ServicesContext, useServices } from './services/ServicesContext';
import type { AppData } from './state/appData';
import { AppDataContext } from './state/AppDataContext';
import { reportError } from './sync/reportError';
import { useLaunch } from './sync/useLaunch';
import { DARK, NIGHT_VISION } from './ui/palettes';
import { PaletteContext } from './ui/theme';

export function App({ services }: { services: Services }): ReactElement | null {
  const { data, relaunch } = useLaunch(services);
  if (data === 'loading') return null;

  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          {data === 'unreadable' ? (
            <WordingContext value={wordingFor(services.readRegion())}>
              <TroubleScreen resetErrorBoundary={relaunch} />
            </WordingContext>
          ) : (
            <LaunchedApp data={data} onCleared={relaunch} />
          )}
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}

function LaunchedApp({ data, onCleared }: { data: AppData; onCleared: () => void }): ReactElement {
  const services = useServices();
  const { wording } = useStore(data.locale);
  const nightVisionOn = useStore(data.settings, (settings) => settings.nightVisionOn);

  return (
    <AppDataContext value={data}>
      <QueryClientProvider client={data.queries}>
        <WordingContext value={wording}>
          <PaletteContext value={nightVisionOn ? NIGHT_VISION : DARK}>
            {/* The status bar cannot be made red. */}
            <StatusBar style="light" hidden={nightVisionOn} />
            <ErrorBoundary
              FallbackComponent={TroubleScreen}
              onError={(error) => reportError(data, services, 'screen', error)}
            >
              <RootNavigator onCleared={onCleared} />
            </ErrorBoundary>
            <SaveFailedBanner />
          </PaletteContext>
        </WordingContext>
      </QueryClientProvider>
    </AppDataContext>
  );
}

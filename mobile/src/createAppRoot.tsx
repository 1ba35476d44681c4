import { QueryClientProvider } from '@tanstack/react-query';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, type ComponentType } from 'react';
import { I18nextProvider } from 'react-i18next';

import { createAppServices } from './createAppServices';
import type { DeviceAdapters } from './device/adapters';
import { AppServicesContext } from './hooks/useAppServices';
import { OverlayContext } from './hooks/useOverlayStore';
import { createTranslator } from './i18n/createTranslator';
import { routeContext } from './routeContext';
import { createOverlayStore } from './stores/overlayStore';

export function createAppRoot(adapters: DeviceAdapters): ComponentType {
  const services = createAppServices(adapters);
  const translator = createTranslator();
  const overlayStore = createOverlayStore();

  void preventAutoHideAsync();

  return function AppRoot() {
    useEffect(() => {
      void services.start();
      return () => services.stop();
    }, []);

    return (
      <AppServicesContext value={services}>
        <QueryClientProvider client={services.queryClient}>
          <I18nextProvider i18n={translator}>
            <OverlayContext value={overlayStore}>
              <ExpoRoot context={routeContext} />
            </OverlayContext>
          </I18nextProvider>
        </QueryClientProvider>
      </AppServicesContext>
    );
  };
}

import { QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { AppFrame } from './components/ui/layout/AppFrame';
import { LoadingState } from './components/ui/layout/QueryFallback';
import { DialogHost } from './components/ui/overlays/DialogHost';
import { ToastLayer } from './components/ui/overlays/ToastLayer';
import {
  DialogContext,
  RuntimeContext,
  ServicesContext,
} from './hooks/shared/contexts';
import { useStartup, type Startup } from './hooks/shared/useStartup';
import { useTranslator } from './hooks/shared/useTranslator';
import { AppNavigator } from './navigation/AppNavigator';
import { CrashBoundary } from './screens/recovery/CrashBoundary';
import { RecoveryScreen } from './screens/recovery/RecoveryScreen';
import type { Services } from './services/services';
import { createDialogStore } from './store/dialogStore';

function AppContent({ startup }: { startup: Startup }) {
  const { state } = startup;
  switch (state.status) {
    case 'loading':
      return <LoadingState />;
    case 'failed':
      return <RecoveryScreen error={state.error} startup={startup} />;
    case 'ready':
      return (
        <RuntimeContext value={state.runtime}>
          <QueryClientProvider client={state.runtime.queryClient}>
            <AppNavigator />
          </QueryClientProvider>
        </RuntimeContext>
      );
  }
}

export function App({ services }: { services: Services }) {
  const startup = useStartup(services);
  const [dialogStore] = useState(createDialogStore);
  const translator = useTranslator(
    startup.language,
    services.systemPreferences,
  );
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <DialogContext value={dialogStore}>
            <I18nextProvider i18n={translator}>
              <AppFrame preference={startup.theme}>
                <ToastLayer>
                  <CrashBoundary>
                    <AppContent startup={startup} />
                  </CrashBoundary>
                  <DialogHost />
                </ToastLayer>
              </AppFrame>
            </I18nextProvider>
          </DialogContext>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useCallback, useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import ErrorBoundary from './src/components/ErrorBoundary';
import ErrorState from './src/components/ErrorState';
import SheetHost from './src/components/sheets/SheetHost';
import AppProviders from './src/context/AppProviders';
import { openStores } from './src/context/openStores';
import { useAsyncValue } from './src/hooks/useAsyncValue';
import { useStoreMaintenance } from './src/hooks/useStoreMaintenance';
import RootNavigator from './src/navigation/RootNavigator';
import { fontAssets } from './src/styles/fonts';
import { darkTheme, lightTheme } from './src/styles/theme';

const AppContent = ({ services, stores }) => {
  useStoreMaintenance(services, stores);

  return (
    <ErrorBoundary>
      <AppProviders services={services} stores={stores}>
        <SheetHost>
          <RootNavigator />
        </SheetHost>
      </AppProviders>
    </ErrorBoundary>
  );
};

/** services holds everything that touches the device. See docs/architecture.md. */
const App = ({ services }) => {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const {
    value: stores,
    error,
    retryLoad,
  } = useAsyncValue(useCallback(() => openStores(services), [services]));
  const hasLaunched = Boolean((areFontsLoaded || fontError) && (stores || error));

  useEffect(() => {
    if (hasLaunched) {
      services.splashScreen.hide();
    }
  }, [hasLaunched, services]);

  if (!hasLaunched) {
    return null;
  }

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <PaperProvider theme={theme}>
          <StatusBar style="auto" />
          {stores ? (
            <AppContent services={services} stores={stores} />
          ) : (
            <ErrorState
              title="Petbrief couldn’t start"
              message="Your packets weren’t changed. If your storage is full, free up some space first."
              actionLabel="Try again"
              onAction={retryLoad}
            />
          )}
        </PaperProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

export default App;

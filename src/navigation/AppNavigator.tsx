import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { NewTripProvider } from '../components/trips/NewTripProvider';
import { useRuntime } from '../hooks/shared/contexts';
import type { StackRoutes } from '../hooks/shared/routes';
import { AboutScreen } from '../screens/about/AboutScreen';
import { ActiveTripScreen } from '../screens/activeTrip/ActiveTripScreen';
import { CodeScannerScreen } from '../screens/codeScanner/CodeScannerScreen';
import { ItemEditorScreen } from '../screens/itemEditor/ItemEditorScreen';
import { FirstLaunchScreen } from '../screens/onboarding/FirstLaunchScreen';
import { PriceScannerScreen } from '../screens/priceScanner/PriceScannerScreen';
import { ProductScreen } from '../screens/product/ProductScreen';
import { ReceiptCameraScreen } from '../screens/receiptCheck/ReceiptCameraScreen';
import { ReceiptCheckScreen } from '../screens/receiptCheck/ReceiptCheckScreen';
import { ShoppingListScreen } from '../screens/shoppingList/ShoppingListScreen';
import { TripDetailScreen } from '../screens/tripDetail/TripDetailScreen';
import { useAppTheme } from '../theme/appTheme';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

const ACTIVE_TRIP_STATE = {
  routes: [{ name: 'Tabs' }, { name: 'ActiveTrip' }],
};

/** With `getComponent`, Metro's inline requires load each screen's modules when it first opens. */
export function AppNavigator() {
  const { isDark, palette } = useAppTheme();
  const { settingsStore, activeTripStore } = useRuntime();
  const onboardingDone = useStore(
    settingsStore,
    state => state.settings.onboardingDone,
  );
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: palette.page },
    }),
    [isDark, palette],
  );

  return (
    <NavigationContainer
      theme={theme}
      documentTitle={{ enabled: false }}
      initialState={
        activeTripStore.getState().activeTrip ? ACTIVE_TRIP_STATE : undefined
      }
    >
      <NewTripProvider>
        <Stack.Navigator
          screenOptions={{
            headerShown: false,
            statusBarStyle: isDark ? 'light' : 'dark',
          }}
        >
          {onboardingDone ? (
            <>
              <Stack.Screen name="Tabs" getComponent={() => TabNavigator} />
              <Stack.Screen
                name="ActiveTrip"
                getComponent={() => ActiveTripScreen}
              />
              <Stack.Screen
                name="ItemEditor"
                getComponent={() => ItemEditorScreen}
              />
              <Stack.Screen
                name="TripDetail"
                getComponent={() => TripDetailScreen}
              />
              <Stack.Screen
                name="ShoppingList"
                getComponent={() => ShoppingListScreen}
              />
              <Stack.Screen name="Product" getComponent={() => ProductScreen} />
              <Stack.Screen
                name="ReceiptCheck"
                getComponent={() => ReceiptCheckScreen}
              />
              <Stack.Screen name="About" getComponent={() => AboutScreen} />
              <Stack.Group
                screenOptions={{
                  animation: 'fade',
                  statusBarStyle: 'light',
                  gestureEnabled: false,
                }}
              >
                <Stack.Screen
                  name="PriceScanner"
                  getComponent={() => PriceScannerScreen}
                />
                <Stack.Screen
                  name="CodeScanner"
                  getComponent={() => CodeScannerScreen}
                />
                <Stack.Screen
                  name="ReceiptCamera"
                  getComponent={() => ReceiptCameraScreen}
                />
              </Stack.Group>
            </>
          ) : (
            <Stack.Screen
              name="Onboarding"
              getComponent={() => FirstLaunchScreen}
            />
          )}
        </Stack.Navigator>
      </NewTripProvider>
    </NavigationContainer>
  );
}

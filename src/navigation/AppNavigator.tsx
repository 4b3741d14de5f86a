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
              <Stack.Screen name="Tabs" component={TabNavigator} />
              <Stack.Screen name="ActiveTrip" component={ActiveTripScreen} />
              <Stack.Screen name="ItemEditor" component={ItemEditorScreen} />
              <Stack.Screen name="TripDetail" component={TripDetailScreen} />
              <Stack.Screen
                name="ShoppingList"
                component={ShoppingListScreen}
              />
              <Stack.Screen name="Product" component={ProductScreen} />
              <Stack.Screen
                name="ReceiptCheck"
                component={ReceiptCheckScreen}
              />
              <Stack.Screen name="About" component={AboutScreen} />
              <Stack.Group
                screenOptions={{
                  animation: 'fade',
                  statusBarStyle: 'light',
                  gestureEnabled: false,
                }}
              >
                <Stack.Screen
                  name="PriceScanner"
                  component={PriceScannerScreen}
                />
                <Stack.Screen
                  name="CodeScanner"
                  component={CodeScannerScreen}
                />
                <Stack.Screen
                  name="ReceiptCamera"
                  component={ReceiptCameraScreen}
                />
              </Stack.Group>
            </>
          ) : (
            <Stack.Screen name="Onboarding" component={FirstLaunchScreen} />
          )}
        </Stack.Navigator>
      </NewTripProvider>
    </NavigationContainer>
  );
}

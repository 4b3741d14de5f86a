import {
  CommonActions,
  useNavigation,
  type NavigationState,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ReceiptScan } from '../../scanning/receipts/scanReceiptSection';
import type { ItemEditorParams } from '../items/itemEditorParams';
import type { PriceScannerParams } from '../scanning/priceScannerParams';

export type TabRoutes = {
  Shop: undefined;
  History: { showsAllTrips: true } | undefined;
  Analytics: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  ActiveTrip: undefined;
  ItemEditor: ItemEditorParams;
  PriceScanner: PriceScannerParams;
  CodeScanner: undefined;
  TripDetail: { tripId: string; isJustFinished?: boolean };
  ReceiptCheck: { tripId: string; scan?: ReceiptScan; isTypingTotal?: boolean };
  ReceiptCamera: { tripId: string; scan?: ReceiptScan };
  Product: { productId: string };
  ShoppingList: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;

export function useStackNavigation() {
  return useNavigation<NativeStackNavigationProp<StackRoutes>>();
}

type StackScreen = {
  [Name in keyof StackRoutes]: { name: Name; params?: StackRoutes[Name] };
}[keyof StackRoutes];

/** An action that replaces everything above the tabs, which keep their state, with `screens`. */
export function replaceScreens(...screens: StackScreen[]) {
  return (state: NavigationState) =>
    CommonActions.reset({
      index: screens.length,
      routes: [...state.routes.slice(0, 1), ...screens],
    } as Parameters<typeof CommonActions.reset>[0]);
}

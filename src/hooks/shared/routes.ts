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
import type { ItemPricing } from '../../modules/money/types';
import type { ItemDraft } from '../../modules/trips/types';

export type TabRoutes = {
  Shop: undefined;
  History: { showsAllTrips: true } | undefined;
  Analytics: undefined;
  Settings: undefined;
};

/** What the price scanner hands to the editor. */
export interface ScannedTag {
  name: string | null;
  pricing: ItemPricing;
  /** The unit of a per-weight price; the editor then asks for the quantity. */
  weightUnit?: string;
}

export type StackRoutes = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  ActiveTrip: undefined;
  /** Edits `itemId`, or else creates an item from `newItem` on Save. */
  ItemEditor: {
    itemId?: string;
    newItem?: Partial<ItemDraft>;
    scannedTag?: ScannedTag;
  };
  /** With `editor`, the scan fills the editor below instead of adding an item. */
  PriceScanner: {
    target: 'trip' | 'editor';
    listEntry?: { name: string; quantity: number };
  };
  CodeScanner: undefined;
  TripDetail: { tripId: string; isJustFinished?: boolean };
  ReceiptCheck: { tripId: string };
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

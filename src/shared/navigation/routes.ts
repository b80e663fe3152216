import type { NavigatorScreenParams } from '@react-navigation/native';

export type TabParams = {
  AR: undefined;
  /** With `buildingId`, the map moves to that building and opens its summary. */
  Map: { buildingId: string } | undefined;
  Search: undefined;
  Watchlist: undefined;
  Profile: undefined;
};

export type PaywallReason = 'PAGE_LIMIT' | 'WATCHLIST_LIMIT' | 'COMPARISON' | 'BROWSE';

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Building: { buildingId: string };
  Compare: { buildingIds: string[] };
  Paywall: { reason: PaywallReason; buildingId?: string };
  SignIn: undefined;
  DataSources: undefined;
  EstimateMethod: undefined;
};

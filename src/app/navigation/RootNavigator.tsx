import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useEffect, useState } from 'react';

import { SignInScreen } from '../../features/account';
import { PaywallScreen } from '../../features/billing';
import { BuildingScreen } from '../../features/building';
import { DataSourcesScreen, EstimateMethodScreen } from '../../features/profile';
import { CompareScreen } from '../../features/watchlist';
import { LINKS } from '../../shared/device';
import { useService } from '../../shared/di';
import { useIsRightToLeft } from '../../shared/i18n';
import type { StackParams } from '../../shared/navigation';
import { COLORS, useThemeScheme } from '../../shared/ui';
import { parseBuildingLink } from './buildingLinks';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParams>();

const THEMES = {
  light: { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: COLORS.light.screen } },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: COLORS.dark.screen } },
};

export function RootNavigator(): ReactElement {
  const navigationRef = useNavigationContainerRef<StackParams>();
  const [isReady, setIsReady] = useState(false);
  const links = useService(LINKS);

  useEffect(() => {
    if (!isReady) {
      return undefined;
    }
    return links.subscribeToIncomingUrls(url => {
      const buildingId = parseBuildingLink(url);
      if (buildingId) {
        navigationRef.dispatch(StackActions.push('Building', { buildingId }));
      }
    });
  }, [isReady, links, navigationRef]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={THEMES[useThemeScheme()]}
      direction={useIsRightToLeft() ? 'rtl' : 'ltr'}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Building" component={BuildingScreen} />
        <Stack.Screen name="Compare" component={CompareScreen} />
        <Stack.Screen name="DataSources" component={DataSourcesScreen} />
        <Stack.Screen name="EstimateMethod" component={EstimateMethodScreen} />
        {/* Not native modals, which would cover the toasts and sheets that render at the root. */}
        <Stack.Group screenOptions={{ animation: 'slide_from_bottom' }}>
          <Stack.Screen name="Paywall" component={PaywallScreen} />
          <Stack.Screen name="SignIn" component={SignInScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Heart from 'lucide-react-native/icons/heart';
import MapIcon from 'lucide-react-native/icons/map';
import Scan from 'lucide-react-native/icons/scan';
import Search from 'lucide-react-native/icons/search';
import User from 'lucide-react-native/icons/user';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ArScreen } from '../../features/ar';
import { MapScreen } from '../../features/map';
import { ProfileScreen } from '../../features/profile';
import { SearchScreen } from '../../features/search';
import { WatchlistScreen } from '../../features/watchlist';
import type { TabParams } from '../../shared/navigation';
import { COLORS, FONT_SIZES, useColors, useFontFamily } from '../../shared/ui';

const TAB_BAR_HEIGHT = 56;

const Tabs = createBottomTabNavigator<TabParams>();

function createIconRenderer(Glyph: LucideIcon): (props: { color: string }) => ReactElement {
  return ({ color }) => <Glyph color={color} size={24} />;
}

const TABS: { name: keyof TabParams; component: ComponentType; renderIcon: ReturnType<typeof createIconRenderer> }[] = [
  { name: 'AR', component: ArScreen, renderIcon: createIconRenderer(Scan) },
  { name: 'Map', component: MapScreen, renderIcon: createIconRenderer(MapIcon) },
  { name: 'Search', component: SearchScreen, renderIcon: createIconRenderer(Search) },
  { name: 'Watchlist', component: WatchlistScreen, renderIcon: createIconRenderer(Heart) },
  { name: 'Profile', component: ProfileScreen, renderIcon: createIconRenderer(User) },
];

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const themeColors = useColors();
  const fontFamily = useFontFamily('Medium');
  const height = TAB_BAR_HEIGHT + useSafeAreaInsets().bottom;

  return (
    <Tabs.Navigator screenOptions={{ headerShown: false, tabBarLabelPosition: 'below-icon' }}>
      {TABS.map(({ name, component, renderIcon }) => {
        // The camera view is dark in both themes.
        const colors = name === 'AR' ? COLORS.dark : themeColors;
        return (
          <Tabs.Screen
            key={name}
            name={name}
            component={component}
            options={{
              title: t(`tabs.${name}`),
              tabBarAccessibilityLabel: t(`tabs.${name}`),
              tabBarButtonTestID: `tab-${name}`,
              tabBarIcon: renderIcon,
              tabBarAllowFontScaling: false,
              tabBarActiveTintColor: colors.brand,
              tabBarInactiveTintColor: colors.textSecondary,
              tabBarLabelStyle: {
                fontFamily,
                fontWeight: 'normal',
                fontSize: FONT_SIZES.tiny.size,
                lineHeight: FONT_SIZES.tiny.lineHeight,
              },
              tabBarStyle: { height, backgroundColor: colors.surface, borderColor: colors.divider, elevation: 0 },
            }}
          />
        );
      })}
    </Tabs.Navigator>
  );
}

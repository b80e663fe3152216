import { useIsFocused } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppNavigation } from '../navigation';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import type { ColorName } from './tokens';

type ScreenProps = PropsWithChildren<{
  /** Set on a stack screen, which has no tab bar to keep it clear of the home bar. */
  hasBottomInset?: boolean;
  testID?: string;
}>;

export function Screen({ hasBottomInset, testID, children }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const padding = { paddingTop: insets.top, paddingBottom: hasBottomInset ? insets.bottom : 0 };
  return (
    <View testID={testID} className="flex-1 bg-screen" style={padding}>
      {children}
    </View>
  );
}

/** The large title of a tab. `children` sits at the other end of the row. */
export function TabHeader(
  props: PropsWithChildren<{ title: string; subtitle?: string; badge?: ReactNode }>,
): ReactElement {
  return (
    <View className="min-h-14 flex-row items-center gap-x-3 px-4 pb-1 pt-2">
      <View className="flex-1">
        <AppText role="heading" size="title" weight="Bold" maxFontSizeMultiplier={1.3}>
          {props.title}
        </AppText>
        {props.subtitle ? (
          <View className="flex-row flex-wrap items-center gap-x-2">
            <AppText size="caption" color="textSecondary">
              {props.subtitle}
            </AppText>
            {props.badge}
          </View>
        ) : null}
      </View>
      {props.children}
    </View>
  );
}

/** The bar of a stack screen: back, a centred title, and an optional IconButton as `children`. */
export function StackHeader(props: PropsWithChildren<{ title?: string; color?: ColorName }>): ReactElement {
  const { title, color = 'textPrimary', children } = props;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <View className="min-h-12 flex-row items-center gap-1 px-1.5">
      <IconButton
        icon={ChevronLeft}
        size={26}
        color={color}
        isDirectional
        label={t('actions.back')}
        onPress={navigation.goBack}
      />
      <View className="flex-1">
        {title ? (
          <AppText role="heading" size="large" weight="SemiBold" align="center" color={color} numberOfLines={1}>
            {title}
          </AppText>
        ) : null}
      </View>
      <View className="w-11">{children}</View>
    </View>
  );
}

/** Light status bar text while the screen is focused, for screens that are dark in both themes. */
export function LightStatusBar(): ReactElement | null {
  return useIsFocused() ? <StatusBar barStyle="light-content" /> : null;
}

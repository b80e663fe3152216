import { clsx } from 'clsx';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsRightToLeft } from '../../../shared/i18n';
import { AppText, type AppTextProps, DirectionView, useThemeScheme } from '../../../shared/ui';
import { MAX_MARKER_FONT_SCALE } from '../domain/markerSizes';
import type { MarkerText } from '../hooks/useMarkerText';

type PriceProps = Omit<MarkerText, 'label'>;

/** The native map clips a marker to its bounds, so they include the shadow. They are also the touch target. */
function MarkerFrame({ children }: PropsWithChildren): ReactElement {
  return (
    <DirectionView
      direction={useIsRightToLeft() ? 'rtl' : 'ltr'}
      className="min-h-11 min-w-11 items-center justify-center p-1.5"
    >
      {children}
    </DirectionView>
  );
}

function MarkerLabel(props: AppTextProps): ReactElement {
  return <AppText numberOfLines={1} maxFontSizeMultiplier={MAX_MARKER_FONT_SCALE} {...props} />;
}

function PriceLine({ price, unitType, isOnFill }: PriceProps & { isOnFill: boolean }): ReactElement {
  return (
    <View className="flex-row items-baseline gap-1">
      <MarkerLabel size="label" weight="Bold" color={isOnFill ? 'onFill' : 'textPrimary'}>
        {price}
      </MarkerLabel>
      {unitType !== null && (
        <MarkerLabel size="tiny" weight="Medium" color={isOnFill ? 'onFill' : 'textSecondary'}>
          {unitType}
        </MarkerLabel>
      )}
    </View>
  );
}

/** A shadow does not show on the dark map, so a lighter fill and border separate the marker from it. */
function useSurfaceClass(): string {
  return useThemeScheme() === 'dark' ? 'border-textSecondary/40 bg-surfaceInset' : 'border-divider bg-surface';
}

export function PricePill({ isSelected, ...priceProps }: PriceProps & { isSelected: boolean }): ReactElement {
  const surfaceClass = useSurfaceClass();
  return (
    <MarkerFrame>
      <View
        style={styles.shadow}
        className={clsx(
          'rounded-full border',
          isSelected ? 'border-brandFill bg-brandFill px-3 py-1' : ['px-2 py-0.5', surfaceClass],
        )}
      >
        <PriceLine {...priceProps} isOnFill={isSelected} />
      </View>
    </MarkerFrame>
  );
}

export function ClusterBubble({ buildingCount, ...priceProps }: PriceProps & { buildingCount: string }): ReactElement {
  const surfaceClass = useSurfaceClass();
  const isPriced = priceProps.price !== null;
  return (
    <MarkerFrame>
      <View
        style={styles.shadow}
        className={clsx(
          'items-center rounded-[14px] border px-2 py-1',
          isPriced ? 'border-onFill/30 bg-brandFill' : surfaceClass,
        )}
      >
        {isPriced && <PriceLine {...priceProps} isOnFill />}
        <MarkerLabel size="tiny" weight="Medium" color={isPriced ? 'onFill' : 'textSecondary'}>
          {buildingCount}
        </MarkerLabel>
      </View>
    </MarkerFrame>
  );
}

export function BuildingDot({ isPriced, isSelected }: { isPriced: boolean; isSelected: boolean }): ReactElement {
  return (
    <MarkerFrame>
      <View
        className={clsx(
          'rounded-full border-surface',
          isSelected ? 'h-6 w-6 border-4' : 'h-3 w-3 border-2',
          isPriced || isSelected ? 'bg-brand' : 'bg-textSecondary',
        )}
      />
    </MarkerFrame>
  );
}

export function PositionDot(): ReactElement {
  return (
    <View className="h-12 w-12 items-center justify-center rounded-full bg-brand/20">
      <View style={styles.shadow} className="h-5 w-5 rounded-full border-[3px] border-onFill bg-brandFill" />
    </View>
  );
}

const styles = StyleSheet.create({ shadow: { boxShadow: '0 1px 4px rgba(15, 23, 42, 0.28)' } });

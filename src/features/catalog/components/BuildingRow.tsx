import { clsx } from 'clsx';
import Building2 from 'lucide-react-native/icons/building-2';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, type PressableProps, useWindowDimensions, View } from 'react-native';

import { AppText, Badge, CARD_CLASS, IconTile } from '../../../shared/ui';
import type { PriceMode } from '../../settings';
import type { PricedBuilding } from '../domain/pricedBuilding';
import { useCatalogText } from '../hooks/useCatalogText';

// Below this width in points of unscaled text, the price goes under the name.
const MIN_SIDE_BY_SIDE_WIDTH = 300;
// Below this width the name needs the icon's space.
const MIN_ICON_WIDTH = 350;

interface BuildingRowProps extends Omit<PressableProps, 'children'> {
  item: PricedBuilding;
  priceMode: PriceMode;
  /** Replaces the area's name under the building's. */
  subtitle?: string;
  /** A 44 pt control in place of the icon tile, such as a save button. */
  leadingControl?: ReactNode;
}

export function BuildingRow(props: BuildingRowProps): ReactElement {
  const { item, priceMode, subtitle, leadingControl, ...pressableProps } = props;
  const { building, figures, amountAed } = item;
  const { t } = useTranslation('catalog');
  const text = useCatalogText();
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width / fontScale < MIN_SIDE_BY_SIDE_WIDTH;
  const name = text.getBuildingName(building);
  const secondLine = subtitle ?? text.getAreaName(building.areaId);
  const grossYield = figures?.grossYieldPct ? text.formatYield(figures) : null;
  const description = [
    name,
    secondLine,
    text.describePrice(figures, priceMode),
    grossYield && t('yieldDescription', { grossYield }),
  ];

  return (
    <View className={clsx(CARD_CLASS, 'flex-row items-center')}>
      {leadingControl && <View className="ps-2.5">{leadingControl}</View>}
      <Pressable
        role="button"
        aria-label={description.filter(Boolean).join(', ')}
        testID={`building-row-${building.id}`}
        className={clsx(
          'min-h-[66px] flex-1 flex-row items-center gap-3 py-2.5 pe-3.5 active:opacity-60',
          leadingControl ? 'ps-2.5' : 'ps-3',
        )}
        {...pressableProps}
      >
        {!leadingControl && width >= MIN_ICON_WIDTH && <IconTile icon={Building2} />}
        <View className={clsx('flex-1 gap-x-2', !isStacked && 'flex-row items-center')}>
          <View className={clsx(!isStacked && 'flex-1')}>
            <AppText weight="SemiBold" numberOfLines={3}>
              {name}
            </AppText>
            <AppText size="caption" color="textSecondary" numberOfLines={1}>
              {secondLine}
            </AppText>
          </View>
          <View className={isStacked ? 'items-start' : 'items-end'}>
            <AppText size="large" weight="Bold" color={amountAed === null ? 'textSecondary' : 'textPrimary'}>
              {text.formatPrice(figures, priceMode)}
            </AppText>
            <View className="flex-row items-center gap-1.5">
              <AppText size="caption" color="textSecondary">
                {figures && amountAed !== null ? text.getBedroomName(figures) : t('noPrice')}
              </AppText>
              {grossYield && <Badge label={grossYield} />}
            </View>
          </View>
        </View>
      </Pressable>
    </View>
  );
}

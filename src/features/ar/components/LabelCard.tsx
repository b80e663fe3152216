import { clsx } from 'clsx';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, type TextStyle, View } from 'react-native';

import { useOpenBuilding } from '../../../shared/navigation';
import { AppText, FLOATING_SHADOW, Icon, ThemeScope } from '../../../shared/ui';
import { type PricedBuilding, useCatalogText } from '../../catalog';
import { useSetting } from '../../settings';
import { getLabelScale } from '../domain/labelLayout';
import type { Target } from '../domain/scene';
import { useFormatDistance } from '../hooks/useFormatDistance';

/** At the default text size. A card is at most 46 pt tall, and grows with the text up to `MAX_LABEL_FONT_SCALE`. */
export const LABEL_ROW_HEIGHT = 50;
export const MAX_LABEL_FONT_SCALE = 1.3;
const MAX_NAME_WIDTH = 180;

function createTextStyle(fontSize: number, lineHeight: number, scale: number): TextStyle {
  return { fontSize: fontSize * scale, lineHeight: Math.round(lineHeight * scale) };
}

export const LabelCard = memo(function LabelCardView(props: { target: Target; item: PricedBuilding }): ReactElement {
  const { buildingId, distanceM, isOccluded } = props.target;
  const { building, figures } = props.item;
  const { t } = useTranslation('ar');
  const text = useCatalogText();
  const priceMode = useSetting('priceMode');
  const openBuilding = useOpenBuilding();
  const distance = useFormatDistance()(distanceM);
  const name = text.getBuildingName(building);
  const scale = getLabelScale(distanceM);
  const description = [name, text.describePrice(figures, priceMode), distance, isOccluded && t('list.occluded')];
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_LABEL_FONT_SCALE };

  return (
    <Pressable
      role="button"
      aria-label={description.filter(Boolean).join(', ')}
      testID={`ar-label-${buildingId}`}
      onPress={() => openBuilding(buildingId)}
      className="min-h-11 justify-center active:opacity-80"
    >
      <ThemeScope scheme={isOccluded ? 'dark' : 'light'} className="">
        <View
          style={FLOATING_SHADOW}
          className={clsx(
            'rounded-tile border bg-surface px-2.5 py-[3px]',
            isOccluded ? 'border-dashed border-textSecondary' : 'border-surface',
          )}
        >
          <View className="flex-row items-center gap-1" style={{ maxWidth: MAX_NAME_WIDTH * scale }}>
            {isOccluded && <Icon icon={EyeOff} size={12} color="textSecondary" />}
            <AppText {...textProps} weight="SemiBold" className="shrink" style={createTextStyle(12.5, 17, scale)}>
              {name}
            </AppText>
          </View>
          <View className="flex-row items-baseline gap-1">
            <AppText {...textProps} weight="Bold" color="brand" style={createTextStyle(16.5, 21, scale)}>
              {text.formatPrice(figures, priceMode)}
            </AppText>
            <AppText {...textProps} weight="Medium" color="textSecondary" style={createTextStyle(10.5, 15, scale)}>
              {figures && `${text.getBedroomName(figures)} · ${distance}`}
            </AppText>
          </View>
        </View>
      </ThemeScope>
    </Pressable>
  );
});

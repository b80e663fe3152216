import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Button, CARD_CLASS, FLOATING_SHADOW, IconTile, MAX_CONTROL_FONT_SCALE } from '../../../shared/ui';
import { type Emirate, useCatalogText } from '../../catalog';

interface MissingRecordsCardProps {
  emirate: Emirate;
  /** An emirate that has prices. */
  alternative?: Emirate;
  onEmiratePress(emirate: Emirate): void;
  onHeightChange(height: number): void;
}

export function MissingRecordsCard(props: MissingRecordsCardProps): ReactElement {
  const { emirate, alternative, onEmiratePress, onHeightChange } = props;
  const { t } = useTranslation(['map', 'catalog']);
  const text = useCatalogText();
  const emirateName = text.getEmirateName(emirate);
  return (
    <View
      testID="map-missing-records"
      className="absolute bottom-0 left-0 right-0 px-4 pb-3"
      onLayout={event => onHeightChange(event.nativeEvent.layout.height)}
    >
      <View style={FLOATING_SHADOW} className={`${CARD_CLASS} gap-3 p-3`}>
        <View className="flex-row gap-3">
          <IconTile icon={MapPinOff} />
          <View className="flex-1">
            <AppText role="heading" weight="SemiBold" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
              {t('catalog:noRecordsTitle', { emirate: emirateName })}
            </AppText>
            <AppText size="caption" color="textSecondary" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
              {t('catalog:noRecordsHelp', { emirate: emirateName })}
            </AppText>
          </View>
        </View>
        {alternative && (
          <Button
            isCompact
            variant="secondary"
            label={t('showEmirate', { emirate: text.getEmirateName(alternative) })}
            onPress={() => onEmiratePress(alternative)}
          />
        )}
      </View>
    </View>
  );
}

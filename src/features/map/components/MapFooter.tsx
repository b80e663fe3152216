import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useIsRightToLeft } from '../../../shared/i18n';
import { AppText, DirectionView, FLOATING_SHADOW, IconButton, useColors } from '../../../shared/ui';
import type { MyLocation } from '../hooks/useMyLocation';

/** Google's logo takes the bottom left corner in both languages, so this row is not mirrored and starts above it. */
export function MapFooter({ bottomInset, myLocation }: { bottomInset: number; myLocation: MyLocation }): ReactElement {
  const { t } = useTranslation(['map', 'common']);
  const colors = useColors();
  const textDirection = useIsRightToLeft() ? 'rtl' : 'ltr';
  return (
    <DirectionView
      direction="ltr"
      className="absolute left-0 right-0 flex-row items-end justify-between pb-4 pl-2 pr-4"
      style={[{ bottom: bottomInset }, styles.row]}
    >
      <DirectionView direction={textDirection} className="mb-4 rounded-sm bg-screen/90 px-1" style={styles.attribution}>
        <AppText size="tiny" color="textSecondary" maxFontSizeMultiplier={1}>
          {t('common:outlineAttribution')}
        </AppText>
      </DirectionView>
      {myLocation.isLocating ? (
        <View style={FLOATING_SHADOW} className="h-11 w-11 items-center justify-center rounded-full bg-surface">
          <ActivityIndicator aria-label={t('location.locating')} color={colors.brand} />
        </View>
      ) : (
        <IconButton
          variant="floating"
          icon={LocateFixed}
          color="brand"
          label={t('location.show')}
          testID="map-my-location"
          onPress={myLocation.requestPosition}
        />
      )}
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  row: { pointerEvents: 'box-none' },
  attribution: { pointerEvents: 'none' },
});

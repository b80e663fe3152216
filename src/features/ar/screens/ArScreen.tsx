import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, LightStatusBar, ThemeScope } from '../../../shared/ui';
import { DemoSkyline } from '../components/DemoSkyline';
import { DuskBackdrop } from '../components/DuskBackdrop';
import { LabelView } from '../components/LabelView';
import { hasStatusCard, StatusCard } from '../components/StatusCard';
import { useArScreen } from '../hooks/useArScreen';

export function ArScreen(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { status, isActive, viewport, tracker, pricedScene, CameraPreview, setFieldOfViewDeg, actions } = useArScreen();

  return (
    <ThemeScope scheme="dark" className="flex-1 overflow-hidden bg-screen">
      <LightStatusBar />
      {status === 'demo' && <DemoSkyline scene={pricedScene?.scene} tracker={tracker} viewport={viewport} />}
      {CameraPreview && (
        // The frame continues under the tab bar, so the image has the size and the centre of the viewport.
        <View className="absolute w-full" style={{ height: viewport.height }}>
          <CameraPreview onFieldOfViewChange={setFieldOfViewDeg} />
        </View>
      )}
      {status !== 'demo' && !CameraPreview && <DuskBackdrop height={viewport.height} />}

      {pricedScene ? (
        <LabelView
          key={status}
          pricedScene={pricedScene}
          tracker={tracker}
          viewport={viewport}
          isActive={isActive}
          actions={actions}
        />
      ) : (
        <View className="flex-1 justify-center" style={{ paddingTop: insets.top }}>
          {hasStatusCard(status) ? (
            <StatusCard name={status} actions={actions} />
          ) : (
            isActive && <ActivityIndicator aria-label={t('loading')} size="large" color={COLORS.dark.onFill} />
          )}
        </View>
      )}
    </ThemeScope>
  );
}

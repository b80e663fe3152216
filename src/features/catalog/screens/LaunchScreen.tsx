import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, BrandMark, Button, EmptyState, ProgressBar, Screen } from '../../../shared/ui';
import { useLaunchScreen } from '../hooks/useLaunchScreen';

/** Shown until the device has its first snapshot. */
export function LaunchScreen(): ReactElement {
  const { t } = useTranslation(['catalog', 'common']);
  const { isConnectionNeeded, downloadProgress, retry } = useLaunchScreen();

  if (isConnectionNeeded) {
    return (
      <Screen hasBottomInset>
        <EmptyState icon={CloudDownload} title={t('launch.connectTitle')} help={t('launch.connectHelp')}>
          <Button label={t('common:actions.retry')} onPress={retry} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen hasBottomInset>
      <View className="flex-1 items-center justify-center gap-2 px-8">
        <BrandMark size={96} />
        <AppText role="heading" size="title" weight="Bold" align="center" className="mt-3">
          {t('common:appName')}
        </AppText>
        <AppText color="textSecondary" align="center">
          {t('launch.tagline')}
        </AppText>
      </View>
      <View className="gap-3 px-16 pb-12">
        <ProgressBar label={t('launch.downloading')} fraction={downloadProgress} />
        <AppText size="caption" color="textSecondary" align="center">
          {t('launch.downloading')}
        </AppText>
      </View>
    </Screen>
  );
}

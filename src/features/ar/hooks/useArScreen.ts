import { useIsFocused } from '@react-navigation/native';
import { type ComponentType, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { LINKS, useIsForeground } from '../../../shared/device';
import { useService } from '../../../shared/di';
import { useAppNavigation } from '../../../shared/navigation';
import { useShowToast } from '../../../shared/ui';
import { useSetting, useUpdateSettings } from '../../settings';
import type { ArStatus } from '../application/arMachine';
import { CAMERA_SERVICE, type CameraPreviewProps, MOTION_SENSORS } from '../application/ports';
import { ViewTracker } from '../application/ViewTracker';
import { FALLBACK_FIELD_OF_VIEW_DEG } from '../domain/lens';
import { createViewport, type Viewport } from '../domain/projection';
import { useArMachine } from './useArMachine';
import { type PricedScene, useScene } from './useScene';

const CAMERA_STATUSES: ArStatus[] = ['locating', 'startingCompass', 'calibrating', 'live'];

export type ArActionName = 'continue' | 'usePreciseLocation' | 'openSettings' | 'tryDemo' | 'exitDemo' | 'openMap';
export type ArActions = Record<ArActionName, () => void>;

interface ArScreenModel {
  status: ArStatus;
  isActive: boolean;
  viewport: Viewport;
  tracker: ViewTracker;
  /** Null unless labels can be shown. */
  pricedScene: PricedScene | null;
  /** Null while the camera must be off. */
  CameraPreview: ComponentType<CameraPreviewProps> | null;
  setFieldOfViewDeg(fieldOfViewDeg: number): void;
  actions: ArActions;
}

export function useArScreen(): ArScreenModel {
  const camera = useService(CAMERA_SERVICE);
  const sensors = useService(MOTION_SENSORS);
  const navigation = useAppNavigation();
  const updateSettings = useUpdateSettings();
  const links = useService(LINKS);
  const showToast = useShowToast();
  const { t } = useTranslation('ar');
  const isFocused = useIsFocused();
  const isActive = useIsForeground() && isFocused;
  const { status, observer, requestPermissions } = useArMachine(isActive, useSetting('demoMode'));
  const pricedScene = useScene(observer);
  const isDemo = status === 'demo';
  const isTracking = isDemo || status === 'live';

  const { width, height } = useWindowDimensions();
  const [fieldOfViewDeg, setFieldOfViewDeg] = useState(FALLBACK_FIELD_OF_VIEW_DEG);
  const viewport = useMemo(
    () => createViewport(width, height, isDemo ? FALLBACK_FIELD_OF_VIEW_DEG : fieldOfViewDeg),
    [width, height, isDemo, fieldOfViewDeg],
  );

  const tracker = useMemo(() => new ViewTracker(isDemo), [isDemo]);
  useEffect(
    () => (isActive && isTracking ? tracker.watchSensors(sensors) : undefined),
    [tracker, sensors, isActive, isTracking],
  );

  return {
    status,
    isActive,
    viewport,
    tracker,
    pricedScene: isTracking ? pricedScene : null,
    CameraPreview: CAMERA_STATUSES.includes(status) ? camera.Preview : null,
    setFieldOfViewDeg,
    actions: {
      continue: requestPermissions,
      usePreciseLocation: requestPermissions,
      openSettings: () => links.openSettings().catch(() => showToast({ text: t('settingsFailed') })),
      tryDemo: () => updateSettings({ demoMode: true }),
      exitDemo: () => updateSettings({ demoMode: false }),
      openMap: () => navigation.navigate('Tabs', { screen: 'Map' }),
    },
  };
}

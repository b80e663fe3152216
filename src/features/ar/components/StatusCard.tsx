import type { LucideIcon } from 'lucide-react-native';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Compass from 'lucide-react-native/icons/compass';
import Globe from 'lucide-react-native/icons/globe';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import Locate from 'lucide-react-native/icons/locate';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Radar from 'lucide-react-native/icons/radar';
import Radius from 'lucide-react-native/icons/radius';
import ScanEye from 'lucide-react-native/icons/scan-eye';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView } from 'react-native';

import { Button, Card, Message, useColors } from '../../../shared/ui';
import type { ArActionName, ArActions } from '../hooks/useArScreen';

interface Content {
  icon: LucideIcon;
  /** The first is the primary action, unless the card is waiting. */
  actionNames: ArActionName[];
  isWaiting?: boolean;
}

const CONTENT_BY_NAME = {
  permissionExplanation: { icon: ScanEye, actionNames: ['continue', 'tryDemo'] },
  cameraBlocked: { icon: CameraOff, actionNames: ['openSettings', 'tryDemo'] },
  locationBlocked: { icon: MapPinOff, actionNames: ['openSettings', 'tryDemo'] },
  locationUnavailable: { icon: MapPinOff, actionNames: ['openSettings', 'tryDemo'] },
  approximateLocation: { icon: Radius, actionNames: ['usePreciseLocation', 'openSettings', 'openMap'] },
  locating: { icon: Locate, actionNames: ['openMap'], isWaiting: true },
  outsideUae: { icon: Globe, actionNames: ['tryDemo', 'openMap'] },
  calibrating: { icon: InfinityIcon, actionNames: ['openMap'], isWaiting: true },
  noCompass: { icon: Compass, actionNames: ['tryDemo', 'openMap'] },
  nothingInRange: { icon: Radar, actionNames: ['openMap'] },
} satisfies Record<string, Content>;

export type StatusCardName = keyof typeof CONTENT_BY_NAME;

export function hasStatusCard(status: string): status is StatusCardName {
  return status in CONTENT_BY_NAME;
}

export function StatusCard({ name, actions }: { name: StatusCardName; actions: ArActions }): ReactElement {
  const { t } = useTranslation('ar');
  const colors = useColors();
  const { icon, actionNames, isWaiting }: Content = CONTENT_BY_NAME[name];
  return (
    <ScrollView contentContainerClassName="grow justify-center px-5 py-4">
      <Card
        role="alert"
        aria-live="polite"
        testID={`ar-status-${name}`}
        className="w-full max-w-[400px] self-center p-5"
      >
        <Message icon={icon} title={t(`status.${name}.title`)} help={t(`status.${name}.help`)}>
          {isWaiting && <ActivityIndicator aria-hidden color={colors.brand} className="mb-2" />}
          {actionNames.map((actionName, index) => (
            <Button
              key={actionName}
              label={t(`actions.${actionName}`)}
              variant={index === 0 && !isWaiting ? 'primary' : 'secondary'}
              onPress={actions[actionName]}
            />
          ))}
        </Message>
      </Card>
    </ScrollView>
  );
}

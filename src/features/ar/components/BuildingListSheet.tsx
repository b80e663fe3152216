import Building2 from 'lucide-react-native/icons/building-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useOpenBuilding } from '../../../shared/navigation';
import { Message, SectionTitle, Sheet } from '../../../shared/ui';
import { BuildingRow, type PricedBuilding, SampleBadge } from '../../catalog';
import { useSetting } from '../../settings';
import type { Target } from '../domain/scene';
import { useFormatDistance } from '../hooks/useFormatDistance';

interface BuildingListSheetProps {
  isOpen: boolean;
  /** Fixed when the sheet opens, so that the list holds still while it is read. */
  targets: Target[];
  pricedBuildingsById: ReadonlyMap<string, PricedBuilding>;
  onClose: () => void;
}

export function BuildingListSheet({
  isOpen,
  targets,
  pricedBuildingsById,
  onClose,
}: BuildingListSheetProps): ReactElement {
  const { t } = useTranslation('ar');
  const priceMode = useSetting('priceMode');
  const openBuilding = useOpenBuilding();
  const formatDistance = useFormatDistance();
  const occludedTargets = targets.filter(target => target.isOccluded);

  function renderRow({ buildingId, distanceM }: Target): ReactElement | undefined {
    const item = pricedBuildingsById.get(buildingId);
    return (
      item && (
        <BuildingRow
          key={buildingId}
          item={item}
          priceMode={priceMode}
          subtitle={t('list.distance', { distance: formatDistance(distanceM) })}
          onPress={() => {
            onClose();
            openBuilding(buildingId);
          }}
        />
      )
    );
  }

  return (
    <Sheet isOpen={isOpen} title={t('list.title')} onClose={onClose}>
      <View className="gap-2">
        <View className="flex-row">
          <SampleBadge />
        </View>
        {targets.length === 0 && <Message icon={Building2} title={t('list.emptyTitle')} help={t('list.emptyHelp')} />}
        {targets.filter(target => !target.isOccluded).map(renderRow)}
        {occludedTargets.length > 0 && <SectionTitle title={t('list.occluded')} />}
        {occludedTargets.map(renderRow)}
      </View>
    </Sheet>
  );
}

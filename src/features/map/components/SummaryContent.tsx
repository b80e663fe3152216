import Info from 'lucide-react-native/icons/info';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Button, IconButton, Notice } from '../../../shared/ui';
import { FigureTiles, isAreaLevel, useCatalogText } from '../../catalog';
import { usePriceSelection } from '../../settings';
import { SaveIconButton } from '../../watchlist';
import type { BuildingSummary, MissingPriceReason } from '../domain/buildingSummary';

interface SummaryContentProps {
  summary: BuildingSummary;
  onOpenBuilding(buildingId: string): void;
  onClose(): void;
}

export function SummaryContent({ summary, onOpenBuilding, onClose }: SummaryContentProps): ReactElement {
  const { t } = useTranslation(['map', 'catalog', 'settings', 'common']);
  const text = useCatalogText();
  const { priceMode, bedroom } = usePriceSelection();
  const { item, figures, missingPriceReason } = summary;
  const { building } = item;
  const subtitleParts = [
    text.getAreaName(building.areaId),
    figures && text.getBedroomName(figures),
    figures && isAreaLevel(figures, priceMode) && t('summary.areaEstimate'),
  ];

  function explainMissingPrice(reason: MissingPriceReason): string {
    switch (reason) {
      case 'NO_REGISTRY_RECORDS':
        return t('catalog:noRecordsHelp', { emirate: text.getEmirateName(building.emirate) });
      case 'NO_ESTIMATES':
        return t('summary.noEstimates');
      case 'NO_ESTIMATE_FOR_SELECTION':
        return bedroom === null
          ? t(`summary.noEstimateForMode.${priceMode}`)
          : t(`summary.noEstimateForBedroom.${priceMode}`, { bedroom: t(`settings:bedrooms.${bedroom}`) });
    }
  }

  return (
    <View className="gap-3 px-4 pb-4">
      <View className="-me-2 flex-row items-center">
        <View className="flex-1 pe-2">
          <AppText role="heading" size="heading" weight="Bold" numberOfLines={2}>
            {text.getBuildingName(building)}
          </AppText>
          <AppText size="caption" color="textSecondary">
            {subtitleParts.filter(Boolean).join(' · ')}
          </AppText>
        </View>
        <SaveIconButton building={building} />
        <IconButton icon={X} size={20} color="textSecondary" label={t('common:actions.close')} onPress={onClose} />
      </View>
      {figures && <FigureTiles figures={figures} />}
      {missingPriceReason && (
        <View className="rounded-tile bg-surfaceInset px-3 py-2.5">
          <Notice icon={Info} text={explainMissingPrice(missingPriceReason)} />
        </View>
      )}
      <Button label={t('summary.openFullPage')} onPress={() => onOpenBuilding(building.id)} />
    </View>
  );
}

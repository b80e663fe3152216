import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../shared/i18n';
import { markApproximate, type PricedBuilding, useCatalogText } from '../../catalog';
import { usePriceSelection } from '../../settings';
import { isUnitTypeAmbiguous } from '../domain/markerSizes';
import type { ClusterMarker } from '../domain/markerSource';

export interface MarkerText {
  price: string | null;
  unitType: string | null;
  /** For screen readers. */
  label: string;
}

export interface MarkerTextFormatter {
  describeBuilding(item: PricedBuilding): MarkerText;
  describeCluster(cluster: ClusterMarker): MarkerText & { buildingCount: string };
}

export function useMarkerText(): MarkerTextFormatter {
  const { t } = useTranslation('map');
  const text = useCatalogText();
  const formatters = useFormatters();
  const selection = usePriceSelection();

  return useMemo(() => {
    const { priceMode } = selection;
    // Arabic has a separator here, without which "103K 1BR" reads as "103 thousand rooms".
    const formatUnitType = (bedroom: string) =>
      isUnitTypeAmbiguous(selection) ? t('markerUnitType', { bedroom }) : null;
    return {
      describeBuilding({ building, figures, amountAed }) {
        const label = `${text.getBuildingName(building)}, ${text.describePrice(figures, priceMode)}`;
        if (figures === null || amountAed === null) {
          return { price: null, unitType: null, label };
        }
        const unitType = formatUnitType(text.getBedroomName(figures));
        return { price: text.formatShortPrice(figures, priceMode), unitType, label };
      },
      describeCluster({ buildingCount: count, typicalPrice }) {
        const buildingCount = t('buildingCount', { count, formattedCount: formatters.formatInteger(count) });
        if (typicalPrice === null) {
          return { price: null, unitType: null, buildingCount, label: buildingCount };
        }
        const bedroom = text.getBedroomName(typicalPrice.unitType);
        const amount = formatters.formatAed(typicalPrice.amountAed);
        return {
          price: markApproximate(formatters.formatCompact(typicalPrice.amountAed), true),
          unitType: formatUnitType(bedroom),
          buildingCount,
          label: t(`clusterDescriptions.${priceMode}`, { buildingCount, bedroom, amount }),
        };
      },
    };
  }, [t, text, formatters, selection]);
}

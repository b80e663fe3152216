import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { MISSING_VALUE, useFormatters, useLanguage } from '../../../shared/i18n';
import type { PriceMode } from '../../settings';
import { formatFigure, markApproximate } from '../domain/figureFormat';
import { getAmountAed, isAreaLevel, isYieldAreaLevel } from '../domain/headline';
import type { Area, Building, Emirate, PriceFigures } from '../domain/snapshot';
import { useCatalog } from './useCatalog';

/** Names and figures in the user's language. An area-level figure is marked "~", and a missing one is "—". */
export interface CatalogText {
  getBuildingName(building: Pick<Building, 'name' | 'nameAr'>): string;
  getAreaName(areaId: string): string;
  getEmirateName(emirate: Emirate): string;
  /** Studio, 1BR, 2BR or 3BR */
  getBedroomName(figures: Pick<PriceFigures, 'bedroom' | 'isStudio'>): string;
  /** AED 111K */
  formatPrice(figures: PriceFigures | null, priceMode: PriceMode): string;
  /** 111K */
  formatShortPrice(figures: PriceFigures | null, priceMode: PriceMode): string;
  /** 5.10% */
  formatYield(figures: PriceFigures | null): string;
  /** The price as a screen reader should say it: "2BR, rent AED 111,000 a year". */
  describePrice(figures: PriceFigures | null, priceMode: PriceMode): string;
}

export function useCatalogText(): CatalogText {
  const { t } = useTranslation('catalog');
  const catalog = useCatalog();
  const language = useLanguage();
  const formatters = useFormatters();

  return useMemo(() => {
    function getLocalName(entity: Pick<Building | Area, 'name' | 'nameAr'> | undefined): string | null {
      return (language === 'ar' ? (entity?.nameAr ?? entity?.name) : (entity?.name ?? entity?.nameAr)) ?? null;
    }

    const getBedroomName: CatalogText['getBedroomName'] = ({ bedroom, isStudio }) =>
      t(`bedrooms.${isStudio ? 'STUDIO' : bedroom}`);

    return {
      getBuildingName: building => getLocalName(building) ?? t('unnamedBuilding'),
      getAreaName: areaId => getLocalName(catalog.getArea(areaId)) ?? '',
      getEmirateName: emirate => t(`emirates.${emirate}`),
      getBedroomName,
      formatPrice: (figures, priceMode) => formatFigure(figures, priceMode, formatters.formatCompactAed),
      formatShortPrice: (figures, priceMode) => formatFigure(figures, priceMode, formatters.formatCompact),
      formatYield: figures =>
        figures === null || figures.grossYieldPct === null
          ? MISSING_VALUE
          : markApproximate(formatters.formatPercent(figures.grossYieldPct), isYieldAreaLevel(figures)),
      describePrice(figures, priceMode) {
        const amountAed = figures && getAmountAed(figures, priceMode);
        if (figures === null || amountAed === null) {
          return t('noPrice');
        }
        const description = t(`priceDescriptions.${priceMode}`, {
          bedroom: getBedroomName(figures),
          amount: formatters.formatAed(amountAed),
        });
        return isAreaLevel(figures, priceMode) ? t('areaLevelDescription', { description }) : description;
      },
    };
  }, [t, catalog, language, formatters]);
}

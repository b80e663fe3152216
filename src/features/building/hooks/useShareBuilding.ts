import { useTranslation } from 'react-i18next';

import { API_CONFIGURATION } from '../../../shared/api';
import { LINKS } from '../../../shared/device';
import { useService } from '../../../shared/di';
import { useFormatters } from '../../../shared/i18n';
import { useShowToast } from '../../../shared/ui';
import { type Building, isYieldAreaLevel, type PriceFigures, useCatalog, useCatalogText } from '../../catalog';
import { createShareUrl } from '../domain/links';
import { useFigureText } from './useFigureText';

/** Returns a function that opens the system's share sheet with a building's figures and its link. */
export function useShareBuilding(): (building: Building, figures: PriceFigures | null) => void {
  const { t } = useTranslation('building');
  const { isSample } = useCatalog();
  const text = useCatalogText();
  const { describeRow } = useFigureText();
  const { formatDate } = useFormatters();
  const { baseUrl } = useService(API_CONFIGURATION);
  const links = useService(LINKS);
  const showToast = useShowToast();

  function listPriceLines(figures: PriceFigures): string[] {
    return [
      describeRow(figures),
      ...(isYieldAreaLevel(figures) ? [t('table.areaLevel')] : []),
      isSample ? t('share.sample') : t('share.estimate', { date: formatDate(figures.asOf) }),
    ];
  }

  return (building, figures) => {
    const lines = [
      t('share.heading', { name: text.getBuildingName(building), area: text.getAreaName(building.areaId) }),
      ...(figures ? listPriceLines(figures) : []),
      createShareUrl(baseUrl, building.id),
    ];
    links.shareText(lines.join('\n')).catch(() => showToast({ text: t('share.failed') }));
  };
}

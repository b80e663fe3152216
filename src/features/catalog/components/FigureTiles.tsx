import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StatTile } from '../../../shared/ui';
import type { PriceFigures } from '../domain/snapshot';
import { useCatalogText } from '../hooks/useCatalogText';

/** Rent, price and gross yield of one bedroom type: the figures that every plan sees. */
export function FigureTiles({ figures }: { figures: PriceFigures | null }): ReactElement {
  const { t } = useTranslation('catalog');
  const text = useCatalogText();
  return (
    <View className="flex-row flex-wrap gap-1.5">
      <StatTile label={t('figures.RENT')} value={text.formatPrice(figures, 'RENT')} />
      <StatTile label={t('figures.BUY')} value={text.formatPrice(figures, 'BUY')} />
      <StatTile
        label={t('figures.grossYield')}
        value={text.formatYield(figures)}
        color={figures?.grossYieldPct ? 'positive' : 'textPrimary'}
      />
    </View>
  );
}

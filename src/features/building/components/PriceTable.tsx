import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { MISSING_VALUE, useFormatters } from '../../../shared/i18n';
import { AppText, type AppTextProps, Card } from '../../../shared/ui';
import { getAmountAed, isAreaLevel, type PriceFigures, useCatalogText } from '../../catalog';
import { type Bedroom, BEDROOMS, type PriceMode } from '../../settings';

const COLUMN_CLASSES = { bedroom: 'flex-[4]', RENT: 'flex-[5]', BUY: 'flex-[6]', yield: 'flex-[4]' };

interface PriceTableProps {
  rows: PriceFigures[];
  selectedBedroom: Bedroom | null;
  onSelect: (bedroom: Bedroom) => void;
}

function Cell(props: AppTextProps): ReactElement {
  return <AppText align="end" isTabular numberOfLines={1} adjustsFontSizeToFit {...props} />;
}

function PriceRow(props: { bedroom: Bedroom; figures: PriceFigures | null; isSelected: boolean; onPress: () => void }): ReactElement {
  const { bedroom, figures, isSelected, onPress } = props;
  const { t } = useTranslation('building');
  const text = useCatalogText();
  const { formatInteger } = useFormatters();
  const name = figures ? text.getBedroomName(figures) : t(`table.bedrooms.${bedroom}`);
  const weight = isSelected ? 'Bold' : 'Medium';
  const formatAmount = (priceMode: PriceMode): string =>
    figures ? `${isAreaLevel(figures, priceMode) ? '~' : ''}${formatInteger(getAmountAed(figures, priceMode))}` : MISSING_VALUE;
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      testID={`price-row-${bedroom}`}
      disabled={figures === null}
      onPress={onPress}
      className={clsx('min-h-12 flex-row items-center gap-1 rounded-tile px-2.5 active:opacity-60', isSelected ? 'bg-brandTint' : 'bg-brandTint/0')}
    >
      <Cell align="start" weight={weight} className={COLUMN_CLASSES.bedroom}>{name}</Cell>
      <Cell weight={weight} className={COLUMN_CLASSES.RENT}>{formatAmount('RENT')}</Cell>
      <Cell weight={weight} className={COLUMN_CLASSES.BUY}>{formatAmount('BUY')}</Cell>
      <Cell weight="SemiBold" color="positive" className={COLUMN_CLASSES.yield}>{text.formatYield(figures)}</Cell>
    </Pressable>
  );
}

export function PriceTable({ rows, selectedBedroom, onSelect }: PriceTableProps): ReactElement {
  return (
    <Card className="p-1.5" role="radiogroup" testID="price-table">
      <View />
      {BEDROOMS.map(bedroom => (
        <PriceRow key={bedroom} bedroom={bedroom} figures={rows.find(row => row.bedroom === bedroom) ?? null} isSelected={bedroom === selectedBedroom} onPress={() => onSelect(bedroom)} />
      ))}
    </Card>
  );
}

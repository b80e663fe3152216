import { clsx } from 'clsx';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { AppText, type AppTextProps, Card, FONT_SIZES } from '../../../shared/ui';
import { isYieldAreaLevel, type PriceFigures, useCatalogText } from '../../catalog';
import { type Bedroom, BEDROOMS } from '../../settings';
import { useFigureText } from '../hooks/useFigureText';

// Below this window width, at the standard text size, four columns do not fit.
const MIN_SINGLE_LINE_WIDTH = 350;

interface CellsProps extends Pick<AppTextProps, 'size' | 'weight' | 'color'> {
  texts: [name: string, rent: string, price: string, grossYield: string];
  yieldColor?: AppTextProps['color'];
  /** Gives the first cell a line of its own, for a narrow screen or large text. */
  isStacked: boolean;
  onFigureLayout?: AppTextProps['onLayout'];
}

function Cells({ texts, yieldColor, isStacked, onFigureLayout, ...textProps }: CellsProps): ReactElement {
  const [name, rent, price, grossYield] = texts;
  const figureProps = {
    ...textProps,
    align: 'end',
    isTabular: true,
    numberOfLines: 1,
    adjustsFontSizeToFit: true,
  } as const;
  return (
    <View className={isStacked ? 'flex-col' : 'flex-row items-center'}>
      <AppText {...textProps} className={isStacked ? 'w-full' : 'w-[18%]'}>
        {name}
      </AppText>
      <View className={clsx('flex-row', isStacked ? 'w-full' : 'w-[82%]')}>
        <AppText {...figureProps} align={isStacked ? 'start' : 'end'} className="flex-[8]">
          {rent}
        </AppText>
        <AppText {...figureProps} className="flex-[10]" onLayout={onFigureLayout}>
          {price}
        </AppText>
        <AppText {...figureProps} color={yieldColor ?? textProps.color} className="flex-[7]">
          {grossYield}
        </AppText>
      </View>
    </View>
  );
}

interface PriceRowProps {
  bedroom: Bedroom;
  figures: PriceFigures | null;
  isSelected: boolean;
  isStacked: boolean;
  onSelect: (bedroom: Bedroom) => void;
}

function PriceRow({ bedroom, figures, isSelected, isStacked, onSelect }: PriceRowProps): ReactElement {
  const { t } = useTranslation('building');
  const text = useCatalogText();
  const { formatAmount, describeRow } = useFigureText();
  const name = text.getBedroomName(figures ?? { bedroom, isStudio: false });
  return (
    <Pressable
      role="radio"
      aria-label={figures ? describeRow(figures) : t('table.emptyRowDescription', { bedroom: name })}
      aria-checked={isSelected}
      testID={`price-row-${bedroom}`}
      disabled={figures === null}
      onPress={() => onSelect(bedroom)}
      className={clsx(
        'min-h-11 justify-center rounded-tile px-2.5 py-1.5 active:opacity-60',
        isSelected ? 'bg-brandTint' : 'bg-brandTint/0',
      )}
    >
      <Cells
        texts={[name, formatAmount(figures, 'RENT'), formatAmount(figures, 'BUY'), text.formatYield(figures)]}
        isStacked={isStacked}
        size={isStacked ? 'label' : 'body'}
        weight={isSelected ? 'Bold' : 'Medium'}
        color={figures ? 'textPrimary' : 'textSecondary'}
        yieldColor={figures?.grossYieldPct ? 'positive' : 'textSecondary'}
      />
    </Pressable>
  );
}

interface PriceTableProps {
  rows: PriceFigures[];
  selectedBedroom: Bedroom;
  onSelect: (bedroom: Bedroom) => void;
}

export function PriceTable({ rows, selectedBedroom, onSelect }: PriceTableProps): ReactElement {
  const { t } = useTranslation('building');
  // Measured, because the system does not scale every text size by the same factor.
  const [textScale, setTextScale] = useState(1);
  const isStacked = useWindowDimensions().width / textScale < MIN_SINGLE_LINE_WIDTH;
  return (
    <Card role="radiogroup" aria-label={t('table.title')} testID="price-table" className="p-1.5">
      <View aria-hidden className="px-2.5 pb-1.5 pt-2">
        <Cells
          texts={[t('table.currency'), t('table.columns.RENT'), t('table.columns.BUY'), t('table.columns.yield')]}
          size="caption"
          weight="Medium"
          color="textSecondary"
          isStacked={isStacked}
          onFigureLayout={event => setTextScale(event.nativeEvent.layout.height / FONT_SIZES.caption.lineHeight)}
        />
      </View>
      {BEDROOMS.map(bedroom => (
        <PriceRow
          key={bedroom}
          bedroom={bedroom}
          figures={rows.find(row => row.bedroom === bedroom) ?? null}
          isSelected={bedroom === selectedBedroom}
          isStacked={isStacked}
          onSelect={onSelect}
        />
      ))}
      {rows.some(isYieldAreaLevel) && (
        <AppText size="caption" color="textSecondary" className="px-2.5 pb-1.5 pt-1">
          {t('table.areaLevel')}
        </AppText>
      )}
    </Card>
  );
}

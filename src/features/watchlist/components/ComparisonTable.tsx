import { clsx } from 'clsx';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useFormatters } from '../../../shared/i18n';
import { AppText, Badge, Card, type FontSizeName, Icon, MAX_CONTROL_FONT_SCALE } from '../../../shared/ui';
import { markApproximate } from '../../catalog';
import type { ComparisonRow } from '../domain/comparison';
import type { ComparisonColumn } from '../hooks/useCompareScreen';

// Any larger, and words break in a narrow column.
const MAX_NAME_FONT_SCALE = 1.2;

/** By column count. */
const TEXT_SIZES: Record<number, { name: FontSizeName; value: FontSizeName }> = {
  2: { name: 'body', value: 'large' },
  3: { name: 'caption', value: 'body' },
  4: { name: 'tiny', value: 'caption' },
};

interface ComparisonHeaderProps {
  columns: ComparisonColumn[];
  onOpenBuilding: (buildingId: string) => void;
}

/** The building names, above the table's columns. */
export function ComparisonHeader({ columns, onOpenBuilding }: ComparisonHeaderProps): ReactElement {
  const { t } = useTranslation('costs');
  const textProps = { align: 'center', maxFontSizeMultiplier: MAX_NAME_FONT_SCALE } as const;
  return (
    <View className="flex-row gap-1 px-4 pb-2 pt-1">
      {columns.map(({ buildingId, name, areaName, studioLabel }) => (
        <Pressable
          key={buildingId}
          role="button"
          aria-label={t('comparison.openBuilding', { name })}
          onPress={() => onOpenBuilding(buildingId)}
          className="min-h-11 flex-1 gap-0.5 active:opacity-60"
        >
          <AppText
            {...textProps}
            size={TEXT_SIZES[columns.length].name}
            weight="SemiBold"
            color="brand"
            numberOfLines={4}
          >
            {name}
          </AppText>
          <AppText {...textProps} size="tiny" color="textSecondary" numberOfLines={2}>
            {areaName}
          </AppText>
          {studioLabel ? (
            <View className="flex-row justify-center">
              <Badge tone="neutral" label={studioLabel} />
            </View>
          ) : null}
        </Pressable>
      ))}
    </View>
  );
}

export function BestMark(): ReactElement {
  return (
    <View className="h-4 w-4 items-center justify-center rounded-full bg-positive">
      <Icon icon={Check} size={11} color="surface" />
    </View>
  );
}

function MetricRow({ row, columns }: { row: ComparisonRow; columns: ComparisonColumn[] }): ReactElement {
  const { t } = useTranslation('costs');
  const { formatCompact, formatInteger, formatPercent } = useFormatters();
  const format = { COMPACT: formatCompact, INTEGER: formatInteger, PERCENT: formatPercent }[row.format];
  const metric = t(`comparison.metrics.${row.metric}`);
  return (
    <View testID={`comparison-row-${row.metric}`} className="gap-1.5">
      <AppText aria-hidden size="caption" weight="Medium" color="textSecondary" className="px-1">
        {metric}
      </AppText>
      <View className="flex-row gap-1">
        {row.cells.map((cell, index) => {
          const { buildingId, name } = columns[index];
          const value = markApproximate(format(cell.value), cell.isAreaLevel);
          return (
            <View
              key={buildingId}
              accessible
              aria-label={t(cell.isBest ? 'comparison.bestCell' : 'comparison.cell', { metric, name, value })}
              className={clsx(
                'min-h-10 flex-1 justify-center rounded-[10px] py-1',
                cell.isBest ? 'bg-positiveTint' : 'bg-surfaceInset',
              )}
            >
              <AppText
                size={TEXT_SIZES[columns.length].value}
                weight={cell.isBest ? 'Bold' : 'SemiBold'}
                color={cell.isBest ? 'positive' : 'textPrimary'}
                align="center"
                maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
              >
                {value}
              </AppText>
              {cell.isBest && (
                <View className="absolute -top-1.5 left-0 right-0 flex-row justify-end">
                  <BestMark />
                </View>
              )}
            </View>
          );
        })}
      </View>
    </View>
  );
}

export function ComparisonTable({
  rows,
  columns,
}: {
  rows: ComparisonRow[];
  columns: ComparisonColumn[];
}): ReactElement {
  return (
    <Card className="gap-2.5 px-2 pb-2 pt-2.5">
      {rows.map(row => (
        <MetricRow key={row.metric} row={row} columns={columns} />
      ))}
    </Card>
  );
}

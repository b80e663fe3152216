import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../../shared/i18n';
import { AppText, Badge, Button, SectionTitle } from '../../../shared/ui';
import type { SectionName } from '../domain/inputs';
import type { CostCardViewModel } from '../hooks/useCostCard';
import { useCostForm } from '../hooks/useCostForm';
import { CostFormSheet } from './CostFormSheet';

export function CostLine(props: { label: string; amountAed: number; isTotal?: boolean }): ReactElement {
  const { label, amountAed, isTotal } = props;
  const { formatAed, formatInteger } = useFormatters();
  return (
    <View accessible aria-label={`${label}: ${formatAed(amountAed)}`} className="flex-row justify-between gap-3 py-1">
      <AppText
        size="label"
        weight={isTotal ? 'SemiBold' : 'Regular'}
        color={isTotal ? 'textPrimary' : 'textSecondary'}
        className="shrink"
      >
        {label}
      </AppText>
      <AppText size="label" weight={isTotal ? 'Bold' : 'SemiBold'} isTabular className="shrink-0">
        {isTotal ? formatAed(amountAed) : formatInteger(amountAed)}
      </AppText>
    </View>
  );
}

/** A titled group of lines with its form. Without `children`, it asks for the inputs that the lines need. */
export function CostSection(props: PropsWithChildren<{ name: SectionName; card: CostCardViewModel }>): ReactElement {
  const { name, card, children } = props;
  const { t } = useTranslation('costs');
  const form = useCostForm(name, card);
  const title = t(`sections.${name}.title`);
  const actionLabel = t(children ? 'form.edit' : 'form.enter');
  return (
    <View testID={`cost-section-${name}`} className="mt-3 border-t border-divider">
      <View className="flex-row items-center gap-2">
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2 py-1">
          <SectionTitle title={title} className="shrink" />
          {form.isEdited && <Badge tone="brand" label={t('form.edited')} />}
        </View>
        <Button
          variant="plain"
          isCompact
          icon={SlidersHorizontal}
          label={actionLabel}
          aria-label={`${actionLabel}: ${title}`}
          testID={`cost-edit-${name}`}
          onPress={form.open}
        />
      </View>
      {children ?? (
        <AppText size="label" color="textSecondary">
          {t(`sections.${name}.missing`)}
        </AppText>
      )}
      <CostFormSheet section={name} emirateName={card.emirateName} form={form} />
    </View>
  );
}

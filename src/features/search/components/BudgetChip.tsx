import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { parseNumberInput, useFormatters } from '../../../shared/i18n';
import { Button, Chip, Sheet, TextField } from '../../../shared/ui';
import type { PriceMode } from '../../settings';

const PRESETS_AED: Record<PriceMode, number[]> = {
  RENT: [40_000, 60_000, 80_000, 100_000, 120_000, 150_000, 200_000, 300_000],
  BUY: [500_000, 750_000, 1_000_000, 1_500_000, 2_000_000, 3_000_000, 5_000_000],
};
const MAX_INPUT_LENGTH = 13;

interface BudgetProps {
  priceMode: PriceMode;
  budgetAed: number | null;
  onChange: (budgetAed: number | null) => void;
}

function BudgetForm({ priceMode, budgetAed, onChange }: BudgetProps): ReactElement {
  const { t } = useTranslation('search');
  const { formatCompact, formatInteger } = useFormatters();
  const [text, setText] = useState(budgetAed === null ? '' : formatInteger(budgetAed));
  const [isInvalid, setIsInvalid] = useState(false);

  function submitAmount(): void {
    const amountAed = parseNumberInput(text);
    if (amountAed || text.trim() === '') {
      onChange(amountAed);
    } else {
      setIsInvalid(true);
    }
  }

  return (
    <View className="gap-3">
      <View className="flex-row flex-wrap gap-x-2">
        {[null, ...PRESETS_AED[priceMode]].map(amountAed => (
          <Chip
            key={amountAed}
            label={amountAed === null ? t('budget.none') : formatCompact(amountAed)}
            isSelected={amountAed === budgetAed}
            onPress={() => onChange(amountAed)}
          />
        ))}
      </View>
      <TextField
        label={t(`budget.fieldLabels.${priceMode}`)}
        inputMode="numeric"
        maxLength={MAX_INPUT_LENGTH}
        value={text}
        error={isInvalid ? t('budget.invalid') : null}
        onChangeText={nextText => {
          setText(nextText);
          setIsInvalid(false);
        }}
        onSubmitEditing={submitAmount}
      />
      <Button label={t('budget.apply')} onPress={submitAmount} />
    </View>
  );
}

export function BudgetChip({ priceMode, budgetAed, onChange }: BudgetProps): ReactElement {
  const { t } = useTranslation('search');
  const { formatCompact } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);

  function applyBudget(amountAed: number | null): void {
    setIsOpen(false);
    onChange(amountAed);
  }

  return (
    <>
      <Chip
        label={budgetAed === null ? t('budget.title') : t('budget.upTo', { amount: formatCompact(budgetAed) })}
        testID="budget-chip"
        hasOptions
        isSelected={budgetAed !== null}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={t('budget.title')} onClose={() => setIsOpen(false)}>
        <BudgetForm priceMode={priceMode} budgetAed={budgetAed} onChange={applyBudget} />
      </Sheet>
    </>
  );
}

import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Notice, SegmentedControl } from '../../../shared/ui';
import type { Apartment } from '../domain/assumptions';
import { useCostCard } from '../hooks/useCostCard';
import { BuyCosts } from './BuyCosts';
import { RentCosts } from './RentCosts';

export function CostCard(apartment: Apartment): ReactElement {
  const { t } = useTranslation('costs');
  const card = useCostCard(apartment);
  // The key ties each form's unsaved text to the bedroom type that it was typed for.
  const key = apartment.figures.bedroom;
  return (
    <View testID="cost-card" className="gap-2">
      <SegmentedControl
        label={t('title')}
        options={[
          { value: 'RENT', label: t('modes.RENT') },
          { value: 'BUY', label: t('modes.BUY') },
        ]}
        value={card.mode}
        onChange={card.setMode}
        isFullWidth
      />
      <Card>
        {card.feesAsOf === null && <Notice icon={Info} text={card.feeNote} color="textPrimary" className="mb-3" />}
        {card.mode === 'RENT' ? <RentCosts key={key} card={card} /> : <BuyCosts key={key} card={card} />}
      </Card>
      {card.feesAsOf !== null && <Notice icon={Info} text={card.feeNote} className="mt-1" />}
    </View>
  );
}

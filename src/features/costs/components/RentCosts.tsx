import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../../shared/i18n';
import { AppText, StatTile, Toggle } from '../../../shared/ui';
import type { CostCardViewModel } from '../hooks/useCostCard';
import { useRateText } from '../hooks/useRateText';
import { CostLine, CostSection } from './CostSection';

export function RentCosts({ card }: { card: CostCardViewModel }): ReactElement {
  const { t } = useTranslation('costs');
  const { formatAed } = useFormatters();
  const getRate = useRateText();
  const { inputs, isFurnished } = card;
  const { moveIn, firstYear } = card.costs;
  const depositPct = isFurnished ? inputs.furnishedDepositPct : inputs.depositPct;
  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        <StatTile
          label={t('totals.moveIn')}
          value={formatAed(moveIn?.totalAed ?? null)}
          color={moveIn ? 'brand' : 'textPrimary'}
        />
        <StatTile label={t('totals.firstYear')} value={formatAed(firstYear?.totalAed ?? null)} />
      </View>
      <View className="-mb-2 mt-1 flex-row items-center justify-between gap-3">
        <AppText aria-hidden weight="Medium">
          {t('furnished')}
        </AppText>
        <Toggle label={t('furnished')} isOn={isFurnished} onChange={card.setIsFurnished} />
      </View>
      <CostSection name="MOVE_IN" card={card}>
        {moveIn && (
          <>
            <CostLine label={t('lines.agent', getRate(inputs.rentAgentPct))} amountAed={moveIn.agentFeeAed} />
            <CostLine label={t('lines.deposit', getRate(depositPct))} amountAed={moveIn.depositAed} />
            <CostLine label={t('lines.contractRegistration')} amountAed={moveIn.registrationAed} />
            <CostLine label={t('lines.utilities')} amountAed={moveIn.utilitiesAed} />
            <CostLine label={t('lines.moveInTotal')} amountAed={moveIn.totalAed} isTotal />
          </>
        )}
      </CostSection>
      <CostSection name="FIRST_YEAR" card={card}>
        {moveIn && firstYear && (
          <>
            <CostLine label={t('lines.rent', { bedroom: card.bedroomName })} amountAed={firstYear.rentAed} />
            <CostLine
              label={t('lines.housingFee', getRate(inputs.housingFeePct))}
              amountAed={firstYear.housingFeeAed}
            />
            <CostLine label={t('lines.moveIn')} amountAed={moveIn.totalAed} />
            <CostLine label={t('lines.firstYearTotal')} amountAed={firstYear.totalAed} isTotal />
            <AppText size="caption" color="textSecondary">
              {t('refundable', { amount: formatAed(moveIn.refundableAed) })}
            </AppText>
          </>
        )}
      </CostSection>
    </>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../../shared/i18n';
import { AppText, type ColorName, StatTile } from '../../../shared/ui';
import type { CostCardViewModel } from '../hooks/useCostCard';
import { formatInput } from '../hooks/useCostForm';
import { useRateText } from '../hooks/useRateText';
import { CostLine, CostSection } from './CostSection';

function getYieldColor(netYieldPct: number | null): ColorName {
  if (netYieldPct === null) {
    return 'textPrimary';
  }
  return netYieldPct > 0 ? 'positive' : 'dangerText';
}

export function BuyCosts({ card }: { card: CostCardViewModel }): ReactElement {
  const { t } = useTranslation('costs');
  const { formatAed, formatCompactAed, formatPercent } = useFormatters();
  const getRate = useRateText();
  const { inputs, bedroomName: bedroom } = card;
  const { purchase, income, mortgage, netYieldPct, cashToBuyAed } = card.costs;
  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        <StatTile label={t('totals.netYield')} value={formatPercent(netYieldPct)} color={getYieldColor(netYieldPct)} />
        <StatTile label={t('totals.cashToBuy')} value={formatCompactAed(cashToBuyAed)} />
        {mortgage && <StatTile label={t('totals.monthlyPayment')} value={formatAed(mortgage.monthlyPaymentAed)} />}
      </View>
      <CostSection name="PURCHASE" card={card}>
        {purchase && (
          <>
            <CostLine label={t('lines.price', { bedroom })} amountAed={purchase.priceAed} />
            <CostLine
              label={t('lines.transferFee', getRate(inputs.transferFeePct))}
              amountAed={purchase.transferFeeAed}
            />
            <CostLine label={t('lines.agent', getRate(inputs.buyAgentPct))} amountAed={purchase.agentFeeAed} />
            <CostLine label={t('lines.trusteeAndTitle')} amountAed={purchase.trusteeAndTitleAed} />
            <CostLine label={t('lines.purchaseTotal')} amountAed={purchase.totalAed} isTotal />
          </>
        )}
      </CostSection>
      <CostSection name="INCOME" card={card}>
        {income && (
          <>
            <CostLine label={t('lines.rent', { bedroom })} amountAed={income.rentAed} />
            <CostLine
              label={t('lines.serviceCharge', { rate: formatInput(inputs.serviceChargeAedPerSqft) })}
              amountAed={income.serviceChargeAed}
            />
            <CostLine label={t('lines.vacancy', getRate(inputs.vacancyPct))} amountAed={income.vacancyAed} />
            <CostLine label={t('lines.management', getRate(inputs.managementPct))} amountAed={income.managementAed} />
            <CostLine label={t('lines.netIncome')} amountAed={income.netIncomeAed} isTotal />
            <AppText size="caption" color="textSecondary">
              {t('netYieldNote')}
            </AppText>
          </>
        )}
      </CostSection>
      <CostSection name="MORTGAGE" card={card}>
        {mortgage && (
          <>
            <CostLine
              label={t('lines.mortgageDeposit', getRate(inputs.mortgageDepositPct))}
              amountAed={mortgage.depositAed}
            />
            <CostLine
              label={t('lines.loan', { ...getRate(inputs.mortgageRatePct), count: inputs.mortgageTermYears })}
              amountAed={mortgage.loanAed}
            />
            <CostLine label={t('lines.mortgageRegistration')} amountAed={mortgage.registrationAed} />
            <CostLine label={t('lines.monthlyPayment')} amountAed={mortgage.monthlyPaymentAed} isTotal />
          </>
        )}
      </CostSection>
    </>
  );
}

import { type CostInputs, hasInputs, SECTION_INPUTS } from './inputs';

// Each line is rounded to whole dirhams before it is added, so that the lines on screen add up to their total.
// A function returns null while one of its inputs is unknown.

const MONTHS_PER_YEAR = 12;

export interface MoveInCost {
  agentFeeAed: number;
  depositAed: number;
  registrationAed: number;
  utilitiesAed: number;
  /** Due up front, beside the rent. */
  totalAed: number;
  refundableAed: number;
}

export interface FirstYearCost {
  rentAed: number;
  housingFeeAed: number;
  totalAed: number;
}

export interface PurchaseCost {
  priceAed: number;
  transferFeeAed: number;
  agentFeeAed: number;
  trusteeAndTitleAed: number;
  totalAed: number;
}

export interface RentalIncome {
  rentAed: number;
  serviceChargeAed: number;
  vacancyAed: number;
  managementAed: number;
  netIncomeAed: number;
}

export interface MortgageCost {
  loanAed: number;
  depositAed: number;
  registrationAed: number;
  monthlyPaymentAed: number;
}

export interface Costs {
  moveIn: MoveInCost | null;
  firstYear: FirstYearCost | null;
  purchase: PurchaseCost | null;
  income: RentalIncome | null;
  mortgage: MortgageCost | null;
  /** Net income over the total purchase cost, before any mortgage. */
  netYieldPct: number | null;
  /** The total purchase cost, less the loan and plus its registration if there is a mortgage. */
  cashToBuyAed: number | null;
}

function computeFeeAed(amountAed: number, percent: number, vatPct = 0): number {
  return Math.round((amountAed * percent * (100 + vatPct)) / 10_000);
}

function computeMoveInCost(inputs: CostInputs, isFurnished: boolean): MoveInCost | null {
  if (!hasInputs(inputs, ['rentAedYear', ...SECTION_INPUTS.MOVE_IN])) {
    return null;
  }
  const agentFeeAed = computeFeeAed(inputs.rentAedYear, inputs.rentAgentPct, inputs.vatPct);
  const depositAed = computeFeeAed(inputs.rentAedYear, isFurnished ? inputs.furnishedDepositPct : inputs.depositPct);
  const registrationAed = Math.round(inputs.contractRegistrationAed);
  const utilitiesAed = Math.round(inputs.utilityDepositAed + inputs.utilityActivationAed);
  return {
    agentFeeAed,
    depositAed,
    registrationAed,
    utilitiesAed,
    totalAed: agentFeeAed + depositAed + registrationAed + utilitiesAed,
    refundableAed: depositAed + Math.round(inputs.utilityDepositAed),
  };
}

function computeFirstYearCost(inputs: CostInputs, moveIn: MoveInCost | null): FirstYearCost | null {
  if (!moveIn || !hasInputs(inputs, SECTION_INPUTS.FIRST_YEAR)) {
    return null;
  }
  const rentAed = Math.round(inputs.rentAedYear);
  const housingFeeAed = computeFeeAed(rentAed, inputs.housingFeePct);
  return { rentAed, housingFeeAed, totalAed: rentAed + housingFeeAed + moveIn.totalAed };
}

function computePurchaseCost(inputs: CostInputs): PurchaseCost | null {
  if (!hasInputs(inputs, ['buyAed', 'transferFeePct', 'buyAgentPct', 'vatPct', 'trusteeFeeAed', 'titleDeedAed'])) {
    return null;
  }
  const { trusteeFeeAed, reducedTrusteeFeeAed = trusteeFeeAed, reducedTrusteeFeeBelowAed = 0, vatPct } = inputs;
  const priceAed = Math.round(inputs.buyAed);
  const transferFeeAed = computeFeeAed(priceAed, inputs.transferFeePct);
  const agentFeeAed = computeFeeAed(priceAed, inputs.buyAgentPct, vatPct);
  const trusteeAed = priceAed < reducedTrusteeFeeBelowAed ? reducedTrusteeFeeAed : trusteeFeeAed;
  const trusteeAndTitleAed = Math.round(trusteeAed + computeFeeAed(trusteeAed, vatPct) + inputs.titleDeedAed);
  const totalAed = priceAed + transferFeeAed + agentFeeAed + trusteeAndTitleAed;
  return { priceAed, transferFeeAed, agentFeeAed, trusteeAndTitleAed, totalAed };
}

function computeRentalIncome(inputs: CostInputs): RentalIncome | null {
  if (!hasInputs(inputs, SECTION_INPUTS.INCOME)) {
    return null;
  }
  const rentAed = Math.round(inputs.rentAedYear);
  const serviceChargeAed = Math.round(inputs.sizeSqft * inputs.serviceChargeAedPerSqft);
  const vacancyAed = computeFeeAed(rentAed, inputs.vacancyPct);
  const managementAed = computeFeeAed(rentAed, inputs.managementPct);
  const netIncomeAed = rentAed - serviceChargeAed - vacancyAed - managementAed;
  return { rentAed, serviceChargeAed, vacancyAed, managementAed, netIncomeAed };
}

/** The level payment of a fixed-rate loan, with interest charged monthly on the balance. */
export function computeMonthlyPaymentAed(loanAed: number, annualRatePct: number, termYears: number): number {
  const monthCount = Math.round(termYears * MONTHS_PER_YEAR);
  const monthlyRate = annualRatePct / 100 / MONTHS_PER_YEAR;
  const discount = 1 - (1 + monthlyRate) ** -monthCount;
  return Math.round(discount === 0 ? loanAed / monthCount : (loanAed * monthlyRate) / discount);
}

function computeMortgageCost(inputs: CostInputs): MortgageCost | null {
  if (!hasInputs(inputs, ['buyAed', ...SECTION_INPUTS.MORTGAGE])) {
    return null;
  }
  const depositAed = computeFeeAed(inputs.buyAed, inputs.mortgageDepositPct);
  const loanAed = Math.round(inputs.buyAed) - depositAed;
  return {
    loanAed,
    depositAed,
    registrationAed:
      computeFeeAed(loanAed, inputs.mortgageRegistrationPct) + Math.round(inputs.mortgageRegistrationAed),
    monthlyPaymentAed: computeMonthlyPaymentAed(loanAed, inputs.mortgageRatePct, inputs.mortgageTermYears),
  };
}

export function computeCosts(inputs: CostInputs, isFurnished: boolean): Costs {
  const moveIn = computeMoveInCost(inputs, isFurnished);
  const purchase = computePurchaseCost(inputs);
  const income = computeRentalIncome(inputs);
  const mortgage = computeMortgageCost(inputs);
  const financedAed = mortgage ? mortgage.loanAed - mortgage.registrationAed : 0;
  return {
    moveIn,
    firstYear: computeFirstYearCost(inputs, moveIn),
    purchase,
    income,
    mortgage,
    netYieldPct: purchase && income && Math.round((income.netIncomeAed * 10_000) / purchase.totalAed) / 100,
    cashToBuyAed: purchase && purchase.totalAed - financedAed,
  };
}

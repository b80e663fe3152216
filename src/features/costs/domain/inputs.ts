import { parseNumberInput } from '../../../shared/i18n';

/** What an edit applies to: one bedroom type of one building, every building of an emirate, or every building. */
export type InputScope = 'APARTMENT' | 'EMIRATE' | 'USER';

export interface InputRule {
  scope: InputScope;
  unit: 'AED' | 'PERCENT' | 'SQFT' | 'YEARS';
  min: number;
  max: number;
  isOptional?: boolean;
}

const FEE_PERCENT: InputRule = { scope: 'EMIRATE', unit: 'PERCENT', min: 0, max: 100 };
const FEE_AED: InputRule = { scope: 'EMIRATE', unit: 'AED', min: 0, max: 1_000_000 };

/** Every number that the costs depend on. Names match the snapshot's fields, which supply the defaults. */
export const INPUT_RULES = {
  rentAedYear: { scope: 'APARTMENT', unit: 'AED', min: 1000, max: 50_000_000 },
  buyAed: { scope: 'APARTMENT', unit: 'AED', min: 10_000, max: 1_000_000_000 },
  sizeSqft: { scope: 'APARTMENT', unit: 'SQFT', min: 100, max: 50_000 },
  vatPct: FEE_PERCENT,
  rentAgentPct: FEE_PERCENT,
  depositPct: FEE_PERCENT,
  furnishedDepositPct: FEE_PERCENT,
  contractRegistrationAed: FEE_AED,
  utilityDepositAed: FEE_AED,
  utilityActivationAed: FEE_AED,
  housingFeePct: FEE_PERCENT,
  transferFeePct: FEE_PERCENT,
  buyAgentPct: FEE_PERCENT,
  trusteeFeeAed: FEE_AED,
  reducedTrusteeFeeAed: { ...FEE_AED, isOptional: true },
  reducedTrusteeFeeBelowAed: { ...FEE_AED, max: 100_000_000, isOptional: true },
  titleDeedAed: FEE_AED,
  serviceChargeAedPerSqft: { ...FEE_AED, max: 500 },
  vacancyPct: FEE_PERCENT,
  managementPct: FEE_PERCENT,
  mortgageRegistrationPct: FEE_PERCENT,
  mortgageRegistrationAed: FEE_AED,
  mortgageDepositPct: { scope: 'USER', unit: 'PERCENT', min: 0, max: 99 },
  mortgageRatePct: { scope: 'USER', unit: 'PERCENT', min: 0, max: 30 },
  mortgageTermYears: { scope: 'USER', unit: 'YEARS', min: 1, max: 40 },
} satisfies Record<string, InputRule>;

export type InputName = keyof typeof INPUT_RULES;

/** An input that is absent is unknown, which is not the same as 0. */
export type CostInputs = Partial<Record<InputName, number>>;

export const INPUT_NAMES = Object.keys(INPUT_RULES) as InputName[];

/** The inputs of each section of the cost card, in the order of its form. */
export const SECTION_INPUTS = {
  MOVE_IN: [
    'rentAgentPct',
    'vatPct',
    'depositPct',
    'furnishedDepositPct',
    'utilityDepositAed',
    'utilityActivationAed',
    'contractRegistrationAed',
  ],
  FIRST_YEAR: ['rentAedYear', 'housingFeePct'],
  PURCHASE: [
    'buyAed',
    'transferFeePct',
    'buyAgentPct',
    'vatPct',
    'titleDeedAed',
    'trusteeFeeAed',
    'reducedTrusteeFeeAed',
    'reducedTrusteeFeeBelowAed',
  ],
  INCOME: ['rentAedYear', 'sizeSqft', 'vacancyPct', 'managementPct', 'serviceChargeAedPerSqft'],
  MORTGAGE: [
    'mortgageDepositPct',
    'mortgageRatePct',
    'mortgageTermYears',
    'mortgageRegistrationPct',
    'mortgageRegistrationAed',
  ],
} satisfies Record<string, InputName[]>;

export type SectionName = keyof typeof SECTION_INPUTS;

export type InputError = 'REQUIRED' | 'NOT_A_NUMBER' | 'OUT_OF_RANGE';

export function getInputRule(name: InputName): InputRule {
  return INPUT_RULES[name];
}

export function hasInputs<Name extends InputName>(
  inputs: CostInputs,
  names: Name[],
): inputs is CostInputs & Record<Name, number> {
  return names.every(name => inputs[name] !== undefined);
}

/** Empty text stands for `defaultValue`. */
export function parseInput(
  name: InputName,
  text: string,
  defaultValue?: number,
): { value?: number; error?: InputError } {
  const { min, max, isOptional } = getInputRule(name);
  if (text.trim() === '') {
    return defaultValue === undefined && !isOptional ? { error: 'REQUIRED' } : { value: defaultValue };
  }
  const value = parseNumberInput(text);
  if (value === null) {
    return { error: 'NOT_A_NUMBER' };
  }
  return value >= min && value <= max ? { value } : { error: 'OUT_OF_RANGE' };
}

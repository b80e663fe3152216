import type { Area, Building, Snapshot } from '../src/features/catalog';
import type { ApiSchemas } from '../src/shared/api';

type PriceEstimate = ApiSchemas['PriceEstimate'];
type PriceStatistics = ApiSchemas['PriceStatistics'];

const AS_OF = '2026-07-31';
const NO_PORTAL_IDS = { portalA: null, portalB: null };

export const DUBAI_COST_ASSUMPTIONS: ApiSchemas['CostAssumptions'] = {
  emirate: 'DXB',
  asOf: AS_OF,
  vatPct: 5,
  rentAgentPct: 5,
  depositPct: 5,
  furnishedDepositPct: 10,
  contractRegistrationAed: 220,
  utilityDepositAed: 2000,
  utilityActivationAed: 130,
  housingFeePct: 5,
  transferFeePct: 4,
  buyAgentPct: 2,
  trusteeFeeAed: 4000,
  reducedTrusteeFeeAed: 2000,
  reducedTrusteeFeeBelowAed: 500_000,
  titleDeedAed: 580,
  mortgageRegistrationPct: 0.25,
  mortgageRegistrationAed: 290,
  serviceChargeAedPerSqft: 16,
  vacancyPct: 5,
  managementPct: 5,
};

export function createArea(fields: Partial<Area> = {}): Area {
  return {
    id: 'dubai-marina',
    name: 'Dubai Marina',
    nameAr: null,
    aliases: [],
    emirate: 'DXB',
    portalAreaIds: NO_PORTAL_IDS,
    ...fields,
  };
}

export function createBuilding(fields: Partial<Building> = {}): Building {
  return {
    id: 'way-1',
    name: 'Test Tower',
    nameAr: null,
    aliases: [],
    areaId: 'dubai-marina',
    emirate: 'DXB',
    lat: 25.08,
    lon: 55.14,
    heightM: 150,
    portalIds: NO_PORTAL_IDS,
    updatedAt: AS_OF,
    ...fields,
  };
}

export function createStatistics(
  amountAed: number | null,
  aggregationLevel: PriceStatistics['aggregationLevel'] = 'BUILDING',
): PriceStatistics | null {
  if (amountAed === null) {
    return null;
  }
  return {
    aggregationLevel,
    sampleSize: 24,
    lowerBoundAed: Math.round(amountAed * 0.9),
    upperBoundAed: Math.round(amountAed * 1.15),
  };
}

/** Yield and statistics follow from the two amounts unless given. */
export function createEstimate(fields: Partial<PriceEstimate> = {}): PriceEstimate {
  const { rentAedYear = 120_000, buyAed = 1_500_000 } = fields;
  return {
    buildingId: 'way-1',
    bedroom: 'STUDIO_1BR',
    isStudio: false,
    rentAedYear,
    buyAed,
    pricePerSqftAed: buyAed && Math.round(buyAed / 800),
    grossYieldPct: rentAedYear && buyAed && Math.round((rentAedYear * 10_000) / buyAed) / 100,
    sizeSqft: 800,
    sampleSize: 48,
    asOf: AS_OF,
    rentStatistics: createStatistics(rentAedYear),
    buyStatistics: createStatistics(buyAed),
    ...fields,
  };
}

/** By default 30 buildings in Dubai Marina, "Test Tower 1" (way-1) to "Test Tower 30", each with a 1BR and a 2BR. */
export function createSnapshot(fields: Partial<Snapshot> = {}): Snapshot {
  const buildings =
    fields.buildings ??
    Array.from({ length: 30 }, (_, index) =>
      createBuilding({ id: `way-${index + 1}`, name: `Test Tower ${index + 1}`, lat: 25.07 + index * 0.0007 }),
    );
  return {
    schemaVersion: 1,
    asOf: AS_OF,
    isSample: false,
    outlineVersion: 'abc123',
    sources: [{ name: 'Test registry', kind: 'SALES', emirate: 'DXB', asOf: AS_OF, recordCount: 1000 }],
    areas: [createArea()],
    buildings,
    estimates: buildings.flatMap(({ id }, index) => [
      createEstimate({ buildingId: id, rentAedYear: 120_000 - index * 1000 }),
      createEstimate({ buildingId: id, bedroom: 'BR2', rentAedYear: 170_000 - index * 1000, buyAed: 2_400_000 }),
    ]),
    areaEstimates: [],
    costAssumptions: [DUBAI_COST_ASSUMPTIONS],
    ...fields,
  };
}

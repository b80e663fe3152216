import { createBuilding, createEstimate, DUBAI_COST_ASSUMPTIONS } from '../../../../dev/snapshot.fake';
import { type Apartment, applyChanges, type Edits, resolveAssumptions } from '../domain/assumptions';
import { type CostInputs, parseInput } from '../domain/inputs';

const DUBAI_APARTMENT = { building: createBuilding(), figures: createEstimate() };
const OTHER_DUBAI_APARTMENT = { ...DUBAI_APARTMENT, building: createBuilding({ id: 'way-2' }) };
const ABU_DHABI_APARTMENT = { ...DUBAI_APARTMENT, building: createBuilding({ id: 'way-3', emirate: 'AUH' }) };

function resolve(edits: Edits, apartment: Apartment, fees = DUBAI_COST_ASSUMPTIONS) {
  return resolveAssumptions([fees], edits, apartment);
}

function editDubaiApartment(changes: CostInputs, edits: Edits = {}): Edits {
  return applyChanges(edits, DUBAI_APARTMENT, resolve(edits, DUBAI_APARTMENT).defaults, changes);
}

describe('assumptions', () => {
  it("never applies Dubai's default or edited fees to another emirate", () => {
    const { inputs } = resolve(editDubaiApartment({ transferFeePct: 3 }), ABU_DHABI_APARTMENT);

    expect(inputs).toEqual({ rentAedYear: 120_000, buyAed: 1_500_000, sizeSqft: 800 });
  });

  it('applies an edited fee to every building of the emirate', () => {
    expect(resolve(editDubaiApartment({ transferFeePct: 3 }), OTHER_DUBAI_APARTMENT).inputs.transferFeePct).toBe(3);
  });

  it('keeps an edited price to its own building', () => {
    expect(resolve(editDubaiApartment({ buyAed: 1_400_000 }), OTHER_DUBAI_APARTMENT).inputs.buyAed).toBe(1_500_000);
  });

  it('keeps an edited price to its own bedroom type', () => {
    const twoBedrooms = { ...DUBAI_APARTMENT, figures: createEstimate({ bedroom: 'BR2', buyAed: 2_400_000 }) };

    expect(resolve(editDubaiApartment({ buyAed: 1_400_000 }), twoBedrooms).inputs.buyAed).toBe(2_400_000);
  });

  it('applies mortgage terms in every emirate', () => {
    expect(resolve(editDubaiApartment({ mortgageRatePct: 4 }), ABU_DHABI_APARTMENT).inputs.mortgageRatePct).toBe(4);
  });

  it('lets unedited fees follow a new snapshot', () => {
    const newFees = { ...DUBAI_COST_ASSUMPTIONS, transferFeePct: 5, titleDeedAed: 600 };

    const { inputs } = resolve(editDubaiApartment({ transferFeePct: 3 }), DUBAI_APARTMENT, newFees);

    expect(inputs).toMatchObject({ transferFeePct: 3, titleDeedAed: 600 });
  });

  it('keeps an edit to 0', () => {
    expect(resolve(editDubaiApartment({ managementPct: 0 }), DUBAI_APARTMENT).inputs.managementPct).toBe(0);
  });

  it.each([undefined, 4])('removes an edit that is changed to %s', transferFeePct => {
    const edits = editDubaiApartment({ transferFeePct }, editDubaiApartment({ transferFeePct: 3 }));

    expect(resolve(edits, DUBAI_APARTMENT).editedInputs).toEqual({});
  });
});

describe('parseInput', () => {
  it.each(['1,500,000', '١٬٥٠٠٬٠٠٠', ' 1500000 '])('reads %s as a price', text => {
    expect(parseInput('buyAed', text)).toEqual({ value: 1_500_000 });
  });

  it.each(['abc', '-4', '1e2', '4.5.1'])('rejects %s as not a number', text => {
    expect(parseInput('transferFeePct', text)).toEqual({ error: 'NOT_A_NUMBER' });
  });

  it.each([
    ['transferFeePct', '101'],
    ['buyAed', '0'],
    ['mortgageTermYears', '0'],
  ] as const)('rejects %s of %s as out of range', (name, text) => {
    expect(parseInput(name, text)).toEqual({ error: 'OUT_OF_RANGE' });
  });

  it('reads empty text as the default', () => {
    expect(parseInput('transferFeePct', '', 4)).toEqual({ value: 4 });
  });

  it('requires an input that has no default', () => {
    expect(parseInput('transferFeePct', '')).toEqual({ error: 'REQUIRED' });
  });

  it('accepts an empty optional input', () => {
    expect(parseInput('reducedTrusteeFeeAed', '')).toEqual({});
  });
});

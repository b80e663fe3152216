import { useStore } from 'zustand';

import { useService } from '../../../shared/di';
import { useCatalog } from '../../catalog';
import { COST_PREFERENCES_STORE } from '../application/services';
import { type Apartment, resolveAssumptions } from '../domain/assumptions';
import { computeCosts, type Costs } from '../domain/costs';

/**
 * Returns a function that computes costs with the user's fees and the snapshot's rent, price and size. A rent or price
 * that the user entered for one apartment is left out, so the costs agree with the estimates shown beside them.
 */
export function useCostCalculator(): (apartment: Apartment) => Costs {
  const { costAssumptions } = useCatalog();
  const { edits, isFurnished } = useStore(useService(COST_PREFERENCES_STORE));
  return apartment => {
    const { emirate } = apartment.building;
    return computeCosts(
      resolveAssumptions(costAssumptions, { [emirate]: edits[emirate] }, apartment).inputs,
      isFurnished,
    );
  };
}

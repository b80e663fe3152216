import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useService } from '../../../shared/di';
import { useFormatters } from '../../../shared/i18n';
import { useShowSaveFailure } from '../../../shared/ui';
import { useCatalog, useCatalogText } from '../../catalog';
import { type PriceMode, useSetting } from '../../settings';
import { COST_PREFERENCES_STORE } from '../application/services';
import {
  type Apartment,
  applyChanges,
  type Assumptions,
  type CostPreferences,
  resolveAssumptions,
} from '../domain/assumptions';
import { computeCosts, type Costs } from '../domain/costs';
import type { CostInputs } from '../domain/inputs';

export interface CostCardViewModel extends Assumptions {
  mode: PriceMode;
  setMode: (mode: PriceMode) => void;
  costs: Costs;
  emirateName: string;
  bedroomName: string;
  /** Where the fees come from. */
  feeNote: string;
  isFurnished: boolean;
  setIsFurnished: (isFurnished: boolean) => void;
  saveChanges: (changes: CostInputs) => void;
}

export function useCostCard(apartment: Apartment): CostCardViewModel {
  const { t } = useTranslation('costs');
  const { formatDate } = useFormatters();
  const text = useCatalogText();
  const store = useService(COST_PREFERENCES_STORE);
  const { edits, isFurnished } = useStore(store);
  const priceMode = useSetting('priceMode');
  const showSaveFailure = useShowSaveFailure();
  const [chosenMode, setChosenMode] = useState<PriceMode | null>(null);
  const assumptions = resolveAssumptions(useCatalog().costAssumptions, edits, apartment);
  const emirate = text.getEmirateName(apartment.building.emirate);

  function updatePreferences(changes: Partial<CostPreferences>): void {
    store.update(preferences => ({ ...preferences, ...changes })).catch(showSaveFailure);
  }

  return {
    ...assumptions,
    mode: chosenMode ?? priceMode,
    setMode: setChosenMode,
    costs: computeCosts(assumptions.inputs, isFurnished),
    emirateName: emirate,
    bedroomName: text.getBedroomName(apartment.figures),
    feeNote: assumptions.feesAsOf
      ? t('feeNote.default', { emirate, date: formatDate(assumptions.feesAsOf) })
      : t('feeNote.none', { emirate }),
    isFurnished,
    setIsFurnished: value => updatePreferences({ isFurnished: value }),
    saveChanges: changes => updatePreferences({ edits: applyChanges(edits, apartment, assumptions.defaults, changes) }),
  };
}

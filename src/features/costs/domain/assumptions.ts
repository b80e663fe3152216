import * as v from 'valibot';

import type { Building, PriceFigures, Snapshot } from '../../catalog';
import { type CostInputs, getInputRule, INPUT_NAMES, type InputName, type InputScope } from './inputs';

export const costPreferencesSchema = v.object({
  /** Only values that differ from their default, so that the others follow the snapshot. Keyed by scope key. */
  edits: v.record(v.string(), v.record(v.picklist(INPUT_NAMES), v.number())),
  isFurnished: v.boolean(),
});

export type CostPreferences = v.InferOutput<typeof costPreferencesSchema>;
export type Edits = CostPreferences['edits'];

/** One bedroom type of one building. */
export interface Apartment {
  building: Building;
  figures: PriceFigures;
}

export interface Assumptions {
  defaults: CostInputs;
  editedInputs: CostInputs;
  /** The defaults with the user's edits applied. */
  inputs: CostInputs;
  /** The date of the emirate's default fees, or null if the snapshot has none for it. */
  feesAsOf: string | null;
}

function getScopeKeys({ building, figures }: Apartment): Record<InputScope, string> {
  return {
    APARTMENT: `${building.id}/${figures.isStudio ? 'STUDIO' : figures.bedroom}`,
    EMIRATE: building.emirate,
    USER: 'user',
  };
}

function collectInputs(getValue: (name: InputName) => number | null | undefined): CostInputs {
  return Object.fromEntries(
    INPUT_NAMES.map(name => [name, getValue(name)]).filter(([, value]) => typeof value === 'number'),
  );
}

export function resolveAssumptions(
  feeSchedules: Snapshot['costAssumptions'],
  edits: Edits,
  apartment: Apartment,
): Assumptions {
  const fees = feeSchedules.find(schedule => schedule.emirate === apartment.building.emirate);
  const snapshotValues: Partial<Record<InputName, number | null>> = { ...fees, ...apartment.figures };
  const scopeKeys = getScopeKeys(apartment);
  const defaults = collectInputs(name => snapshotValues[name]);
  const editedInputs = collectInputs(name => edits[scopeKeys[getInputRule(name).scope]]?.[name]);
  return { defaults, editedInputs, inputs: { ...defaults, ...editedInputs }, feesAsOf: fees?.asOf ?? null };
}

/** A change to undefined, or to the input's default, removes the edit. */
export function applyChanges(edits: Edits, apartment: Apartment, defaults: CostInputs, changes: CostInputs): Edits {
  const scopeKeys = getScopeKeys(apartment);
  const nextEdits = { ...edits };
  for (const name of INPUT_NAMES.filter(inputName => inputName in changes)) {
    const scopeKey = scopeKeys[getInputRule(name).scope];
    const scopeEdits = { ...nextEdits[scopeKey], [name]: changes[name] };
    if (changes[name] === undefined || changes[name] === defaults[name]) {
      delete scopeEdits[name];
    }
    nextEdits[scopeKey] = scopeEdits;
  }
  return nextEdits;
}

import * as v from 'valibot';

import type { ApiSchemas } from '../../../shared/api';

export type Snapshot = ApiSchemas['Snapshot'];
export type Building = ApiSchemas['Building'];
export type Area = ApiSchemas['Area'];
export type Emirate = ApiSchemas['Emirate'];
export type Outline = ApiSchemas['Outline'];

/** One bedroom type's figures, of a building or of an area. */
export type PriceFigures = Omit<ApiSchemas['PriceEstimate'], 'buildingId'>;

export const EMIRATES: Emirate[] = ['DXB', 'AUH', 'SHJ', 'AJM', 'RAK'];

const listSchema = v.custom(Array.isArray);

const envelopeSchema = v.object({
  schemaVersion: v.literal(1),
  asOf: v.pipe(v.string(), v.isoDate()),
  isSample: v.boolean(),
  outlineVersion: v.string(),
  sources: listSchema,
  areas: listSchema,
  buildings: listSchema,
  estimates: listSchema,
  areaEstimates: listSchema,
  costAssumptions: listSchema,
});

/** Checks the envelope only: the server validates each entity, and doing so again would dominate the launch time. */
export const snapshotSchema = v.custom<Snapshot>(value => v.is(envelopeSchema, value), 'Unsupported snapshot');

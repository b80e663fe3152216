import * as v from 'valibot';

export const PRICE_MODES = ['RENT', 'BUY'] as const;
export const BEDROOMS = ['STUDIO_1BR', 'BR2', 'BR3'] as const;

export const settingsSchema = v.object({
  priceMode: v.picklist(PRICE_MODES),
  /** Null is "Any size". */
  bedroom: v.nullable(v.picklist(BEDROOMS)),
  demoMode: v.boolean(),
  /** Null follows the device. */
  language: v.nullable(v.picklist(['en', 'ar'])),
  /** When the server last confirmed or replaced the stored snapshot. */
  lastSyncAt: v.nullable(v.string()),
});

export type Settings = v.InferOutput<typeof settingsSchema>;
export type PriceMode = Settings['priceMode'];
export type Bedroom = (typeof BEDROOMS)[number];

/** The two settings that choose which figure every screen shows. */
export type PriceSelection = Pick<Settings, 'priceMode' | 'bedroom'>;

export const DEFAULT_SETTINGS: Settings = {
  priceMode: 'RENT',
  bedroom: null,
  demoMode: false,
  language: null,
  lastSyncAt: null,
};

export { registerSettingsServices, SETTINGS_STORE } from './application/settingsStore';
export { BedroomChip } from './components/BedroomChip';
export { PriceModeControl } from './components/PriceModeControl';
export { type Bedroom, BEDROOMS, type PriceMode, type PriceSelection, type Settings } from './domain/settings';
export { usePriceSelection, useSetting, useUpdateSettings } from './hooks/useSettings';

import { useTranslation } from 'react-i18next';

import { formatInput } from './useCostForm';

/** Returns a function that gives a line's label its percentage, without padded decimals: `{ rate: '4%' }`. */
export function useRateText(): (percent: number | undefined) => { rate: string } {
  const { t } = useTranslation();
  return percent => ({ rate: t('units.percent', { value: formatInput(percent) }) });
}

import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Language } from './language';

export const MISSING_VALUE = '—';

// Both languages use Western digits, as is usual for prices in the UAE.
const INTEGER_FORMAT = new Intl.NumberFormat('en-US', { maximumFractionDigits: 0 });
const DATE_LOCALES: Record<Language, string> = { en: 'en-GB', ar: 'ar-AE-u-nu-latn' };

export interface Formatters {
  /** 2,175,000 */
  formatInteger(value: number | null): string;
  /** AED 2,175,000 */
  formatAed(amountAed: number | null): string;
  /** 111K, 62.5K, 2.18M */
  formatCompact(value: number | null): string;
  /** AED 2.18M */
  formatCompactAed(amountAed: number | null): string;
  /** 5.10% */
  formatPercent(percent: number | null): string;
  /** 31 Jul 2026, for an ISO date or time, in UAE time. */
  formatDate(isoDate: string): string;
}

function roundToThreeDigits(value: number): number {
  const step = 10 ** Math.max(0, String(Math.round(value)).length - 3);
  return Math.round(value / step) * step;
}

function acceptMissing(format: (value: number) => string): (value: number | null) => string {
  return value => (value === null ? MISSING_VALUE : format(value));
}

export function createFormatters(t: TFunction, language: Language): Formatters {
  function formatCompact(value: number): string {
    const rounded = roundToThreeDigits(value);
    if (rounded >= 1e6) {
      const millions = rounded / 1e6;
      return t('units.millions', { value: millions < 10 ? millions.toFixed(2) : String(millions) });
    }
    return rounded >= 1e3 ? t('units.thousands', { value: rounded / 1e3 }) : String(rounded);
  }

  return {
    formatInteger: acceptMissing(value => INTEGER_FORMAT.format(value)),
    formatAed: acceptMissing(value => t('units.aed', { amount: INTEGER_FORMAT.format(value) })),
    formatCompact: acceptMissing(formatCompact),
    formatCompactAed: acceptMissing(value => t('units.aed', { amount: formatCompact(value) })),
    formatPercent: acceptMissing(value => t('units.percent', { value: value.toFixed(2) })),
    formatDate: isoDate =>
      new Date(isoDate).toLocaleDateString(DATE_LOCALES[language], {
        day: 'numeric',
        month: 'short',
        year: 'numeric',
        timeZone: 'Asia/Dubai',
      }),
  };
}

export function useFormatters(): Formatters {
  const { t, i18n } = useTranslation();
  return useMemo(() => createFormatters(t, i18n.language as Language), [t, i18n.language]);
}

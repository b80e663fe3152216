import { createInstance } from 'i18next';

import { createFormatters } from '../formatters';
import type { Language } from '../language';
import arabic from '../locales/ar.json';
import english from '../locales/en.json';

async function createFormattersFor(language: Language) {
  const resources = { en: { common: english }, ar: { common: arabic } };
  return createFormatters(await createInstance().init({ resources, lng: language, defaultNS: 'common' }), language);
}

describe('formatters', () => {
  it.each([
    [950, 'AED 950'],
    [62_500, 'AED 62.5K'],
    [111_000, 'AED 111K'],
    [157_500, 'AED 158K'],
    [999_600, 'AED 1.00M'],
    [2_175_000, 'AED 2.18M'],
    [4_100_000, 'AED 4.10M'],
    [23_450_000, 'AED 23.5M'],
    [null, '—'],
  ])('abbreviates %p as %p', async (amountAed, expected) => {
    expect((await createFormattersFor('en')).formatCompactAed(amountAed)).toBe(expected);
  });

  it('writes a full amount with grouping', async () => {
    expect((await createFormattersFor('en')).formatAed(2_175_000)).toBe('AED 2,175,000');
  });

  it.each(['en', 'ar'] as const)("shows the server's yield unchanged in %s", async language => {
    expect((await createFormattersFor(language)).formatPercent(6.13)).toContain('6.13%');
  });

  it.each([
    ['en', '31 Jul 2026'],
    ['ar', '31 يوليو 2026'],
  ] as const)('writes a date in %s', async (language, expected) => {
    expect((await createFormattersFor(language)).formatDate('2026-07-31')).toBe(expected);
  });
});

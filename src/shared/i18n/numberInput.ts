const ARABIC_INDIC_ZERO = 0x0660;
const PERSIAN_ZERO = 0x06f0;
const PLAIN_NUMBER = /^(\d+\.?\d*|\.\d+)$/;
const GROUPED_NUMBER = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;

/** Replaces Arabic-Indic and Persian digits with ASCII digits. */
export function normalizeDigits(text: string): string {
  return text
    .replace(/[٠-٩]/g, digit => String(digit.charCodeAt(0) - ARABIC_INDIC_ZERO))
    .replace(/[۰-۹]/g, digit => String(digit.charCodeAt(0) - PERSIAN_ZERO));
}

/**
 * Parses a non-negative number as people type it: "1,500,000", "3.75", "٣٫٧٥". A comma that does not group
 * thousands is a decimal comma ("3,75"), the only separator on some keypads. Returns null for anything else.
 */
export function parseNumberInput(input: string): number | null {
  const text = normalizeDigits(input)
    .replace(/[\s\u200e\u200f\u061c]/g, '')
    .replace(/[٬،]/g, ',')
    .replace('٫', '.');
  const plainText = GROUPED_NUMBER.test(text) ? text.replace(/,/g, '') : text.replace(/,(?=\d{0,2}$)/, '.');
  return PLAIN_NUMBER.test(plainText) ? Number(plainText) : null;
}

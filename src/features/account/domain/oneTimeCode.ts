import { normalizeDigits } from '../../../shared/i18n';

export const CODE_LENGTH = 6;

function extractDigits(text: string): string {
  return normalizeDigits(text).replace(/\D/g, '');
}

/** Returns the field's digits after an edit. A pasted or autofilled code replaces the digits typed before it. */
export function parseCodeInput(text: string, previousCode: string): string {
  const digits = extractDigits(text);
  const appendedDigits = digits.startsWith(previousCode) ? digits.slice(previousCode.length) : '';
  return (appendedDigits.length >= CODE_LENGTH ? appendedDigits : digits).slice(0, CODE_LENGTH);
}

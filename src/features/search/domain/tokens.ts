import { normalizeDigits } from '../../../shared/i18n/numberInput';

// Latin accents, Arabic vowel marks and hamza (which NFKD separates), tatweel and apostrophes.
const IGNORED_CHARACTERS = /[\u0300-\u036f\u064b-\u065f\u0670\u0640'’`]/g;
const TOKEN = /[a-z]+|\d+|[\u0621-\u064a]+/g;
const ARABIC_ARTICLE = /^ال(?=..)/;

const NUMBER_WORDS = ['one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine', 'ten'];
const ROMAN_NUMERALS = ['i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii', 'ix', 'x'];
const DIGITS_BY_WORD = new Map(
  [NUMBER_WORDS, ROMAN_NUMERALS].flatMap(words => words.map((word, index) => [word, String(index + 1)] as const)),
);

/** Splits text into lowercase words and numbers, without accents or the spelling variants of Arabic letters. */
export function tokenize(text: string): string[] {
  const plainText = normalizeDigits(text.normalize('NFKD').toLowerCase())
    .replace(IGNORED_CHARACTERS, '')
    .replace(/ة/g, 'ه')
    .replace(/ى/g, 'ي');
  return plainText.match(TOKEN) ?? [];
}

/** Returns the token's other spelling, if it has one: "1" for "one" and "i", or an Arabic word without its article. */
export function getEquivalentToken(token: string): string | null {
  return DIGITS_BY_WORD.get(token) ?? (ARABIC_ARTICLE.test(token) ? token.slice(2) : null);
}

export function isNumberToken(token: string): boolean {
  return token[0] <= '9';
}

/** True when one substitution, insertion, deletion or transposition turns `term` into a prefix of `token`. */
export function isPrefixWithinOneEdit(term: string, token: string): boolean {
  let index = 0;
  while (index < term.length && term[index] === token[index]) {
    index++;
  }
  const rest = term.slice(index + 1);
  return (
    token.startsWith(rest, index + 1) ||
    token.startsWith(rest, index) ||
    token.startsWith(term.slice(index), index + 1) ||
    (term[index] === token[index + 1] && term[index + 1] === token[index] && token.startsWith(rest.slice(1), index + 2))
  );
}

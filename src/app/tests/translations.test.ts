import { TRANSLATIONS } from '../translations';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenStrings(node: unknown, path = ''): [string, string][] {
  if (typeof node === 'string') {
    return [[path, node]];
  }
  return Object.entries(node as object).flatMap(([key, child]) => flattenStrings(child, `${path}/${key}`));
}

const strings = { en: new Map(flattenStrings(TRANSLATIONS.en)), ar: new Map(flattenStrings(TRANSLATIONS.ar)) };

function listPlaceholders(text = ''): string[] {
  return [...new Set(text.match(/{{.*?}}/g))].sort();
}

describe('translations', () => {
  it.each([
    ['ar', 'en'],
    ['en', 'ar'],
  ] as const)('has in %s every key of %s, with each plural form of its own', (language, otherLanguage) => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = [...strings[otherLanguage].keys()].flatMap(key =>
      PLURAL_SUFFIX.test(key) ? pluralCategories.map(category => key.replace(PLURAL_SUFFIX, `_${category}`)) : [key],
    );

    expect(expectedKeys.filter(key => !strings[language].get(key))).toEqual([]);
  });

  it('uses the same placeholders in both languages', () => {
    // A singular or dual can say its number in a word.
    const comparedKeys = [...strings.en.keys()].filter(key => !key.endsWith('_one'));

    const mismatchedKeys = comparedKeys.filter(
      key => String(listPlaceholders(strings.en.get(key))) !== String(listPlaceholders(strings.ar.get(key))),
    );

    expect(mismatchedKeys).toEqual([]);
  });
});

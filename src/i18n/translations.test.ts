import { i18n } from '.';

function flattenTexts(texts: object, prefix = '') {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

function listTexts(language: string) {
  return flattenTexts(i18n.getResourceBundle(language, 'translation'));
}

function listKeys(language: string) {
  return listTexts(language)
    .map(([key]) => key)
    .sort();
}

function mapPlaceholders(language: string) {
  return Object.fromEntries(
    listTexts(language).map(([key, text]) => [key, new Set(text.match(/\{\{(?!count)\w+/g))]),
  );
}

test('English and Spanish have the same keys', () => {
  expect(listKeys('es')).toEqual(listKeys('en'));
});

test('English and Spanish have the same placeholders', () => {
  expect(mapPlaceholders('es')).toEqual(mapPlaceholders('en'));
});

import { english } from '../en/resources';
import { simplifiedChinese } from '../zh-Hans/resources';

const PLACEHOLDER = /\{\{\w+\}\}/g;
/** Names and abbreviations that Chinese text keeps in Latin letters. */
const LATIN_TERMS = /Tappet|VIN|NHTSA|PDF|[MG]B|k?Hz/g;
/** Date patterns, and credits that consist of proper names. */
const NON_PROSE_KEYS = /^(formats\.|about\.credits\.\w+\.text)/;

function flattenResource(resource: object, prefix = ''): [string, string][] {
  return Object.entries(resource).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenResource(value, `${prefix}${key}.`),
  );
}

const englishTexts = new Map(flattenResource(english).filter(([key]) => !key.endsWith('_one')));
const chineseTexts = new Map(flattenResource(simplifiedChinese));

describe('Simplified Chinese', () => {
  it('has every English key', () => {
    expect([...chineseTexts.keys()].sort()).toEqual([...englishTexts.keys()].sort());
  });

  it('has no untranslated word', () => {
    const untranslatedEntries = [...chineseTexts].filter(
      ([key, text]) =>
        !NON_PROSE_KEYS.test(key) &&
        /[a-z]{2}/i.test(text.replace(PLACEHOLDER, '').replace(LATIN_TERMS, '')),
    );

    expect(untranslatedEntries).toEqual([]);
  });

  it('uses the placeholders of the English text', () => {
    const listPlaceholders = (texts: Map<string, string>) =>
      new Map([...texts].map(([key, text]) => [key, new Set(text.match(PLACEHOLDER))]));

    expect(listPlaceholders(chineseTexts)).toEqual(listPlaceholders(englishTexts));
  });
});

it('has no empty text in either language', () => {
  expect([...englishTexts, ...chineseTexts].filter(([, text]) => text === '')).toEqual([]);
});

import { createSettingsSchema, getLanguageForLocale } from '../settings';

describe('createSettingsSchema', () => {
  const schema = createSettingsSchema('zh-Hans');

  it('gives every field a default', () => {
    expect(schema.parse({})).toEqual({
      language: 'zh-Hans',
      depthUnit: 'mm',
      alertThresholdMm: 3,
      remindersOn: true,
      disclaimerAcceptedAt: null,
    });
  });

  it.each([
    [1.9, 3],
    [2, 2],
    [4, 4],
    [4.1, 3],
  ])('reads a threshold of %d as %d', (alertThresholdMm, expected) => {
    expect(schema.parse({ alertThresholdMm }).alertThresholdMm).toBe(expected);
  });

  it('keeps valid fields beside an invalid one', () => {
    expect(schema.parse({ language: 'fr', depthUnit: '32nds' }).depthUnit).toBe('32nds');
  });
});

describe('getLanguageForLocale', () => {
  it.each([
    ['zh', 'zh-Hans'],
    ['zh-CN', 'zh-Hans'],
    ['zh-Hant-TW', 'zh-Hans'],
    ['en-CN', 'en'],
    ['de-DE', 'en'],
  ])('maps %s to %s', (languageTag, expected) => {
    expect(getLanguageForLocale(languageTag)).toBe(expected);
  });
});

import { PluralRules } from '../pluralRules';

const COUNTS = [0, 1, 1.5, 2, 11, 21, 1000];

describe.each(['en', 'zh-Hans'])('the plural rules of %s', (language) => {
  const rules = new PluralRules(language);
  const nodeRules = new Intl.PluralRules(language);

  it('select the same category as those of Node', () => {
    expect(COUNTS.map((count) => rules.select(count))).toEqual(
      COUNTS.map((count) => nodeRules.select(count)),
    );
  });

  it('have the same categories as those of Node', () => {
    expect(rules.resolvedOptions().pluralCategories).toEqual(
      nodeRules.resolvedOptions().pluralCategories,
    );
  });
});

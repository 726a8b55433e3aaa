import { formatAmount } from '../amountText';
import { createLocalizer } from '../localizer';

describe('formatAmount', () => {
  it.each([
    ['en', 14_900, 'USD', '$14,900'],
    ['en', 89.9, 'EUR', '€89.90'],
    ['en', 0.1 + 0.2 + 0.7, 'USD', '$1'],
    ['en', 14_900, null, '14,900'],
    ['zh-Hans', 85_000, 'CNY', '¥85,000'],
    ['zh-Hans', 14_900, 'USD', 'US$\u200b14,900'],
  ])('formats in %s the amount %d in %s as %s', (language, amount, currency, expected) => {
    const localizer = createLocalizer({ language, depthUnit: 'mm' });
    expect(formatAmount(localizer, amount, currency)).toBe(expected);
  });
});

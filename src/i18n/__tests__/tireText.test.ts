import { assessMeasurement } from '@/domain/tire/tireReading';

import { createEvenMeasurement } from '../../../testing/builders';
import { createLocalizer } from '../localizer';
import { listTireAdvice } from '../tireText';

const localizer = createLocalizer({ language: 'en', depthUnit: '32nds' });

describe('depths in 32nds', () => {
  it.each([
    [1.3, '1.5/32\u00a0in'],
    [1.5, 'Under 2/32\u00a0in'],
    [1.6, '2/32\u00a0in'],
    [3.9, 'Under 5/32\u00a0in'],
    [4, '5/32\u00a0in'],
  ])('shows %d mm as %j', (depthMm, expected) => {
    expect(localizer.formatDepth(depthMm)).toBe(expected);
  });

  it('shows a difference of 1.5 mm as 2/32', () => {
    expect(localizer.formatDepthDifference(1.5)).toBe('2/32\u00a0in');
  });

  it('gives the limit in 32nds in its advice', () => {
    const reading = assessMeasurement(createEvenMeasurement('FL', 1.5), 3);

    expect(listTireAdvice(localizer, [reading])).toEqual([
      expect.stringContaining('below the 2/32\u00a0in limit'),
    ]);
  });
});

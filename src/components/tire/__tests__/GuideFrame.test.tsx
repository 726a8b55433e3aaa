import { getGuideFrame } from '../GuideFrame';

describe.each([
  [390, 440],
  [320, 210],
])('getGuideFrame in a phone viewfinder of %d × %d', (width, height) => {
  const frame = getGuideFrame({ width, height }, false);

  it('is 3:4', () => {
    expect(frame.width / frame.height).toBeCloseTo(3 / 4);
  });

  it('spans at least 95% of the width', () => {
    expect(frame.width).toBeGreaterThanOrEqual(0.95 * width);
  });
});

describe('getGuideFrame on a tablet', () => {
  it('fits a landscape preview', () => {
    expect(getGuideFrame({ width: 664, height: 498 }, true).top).toBeGreaterThan(0);
  });
});

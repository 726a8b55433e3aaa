import { layOutBadges } from '../badgeLayout';

const SIZE = { width: 400, height: 300 };

describe('layOutBadges', () => {
  it('puts the badges of one box side by side', () => {
    const box = { x: 0.25, y: 0.5, w: 0.2, h: 0.2 };
    expect(layOutBadges([box, box], SIZE, 24)).toEqual([
      { x: 94, y: 144 },
      { x: 118, y: 144 },
    ]);
  });

  it('keeps a badge inside the photo', () => {
    expect(layOutBadges([{ x: 0, y: 0, w: 0.2, h: 0.2 }], SIZE, 24)).toEqual([{ x: 12, y: 12 }]);
  });
});

import { createPreviewGuide, getPreviewSize, mapGuideToPhoto } from '../preview';

const PHONE = { isWide: false, isLandscape: false };

describe('getPreviewSize', () => {
  it.each([600, 300])('is 3:4 at full width on a phone with %d pt of free height', (height) => {
    expect(getPreviewSize({ width: 390, height }, PHONE)).toEqual({ width: 390, height: 520 });
  });

  it.each([
    [false, { width: 450, height: 600 }],
    [true, { width: 660, height: 495 }],
  ])('fits the free space of a tablet when isLandscape is %s', (isLandscape, expected) => {
    const freeSize = { width: 660, height: 600 };
    expect(getPreviewSize(freeSize, { isWide: true, isLandscape })).toEqual(expected);
  });
});

describe('mapGuideToPhoto', () => {
  const guide = createPreviewGuide(
    { left: 30, top: 0, width: 240, height: 240 },
    { width: 300, height: 240 },
    { width: 300, height: 400 },
  );

  it('includes the part of the preview that the header covers', () => {
    const photoSize = { width: 3000, height: 4000 };
    expect(mapGuideToPhoto(guide, photoSize)).toEqual({ x: 0.1, y: 0.2, w: 0.8, h: 0.6 });
  });

  it('includes the part of a taller photo that the preview crops', () => {
    const photoSize = { width: 3000, height: 6000 };
    expect(mapGuideToPhoto(guide, photoSize)).toEqual({ x: 0.1, y: 0.3, w: 0.8, h: 0.4 });
  });
});

import type { RgbaImage } from '@/analysis/image/types';
import { FULL_BOX } from '@/domain/common/geometry';

import { classifyScratchDepth } from '../scratchDepth';
import { createImage, type Color } from './builders';

const BLUE_PAINT: Color = [20, 60, 150];
const WHITE_PAINT: Color = [235, 235, 235];
const PRIMER: Color = [200, 200, 200];

function createCrop(image: RgbaImage, region = FULL_BOX) {
  return { image, region, paintDistancePx: 4 };
}

describe('classifyScratchDepth', () => {
  it.each<[string, string, Color]>([
    ['clear-coat', 'a faint haze', [45, 80, 160]],
    ['base-coat', 'a pale tint of the paint', [90, 118, 181]],
    ['primer/metal', 'gray primer', PRIMER],
  ])('returns %s when the scratch shows %s', (expected, _description, scratchColor) => {
    const image = createImage((_x, y) => (y === 30 ? scratchColor : BLUE_PAINT));
    expect(classifyScratchDepth(createCrop(image), FULL_BOX)).toBe(expected);
  });

  it('returns primer/metal for dark metal under white paint', () => {
    const image = createImage((_x, y) => (y === 30 ? [70, 70, 70] : WHITE_PAINT));
    expect(classifyScratchDepth(createCrop(image), FULL_BOX)).toBe('primer/metal');
  });

  it('measures a vertical scratch', () => {
    const image = createImage((x) => (x === 30 ? PRIMER : BLUE_PAINT));
    expect(classifyScratchDepth(createCrop(image), FULL_BOX)).toBe('primer/metal');
  });

  it('locates the box in a crop of part of the photo', () => {
    const image = createImage((_x, y) => (y === 10 ? PRIMER : BLUE_PAINT));
    const crop = createCrop(image, { x: 0.5, y: 0.5, w: 0.5, h: 0.5 });
    expect(classifyScratchDepth(crop, { x: 0.6, y: 0.55, w: 0.3, h: 0.1 })).toBe('primer/metal');
  });

  it('ignores the edge of a reflection', () => {
    const image = createImage((_x, y) => (y < 30 ? WHITE_PAINT : BLUE_PAINT));
    expect(classifyScratchDepth(createCrop(image), FULL_BOX)).toBe('clear-coat');
  });

  it('ignores a scratch outside the box', () => {
    const image = createImage((_x, y) => (y === 50 ? PRIMER : BLUE_PAINT));
    expect(classifyScratchDepth(createCrop(image), { ...FULL_BOX, h: 0.5 })).toBe('clear-coat');
  });
});

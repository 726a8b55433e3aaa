import { FULL_BOX } from '@/domain/common/geometry';

import { classifyScratchDepth } from '../scratchDepth';
import { createImage, type Color } from './builders';

const BLUE_PAINT: Color = [20, 60, 150];
const WHITE_PAINT: Color = [235, 235, 235];
const PRIMER: Color = [200, 200, 200];

describe('classifyScratchDepth', () => {
  it.each<[string, string, Color]>([
    ['clear-coat', 'a faint haze', [45, 80, 160]],
    ['base-coat', 'a pale tint of the paint', [90, 118, 181]],
    ['primer/metal', 'gray primer', PRIMER],
  ])('returns %s when the scratch shows %s', (expected, _description, scratchColor) => {
    const image = createImage((_x, y) => (y === 30 ? scratchColor : BLUE_PAINT));
    expect(classifyScratchDepth(image, FULL_BOX)).toBe(expected);
  });

  it('returns primer/metal for dark metal under white paint', () => {
    const image = createImage((_x, y) => (y === 30 ? [70, 70, 70] : WHITE_PAINT));
    expect(classifyScratchDepth(image, FULL_BOX)).toBe('primer/metal');
  });

  it('measures a vertical scratch', () => {
    const image = createImage((x) => (x === 30 ? PRIMER : BLUE_PAINT));
    expect(classifyScratchDepth(image, FULL_BOX)).toBe('primer/metal');
  });

  it('ignores the edge of a reflection', () => {
    const image = createImage((_x, y) => (y < 30 ? WHITE_PAINT : BLUE_PAINT));
    expect(classifyScratchDepth(image, FULL_BOX)).toBe('clear-coat');
  });

  it('ignores a scratch outside the box', () => {
    const image = createImage((_x, y) => (y === 50 ? PRIMER : BLUE_PAINT));
    expect(classifyScratchDepth(image, { ...FULL_BOX, h: 0.5 })).toBe('clear-coat');
  });
});

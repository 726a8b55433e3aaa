import { FULL_BOX } from '@/domain/common/geometry';

import { findContentBox } from '../contentBox';
import { createImage, type Color } from './builders';

const BLACK: Color = [0, 0, 0];
const WHITE: Color = [255, 255, 255];
const PAINT: Color = [20, 60, 150];
const MIDDLE_ROWS = { x: 0, y: 0.25, w: 1, h: 0.5 };

function isInMiddle(position: number): boolean {
  return position >= 16 && position < 48;
}

describe('findContentBox', () => {
  it.each<[string, Color]>([
    ['black', BLACK],
    ['dark gray', [28, 28, 30]],
    ['white', WHITE],
  ])('removes %s bars above and below a picture', (_description, barColor) => {
    const image = createImage((_x, y) => (isInMiddle(y) ? PAINT : barColor));
    expect(findContentBox(image)).toEqual(MIDDLE_ROWS);
  });

  it('removes bars on all four sides', () => {
    const image = createImage((x, y) => (isInMiddle(x) && isInMiddle(y) ? PAINT : BLACK));
    expect(findContentBox(image)).toEqual({ x: 0.25, y: 0.25, w: 0.5, h: 0.5 });
  });

  it('removes a bar that holds the text of a status bar', () => {
    const image = createImage((x, y) => {
      if (y < 4 && x < 12) return WHITE;
      return isInMiddle(y) ? PAINT : BLACK;
    });
    expect(findContentBox(image)).toEqual(MIDDLE_ROWS);
  });

  it.each<[string, (x: number, y: number) => Color]>([
    ['an evenly colored panel', () => PAINT],
    ['a black image', () => BLACK],
    ['a scratch on a black panel', (_x, y) => (y === 30 ? WHITE : BLACK)],
    ['a picture that tapers into a black shadow', (x, y) => (x < y - 20 ? PAINT : BLACK)],
  ])('keeps all of %s', (_description, getColor) => {
    expect(findContentBox(createImage(getColor))).toEqual(FULL_BOX);
  });
});

import fc from 'fast-check';

import { assertProperty } from '../../../../testing/assertProperty';
import {
  centerBox,
  createBoxBetween,
  fitInside,
  mapPreviewFrameToPhoto,
  toPixelRectangle,
} from '../geometry';

const TOLERANCE = 1e-9;
const anyLength = fc.integer({ min: 100, max: 5000 });
const anySize = fc.record({ width: anyLength, height: anyLength });
const anyFraction = fc.integer({ min: -100, max: 200 }).map((percent) => percent / 100);
const anyPoint = fc.record({ x: anyFraction, y: anyFraction });

function isInsidePhoto({ x, y, w, h }) {
  return Math.min(x, y, 1 - x - w, 1 - y - h) > -TOLERANCE && Math.min(w, h) > 0;
}

describe('toPixelRectangle', () => {
  it('scales each axis by its own length', () => {
    expect(
      toPixelRectangle({ x: 0.1, y: 0.2, w: 0.5, h: 0.25 }, { width: 200, height: 400 }),
    ).toEqual({ left: 20, top: 80, width: 100, height: 100 });
  });

  it('returns a non-empty rectangle inside the photo for any box', () => {
    assertProperty(
      fc.property(anyPoint, anyFraction, anyFraction, anySize, (corner, w, h, size) => {
        const { left, top, width, height } = toPixelRectangle({ ...corner, w, h }, size);
        const margins = [left, top, size.width - left - width, size.height - top - height];
        return Math.min(...margins) >= 0 && Math.min(width, height) >= 1;
      }),
    );
  });
});

describe('fitInside', () => {
  it.each([
    [4000, 3000, 400, 300],
    [3000, 4000, 300, 400],
    [10_000, 1, 400, 1],
  ])('fits %d×%d into a square of 400 as %d×%d', (contentWidth, contentHeight, width, height) => {
    expect(
      fitInside({ width: contentWidth, height: contentHeight }, { width: 400, height: 400 }),
    ).toEqual({ width, height });
  });
});

describe('mapPreviewFrameToPhoto', () => {
  const photo = { width: 3000, height: 4000 };

  it('accounts for the sides that a tall preview crops', () => {
    const frame = { left: 50, top: 200, width: 300, height: 300 };
    expect(mapPreviewFrameToPhoto(frame, { width: 400, height: 800 }, photo)).toEqual({
      x: 0.25,
      y: 0.25,
      w: 0.5,
      h: 0.375,
    });
  });

  it('accounts for the top and bottom that a wide preview crops', () => {
    const frame = { left: 150, top: 0, width: 300, height: 300 };
    expect(mapPreviewFrameToPhoto(frame, { width: 600, height: 400 }, photo)).toEqual({
      x: 0.25,
      y: 0.25,
      w: 0.5,
      h: 0.375,
    });
  });

  it('maps the whole preview inside the photo', () => {
    assertProperty(
      fc.property(anySize, anySize, (preview, size) =>
        isInsidePhoto(mapPreviewFrameToPhoto({ left: 0, top: 0, ...preview }, preview, size)),
      ),
    );
  });

  it('keeps a square frame square in pixels', () => {
    assertProperty(
      fc.property(anySize, anySize, (preview, size) => {
        const { w, h } = mapPreviewFrameToPhoto(
          { left: 10, top: 20, width: 50, height: 50 },
          preview,
          size,
        );
        expect(w * size.width).toBeCloseTo(h * size.height);
      }),
    );
  });
});

describe('centerBox', () => {
  it('stops at the edges of the photo', () => {
    expect(centerBox({ w: 0.25, h: 0.5 }, { x: 0, y: 1 })).toEqual({
      x: 0,
      y: 0.5,
      w: 0.25,
      h: 0.5,
    });
  });
});

describe('createBoxBetween', () => {
  it('accepts a drag toward the top left', () => {
    expect(createBoxBetween({ x: 0.75, y: 0.5 }, { x: 0.25, y: 0.25 })).toEqual({
      x: 0.25,
      y: 0.25,
      w: 0.5,
      h: 0.25,
    });
  });

  it('returns a visible box inside the photo for any drag', () => {
    assertProperty(
      fc.property(anyPoint, anyPoint, (first, second) =>
        isInsidePhoto(createBoxBetween(first, second)),
      ),
    );
  });
});

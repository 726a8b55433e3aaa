import fc from 'fast-check';

import { createBoxBetween, FULL_BOX } from '@/domain/common/geometry';

import { assertProperty } from '../../../../testing/assertProperty';
import {
  getCenteredZoom,
  getVisibleBox,
  constrainZoom,
  getZoomForBox,
  NO_ZOOM,
  scaleZoom,
} from '../zoom';

const SIZE = { width: 400, height: 300 };
const anyFraction = fc.integer({ min: 0, max: 100 }).map((percent) => percent / 100);
const anyPoint = fc.record({ x: anyFraction, y: anyFraction });

/** Maps a point in fractions of the photo to the points of the view. */
function projectPoint({ x, y }, zoom) {
  return {
    x: SIZE.width * (0.5 + (x - 0.5) * zoom.scale) + zoom.x,
    y: SIZE.height * (0.5 + (y - 0.5) * zoom.scale) + zoom.y,
  };
}

describe('constrainZoom', () => {
  it.each([
    [0.5, 1],
    [3, 3],
    [9, 6],
  ])('limits a scale of %d to %d', (scale, expected) => {
    expect(constrainZoom({ ...NO_ZOOM, scale }, SIZE).scale).toBe(expected);
  });

  it('stops a pan at the edges of the photo', () => {
    expect(constrainZoom({ scale: 2, x: 900, y: -900 }, SIZE)).toEqual({
      scale: 2,
      x: 200,
      y: -150,
    });
  });
});

describe('scaleZoom', () => {
  it.each([2, 50])('keeps the content under the focus in position at a factor of %d', (factor) => {
    const focus = { x: 100, y: 225 };
    expect(projectPoint({ x: 0.25, y: 0.75 }, scaleZoom(NO_ZOOM, factor, focus, SIZE))).toEqual(
      focus,
    );
  });
});

describe('getZoomForBox', () => {
  it('centers a box that is far from the edges', () => {
    const zoom = getZoomForBox({ x: 0.25, y: 0.5, w: 0.125, h: 0.125 }, SIZE);
    expect(projectPoint({ x: 0.3125, y: 0.5625 }, zoom)).toEqual({ x: 200, y: 150 });
  });

  it('does not shrink the photo for a box that covers it', () => {
    expect(getZoomForBox(FULL_BOX, SIZE).scale).toBe(1);
  });

  it('keeps any box wholly visible', () => {
    assertProperty(
      fc.property(anyPoint, anyPoint, (first, second) => {
        const box = createBoxBetween(first, second);
        const zoom = getZoomForBox(box, SIZE);
        const start = projectPoint(box, zoom);
        const end = projectPoint({ x: box.x + box.w, y: box.y + box.h }, zoom);
        return Math.min(start.x, start.y, SIZE.width - end.x, SIZE.height - end.y) > -0.001;
      }),
    );
  });
});

describe('getVisibleBox', () => {
  it('returns the box that a zoom was centered on', () => {
    const [box, size] = [
      { x: 0.5, y: 0.25, w: 0.25, h: 0.25 },
      { width: 400, height: 300 },
    ];
    expect(getVisibleBox(getCenteredZoom(box, 4, size), size)).toEqual(box);
  });
});

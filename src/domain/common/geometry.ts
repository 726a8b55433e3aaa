import { clamp } from './numbers';

export interface Size {
  width: number;
  height: number;
}

/** A rectangle in fractions (0–1) of an upright photo, measured from its top-left corner. */
export interface Box {
  x: number;
  y: number;
  w: number;
  h: number;
}

export const FULL_BOX: Box = { x: 0, y: 0, w: 1, h: 1 };

export interface Rectangle extends Size {
  left: number;
  top: number;
}

/** Converts `box` to whole pixels inside `size`, at least one pixel wide and high. */
export function toPixelRectangle(box: Box, size: Size): Rectangle {
  const left = clamp(Math.round(box.x * size.width), 0, size.width - 1);
  const top = clamp(Math.round(box.y * size.height), 0, size.height - 1);
  return {
    left,
    top,
    width: clamp(Math.round(box.w * size.width), 1, size.width - left),
    height: clamp(Math.round(box.h * size.height), 1, size.height - top),
  };
}

/** Returns the largest size with the aspect ratio of `content` that fits inside `bounds`. */
export function fitInside(content: Size, bounds: Size): Size {
  const scale = Math.min(bounds.width / content.width, bounds.height / content.height);
  return {
    width: Math.max(1, Math.round(content.width * scale)),
    height: Math.max(1, Math.round(content.height * scale)),
  };
}

/** Maps `frame`, in the points of a preview that shows the centered "cover" crop, to the photo. */
export function mapPreviewFrameToPhoto(frame: Rectangle, preview: Size, photo: Size): Box {
  const scale = Math.max(preview.width / photo.width, preview.height / photo.height);
  const scaledWidth = photo.width * scale;
  const scaledHeight = photo.height * scale;
  return {
    x: (frame.left + (scaledWidth - preview.width) / 2) / scaledWidth,
    y: (frame.top + (scaledHeight - preview.height) / 2) / scaledHeight,
    w: frame.width / scaledWidth,
    h: frame.height / scaledHeight,
  };
}

export interface Point {
  x: number;
  y: number;
}

/** Keeps a box that a finger drew visible. */
const MIN_BOX_SIDE = 0.04;

/** Centers a box on `center` as far as the photo's edges allow. */
export function centerBox({ w, h }: Pick<Box, 'w' | 'h'>, center: Point): Box {
  return { x: clamp(center.x - w / 2, 0, 1 - w), y: clamp(center.y - h / 2, 0, 1 - h), w, h };
}

/** Returns the box between two opposite corners, which can lie outside the photo. */
export function createBoxBetween(first: Point, second: Point): Box {
  const [x1, x2, y1, y2] = [first.x, second.x, first.y, second.y].map((value) =>
    clamp(value, 0, 1),
  );
  const w = Math.max(MIN_BOX_SIDE, Math.abs(x2 - x1));
  const h = Math.max(MIN_BOX_SIDE, Math.abs(y2 - y1));
  return centerBox({ w, h }, { x: (x1 + x2) / 2, y: (y1 + y2) / 2 });
}

/** A crop shows this multiple of its box, so that the surroundings identify the spot. */
const CROP_MARGIN_FACTOR = 1.4;
/** The smallest crop, as a share of the photo's shorter side. */
const MIN_CROP_SHARE = 0.3;

/** Returns a crop around `box` that is square in the pixels of a photo of `size`. */
export function getSquareCrop(box: Box, { width, height }: Size): Box {
  const shorterSide = Math.min(width, height);
  const boxSide = Math.max(box.w * width, box.h * height);
  const side = clamp(boxSide * CROP_MARGIN_FACTOR, MIN_CROP_SHARE * shorterSide, shorterSide);
  return centerBox(
    { w: side / width, h: side / height },
    { x: box.x + box.w / 2, y: box.y + box.h / 2 },
  );
}

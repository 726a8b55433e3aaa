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

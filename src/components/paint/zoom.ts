import type { Box, Point, Size } from '@/domain/common/geometry';

const MAX_SCALE = 6;
const MAX_FOCUS_SCALE = 4;
/** The share of the view that a focused box fills, which leaves its surroundings visible. */
const FOCUS_COVERAGE = 0.7;

/** A scale about the view's center, followed by a translation in points. */
export interface Zoom {
  scale: number;
  x: number;
  y: number;
}

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

/** Limits `zoom` so that the photo covers a view of `size`. Gestures call it on the UI thread. */
export function constrainZoom(zoom: Zoom, size: Size): Zoom {
  'worklet';
  const scale = Math.min(MAX_SCALE, Math.max(1, zoom.scale));
  const maxX = (size.width * (scale - 1)) / 2;
  const maxY = (size.height * (scale - 1)) / 2;
  return {
    scale,
    x: Math.min(maxX, Math.max(-maxX, zoom.x)),
    y: Math.min(maxY, Math.max(-maxY, zoom.y)),
  };
}

/** Multiplies the scale by `factor` and keeps the content under `focus` in position. */
export function scaleZoom(zoom: Zoom, factor: number, focus: Point, size: Size): Zoom {
  'worklet';
  const { scale } = constrainZoom({ ...zoom, scale: zoom.scale * factor }, size);
  const ratio = scale / zoom.scale;
  const focusX = focus.x - size.width / 2;
  const focusY = focus.y - size.height / 2;
  return constrainZoom(
    { scale, x: focusX + (zoom.x - focusX) * ratio, y: focusY + (zoom.y - focusY) * ratio },
    size,
  );
}

/** Returns the zoom of `scale` that centers `box` as far as the photo's edges allow. */
export function getCenteredZoom(box: Box, scale: number, size: Size): Zoom {
  const limitedScale = Math.min(MAX_SCALE, scale);
  const x = (0.5 - box.x - box.w / 2) * size.width * limitedScale;
  const y = (0.5 - box.y - box.h / 2) * size.height * limitedScale;
  return constrainZoom({ scale: limitedScale, x, y }, size);
}

export function getZoomForBox(box: Box, size: Size): Zoom {
  return getCenteredZoom(
    box,
    Math.min(MAX_FOCUS_SCALE, FOCUS_COVERAGE / Math.max(box.w, box.h)),
    size,
  );
}

/** Returns the part of the photo that `zoom` shows. */
export function getVisibleBox({ scale, x, y }: Zoom, size: Size): Box {
  const side = 1 / scale;
  return {
    x: 0.5 - side / 2 - (x / size.width) * side,
    y: 0.5 - side / 2 - (y / size.height) * side,
    w: side,
    h: side,
  };
}

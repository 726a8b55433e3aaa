import {
  fitInside,
  mapPreviewFrameToPhoto,
  type Box,
  type Rectangle,
  type Size,
} from '../common/geometry';

/** The shape of a phone's sensor. A preview of any other shape hides a part of the photo. */
const PORTRAIT_SENSOR: Size = { width: 3, height: 4 };
const LANDSCAPE_SENSOR: Size = { width: 4, height: 3 };

/** The guide frame and the preview that contains it, in points. */
export interface PreviewGuide {
  frame: Rectangle;
  previewSize: Size;
}

/**
 * Returns the size of a preview that is centered on `freeSize`, the space that the header and the
 * controls leave. On a phone it has the full width, even if it then extends behind them.
 */
export function getPreviewSize(
  freeSize: Size,
  { isWide, isLandscape }: { isWide: boolean; isLandscape: boolean },
): Size {
  const bounds = isWide ? freeSize : { width: freeSize.width, height: Infinity };
  return fitInside(isLandscape ? LANDSCAPE_SENSOR : PORTRAIT_SENSOR, bounds);
}

/** `frame` is relative to the viewfinder, which is the uncovered center of the preview. */
export function createPreviewGuide(
  frame: Rectangle,
  viewfinderSize: Size,
  previewSize: Size,
): PreviewGuide {
  const left = frame.left + (previewSize.width - viewfinderSize.width) / 2;
  const top = frame.top + (previewSize.height - viewfinderSize.height) / 2;
  return { frame: { ...frame, left, top }, previewSize };
}

export function mapGuideToPhoto({ frame, previewSize }: PreviewGuide, photoSize: Size): Box {
  return mapPreviewFrameToPhoto(frame, previewSize, photoSize);
}

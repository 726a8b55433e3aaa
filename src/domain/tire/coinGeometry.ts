import { roundDepth } from './tire';
import type { Point } from '../common/geometry';
import { clamp } from '../common/numbers';

/** An ellipse. `rotationRad` turns its x axis clockwise on the screen. */
export interface CoinRim {
  center: Point;
  radiusX: number;
  radiusY: number;
  rotationRad: number;
}

/** What is drawn on a coin photo, in fractions of the side of its square crop. */
export interface CoinMarks {
  rim: CoinRim;
  /** Two points on the line where the tread starts to hide the coin. */
  edge: [Point, Point];
}

export interface CoinGeometry extends CoinMarks {
  diameterMm: number;
}

export type CoinProblem = 'COIN_TOO_SMALL' | 'COIN_VIEW_TOO_STEEP';
export type RimHandles = [Point, Point, Point];

/** A view from above and a gap to the near wall expose about twice this much of the hidden part. */
const PARALLAX_CORRECTION_MM = 0.2;
/** The part of the margin that the parallax causes, whatever the coin's size in the photo. */
const PARALLAX_MARGIN_MM = 0.4;
/** The error of the rim and the edge together: 2 px in a crop of 640 px. */
const MARK_ERROR = 0.003;

const MIN_RIM_RADIUS = 0.125;
/** The height over the width of a coin's outline, with its thickness, from 30° above the tread. */
const MIN_HEIGHT_RATIO = 0.9;
/** The rim's minor over its major axis, from 45° in any direction. */
const MIN_AXIS_RATIO = Math.cos(Math.PI / 4);

/** Keeps the two lower rim handles clear of the edge. */
const HANDLE_CLEARANCE_RAD = 0.3;
/** The largest radius that dragging gives. Nearly collinear handles would exceed it. */
const MAX_RIM_RADIUS = 1;

/** Maps `point` from the photo to the plane in which `rim` is the unit circle. */
export function toRimSpace(
  { center, radiusX, radiusY, rotationRad }: CoinRim,
  point: Point,
): Point {
  const [cos, sin] = [Math.cos(rotationRad), Math.sin(rotationRad)];
  const [x, y] = [point.x - center.x, point.y - center.y];
  const [u, v] = [(x * cos + y * sin) / radiusX, (y * cos - x * sin) / radiusY];
  return { x: u * cos - v * sin, y: u * sin + v * cos };
}

/** The inverse of `toRimSpace`. Neither turns the photo, so y points down in both planes. */
export function fromRimSpace(rim: CoinRim, { x, y }: Point): Point {
  const cos = Math.cos(rim.rotationRad);
  const sin = Math.sin(rim.rotationRad);
  const u = (x * cos + y * sin) * rim.radiusX;
  const v = (y * cos - x * sin) * rim.radiusY;
  return { x: rim.center.x + u * cos - v * sin, y: rim.center.y + u * sin + v * cos };
}

/** The edge in rim space: its slope, and its signed distance below the coin's center. */
export interface Chord {
  angleRad: number;
  offset: number;
}

export function getChord({ rim, edge }: CoinMarks): Chord {
  const [left, right] = edge.map((point) => toRimSpace(rim, point)).sort((a, b) => a.x - b.x);
  const angleRad = Math.atan2(right.y - left.y, right.x - left.x);
  return { angleRad, offset: left.y * Math.cos(angleRad) - left.x * Math.sin(angleRad) };
}

/** Returns the point of the photo that lies `along` radii to the right of the middle of `chord`. */
export function getChordPoint(rim: CoinRim, { angleRad, offset }: Chord, along: number): Point {
  const cos = Math.cos(angleRad);
  const sin = Math.sin(angleRad);
  return fromRimSpace(rim, { x: along * cos - offset * sin, y: along * sin + offset * cos });
}

/** Returns the length in the photo of the coin's radius at `angleRad` in rim space. */
function measureRadius(rim: CoinRim, angleRad: number): number {
  const { x, y } = fromRimSpace(rim, { x: Math.cos(angleRad), y: Math.sin(angleRad) });
  return Math.hypot(x - rim.center.x, y - rim.center.y);
}

/** Returns the height of the coin's hidden part, and a margin that holds 80% of errors, to 0.1 mm. */
export function computeCoinDepth(geometry: CoinGeometry): { depthMm: number; marginMm: number } {
  const { angleRad, offset } = getChord(geometry);
  const radiusMm = geometry.diameterMm / 2;
  const depthMm = radiusMm * (1 - offset) + PARALLAX_CORRECTION_MM;
  const markErrorMm = (MARK_ERROR * radiusMm) / measureRadius(geometry.rim, angleRad + Math.PI / 2);
  return {
    depthMm: roundDepth(clamp(depthMm, 0, geometry.diameterMm)),
    marginMm: roundDepth(PARALLAX_MARGIN_MM + markErrorMm),
  };
}

/** Returns the reason for a retake, or null when `marks` can give a depth. */
export function findCoinProblem(marks: CoinMarks): CoinProblem | null {
  const { rim } = marks;
  const majorRadius = Math.max(rim.radiusX, rim.radiusY);
  if (majorRadius < MIN_RIM_RADIUS) return 'COIN_TOO_SMALL';

  const { angleRad } = getChord(marks);
  const heightRatio = measureRadius(rim, angleRad + Math.PI / 2) / measureRadius(rim, angleRad);
  const axisRatio = Math.min(rim.radiusX, rim.radiusY) / majorRadius;
  const isTooSteep = heightRatio < MIN_HEIGHT_RATIO || axisRatio < MIN_AXIS_RATIO;
  return isTooSteep ? 'COIN_VIEW_TOO_STEEP' : null;
}

/**
 * Returns the rim's top, and a point just above the edge on its left and right. Handles there
 * determine the hidden part best, even when the rim's axis ratio is slightly wrong.
 */
export function getRimHandles(marks: CoinMarks): RimHandles {
  const { angleRad, offset } = getChord(marks);
  const lowerRad = Math.asin(clamp(offset, 0, 0.9)) - HANDLE_CLEARANCE_RAD;
  const lowerChord = { angleRad, offset: Math.sin(lowerRad) };
  return [
    getChordPoint(marks.rim, { angleRad, offset: -1 }, 0),
    getChordPoint(marks.rim, lowerChord, -Math.cos(lowerRad)),
    getChordPoint(marks.rim, lowerChord, Math.cos(lowerRad)),
  ];
}

/**
 * Moves and scales `rim` to pass through `handles`, keeping its axis ratio and rotation. Returns
 * `rim` itself when the handles are nearly collinear.
 */
export function fitRimToHandles(rim: CoinRim, handles: RimHandles): CoinRim {
  const [a, b, c] = handles.map((handle) => toRimSpace(rim, handle));
  const [bx, by, cx, cy] = [b.x - a.x, b.y - a.y, c.x - a.x, c.y - a.y];
  const [bSquared, cSquared] = [bx ** 2 + by ** 2, cx ** 2 + cy ** 2];
  const determinant = 2 * (bx * cy - by * cx);
  const x = (cy * bSquared - by * cSquared) / determinant;
  const y = (bx * cSquared - cx * bSquared) / determinant;
  const scale = Math.hypot(x, y);
  if (determinant === 0 || scale * rim.radiusX > MAX_RIM_RADIUS) return rim;
  return {
    center: fromRimSpace(rim, { x: a.x + x, y: a.y + y }),
    radiusX: scale * rim.radiusX,
    radiusY: scale * rim.radiusY,
    rotationRad: rim.rotationRad,
  };
}

/** The marks to drag when no coin was found. Saved unchanged, they never read as a good tread. */
export function createDefaultCoinGeometry(diameterMm: number): CoinGeometry {
  return {
    diameterMm,
    rim: { center: { x: 0.5, y: 0.5 }, radiusX: 0.225, radiusY: 0.225, rotationRad: 0 },
    edge: [
      { x: 0.2, y: 0.7 },
      { x: 0.8, y: 0.7 },
    ],
  };
}

import {
  createDefaultCoinGeometry,
  fitRimToHandles,
  getRimHandles,
  type CoinMarks,
} from './coinGeometry';
import type { Point } from '../common/geometry';
import { clamp } from '../common/numbers';

export const COIN_HANDLES = ['rimTop', 'rimLeft', 'rimRight', 'edgeLeft', 'edgeRight'] as const;
export type CoinHandle = (typeof COIN_HANDLES)[number];

/** Keeps a handle within reach, inside the photo. */
const HANDLE_INSET = 0.02;

/** The handles are kept apart from `marks`, so that moving one leaves the others in place. */
export interface CoinEdit {
  marks: CoinMarks;
  handles: Record<CoinHandle, Point>;
}

/** `foundMarks` is null when no coin was found. */
export function createCoinEdit(foundMarks: CoinMarks | null): CoinEdit {
  const { rim, edge } = foundMarks ?? createDefaultCoinGeometry(0);
  const [rimTop, rimLeft, rimRight] = getRimHandles({ rim, edge });
  const [edgeLeft, edgeRight] = edge;
  return { marks: { rim, edge }, handles: { rimTop, rimLeft, rimRight, edgeLeft, edgeRight } };
}

export function moveHandle(edit: CoinEdit, handle: CoinHandle, target: Point): CoinEdit {
  const [x, y] = [target.x, target.y].map((value) => clamp(value, HANDLE_INSET, 1 - HANDLE_INSET));
  const handles = { ...edit.handles, [handle]: { x, y } };
  const { rimTop, rimLeft, rimRight, edgeLeft, edgeRight } = handles;
  const rim = fitRimToHandles(edit.marks.rim, [rimTop, rimLeft, rimRight]);
  return { handles, marks: { rim, edge: [edgeLeft, edgeRight] } };
}

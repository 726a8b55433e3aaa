import type { Point } from '@/domain/common/geometry';
import type { CoinRim } from '@/domain/tire/coinGeometry';

export interface WeightedPoint extends Point {
  weight: number;
}

const UNKNOWN_COUNT = 5;
const MIN_AXIS_RATIO = 0.55;
/** A view as the instructions ask for flattens the coin by at most this fraction. */
const TYPICAL_FLATTENING = 0.06;

/** Solves the symmetric positive definite system whose augmented `rows` it overwrites. */
function solveLinearSystem(rows: number[][]): number[] {
  rows.forEach((pivotRow, pivot) => {
    for (const row of rows) {
      if (row === pivotRow) continue;
      const factor = row[pivot] / pivotRow[pivot];
      for (let column = pivot; column < row.length; column++) {
        row[column] -= factor * pivotRow[column];
      }
    }
  });
  return rows.map((row, index) => row[rows.length] / row[index]);
}

/**
 * Fits x² + y² = a(x² − y²) + 2bxy + 2cx + 2dy + e to `points`, which lie near `guess`. Like that
 * many points, `circleWeight` pulls a and b to 0, which keeps a short arc from giving a wild shape.
 * The pull fades when `guess` is clearly flattened. Returns null when the result is no plausible view of a coin.
 */
export function fitEllipse(
  points: readonly WeightedPoint[],
  guess: CoinRim,
  circleWeight: number,
): CoinRim | null {
  const inliers = points.filter(({ weight }) => weight > 0);
  if (inliers.length < UNKNOWN_COUNT) return null;
  const rows = Array.from({ length: UNKNOWN_COUNT }, () =>
    Array<number>(UNKNOWN_COUNT + 1).fill(0),
  );
  const flattening = 1 - guess.radiusY / guess.radiusX;
  rows[0][0] = rows[1][1] = circleWeight / (1 + (flattening / TYPICAL_FLATTENING) ** 2);
  const scale = guess.radiusX;
  for (const point of inliers) {
    const x = (point.x - guess.center.x) / scale;
    const y = (point.y - guess.center.y) / scale;
    const terms = [x * x - y * y, 2 * x * y, 2 * x, 2 * y, 1, x * x + y * y];
    for (let row = 0; row < UNKNOWN_COUNT; row++) {
      const sums = rows[row];
      const factor = point.weight * terms[row];
      for (let column = 0; column <= UNKNOWN_COUNT; column++) {
        sums[column] += factor * terms[column];
      }
    }
  }

  const [a, b, c, d, e] = solveLinearSystem(rows);
  const elongation = Math.hypot(a, b);
  const centerX = ((1 + a) * c + b * d) / (1 - elongation ** 2);
  const centerY = (b * c + (1 - a) * d) / (1 - elongation ** 2);
  const level = e + c * centerX + d * centerY;
  const radiusX = scale * Math.sqrt(level / (1 - elongation));
  const radiusY = scale * Math.sqrt(level / (1 + elongation));
  // A conic that is no ellipse gives NaN, which fails the comparison.
  const isPlausible = radiusY / radiusX >= MIN_AXIS_RATIO;
  const center = { x: guess.center.x + scale * centerX, y: guess.center.y + scale * centerY };
  return isPlausible ? { center, radiusX, radiusY, rotationRad: Math.atan2(b, a) / 2 } : null;
}

import type { Box, Point, Size } from '@/domain/common/geometry';
import { clamp } from '@/domain/common/numbers';

/** Returns the center of each box's badge: at its top-left corner, or beside a badge already there. */
export function layOutBadges(boxes: readonly Box[], size: Size, diameter: number): Point[] {
  const radius = diameter / 2;
  const centers: Point[] = [];
  for (const box of boxes) {
    const x = clamp(box.x * size.width - radius / 2, radius, size.width - radius);
    const y = clamp(box.y * size.height - radius / 2, radius, size.height - radius);
    const step = x < size.width / 2 ? diameter : -diameter;
    const center = { x, y };
    while (centers.some((other) => Math.hypot(other.x - center.x, other.y - y) < diameter)) {
      center.x += step;
    }
    centers.push(center);
  }
  return centers;
}

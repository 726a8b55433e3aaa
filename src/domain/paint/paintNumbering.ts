import { DAMAGE_KINDS, getActiveFindings, type PaintFinding } from './paint';
import type { PaintReport } from '../reports/report';

export interface NumberedFinding extends PaintFinding {
  /** The 1-based number on the finding's box and list row. */
  number: number;
  /** The index of its photo in `report.photos`. */
  photoIndex: number;
}

/** Numbers the findings that are not dismissed, ordered by kind and then by photo. */
export function numberFindings(report: PaintReport): NumberedFinding[] {
  return getActiveFindings(report.paintFindings)
    .map((finding) => ({
      ...finding,
      photoIndex: report.photos.findIndex((photo) => photo.id === finding.mediaId),
    }))
    .sort(
      (first, second) =>
        DAMAGE_KINDS.indexOf(first.kind) - DAMAGE_KINDS.indexOf(second.kind) ||
        first.photoIndex - second.photoIndex ||
        first.box.x - second.box.x,
    )
    .map((finding, index) => ({ ...finding, number: index + 1 }));
}

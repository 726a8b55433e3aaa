import { sort } from 'd3-array';

import { BODY_AREAS, isSameArea } from './bodyAreas';
import { DAMAGE_KINDS, getActiveFindings, type PaintFinding } from './paint';
import type { PaintReport } from '../reports/report';

export interface NumberedFinding extends PaintFinding {
  /** The 1-based number on the finding's box and list row. */
  number: number;
  /** The index of its photo in `report.photos`. */
  photoIndex: number;
}

/** Numbers the findings that count as damage: in walking order, then by photo and by kind. */
export function numberFindings(report: PaintReport): NumberedFinding[] {
  const photoIndexes = new Map(report.photos.map((photo, index) => [photo.id, index]));
  const findings = getActiveFindings(report.paintFindings).map((finding) => ({
    ...finding,
    photoIndex: photoIndexes.get(finding.mediaId) ?? 0,
  }));
  return sort(
    findings,
    (finding) => BODY_AREAS.findIndex((area) => isSameArea(area, finding)),
    (finding) => finding.photoIndex,
    (finding) => DAMAGE_KINDS.indexOf(finding.kind),
    (finding) => finding.box.x,
  ).map((finding, index) => ({ ...finding, number: index + 1 }));
}

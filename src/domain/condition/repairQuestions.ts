import type { PaintDefect } from './defect';
import type { PaintCondition } from './paintCondition';
import { areAreasOverlapping } from '../paint/bodyAreas';
import { getActiveFindings } from '../paint/paint';
import type { PaintPhoto, PaintReport } from '../reports/report';

/** An open defect that a later photo of its area does not show. */
export interface RepairQuestion {
  defect: PaintDefect;
  laterPhoto: PaintPhoto;
}

/** Only the latest recheck of an area asks. `condition` is the vehicle's current one. */
export function listRepairQuestions(
  report: PaintReport,
  condition: PaintCondition,
): RepairQuestion[] {
  const findings = getActiveFindings(report.paintFindings);
  return condition.defects.flatMap((defect) => {
    const { subject } = defect;
    const isFoundAgain = findings.some(
      (finding) => finding.kind === subject.kind && areAreasOverlapping(finding, subject),
    );
    const laterPhoto = condition.panels
      .filter((panel) => areAreasOverlapping(panel, subject))
      .map((panel) => panel.photo)
      .find((photo) => photo?.reportId === report.id && photo.sequence > defect.finding.sequence);
    return laterPhoto && !isFoundAgain ? [{ defect, laterPhoto }] : [];
  });
}

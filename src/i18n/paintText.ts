import { PHOTO_QUALITY_ISSUES } from '@/domain/capture/photo';
import { assessPaintReport } from '@/domain/condition/reportCondition';
import { countMarks, DAMAGE_KINDS, getAgingLevel, type PaintFinding } from '@/domain/paint/paint';
import type { PaintPhoto, PaintReport, PhotoReport } from '@/domain/reports/report';
import type { PaintReportDetail } from '@/domain/reports/reportDetail';
import { getAgingTone, type StatusText } from '@/theme/tones';

import { describeArea, listUncheckedAreas } from './areaText';
import { joinDetails, type Localizer } from './localizer';

export function describePaintVerdict({ t, joinList }: Localizer, report: PaintReport): string {
  const { defects, status } = assessPaintReport(report);
  if (defects.length === 0) {
    return t(status === 'uncertain' ? 'paint.suggestion.title' : 'paint.noDamage');
  }
  return joinList(
    DAMAGE_KINDS.flatMap((kind) => {
      const count = countMarks(report.paintFindings, kind);
      return count > 0 ? [t(`paint.counts.${kind}`, { count })] : [];
    }),
  );
}

export function describePhoto(
  localizer: Localizer,
  report: PhotoReport,
  photoIndex: number,
): string {
  const photo = report.photos[photoIndex];
  return joinDetails(
    photo.type === 'paint' && describeArea(localizer, photo),
    localizer.t('paint.photoNumber', { number: photoIndex + 1, total: report.photos.length }),
  );
}

/** Titles a finding by where and what it is. */
export function describeFinding(localizer: Localizer, finding: PaintFinding): string {
  return joinDetails(describeArea(localizer, finding), localizer.t(`paint.kinds.${finding.kind}`));
}

/** Returns the repair that a finding implies. A depth is an estimate until the user has checked it. */
export function describeRepair(
  { t }: Localizer,
  finding: PaintFinding,
  { qualityIssue }: PaintPhoto,
): string {
  const { kind, depthClass, origin } = finding;
  if (!depthClass) return t(`paint.repairs.${kind}`);
  if (origin === 'model' && qualityIssue) return t(`paint.unknownDepth.${qualityIssue}`);
  return t(origin === 'user' ? 'formats.labelAndText' : 'paint.estimatedDepth', {
    label: t(`paint.depthClasses.${depthClass}.name`),
    text: t(`paint.depthClasses.${depthClass}.repair`),
  });
}

/** Returns one sentence for each quality problem that the user accepted, naming its areas. */
export function listPaintCaveats(
  localizer: Localizer,
  report: Pick<PaintReport, 'photos'>,
): string[] {
  return PHOTO_QUALITY_ISSUES.flatMap((issue) => {
    const photos = report.photos.filter(
      (photo) => photo.qualityIssue === issue && photo.agingScore !== null,
    );
    const areas = [...new Set(photos.map((photo) => describeArea(localizer, photo)))];
    return areas.length > 0
      ? [localizer.t(`paint.caveats.${issue}`, { areas: localizer.joinList(areas) })]
      : [];
  });
}

/** Names the earlier damage that stays open although the report's photos do not show it. */
export function listOpenDamage(
  localizer: Localizer,
  { repairQuestions }: PaintReportDetail,
): string[] {
  if (repairQuestions.length === 0) return [];
  const damage = repairQuestions.map(({ defect }) => describeFinding(localizer, defect.finding));
  return [localizer.t('paint.openDamage', { damage: localizer.joinList(damage) })];
}

export function describeAging({ t }: Localizer, agingScore: number): StatusText {
  const score = t('paint.agingScore', { score: Math.floor(agingScore) });
  const level = t(`paint.agingLevels.${getAgingLevel(agingScore)}`);
  return { text: joinDetails(score, level), tone: getAgingTone(agingScore) };
}

/** Names the areas that the report says nothing about; null when it covers the whole body. */
export function describeUncheckedZones(localizer: Localizer, report: PaintReport): string | null {
  const areas = listUncheckedAreas(localizer, assessPaintReport(report).panels);
  return areas.length > 0
    ? localizer.t('condition.missing', { parts: localizer.joinList(areas) })
    : null;
}

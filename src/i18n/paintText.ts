import { assessPaintReport } from '@/domain/condition/reportCondition';
import { DAMAGE_KINDS, getAgingLevel, type PaintFinding } from '@/domain/paint/paint';
import type { PaintReport, PhotoReport } from '@/domain/reports/report';
import { getAgingTone, type StatusText } from '@/theme/tones';

import { describeArea, listUncheckedAreas } from './areaText';
import { joinDetails, type Localizer } from './localizer';

/** Counts defects, so that two photos of one scratch are one scratch. */
export function describePaintVerdict({ t, joinList }: Localizer, report: PaintReport): string {
  const { defects } = assessPaintReport(report);
  if (defects.length === 0) return t('paint.noDamage');
  return joinList(
    DAMAGE_KINDS.flatMap((kind) => {
      const count = defects.filter(({ subject }) => subject.kind === kind).length;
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

/** Returns the repair that a finding implies; for a scratch, with its depth class. */
export function describeRepair({ t }: Localizer, { kind, depthClass }: PaintFinding): string {
  return depthClass
    ? t('formats.labelAndText', {
        label: t(`paint.depthClasses.${depthClass}.name`),
        text: t(`paint.depthClasses.${depthClass}.repair`),
      })
    : t(`paint.repairs.${kind}`);
}

export function describeConfidence({ t, formatPercent }: Localizer, finding: PaintFinding): string {
  return finding.origin === 'user'
    ? t('paint.markedByUser')
    : t('paint.confidence', { percent: formatPercent(finding.confidence) });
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

import {
  BODY_ZONES,
  DAMAGE_KINDS,
  getActiveFindings,
  getAgingLevel,
  type PaintFinding,
} from '@/domain/paint/paint';
import { getCheckedZones, type Report } from '@/domain/reports/report';
import { getAgingTone, type StatusText } from '@/theme/tones';

import { joinDetails, type Localizer } from './localizer';

export function describePaintVerdict({ t, joinList }: Localizer, report: Report): string {
  const findings = getActiveFindings(report.paintFindings);
  if (findings.length === 0) return t('paint.noDamage');
  return joinList(
    DAMAGE_KINDS.flatMap((kind) => {
      const count = findings.filter((finding) => finding.kind === kind).length;
      return count > 0 ? [t(`paint.counts.${kind}`, { count })] : [];
    }),
  );
}

export function describePhoto({ t }: Localizer, report: Report, photoIndex: number): string {
  const { zone } = report.photos[photoIndex];
  return joinDetails(
    zone && t(`paint.zones.${zone}`),
    t('paint.photoNumber', { number: photoIndex + 1, total: report.photos.length }),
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

/** Names the zones that the report says nothing about; null when it covers all six. */
export function describeUncheckedZones({ t, joinList }: Localizer, report: Report): string | null {
  const checkedZones = getCheckedZones(report);
  const zones = BODY_ZONES.filter((zone) => !checkedZones.includes(zone));
  if (zones.length === 0) return null;
  return t('paint.uncheckedZones', {
    zones: joinList(zones.map((zone) => t(`paint.zones.${zone}`))),
  });
}

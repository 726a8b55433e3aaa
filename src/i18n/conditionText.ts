import type { CheckType } from '@/domain/common/check';
import type { VehicleCondition } from '@/domain/condition/computeCondition';
import type { CheckCondition } from '@/domain/condition/partCondition';
import type { ConditionStatus } from '@/domain/condition/status';
import { listMapPins, type MapContent } from '@/theme/conditionMap';
import { STATUS_TONES, type StatusText } from '@/theme/tones';

import { describeArea, listUncheckedAreas } from './areaText';
import { describeEngineVerdict } from './engineText';
import { joinDetails, type Localizer } from './localizer';
import { describeTireVerdict } from './tireText';

export function describeStatus({ t }: Localizer, status: ConditionStatus): StatusText {
  return { text: t(`status.${status}`), tone: STATUS_TONES[status] };
}

/** Returns a check's status in the words of that check, such as "Measure" or "1 of 6". */
export function describeCheckStatus(
  localizer: Localizer,
  type: CheckType,
  { status, coverage }: Pick<CheckCondition, 'status' | 'coverage'>,
): StatusText {
  const { t } = localizer;
  const { text, tone } = describeStatus(localizer, status);
  if (status === 'uncertain') return { text: t(`status.uncertainByCheck.${type}`), tone };
  return { text: status === 'partial' ? t('status.coverage', { ...coverage }) : text, tone };
}

export function describeCoverage({ t }: Localizer, { coverage }: CheckCondition): string {
  return t(`condition.coverage.${coverage.unit}`, { ...coverage });
}

function describeFindings(
  { t, formatDepth }: Localizer,
  condition: VehicleCondition,
  type: CheckType,
): string {
  switch (type) {
    case 'engine': {
      const defect = condition.engine.defects.at(0);
      return t(defect ? `engine.issues.${defect.subject.issue}.name` : 'engine.verdicts.none');
    }
    case 'paint': {
      const defectCount = condition.paint.defects.length;
      return defectCount > 0
        ? t('condition.toFixCount', { defectCount })
        : t('paint.noDamageShort');
    }
    case 'tire': {
      const { decidingReading, defects } = condition.tire;
      const isOnlyOld = defects.length > 0 && defects.every((defect) => defect.type === 'tireAge');
      return decidingReading && !isOnlyOld
        ? formatDepth(decidingReading.minMm)
        : t('defect.oldTires');
    }
  }
}

/** Returns a check's result in a few words, such as "Belt noise", "2.4 mm" or "Check due". */
export function describeCheckResult(
  localizer: Localizer,
  condition: VehicleCondition,
  type: CheckType,
): StatusText {
  const check = condition[type];
  const { text, tone } = describeCheckStatus(localizer, type, check);
  if (check.status === 'partial') return { text: describeCoverage(localizer, check), tone };
  const hasFindings = check.status === 'ok' || check.defects.length > 0;
  return { text: hasFindings ? describeFindings(localizer, condition, type) : text, tone };
}

/** Returns the vehicle's verdict in the driver's words: its worst defect, or else its status. */
export function describeCondition(localizer: Localizer, condition: VehicleCondition): string {
  const { t } = localizer;
  const { status, defects, paint, tire } = condition;
  const defect = defects.at(0);
  switch (defect?.type) {
    case 'engine':
      return describeEngineVerdict(localizer, [defect.finding]);
    case 'tread':
      return describeTireVerdict(
        localizer,
        tire.defects.filter((other) => other.type === 'tread').map(({ reading }) => reading),
      );
    case 'tireAge':
      return t(`defect.ageHeadlines.${defect.advice}`);
    case 'checklist':
      return t('defect.problemHeadline', { item: t(`checklistItems.${defect.subject.item}`) });
    case 'paint':
      return t('condition.paintHeadline', { count: listMapPins(paint.defects).length });
    case undefined:
      return status === 'attention' || status === 'urgent'
        ? t(`status.${status}`)
        : t(`condition.headlines.${status}`);
  }
}

/** Names the parts that have no result; null when there is none. */
export function describeMissingParts(
  localizer: Localizer,
  condition: VehicleCondition,
): string | null {
  const { t, joinList } = localizer;
  const partsByCheck = {
    engine: [],
    paint: listUncheckedAreas(localizer, condition.paint.panels),
    tire: condition.tire.tires
      .filter(({ position, reading }) => position !== 'spare' && !reading)
      .map(({ position }) => t('defect.tire', { position: t(`tire.positions.${position}`) })),
  };
  const parts = condition.applicableChecks.flatMap((type) =>
    condition[type].source ? partsByCheck[type] : [t(`checks.${type}`)],
  );
  return parts.length > 0 ? t('condition.missing', { parts: joinList(parts) }) : null;
}

/** Returns the text alternative of the condition map. */
export function describeMap(localizer: Localizer, { paint, tires = [] }: MapContent): string {
  const { t, formatDepth, joinList } = localizer;
  const describePart = (name: string, status: ConditionStatus, detail?: string | null) =>
    t('formats.labelAndText', { label: name, text: joinDetails(detail, t(`status.${status}`)) });
  return joinDetails(
    t('condition.map'),
    joinList([
      ...paint.panels.map((panel) => describePart(describeArea(localizer, panel), panel.status)),
      ...tires.map(({ position, status, reading }) =>
        describePart(
          t('defect.tire', { position: t(`tire.positions.${position}`) }),
          status,
          reading && formatDepth(reading.minMm),
        ),
      ),
    ]),
  );
}

import { isSameSubject, type Defect } from '@/domain/condition/defect';
import type { DefectEvent, LocatedSubject } from '@/domain/condition/defectEvents';
import type { TireReading } from '@/domain/tire/tireReading';
import type { MapPin } from '@/theme/conditionMap';
import type { StatusText } from '@/theme/tones';

import { describeArea } from './areaText';
import { describeStatus } from './conditionText';
import { describeSeverity, explainEngineFault } from './engineText';
import { joinDetails, type Localizer } from './localizer';
import { describeRepair } from './paintText';
import { describeSafety, listTireAdvice } from './tireText';

/** A defect is titled by where it is; `kind` says what it is, when the title does not. */
export function describeSubject(
  localizer: Localizer,
  { subject, position }: LocatedSubject,
): { title: string; kind: string | null } {
  const { t } = localizer;
  switch (subject.type) {
    case 'engine':
      return { title: t(`engine.issues.${subject.issue}.name`), kind: null };
    case 'paint':
      return { title: describeArea(localizer, subject), kind: t(`paint.kinds.${subject.kind}`) };
    case 'tire':
      return {
        title: position
          ? t('defect.tire', { position: t(`tire.positions.${position}`) })
          : t('checks.tire'),
        kind: t(subject.cause === 'age' ? 'defect.age' : 'defect.tread'),
      };
    case 'checklist':
      return { title: t(`checklistItems.${subject.item}`), kind: null };
  }
}

export function describeReading({ t, formatDepth }: Localizer, reading: TireReading): string {
  return t(`defect.measuredBy.${reading.measurementMethod}`, { depth: formatDepth(reading.minMm) });
}

function describeEvidence(localizer: Localizer, defect: Defect): string {
  const { t, formatRecentDate } = localizer;
  const isRepeated = defect.firstSeenAt < defect.lastSeenAt;
  const date = t(isRepeated ? 'defect.since' : 'defect.foundOn', {
    date: formatRecentDate(defect.firstSeenAt),
  });
  switch (defect.type) {
    case 'engine':
      return joinDetails(t('checks.engine'), date);
    case 'paint':
      return joinDetails(t(`paint.kinds.${defect.subject.kind}`), date);
    case 'tread':
      return joinDetails(
        describeReading(localizer, defect.reading),
        formatRecentDate(defect.lastSeenAt),
      );
    case 'tireAge':
      return t('defect.made', { year: defect.tire.manufactureYear });
    case 'checklist':
      return joinDetails(defect.answer.note ?? t('defect.problem'), date);
  }
}

export interface DefectText {
  title: string;
  detail: string;
  status: StatusText;
}

export function describeDefect(localizer: Localizer, defect: Defect): DefectText {
  const position = 'position' in defect ? defect.position : null;
  return {
    title: describeSubject(localizer, { subject: defect.subject, position }).title,
    detail: describeEvidence(localizer, defect),
    status:
      defect.type === 'tread'
        ? describeSafety(localizer, defect.reading)
        : describeStatus(localizer, defect.status),
  };
}

/** Prefixes the title of a paint defect with the number of its pin on the map. */
export function describeNumberedTitle(
  localizer: Localizer,
  defect: Defect,
  pins: readonly MapPin[],
): string {
  const pin = pins.find(({ defects }) =>
    defects.some(({ subject }) => isSameSubject(subject, defect.subject)),
  );
  return joinDetails(pin?.number.toString(), describeDefect(localizer, defect).title);
}

export function describeDefectAdvice(localizer: Localizer, defect: Defect): string {
  const { t } = localizer;
  switch (defect.type) {
    case 'engine':
      return explainEngineFault(localizer, defect.finding)
        .map(({ text }) => text)
        .join(' ');
    case 'paint':
      return describeRepair(localizer, defect.finding, defect.photo);
    case 'tread':
      return listTireAdvice(localizer, [{ ...defect.reading, position: defect.position }]).join(
        ' ',
      );
    case 'tireAge':
      return t(`defect.ageAdvice.${defect.advice}`);
    case 'checklist':
      return t('defect.problemAdvice');
  }
}

/** Returns what one check or decision said about a defect, and the user's note on it. */
export function describeDefectEvent(
  localizer: Localizer,
  event: DefectEvent,
): StatusText & { note?: string | null } {
  const { t } = localizer;
  switch (event.type) {
    case 'recording': {
      const { issue, severity } = event.finding;
      const note = event.isClipped ? t('defect.distorted') : null;
      if (severity === 'none') return { text: t('defect.notHeard'), tone: 'neutral', note };
      const text = t(`engine.verdicts.${severity}`, { issue: t(`engine.issues.${issue}.name`) });
      return { text, tone: describeSeverity(localizer, severity).tone, note };
    }
    case 'photo':
      return event.finding
        ? { text: t(`paint.kinds.${event.finding.kind}`), tone: 'attention' }
        : { text: t('defect.notFound'), tone: 'neutral' };
    case 'reading': {
      const { text, tone } = describeSafety(localizer, event.reading);
      return { text, tone, note: describeReading(localizer, event.reading) };
    }
    case 'answer': {
      const { outcome, note } = event.answer;
      return {
        text: t(`defect.${outcome}`),
        tone: outcome === 'problem' ? 'attention' : 'ok',
        note,
      };
    }
    case 'resolution':
      return {
        text: t(`defect.outcomes.${event.resolution.outcome}`),
        tone: 'fair',
        note: event.resolution.note,
      };
  }
}

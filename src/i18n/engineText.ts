import { isSameDay } from 'date-fns/isSameDay';

import {
  getDetectedFaults,
  isAboveIdle,
  isClipped,
  STATUS_BY_SEVERITY,
  type EngineFinding,
  type Severity,
} from '@/domain/engine/engine';
import type { NewSound } from '@/domain/engine/soundComparison';
import type { EngineReport } from '@/domain/reports/report';
import type { EngineReportDetail } from '@/domain/reports/reportDetail';
import type { StatusText } from '@/theme/tones';

import type { Localizer } from './localizer';

const RPM_STEP = 50;
const NO_BREAK_SPACE = '\u00a0';
/** A lower tone is described as a hum. */
const MIN_WHINE_FREQUENCY_HZ = 1000;

export function describeEngineVerdict({ t }: Localizer, findings: readonly EngineFinding[]) {
  const fault = getDetectedFaults(findings).at(0);
  if (!fault) return t('engine.verdicts.none');
  return t(`engine.verdicts.${fault.severity}`, { issue: t(`engine.issues.${fault.issue}.name`) });
}

export function describeSeverity({ t }: Localizer, severity: Severity): StatusText {
  return { text: t(`engine.severities.${severity}`), tone: STATUS_BY_SEVERITY[severity] };
}

/** Returns what was heard and what it may mean. */
export function describeFaultSound({ t }: Localizer, { issue }: EngineFinding) {
  return [
    { label: t('engine.soundLabel'), text: t(`engine.issues.${issue}.sound`) },
    { label: t('engine.meaningLabel'), text: t(`engine.issues.${issue}.meaning`) },
  ];
}

function describeFaultAction({ t }: Localizer, { issue, severity }: EngineFinding): string {
  if (severity === 'low') return t('engine.faintAction');
  return t(`engine.issues.${issue}.${severity === 'high' ? 'urgentAction' : 'action'}`);
}

/** Returns what was heard, what it may mean and how soon to act. */
export function explainEngineFault(localizer: Localizer, fault: EngineFinding) {
  const action = {
    label: localizer.t('report.whatToDo'),
    text: describeFaultAction(localizer, fault),
  };
  return [...describeFaultSound(localizer, fault), action];
}

/** Returns what to do about each fault. The verdict names the first; the others carry their name. */
export function listEngineActions(localizer: Localizer, report: EngineReport): string[] {
  const { t } = localizer;
  const faults = getDetectedFaults(report.engineFindings);
  if (faults.length === 0) {
    return [t(isClipped(report) ? 'engine.clippedAction' : 'engine.noFaultAction')];
  }
  return faults.map((fault, index) => {
    const text = describeFaultAction(localizer, fault);
    if (index === 0) return text;
    return t('formats.labelAndText', { label: describeEngineVerdict(localizer, [fault]), text });
  });
}

export function describeEngineSpeed({ t, language }: Localizer, rpm: number): string {
  return t('engine.rpm', { rpm: (Math.round(rpm / RPM_STEP) * RPM_STEP).toLocaleString(language) });
}

export function describeFrequency({ t }: Localizer, frequencyHz: number): string {
  return frequencyHz >= 1000
    ? t('formats.kilohertz', { value: frequencyHz / 1000 })
    : t('formats.hertz', { value: frequencyHz });
}

export function describeNewSound(localizer: Localizer, newSound: NewSound): string {
  if (newSound.kind === 'tick') return localizer.t('engine.comparison.newTick');
  const frequencyHz = Number(newSound.frequencyHz.toPrecision(2));
  const key = frequencyHz < MIN_WHINE_FREQUENCY_HZ ? 'newHum' : 'newWhine';
  const frequency = describeFrequency(localizer, frequencyHz).replace(' ', NO_BREAK_SPACE);
  return localizer.t(`engine.comparison.${key}`, { frequency });
}

export function formatDateAndTime(localizer: Localizer, timestamp: number): string {
  return `${localizer.formatRelativeDate(timestamp)} ${localizer.formatDate(timestamp, 'time')}`;
}

/** Labels two compared recordings by date, and by time too if they are of one day. */
export function describeRecordingDates(localizer: Localizer, earlierAt: number, currentAt: number) {
  const formatTimestamp = (timestamp: number) =>
    isSameDay(earlierAt, currentAt)
      ? formatDateAndTime(localizer, timestamp)
      : localizer.formatRelativeDate(timestamp);
  return { earlier: formatTimestamp(earlierAt), current: formatTimestamp(currentAt) };
}

export function formatPlaybackTime(positionS: number, durationS: number): string {
  const formatClock = (timeS: number) => `0:${String(Math.floor(timeS)).padStart(2, '0')}`;
  return `${formatClock(positionS)} / ${formatClock(durationS)}`;
}

/** Returns what limits the trust in an engine report. */
export function listEngineCaveats({ t }: Localizer, { vehicle, recording }: EngineReportDetail) {
  const caveats: StatusText[] = [];
  if (recording && isClipped(recording)) {
    caveats.push({ text: t('engine.clippingCaveat'), tone: 'attention' });
  }
  if (recording && isAboveIdle(recording.rpm)) {
    caveats.push({ text: t('engine.aboveIdleCaveat'), tone: 'attention' });
  }
  if (vehicle.powertrain === 'diesel') {
    caveats.push({ text: t('engine.dieselCaveat'), tone: 'fair' });
  }
  return caveats;
}

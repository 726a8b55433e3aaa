import {
  getDetectedFaults,
  isClipped,
  STATUS_BY_SEVERITY,
  type EngineFinding,
  type Severity,
} from '@/domain/engine/engine';
import type { EngineReportDetail } from '@/domain/reports/reportDetail';
import type { StatusText } from '@/theme/tones';

import type { Localizer } from './localizer';

const RPM_STEP = 50;

export function describeEngineVerdict({ t }: Localizer, findings: readonly EngineFinding[]) {
  const fault = getDetectedFaults(findings).at(0);
  if (!fault) return t('engine.verdicts.none');
  return t(`engine.verdicts.${fault.severity}`, { issue: t(`engine.issues.${fault.issue}.name`) });
}

export function describeSeverity({ t }: Localizer, severity: Severity): StatusText {
  return { text: t(`engine.severities.${severity}`), tone: STATUS_BY_SEVERITY[severity] };
}

/** Returns what was heard, what it may mean and how soon to act. */
export function explainEngineFault({ t }: Localizer, { issue, severity }: EngineFinding) {
  const urgentActionKey = severity === 'high' ? 'urgentAction' : 'action';
  const action =
    severity === 'low' ? t('engine.faintAction') : t(`engine.issues.${issue}.${urgentActionKey}`);
  return [
    { label: t('engine.soundLabel'), text: t(`engine.issues.${issue}.sound`) },
    { label: t('engine.meaningLabel'), text: t(`engine.issues.${issue}.meaning`) },
    { label: t('report.whatToDo'), text: action },
  ];
}

export function describeEngineSpeed({ t }: Localizer, rpm: number): string {
  return t('engine.rpm', { rpm: Math.round(rpm / RPM_STEP) * RPM_STEP });
}

export function describeFrequency({ t }: Localizer, frequencyHz: number): string {
  return frequencyHz >= 1000
    ? t('formats.kilohertz', { value: frequencyHz / 1000 })
    : t('formats.hertz', { value: frequencyHz });
}

/** Returns what limits the trust in an engine report. */
export function listEngineCaveats({ t }: Localizer, { vehicle, recording }: EngineReportDetail) {
  const caveats: StatusText[] = [];
  if (recording && isClipped(recording)) {
    caveats.push({ text: t('engine.clippingCaveat'), tone: 'attention' });
  }
  if (vehicle.powertrain === 'diesel') {
    caveats.push({ text: t('engine.dieselCaveat'), tone: 'fair' });
  }
  return caveats;
}

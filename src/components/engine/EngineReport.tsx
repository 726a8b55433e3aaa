import { getDetectedFaults, type EngineFinding } from '@/domain/engine/engine';
import type { EngineReportDetail } from '@/domain/reports/reportDetail';
import { useLocalizer } from '@/hooks/useLocalizer';
import { describeSeverity, explainEngineFault, listEngineCaveats } from '@/i18n/engineText';

import { ProbabilityList } from './ProbabilityList';
import { RecordingPlayer } from './RecordingPlayer';
import { Caption, Paragraph } from '../common/AppText';
import { Card, CardTitle } from '../common/Card';
import { Column, SplitRow, TwoColumns } from '../common/Layout';
import { Notice, StatusBadge } from '../common/Status';
import { AdviceCard } from '../reports/AdviceCard';
import { ReportFooter } from '../reports/ReportFooter';

function FaultCard({ fault }: { fault: EngineFinding }) {
  const localizer = useLocalizer();
  return (
    <Card>
      <SplitRow>
        <CardTitle
          icon="construct-outline"
          title={localizer.t(`engine.issues.${fault.issue}.name`)}
        />
        <StatusBadge {...describeSeverity(localizer, fault.severity)} />
      </SplitRow>
      {explainEngineFault(localizer, fault).map(({ label, text }) => (
        <Column key={label} gap={2}>
          <Caption>{label}</Caption>
          <Paragraph>{text}</Paragraph>
        </Column>
      ))}
    </Card>
  );
}

export function EngineReport({ detail }: { detail: EngineReportDetail }) {
  const localizer = useLocalizer();
  const { report, recording } = detail;
  const faults = getDetectedFaults(report.engineFindings);
  return (
    <TwoColumns
      first={
        <>
          {listEngineCaveats(localizer, detail).map((caveat) => (
            <Notice key={caveat.text} {...caveat} />
          ))}
          {recording && <RecordingPlayer recording={recording} />}
          <Card>
            <ProbabilityList findings={report.engineFindings} />
          </Card>
        </>
      }
      second={
        <>
          {faults.map((fault) => (
            <FaultCard key={fault.issue} fault={fault} />
          ))}
          {faults.length === 0 && <AdviceCard text={localizer.t('engine.noFaultAdvice')} />}
          <ReportFooter detail={detail} />
        </>
      }
    />
  );
}

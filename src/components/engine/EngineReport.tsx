import type { EngineReport as Report, Recording } from '@/domain/reports/report';
import type { EngineReportDetail } from '@/domain/reports/reportDetail';
import { useLocalizer } from '@/hooks/useLocalizer';
import { listEngineActions, listEngineCaveats } from '@/i18n/engineText';
import { engineApi } from '@/store/engineApi';

import { ProbabilityList } from './ProbabilityList';
import { RecordingPlayer } from './RecordingPlayer';
import { SendRecordingButton } from './SendRecordingButton';
import { ThenAndNow } from './ThenAndNow';
import { AppText, Caption } from '../common/AppText';
import { Card } from '../common/Card';
import { TwoColumns } from '../common/Layout';
import { Notice } from '../common/Status';
import { ReportFooter } from '../reports/ReportFooter';

function RecordingCard({ report, recording }: { report: Report; recording: Recording }) {
  const { vehicleId, sequence, createdAt } = report;
  const { data: candidates = [], isLoading } = engineApi.useListEarlierRecordingsQuery({
    vehicleId,
    sequence,
  });
  if (isLoading) return null;
  return candidates.length > 0 ? (
    <ThenAndNow recording={recording} createdAt={createdAt} candidates={candidates} />
  ) : (
    <RecordingPlayer recording={recording} />
  );
}

export function EngineReport({ detail }: { detail: EngineReportDetail }) {
  const localizer = useLocalizer();
  const { vehicle, report, recording } = detail;
  return (
    <>
      {listEngineActions(localizer, report).map((action) => (
        <AppText key={action}>{action}</AppText>
      ))}
      <TwoColumns
        first={
          <>
            {listEngineCaveats(localizer, detail).map((caveat) => (
              <Notice key={caveat.text} {...caveat} />
            ))}
            {recording && <RecordingCard report={report} recording={recording} />}
          </>
        }
        second={
          <>
            <Card>
              <ProbabilityList findings={report.engineFindings} />
              <Caption>{localizer.t('engine.limits')}</Caption>
            </Card>
            {recording && (
              <SendRecordingButton
                localUri={recording.localUri}
                nickname={vehicle.nickname}
                createdAt={report.createdAt}
              />
            )}
            <ReportFooter detail={detail} />
          </>
        }
      />
    </>
  );
}

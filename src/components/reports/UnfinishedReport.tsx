import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { requiresNewCapture } from '@/domain/common/errors';
import type { Report } from '@/domain/reports/report';
import { useAnalysis } from '@/hooks/useAnalysis';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useRecapture } from '@/hooks/useRecapture';
import { describeError } from '@/i18n/errorText';
import { databaseApi } from '@/store/databaseApi';
import { colors } from '@/theme/tokens';

import { DeleteReportSheet } from './DeleteReportSheet';
import { Button } from '../common/Button';
import { CHECK_ICONS } from '../common/Icon';
import { MessageIcon, MessageView } from '../common/MessageView';
import { SheetPresence } from '../common/SheetPresence';
import { Notice } from '../common/Status';
import { PaintProgress } from '../paint/PaintProgress';

const STILL_ANALYZING_DELAY_MS = 10_000;

function DeleteReportButton({ reportId }: { reportId: string }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button label={t('report.delete')} variant="outline" onPress={() => setIsConfirming(true)} />
      <SheetPresence>
        {isConfirming && (
          <DeleteReportSheet reportId={reportId} onClose={() => setIsConfirming(false)} />
        )}
      </SheetPresence>
    </>
  );
}

/** Replaces a report whose recording cannot give a result with a new capture. */
function RecordAgainButton({ report }: { report: Report }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [deleteReport] = databaseApi.useDeleteReportMutation();

  async function recordAgain() {
    const { id, vehicleId, inspectionId } = report;
    await deleteReport(id).unwrap();
    const inspection = inspectionId ? { id: inspectionId } : undefined;
    navigation.replace('EngineCapture', { vehicleId, inspection });
  }

  return <Button label={t('engineCapture.recordAgain')} icon="mic-outline" onPress={recordAgain} />;
}

export function AnalyzingReport({ report }: { report: Report }) {
  const { t } = useTranslation();
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timeout = setTimeout(() => setIsSlow(true), STILL_ANALYZING_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);

  if (report.type === 'paint') {
    return (
      <PaintProgress report={report}>
        {isSlow && (
          <Notice
            tone="neutral"
            title={t('report.stillAnalyzingTitle')}
            text={t('report.stillAnalyzingMessage')}
          >
            <DeleteReportButton reportId={report.id} />
          </Notice>
        )}
      </PaintProgress>
    );
  }
  return (
    <MessageView
      illustration={<ActivityIndicator size="large" color={colors.accent} />}
      title={t(isSlow ? 'report.stillAnalyzingTitle' : 'report.analyzingTitle')}
      message={t(isSlow ? 'report.stillAnalyzingMessage' : 'report.analyzingMessage')}
    >
      {isSlow && <DeleteReportButton reportId={report.id} />}
    </MessageView>
  );
}

export function FailedReport({ report }: { report: Report }) {
  const { t } = useTranslation();
  const { retryAnalysis } = useAnalysis();
  const retakePhoto = useRecapture(report);
  const errorCode = report.errorCode ?? 'UNKNOWN';
  const { title, text } = describeError(t, errorCode);

  function renderRecoveryButton() {
    if (!requiresNewCapture(errorCode)) {
      return (
        <Button label={t('common.retry')} icon="refresh" onPress={() => retryAnalysis(report.id)} />
      );
    }
    if (report.type === 'engine') return <RecordAgainButton report={report} />;
    return (
      <Button
        label={t('capture.retake')}
        icon="camera-outline"
        onPress={() => retakePhoto(report.photos[0])}
      />
    );
  }

  return (
    <MessageView
      illustration={<MessageIcon name={CHECK_ICONS[report.type]} color={colors.attention} />}
      title={title}
      message={text}
    >
      {renderRecoveryButton()}
      <DeleteReportButton reportId={report.id} />
    </MessageView>
  );
}

import { useIsFocused } from '@react-navigation/native';
import { memo, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Paragraph } from '@/components/common/AppText';
import { IconButton } from '@/components/common/Button';
import { DisclaimerBar } from '@/components/common/DisclaimerBar';
import { StackHeader } from '@/components/common/Headers';
import { QueryScreen } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { EngineReport } from '@/components/engine/EngineReport';
import { PaintReport } from '@/components/paint/PaintReport';
import { AnalyzingReport, FailedReport } from '@/components/reports/UnfinishedReport';
import { Verdict } from '@/components/reports/Verdict';
import { ShareSheet } from '@/components/sharing/ShareSheet';
import { TireReport } from '@/components/tire/TireReport';
import type { ReportDetail } from '@/domain/reports/reportDetail';
import { useLocalizer } from '@/hooks/useLocalizer';
import { summarizeReport } from '@/i18n/reportText';
import type { ScreenProps } from '@/navigation/routes';
import { databaseApi } from '@/store/databaseApi';

const CompleteReport = memo(function CompleteReport({ detail }: { detail: ReportDetail }) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const [isSharing, setIsSharing] = useState(false);
  const { report } = detail;

  const scrollToTop = () => scrollRef.current?.scrollTo({ y: 0, animated: !isMotionReduced });
  const shareButton = (
    <IconButton
      icon="share-outline"
      label={t('sharing.title')}
      onPress={() => setIsSharing(true)}
    />
  );
  return (
    <Screen
      header={<StackHeader title={t(`report.titles.${report.type}`)} action={shareButton} />}
      bottomBar={<DisclaimerBar />}
      scrollRef={scrollRef}
    >
      <Verdict {...summarizeReport(localizer, detail)} />
      {detail.type === 'engine' && <EngineReport detail={detail} />}
      {detail.type === 'paint' && <PaintReport detail={detail} onRevealPhoto={scrollToTop} />}
      {detail.type === 'tire' && <TireReport detail={detail} />}
      {isSharing && <ShareSheet detail={detail} onClose={() => setIsSharing(false)} />}
    </Screen>
  );
});

function UnfinishedReport({ detail }: { detail: ReportDetail }) {
  const localizer = useLocalizer();
  const { report } = detail;
  return (
    <Screen
      header={<StackHeader title={localizer.t(`report.titles.${report.type}`)} />}
      bottomBar={<DisclaimerBar />}
    >
      <Paragraph align="center">{summarizeReport(localizer, detail).subtitle}</Paragraph>
      {report.status === 'failed' ? (
        <FailedReport report={report} />
      ) : (
        <AnalyzingReport report={report} />
      )}
    </Screen>
  );
}

export function ReportScreen({ route }: ScreenProps<'Report'>) {
  // A skipped query keeps its last data, so a deleted report stays visible as its screen closes.
  const skip = !useIsFocused();
  const query = databaseApi.useGetReportDetailQuery(route.params.reportId, { skip });
  return (
    <QueryScreen query={query} title="">
      {(detail) =>
        detail.report.status === 'complete' ? (
          <CompleteReport detail={detail} />
        ) : (
          <UnfinishedReport detail={detail} />
        )
      }
    </QueryScreen>
  );
}

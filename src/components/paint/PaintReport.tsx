import { useState } from 'react';

import { getSubjectKey } from '@/domain/condition/defect';
import { numberFindings, type NumberedFinding } from '@/domain/paint/paintNumbering';
import { getReportAgingScore } from '@/domain/reports/report';
import type { PaintReportDetail } from '@/domain/reports/reportDetail';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLocalizer } from '@/hooks/useLocalizer';
import { describeUncheckedZones } from '@/i18n/paintText';

import { AgingCard } from './AgingCard';
import { FindingList } from './FindingList';
import { PhotoPager, type PagerView } from './PhotoPager';
import { NO_ZOOM } from './zoom';
import { Button } from '../common/Button';
import { TwoColumns } from '../common/Layout';
import { Notice } from '../common/Status';
import { RepairQuestionCard } from '../condition/RepairQuestionCard';
import { AdviceCard } from '../reports/AdviceCard';
import { PhotoErrorNotices } from '../reports/PhotoErrorNotices';
import { ReportFooter } from '../reports/ReportFooter';

export function PaintReport({
  detail,
  onRevealPhoto,
}: {
  detail: PaintReportDetail;
  onRevealPhoto: () => void;
}) {
  const localizer = useLocalizer();
  const navigation = useAppNavigation();
  const { report } = detail;
  const findings = numberFindings(report);
  const [view, setView] = useState<PagerView>({
    photoIndex: findings.at(0)?.photoIndex ?? 0,
    focus: NO_ZOOM,
  });
  // A retake can replace several photos with one.
  const photoIndex = Math.min(view.photoIndex, report.photos.length - 1);
  const photo = report.photos[photoIndex];
  const agingScore = getReportAgingScore(report);
  const uncheckedZones = describeUncheckedZones(localizer, report);

  function focusFinding(finding: NumberedFinding) {
    setView({ photoIndex: finding.photoIndex, focus: finding.box });
    onRevealPhoto();
  }

  return (
    <TwoColumns
      first={
        <PhotoPager
          report={report}
          findings={findings}
          view={{ ...view, photoIndex }}
          onViewChange={setView}
        />
      }
      second={
        <>
          <PhotoErrorNotices report={report} />
          {detail.repairQuestions.map((question) => (
            <RepairQuestionCard
              key={getSubjectKey(question.defect.subject)}
              vehicleId={report.vehicleId}
              question={question}
            />
          ))}
          <FindingList report={report} findings={findings} onSelect={focusFinding} />
          {findings.length === 0 && <AdviceCard text={localizer.t('paint.noDamageAdvice')} />}
          {agingScore !== null && <AgingCard agingScore={agingScore} />}
          {uncheckedZones !== null && <Notice tone="neutral" text={uncheckedZones} />}
          <Button
            label={localizer.t('paint.markMissed')}
            icon="add-circle-outline"
            variant="outline"
            onPress={() => navigation.navigate('MarkDamage', { photo })}
          />
          <ReportFooter detail={detail} />
        </>
      }
    />
  );
}

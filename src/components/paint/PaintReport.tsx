import { useState } from 'react';

import { getSubjectKey } from '@/domain/condition/defect';
import { assessPaintReport } from '@/domain/condition/reportCondition';
import { areAreasOverlapping } from '@/domain/paint/bodyAreas';
import { isOpenSuggestion, type PaintFinding } from '@/domain/paint/paint';
import { numberFindings } from '@/domain/paint/paintNumbering';
import { getReportAgingScore, type PaintPhoto } from '@/domain/reports/report';
import type { PaintReportDetail } from '@/domain/reports/reportDetail';
import { useLocalizer } from '@/hooks/useLocalizer';
import { usePaging } from '@/hooks/usePaging';
import { describeArea } from '@/i18n/areaText';
import { describeUncheckedZones, listPaintCaveats } from '@/i18n/paintText';
import { listReportPins } from '@/theme/conditionMap';

import { AgingCard } from './AgingCard';
import { BeforeAndAfter } from './BeforeAndAfter';
import { DismissedFindings } from './DismissedFindings';
import { FindingList } from './FindingList';
import { PhotoPager, type PagerView } from './PhotoPager';
import { SuggestionCard } from './SuggestionCard';
import { NO_ZOOM } from './zoom';
import { Button } from '../common/Button';
import { Card, CardTitle } from '../common/Card';
import { TwoColumns } from '../common/Layout';
import { Notice } from '../common/Status';
import { ConditionMapCard } from '../condition/ConditionMapCard';
import { RepairQuestionCard } from '../condition/RepairQuestionCard';
import { AdviceCard } from '../reports/AdviceCard';
import { PhotoErrorNotices } from '../reports/PhotoErrorNotices';
import { ReportFooter } from '../reports/ReportFooter';

const SUGGESTION_PAGE_SIZE = 3;

/** Shown for a rechecked area, unless a repair question already shows both of its photos. */
function RecheckCard({ detail, photo }: { detail: PaintReportDetail; photo: PaintPhoto }) {
  const localizer = useLocalizer();
  const earlierPhoto = detail.earlierPhotos.find((other) => areAreasOverlapping(other, photo));
  const isAskedAbout = detail.repairQuestions.some(({ laterPhoto }) => laterPhoto.id === photo.id);
  if (!earlierPhoto || isAskedAbout) return null;
  return (
    <Card>
      <CardTitle
        icon="images-outline"
        title={localizer.t('paint.comparison.title', { area: describeArea(localizer, photo) })}
      />
      <BeforeAndAfter earlier={{ photo: earlierPhoto }} later={{ photo }} />
    </Card>
  );
}

export function PaintReport({
  detail,
  onRevealPhoto,
}: {
  detail: PaintReportDetail;
  onRevealPhoto: () => void;
}) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { report } = detail;
  const findings = numberFindings(report);
  const suggestions = usePaging(
    report.paintFindings.filter(isOpenSuggestion),
    SUGGESTION_PAGE_SIZE,
  );
  const findPhotoIndex = (finding?: PaintFinding) =>
    Math.max(
      0,
      report.photos.findIndex(({ id }) => id === finding?.mediaId),
    );
  const [view, setView] = useState<PagerView>({
    photoIndex: findPhotoIndex(findings.at(0) ?? suggestions.visibleItems.at(0)),
    focus: NO_ZOOM,
  });
  // A retake or a removal can leave fewer photos.
  const photoIndex = Math.min(view.photoIndex, report.photos.length - 1);
  const paint = assessPaintReport(report);
  const agingScore = getReportAgingScore(report);
  const uncheckedZones = describeUncheckedZones(localizer, report);

  function focusFinding(finding: PaintFinding) {
    setView({ photoIndex: findPhotoIndex(finding), focus: finding.box });
    onRevealPhoto();
  }

  return (
    <TwoColumns
      first={
        <>
          <PhotoPager
            report={report}
            findings={findings}
            view={{ ...view, photoIndex }}
            onViewChange={setView}
          />
          <PhotoErrorNotices report={report} />
          {listPaintCaveats(localizer, report).map((text) => (
            <Notice key={text} tone="uncertain" text={text} />
          ))}
          <FindingList report={report} findings={findings} onSelect={focusFinding} />
          {suggestions.visibleItems.map((suggestion) => (
            <SuggestionCard
              key={suggestion.id}
              report={report}
              suggestion={suggestion}
              photo={report.photos[findPhotoIndex(suggestion)]}
              onSelect={() => focusFinding(suggestion)}
            />
          ))}
          {suggestions.hiddenCount > 0 && (
            <Button
              label={t('paint.showMore', { hiddenCount: suggestions.hiddenCount })}
              variant="outline"
              onPress={suggestions.showMore}
            />
          )}
        </>
      }
      second={
        <>
          {detail.repairQuestions.map((question) => (
            <RepairQuestionCard
              key={getSubjectKey(question.defect.subject)}
              vehicleId={report.vehicleId}
              question={question}
            />
          ))}
          <RecheckCard detail={detail} photo={report.photos[photoIndex]} />
          {findings.length === 0 && <AdviceCard text={t('paint.noDamageAdvice')} />}
          <ConditionMapCard
            vehicleId={report.vehicleId}
            content={{ paint }}
            pins={listReportPins(paint.defects, findings)}
          />
          {uncheckedZones !== null && <Notice tone="neutral" text={uncheckedZones} />}
          {agingScore !== null && <AgingCard agingScore={agingScore} />}
          <DismissedFindings report={report} />
          <ReportFooter detail={detail} />
        </>
      }
    />
  );
}

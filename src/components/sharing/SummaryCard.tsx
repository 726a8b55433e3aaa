import { StyleSheet, View } from 'react-native';

import { fitInside } from '@/domain/common/geometry';
import { isClipped } from '@/domain/engine/engine';
import { isOpenSuggestion } from '@/domain/paint/paint';
import { numberFindings } from '@/domain/paint/paintNumbering';
import type { TireReport } from '@/domain/reports/report';
import type {
  EngineReportDetail,
  PaintReportDetail,
  ReportDetail,
} from '@/domain/reports/reportDetail';
import { useLocalizer } from '@/hooks/useLocalizer';
import { joinDetails } from '@/i18n/localizer';
import {
  describeFinding,
  describeUncheckedZones,
  listOpenDamage,
  listPaintCaveats,
} from '@/i18n/paintText';
import { summarizeReport } from '@/i18n/reportText';
import { listTireAdvice } from '@/i18n/tireText';
import { radii } from '@/theme/tokens';
import { DAMAGE_COLORS } from '@/theme/tones';

import { SummaryFrame } from './SummaryFrame';
import { AppText, Caption } from '../common/AppText';
import { Column } from '../common/Layout';
import { StatusLabel } from '../common/Status';
import { StoredPhoto } from '../common/StoredPhoto';
import { ProbabilityList } from '../engine/ProbabilityList';
import { Spectrogram } from '../engine/Spectrogram';
import { FindingBoxes } from '../paint/FindingBoxes';
import { TireDiagram } from '../tire/TireDiagram';

const PHOTO_BOUNDS = { width: 254, height: 156 };
const MAX_FINDING_COUNT = 3;

function PaintEvidence({ detail }: { detail: PaintReportDetail }) {
  const localizer = useLocalizer();
  const { report } = detail;
  const findings = numberFindings(report);
  const photoIndex =
    findings.at(0)?.photoIndex ?? report.photos.findIndex((photo) => photo.agingScore !== null);
  const photo = report.photos[photoIndex];
  const size = fitInside(photo, PHOTO_BOUNDS);
  const hiddenCount = findings.length - MAX_FINDING_COUNT;
  const caveats = [...listPaintCaveats(localizer, report), ...listOpenDamage(localizer, detail)];
  return (
    <>
      <View style={[styles.photo, size]}>
        <StoredPhoto photo={photo} />
        <FindingBoxes
          findings={findings.filter((finding) => finding.photoIndex === photoIndex)}
          suggestions={report.paintFindings.filter(
            (finding) => finding.mediaId === photo.id && isOpenSuggestion(finding),
          )}
          size={size}
        />
      </View>
      <Column gap={0}>
        {findings.slice(0, MAX_FINDING_COUNT).map((finding) => (
          <AppText
            key={finding.id}
            variant="captionStrong"
            color={DAMAGE_COLORS[finding.kind]}
            numberOfLines={1}
          >
            {joinDetails(String(finding.number), describeFinding(localizer, finding))}
          </AppText>
        ))}
        <Caption numberOfLines={3}>
          {joinDetails(
            hiddenCount > 0 && localizer.t('sharing.more', { hiddenCount }),
            ...caveats,
            describeUncheckedZones(localizer, report),
          )}
        </Caption>
      </Column>
    </>
  );
}

/** A distorted recording shows its cause instead of probabilities that it cannot support. */
function EngineEvidence({ detail: { report, recording } }: { detail: EngineReportDetail }) {
  const { t } = useLocalizer();
  return (
    <>
      {recording && <Spectrogram recording={recording} imageHeight={88} />}
      {isClipped(report) ? (
        <StatusLabel text={t('engine.clippingCaveat')} tone="uncertain" isCompact />
      ) : (
        <ProbabilityList findings={report.engineFindings} isCompact />
      )}
    </>
  );
}

function TireEvidence({ report: { tireReadings } }: { report: TireReport }) {
  const localizer = useLocalizer();
  return (
    <>
      <TireDiagram readings={tireReadings} carHeight={116} />
      <Caption align="center" numberOfLines={7}>
        {listTireAdvice(localizer, tireReadings).join(' ')}
      </Caption>
    </>
  );
}

/** The shared image of a report. */
export function SummaryCard({ detail }: { detail: ReportDetail }) {
  const localizer = useLocalizer();
  const { type, note } = detail.report;
  return (
    <SummaryFrame
      title={localizer.t(`report.titles.${type}`)}
      verdict={summarizeReport(localizer, detail)}
      note={note}
    >
      {detail.type === 'engine' && <EngineEvidence detail={detail} />}
      {detail.type === 'paint' && <PaintEvidence detail={detail} />}
      {detail.type === 'tire' && <TireEvidence report={detail.report} />}
    </SummaryFrame>
  );
}

const styles = StyleSheet.create({
  photo: { alignSelf: 'center', overflow: 'hidden', borderRadius: radii.small },
});

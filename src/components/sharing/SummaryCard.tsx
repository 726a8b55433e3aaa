import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { fitInside } from '@/domain/common/geometry';
import { numberFindings } from '@/domain/paint/paintNumbering';
import type { PaintReport, TireReport } from '@/domain/reports/report';
import type { ReportDetail } from '@/domain/reports/reportDetail';
import { useLocalizer } from '@/hooks/useLocalizer';
import { joinDetails } from '@/i18n/localizer';
import { describePhoto, describeUncheckedZones } from '@/i18n/paintText';
import { summarizeReport } from '@/i18n/reportText';
import { listTireAdvice } from '@/i18n/tireText';
import { backgroundGradient, colors, radii, spacing } from '@/theme/tokens';

import { AppText, Caption, MaxFontScaleContext, Paragraph } from '../common/AppText';
import { Card } from '../common/Card';
import { Column, SplitRow } from '../common/Layout';
import { StatusBadge } from '../common/Status';
import { StoredPhoto } from '../common/StoredPhoto';
import { ProbabilityList } from '../engine/ProbabilityList';
import { Spectrogram } from '../engine/Spectrogram';
import { FindingBoxes } from '../paint/FindingBoxes';
import { TireDiagram } from '../tire/TireDiagram';

const CARD_SIZE = { width: 312, height: 468 };
const PHOTO_BOUNDS = { width: 254, height: 176 };

function PaintEvidence({ report }: { report: PaintReport }) {
  const localizer = useLocalizer();
  const findings = numberFindings(report);
  const photoIndex =
    findings.at(0)?.photoIndex ?? report.photos.findIndex((photo) => photo.agingScore !== null);
  const photo = report.photos[photoIndex];
  const size = fitInside(photo, PHOTO_BOUNDS);
  return (
    <Column gap={spacing.xs} align="center">
      <View style={[styles.photo, size]}>
        <StoredPhoto photo={photo} />
        <FindingBoxes
          findings={findings.filter((finding) => finding.photoIndex === photoIndex)}
          size={size}
        />
      </View>
      <Caption align="center" numberOfLines={2}>
        {joinDetails(
          describePhoto(localizer, report, photoIndex),
          describeUncheckedZones(localizer, report),
        )}
      </Caption>
    </Column>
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

/** The shared image. Its size is fixed, because tall snapshots come out blank. */
export function SummaryCard({ detail }: { detail: ReportDetail }) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { report } = detail;
  const { headline, status, subtitle } = summarizeReport(localizer, detail);

  return (
    <MaxFontScaleContext value={1}>
      <LinearGradient {...backgroundGradient} style={styles.card}>
        <SplitRow>
          <AppText variant="captionStrong" color={colors.accent}>
            {joinDetails(t('common.appName'), t(`report.titles.${report.type}`))}
          </AppText>
          <StatusBadge {...status} />
        </SplitRow>
        <Column gap={0}>
          <AppText variant="heading" numberOfLines={2}>
            {headline}
          </AppText>
          <Paragraph variant="caption" numberOfLines={2}>
            {subtitle}
          </Paragraph>
        </Column>
        <Card style={styles.evidence}>
          {detail.type === 'engine' && detail.recording && (
            <Spectrogram recording={detail.recording} imageHeight={88} />
          )}
          {report.type === 'engine' && (
            <ProbabilityList findings={report.engineFindings} isCompact />
          )}
          {report.type === 'paint' && <PaintEvidence report={report} />}
          {report.type === 'tire' && <TireEvidence report={report} />}
        </Card>
        <Column gap={spacing.xs}>
          {report.note ? (
            <AppText variant="captionStrong" numberOfLines={2}>
              {t('formats.labelAndText', { label: t('report.note'), text: report.note })}
            </AppText>
          ) : null}
          <AppText variant="caption">{t('common.shortDisclaimer')}</AppText>
        </Column>
      </LinearGradient>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  card: { ...CARD_SIZE, gap: spacing.sm, padding: spacing.md },
  evidence: {
    flex: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    overflow: 'hidden',
    padding: spacing.cardGap,
  },
  photo: { overflow: 'hidden', borderRadius: radii.small },
});

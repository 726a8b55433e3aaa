import { StyleSheet } from 'react-native';

import { DAMAGE_KINDS } from '@/domain/paint/paint';
import type { NumberedFinding } from '@/domain/paint/paintNumbering';
import type { PaintReport } from '@/domain/reports/report';
import { useLocalizer } from '@/hooks/useLocalizer';
import { joinDetails } from '@/i18n/localizer';
import { describeConfidence, describePhoto, describeRepair } from '@/i18n/paintText';
import { paintApi } from '@/store/paintApi';
import { spacing } from '@/theme/tokens';

import { FindingNumber } from './FindingNumber';
import { AppText, Caption } from '../common/AppText';
import { Button, IconButton } from '../common/Button';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Layout';
import { ListRow } from '../common/ListRow';
import { Touchable } from '../common/Touchable';

interface FindingListProps {
  report: PaintReport;
  findings: readonly NumberedFinding[];
  onSelect: (finding: NumberedFinding) => void;
}

/** One card for each kind of damage, then one for the dismissed findings. */
export function FindingList({ report, findings, onSelect }: FindingListProps) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const [setFindingDismissed] = paintApi.useSetFindingDismissedMutation();
  const setDismissed = (findingId: string, isDismissed: boolean) =>
    setFindingDismissed({ findingId, isDismissed }).unwrap();
  const dismissedFindings = report.paintFindings.filter((finding) => finding.dismissedAt !== null);

  const renderFinding = (finding: NumberedFinding) => (
    <Row key={finding.id}>
      <Touchable
        aria-label={joinDetails(
          String(finding.number),
          describeRepair(localizer, finding),
          describePhoto(localizer, report, finding.photoIndex),
          describeConfidence(localizer, finding),
        )}
        onPress={() => onSelect(finding)}
        style={styles.finding}
      >
        <FindingNumber number={finding.number} kind={finding.kind} />
        <Column fill gap={2}>
          <AppText variant="small">{describeRepair(localizer, finding)}</AppText>
          <Caption>
            {joinDetails(
              describePhoto(localizer, report, finding.photoIndex),
              describeConfidence(localizer, finding),
            )}
          </Caption>
        </Column>
      </Touchable>
      <IconButton
        icon="eye-off-outline"
        label={t('paint.dismiss', { number: finding.number })}
        onPress={() => setDismissed(finding.id, true)}
      />
    </Row>
  );

  return (
    <>
      {DAMAGE_KINDS.map((kind) => {
        const kindFindings = findings.filter((finding) => finding.kind === kind);
        if (kindFindings.length === 0) return null;
        return (
          <Card key={kind}>
            <AppText role="heading" variant="bodyStrong">
              {t(`paint.counts.${kind}`, { count: kindFindings.length })}
            </AppText>
            {kindFindings.map(renderFinding)}
          </Card>
        );
      })}
      {dismissedFindings.length > 0 && (
        <Card style={styles.dismissed}>
          <Caption role="heading">{t('paint.dismissed')}</Caption>
          {dismissedFindings.map(({ id, kind, mediaId }) => (
            <ListRow
              key={id}
              title={t(`paint.kinds.${kind}`)}
              subtitle={describePhoto(
                localizer,
                report,
                report.photos.findIndex((photo) => photo.id === mediaId),
              )}
              trailing={
                <Button
                  label={t('paint.restore')}
                  variant="glass"
                  size="small"
                  onPress={() => setDismissed(id, false)}
                />
              }
            />
          ))}
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  finding: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.cardGap },
  dismissed: { gap: 0, paddingBottom: spacing.xs },
});

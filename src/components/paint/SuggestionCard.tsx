import { StyleSheet } from 'react-native';

import type { PaintFinding } from '@/domain/paint/paint';
import type { PaintPhoto, PaintReport } from '@/domain/reports/report';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRecapture } from '@/hooks/useRecapture';
import { describeArea } from '@/i18n/areaText';
import { joinDetails } from '@/i18n/localizer';
import { paintApi } from '@/store/paintApi';
import { colors, spacing } from '@/theme/tokens';

import { AppText, Caption } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Layout';
import { Touchable } from '../common/Touchable';
import { DefectThumbnail } from '../condition/DefectThumbnail';

interface SuggestionCardProps {
  report: PaintReport;
  suggestion: PaintFinding;
  photo: PaintPhoto;
  onSelect: () => void;
}

/** A weaker detection, which the user settles while standing at the car. */
export function SuggestionCard({ report, suggestion, photo, onSelect }: SuggestionCardProps) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const takeCloseUp = useRecapture(report);
  const [confirmSuggestion] = paintApi.useConfirmSuggestionMutation();
  const [setFindingDismissed] = paintApi.useSetFindingDismissedMutation();
  const { id: findingId, kind, box } = suggestion;
  const detail = joinDetails(
    describeArea(localizer, suggestion),
    t(`paint.suggestion.kinds.${kind}`),
  );

  return (
    <Card role="group" aria-label={detail} style={styles.card}>
      <Touchable
        aria-label={joinDetails(t('paint.suggestion.title'), detail)}
        onPress={onSelect}
        style={styles.summary}
      >
        <DefectThumbnail photo={photo} box={box} icon="image-outline" />
        <Column fill gap={2}>
          <AppText variant="bodyStrong" color={colors.fair}>
            {t('paint.suggestion.title')}
          </AppText>
          <Caption>{detail}</Caption>
        </Column>
      </Touchable>
      <Row wrap>
        <Button
          label={t('paint.suggestion.confirm')}
          variant="glass"
          size="small"
          locksTaps
          onPress={() => confirmSuggestion(findingId).unwrap()}
        />
        <Button
          label={t('paint.suggestion.reject')}
          variant="glass"
          size="small"
          locksTaps
          onPress={() => setFindingDismissed({ findingId, isDismissed: true }).unwrap()}
        />
        <Button
          label={t('paint.suggestion.closeUp')}
          icon="camera-outline"
          variant="glass"
          size="small"
          onPress={() => takeCloseUp(photo)}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderStyle: 'dashed', borderColor: colors.fair },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.cardGap },
});

import { StyleSheet } from 'react-native';

import type { CheckType } from '@/domain/common/check';
import { getCheckedAt, type VehicleOverview } from '@/domain/condition/vehicleOverview';
import { getApplicableChecks } from '@/domain/garage/vehicle';
import { useWindowClass } from '@/hooks/useLayout';
import { useLocalizer } from '@/hooks/useLocalizer';
import { joinDetails } from '@/i18n/localizer';
import { describeCheckResult, describeCheckStatus } from '@/i18n/vehicleText';
import { colors, spacing } from '@/theme/tokens';
import { TONE_COLORS, TONE_ICONS } from '@/theme/tones';

import { AppText, Caption, Paragraph } from '../common/AppText';
import { TouchableCard } from '../common/Card';
import { CHECK_ICONS, Icon } from '../common/Icon';
import { Column, Divider, Row } from '../common/Layout';

interface CheckTilesProps {
  overview: VehicleOverview;
  onStartCheck: (type: CheckType) => void;
}

export function CheckTiles({ overview, onStartCheck }: CheckTilesProps) {
  const localizer = useLocalizer();
  const { t, formatRelativeDate } = localizer;
  const { hasLargeText } = useWindowClass();

  return (
    <Column gap={spacing.sm} style={!hasLargeText && styles.row}>
      {getApplicableChecks(overview.vehicle).map((type) => {
        const { text, tone } = describeCheckResult(localizer, overview, type);
        const checkedAt = getCheckedAt(overview, type);
        const date = checkedAt === undefined ? null : formatRelativeDate(checkedAt);
        const status = date && describeCheckStatus(localizer, overview, type).text;
        return (
          <TouchableCard
            key={type}
            aria-label={joinDetails(t(`vehicle.startCheck.${type}`), text, status, date)}
            onPress={() => onStartCheck(type)}
            style={[styles.tile, !hasLargeText && styles.rowTile]}
          >
            <Row justify="space-between">
              <Icon name={CHECK_ICONS[type]} size={26} />
              <Icon name={TONE_ICONS[tone]} size={18} color={TONE_COLORS[tone]} />
            </Row>
            <Column gap={0} style={styles.result}>
              <Paragraph>{t(`checks.${type}`)}</Paragraph>
              <AppText variant="smallStrong" color={TONE_COLORS[tone]}>
                {text}
              </AppText>
              {date !== null && <Caption>{date}</Caption>}
            </Column>
            <Divider />
            <Row gap={0} justify="space-between">
              <AppText variant="captionStrong">
                {t(date ? 'vehicle.repeatCheck' : 'vehicle.firstCheck')}
              </AppText>
              <Icon name="chevron-forward" size={14} color={colors.textMuted} />
            </Row>
          </TouchableCard>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  tile: { gap: spacing.sm, padding: spacing.cardGap, paddingRight: spacing.sm },
  result: { flexGrow: 1 },
  rowTile: { flex: 1 },
});

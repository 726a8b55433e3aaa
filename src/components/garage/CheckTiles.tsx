import { StyleSheet } from 'react-native';

import type { CheckType } from '@/domain/common/check';
import type { VehicleOverview } from '@/domain/condition/computeCondition';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useWindowClass } from '@/hooks/useLayout';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useResumableDraft } from '@/hooks/useResumableDraft';
import { describeCheckResult, describeCheckStatus, describeCoverage } from '@/i18n/conditionText';
import { joinDetails } from '@/i18n/localizer';
import { CAPTURE_ROUTES } from '@/navigation/routes';
import { colors, spacing } from '@/theme/tokens';
import { TONE_COLORS, TONE_ICONS } from '@/theme/tones';

import { AppText, Caption } from '../common/AppText';
import { Card } from '../common/Card';
import { CHECK_ICONS, Icon } from '../common/Icon';
import { Column, Divider, Row } from '../common/Layout';
import { Touchable } from '../common/Touchable';

interface CheckTileProps {
  overview: VehicleOverview;
  type: CheckType;
}

/** Opens the report that decides the check's status. */
function TileResult({ overview: { condition }, type }: CheckTileProps) {
  const localizer = useLocalizer();
  const { t, formatRelativeDate } = localizer;
  const navigation = useAppNavigation();
  const check = condition[type];
  const { source, coverage, defects } = check;
  const { text, tone } = describeCheckResult(localizer, condition, type);
  const date = source && formatRelativeDate(source.measuredAt);
  const isPartlyCovered = defects.length > 0 && coverage.checkedCount < coverage.totalCount;
  const coverageText = isPartlyCovered && describeCoverage(localizer, check);

  const content = (
    <>
      <Row gap={0} justify="space-between">
        <AppText variant="smallStrong">{t(`checks.${type}`)}</AppText>
        <Icon name={TONE_ICONS[tone]} size={16} color={TONE_COLORS[tone]} />
      </Row>
      <AppText variant="smallStrong" color={TONE_COLORS[tone]}>
        {text}
      </AppText>
      {coverageText && <Caption>{coverageText}</Caption>}
      {date && <Caption>{date}</Caption>}
    </>
  );
  if (!source) return <Column style={styles.result}>{content}</Column>;

  // The text of a partial check already says its status.
  const status = check.status !== 'partial' && describeCheckStatus(localizer, type, check).text;
  const title = t('condition.openResult', { check: t(`checks.${type}`) });
  return (
    <Touchable
      aria-label={joinDetails(title, status, text !== status && text, coverageText, date)}
      onPress={() => navigation.navigate('Report', { reportId: source.reportId })}
      style={styles.result}
    >
      {content}
    </Touchable>
  );
}

function TileAction({ overview: { vehicle }, type }: CheckTileProps) {
  const { t } = useLocalizer();
  const navigation = useAppNavigation();
  const { params, hasDraft } = useResumableDraft(vehicle.id, type);
  return (
    <Touchable
      aria-label={joinDetails(
        t(`vehicle.startCheck.${type}`),
        hasDraft && t('condition.continueDraft'),
      )}
      onPress={() => navigation.navigate(CAPTURE_ROUTES[type], params)}
      style={styles.action}
    >
      <AppText variant="smallStrong" color={colors.accent}>
        {t(hasDraft ? 'condition.continueDraft' : 'condition.checkAgain')}
      </AppText>
      {!hasDraft && <Icon name={CHECK_ICONS[type]} size={18} color={colors.accent} />}
    </Touchable>
  );
}

export function CheckTiles({ overview }: { overview: VehicleOverview }) {
  const { hasLargeText } = useWindowClass();
  return (
    <Column gap={spacing.sm} style={!hasLargeText && styles.row}>
      {overview.condition.applicableChecks.map((type) => (
        <Card key={type} style={[styles.tile, !hasLargeText && styles.rowTile]}>
          <TileResult overview={overview} type={type} />
          <Divider />
          <TileAction overview={overview} type={type} />
        </Card>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  tile: { gap: 0, paddingHorizontal: 10, paddingVertical: 0 },
  rowTile: { flex: 1 },
  result: { flexGrow: 1, gap: 2, paddingVertical: 10 },
  action: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});

import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CHECK_TYPES, type CheckType } from '@/domain/common/check';
import type { VehicleOverview } from '@/domain/condition/computeCondition';
import { useWindowClass } from '@/hooks/useLayout';
import { useLocalizer } from '@/hooks/useLocalizer';
import { describeCheckResult, describeCoverage } from '@/i18n/conditionText';
import { joinDetails } from '@/i18n/localizer';
import { spacing } from '@/theme/tokens';

import { AppText, Caption, Paragraph } from '../common/AppText';
import { Card } from '../common/Card';
import { Column, Divider } from '../common/Layout';
import { StatusLabel } from '../common/Status';

function ResultCell({ overview, type }: { overview: VehicleOverview; type: CheckType }) {
  const localizer = useLocalizer();
  const { t, formatRelativeDate } = localizer;
  const { isNarrow } = useWindowClass();
  const { vehicle, condition } = overview;
  if (!condition.applicableChecks.includes(type)) {
    return <Paragraph>{t('compare.noEngine')}</Paragraph>;
  }

  const check = condition[type];
  const result = describeCheckResult(localizer, condition, type);
  const date = check.source && formatRelativeDate(check.source.measuredAt);
  // A result without defects already names its coverage.
  const zoneCount =
    type === 'paint' && check.defects.length > 0 && describeCoverage(localizer, check);
  return (
    <Column
      accessible
      aria-label={joinDetails(vehicle.nickname, result.text, zoneCount, date)}
      gap={0}
    >
      <StatusLabel {...result} isCompact={isNarrow} />
      {zoneCount && <Caption>{zoneCount}</Caption>}
      {date && <Caption>{date}</Caption>}
    </Column>
  );
}

function WornTiresCell({ overview: { vehicle, condition } }: { overview: VehicleOverview }) {
  const { t } = useLocalizer();
  const { tires, coverage } = condition.tire;
  const { checkedCount, totalCount } = coverage;
  const wornCount = tires.filter(
    ({ position, defects }) => position !== 'spare' && defects.some(({ type }) => type === 'tread'),
  ).length;
  const text =
    checkedCount > 0 ? t('compare.wornCount', { wornCount, checkedCount }) : t('status.unchecked');
  const missing =
    checkedCount > 0 &&
    checkedCount < totalCount &&
    t('compare.uncheckedTires', { count: totalCount - checkedCount });
  return (
    <Column accessible aria-label={joinDetails(vehicle.nickname, text, missing)} gap={0}>
      <Paragraph>{text}</Paragraph>
      {missing && <Caption>{missing}</Caption>}
    </Column>
  );
}

export function ComparisonTable({ overviews }: { overviews: readonly VehicleOverview[] }) {
  const { t } = useLocalizer();
  const { hasLargeText } = useWindowClass();

  const renderRow = (label: string, renderCell: (overview: VehicleOverview) => ReactNode) => (
    <Column gap={spacing.xs}>
      <Caption>{label}</Caption>
      <Column gap={spacing.sm} style={!hasLargeText && styles.columns}>
        {overviews.map((overview) => (
          <Column key={overview.vehicle.id} fill={!hasLargeText} gap={0}>
            {hasLargeText && <AppText variant="smallStrong">{overview.vehicle.nickname}</AppText>}
            {renderCell(overview)}
          </Column>
        ))}
      </Column>
    </Column>
  );

  return (
    <Card>
      <AppText role="heading" variant="subheading">
        {t('compare.latestResults')}
      </AppText>
      {CHECK_TYPES.map((type) => (
        <Fragment key={type}>
          {renderRow(t(type === 'tire' ? 'compare.lowestTread' : `checks.${type}`), (overview) => (
            <ResultCell overview={overview} type={type} />
          ))}
          <Divider />
        </Fragment>
      ))}
      {renderRow(t('compare.tiresToReplace'), (overview) => (
        <WornTiresCell overview={overview} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
});

import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CHECK_TYPES, type CheckType } from '@/domain/common/check';
import {
  getCheckCoverage,
  getCheckedAt,
  type VehicleOverview,
} from '@/domain/condition/vehicleOverview';
import { getApplicableChecks } from '@/domain/garage/vehicle';
import { needsReplacement } from '@/domain/tire/tire';
import { useWindowClass } from '@/hooks/useLayout';
import { useLocalizer } from '@/hooks/useLocalizer';
import { joinDetails } from '@/i18n/localizer';
import { describeCheckResult } from '@/i18n/vehicleText';
import { spacing } from '@/theme/tokens';

import { AppText, Caption, Paragraph } from '../common/AppText';
import { Card } from '../common/Card';
import { Column, Divider } from '../common/Layout';
import { StatusLabel } from '../common/Status';

function ResultCell({ overview, type }: { overview: VehicleOverview; type: CheckType }) {
  const localizer = useLocalizer();
  const { t, formatRelativeDate } = localizer;
  const { isNarrow } = useWindowClass();
  const { vehicle, paintReport } = overview;
  if (!getApplicableChecks(vehicle).includes(type)) {
    return <Paragraph>{t('compare.noEngine')}</Paragraph>;
  }

  const result = describeCheckResult(localizer, overview, type);
  const checkedAt = getCheckedAt(overview, type);
  const date = checkedAt !== undefined && formatRelativeDate(checkedAt);
  // A result without findings already names its zone count.
  const hasFindings = type === 'paint' && paintReport?.overall === 'attention';
  const zoneCount = hasFindings && t('compare.zoneCount', getCheckCoverage(overview, type));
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

function WornTiresCell({ overview: { vehicle, tireReadings } }: { overview: VehicleOverview }) {
  const { t } = useLocalizer();
  const checkedCount = tireReadings.length;
  const wornCount = tireReadings.filter((reading) => needsReplacement(reading.safety)).length;
  const text =
    checkedCount > 0 ? t('compare.wornCount', { wornCount, checkedCount }) : t('status.unchecked');
  return <Paragraph aria-label={joinDetails(vehicle.nickname, text)}>{text}</Paragraph>;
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

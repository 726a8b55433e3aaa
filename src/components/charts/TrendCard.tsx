import Svg, { Line } from 'react-native-svg';

import type { CheckType } from '@/domain/common/check';
import { hasTrend } from '@/domain/reports/trends';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLocalizer } from '@/hooks/useLocalizer';
import { describeCheckResult } from '@/i18n/conditionText';
import { joinDetails } from '@/i18n/localizer';
import { CAPTURE_ROUTES } from '@/navigation/routes';
import { conditionApi } from '@/store/conditionApi';
import { colors, spacing } from '@/theme/tokens';

import { EmptyChart } from './EmptyChart';
import { DOTTED_PATTERN, LineChart, type LineChartProps } from './LineChart';
import { AppText, Caption, Paragraph } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { CHECK_ICONS, Icon } from '../common/Icon';
import { Column, Row, SplitRow } from '../common/Layout';
import { StatusLabel } from '../common/Status';

interface TrendCardProps extends Omit<LineChartProps, 'onSelectPoint'> {
  type: CheckType;
  vehicleId: string;
}

function LegendItem({
  name,
  color,
  dashPattern,
}: {
  name: string;
  color: string;
  dashPattern?: string;
}) {
  return (
    <Row gap={spacing.xs}>
      <Svg width={14} height={4}>
        <Line
          x2={14}
          y1={2}
          y2={2}
          stroke={color}
          strokeWidth={3}
          strokeDasharray={dashPattern}
          strokeLinecap={dashPattern === DOTTED_PATTERN ? 'round' : 'butt'}
        />
      </Svg>
      <Caption>{name}</Caption>
    </Row>
  );
}

export function TrendCard({ type, vehicleId, ...chart }: TrendCardProps) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { data: overview } = conditionApi.useGetVehicleOverviewQuery(vehicleId);
  const navigation = useAppNavigation();
  const isChartVisible = hasTrend(chart.series.flatMap((series) => series.points));

  return (
    <Card>
      <SplitRow>
        <AppText role="heading" variant="subheading">
          {t(`trends.charts.${type}`)}
        </AppText>
        {overview && overview.condition[type].status !== 'unchecked' && (
          <Row>
            <Caption>{t('trends.latest')}</Caption>
            <StatusLabel {...describeCheckResult(localizer, overview.condition, type)} />
          </Row>
        )}
      </SplitRow>
      {isChartVisible ? (
        <LineChart
          {...chart}
          onSelectPoint={({ reportId }) => navigation.navigate('Report', { reportId })}
        />
      ) : (
        <Column align="flex-start">
          <EmptyChart />
          <Paragraph>{t('trends.empty')}</Paragraph>
          <Button
            label={t(`vehicle.startCheck.${type}`)}
            icon={CHECK_ICONS[type]}
            variant="glass"
            size="small"
            onPress={() => navigation.navigate(CAPTURE_ROUTES[type], { vehicleId })}
          />
        </Column>
      )}
      {isChartVisible && chart.referenceLines && (
        <Column gap={spacing.xs}>
          <Row wrap gap={spacing.cardGap} style={{ rowGap: spacing.xs }}>
            {chart.series.map(({ id, name, color, isDotted }) => (
              <LegendItem
                key={id}
                name={name}
                color={color}
                dashPattern={isDotted ? DOTTED_PATTERN : undefined}
              />
            ))}
          </Row>
          <Row wrap gap={spacing.cardGap} style={{ rowGap: spacing.xs }}>
            {chart.referenceLines.map(({ name, color }) => (
              <LegendItem key={name} name={name} color={color} dashPattern="5 4" />
            ))}
          </Row>
          {chart.events?.map(({ id, name, icon, occurredAt }) => (
            <Row key={id} gap={spacing.xs}>
              <Icon name={icon} size={14} color={colors.textSecondary} />
              <Caption>{joinDetails(localizer.formatRecentDate(occurredAt), name)}</Caption>
            </Row>
          ))}
        </Column>
      )}
    </Card>
  );
}

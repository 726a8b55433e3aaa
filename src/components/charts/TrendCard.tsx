import Svg, { Line } from 'react-native-svg';

import type { CheckType } from '@/domain/common/check';
import { hasTrend } from '@/domain/reports/trends';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLocalizer } from '@/hooks/useLocalizer';
import { describeCheckResult } from '@/i18n/conditionText';
import { CAPTURE_ROUTES } from '@/navigation/routes';
import { conditionApi } from '@/store/conditionApi';
import { spacing } from '@/theme/tokens';

import { EmptyChart } from './EmptyChart';
import { LineChart, type LineChartProps } from './LineChart';
import { AppText, Caption, Paragraph } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { CHECK_ICONS } from '../common/Icon';
import { Column, Row, SplitRow } from '../common/Layout';
import { StatusLabel } from '../common/Status';

interface TrendCardProps extends Omit<LineChartProps, 'onSelectPoint'> {
  type: CheckType;
  vehicleId: string;
}

function LegendItem({
  name,
  color,
  isDashed,
}: {
  name: string;
  color: string;
  isDashed?: boolean;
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
          strokeDasharray={isDashed ? '5 4' : undefined}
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
          <Row wrap gap={spacing.cardGap}>
            {chart.series.map(({ name, color }) => (
              <LegendItem key={name} name={name} color={color} />
            ))}
          </Row>
          <Row wrap gap={spacing.cardGap}>
            {chart.referenceLines.map(({ name, color }) => (
              <LegendItem key={name} name={name} color={color} isDashed />
            ))}
          </Row>
        </Column>
      )}
    </Card>
  );
}

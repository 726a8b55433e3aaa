import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TireTrend } from '@/components/charts/TireTrend';
import { EngineTrend, PaintTrend } from '@/components/charts/TrendCharts';
import { Paragraph } from '@/components/common/AppText';
import { StackHeader } from '@/components/common/Headers';
import { TwoColumns } from '@/components/common/Layout';
import { QueryView } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { CHECK_TYPES } from '@/domain/common/check';
import { getApplicableChecks } from '@/domain/garage/vehicle';
import { hasTrend, TREND_PERIODS, type TrendPeriod } from '@/domain/reports/trends';
import type { ScreenProps } from '@/navigation/routes';
import { databaseApi } from '@/store/databaseApi';

export function TrendsScreen({ route }: ScreenProps<'Trends'>) {
  const { t } = useTranslation();
  const { vehicleId } = route.params;
  const [period, setPeriod] = useState<TrendPeriod>('all');
  const query = databaseApi.useGetTrendsQuery({ vehicleId, period });
  const { data: vehicle } = databaseApi.useGetVehicleQuery(vehicleId);
  const hasEngine = vehicle && getApplicableChecks(vehicle).includes('engine');

  return (
    <Screen header={<StackHeader title={t('trends.title')} />}>
      <SegmentedControl
        label={t('trends.period')}
        segments={TREND_PERIODS.map((value) => ({ value, label: t(`trends.periods.${value}`) }))}
        value={period}
        onChange={setPeriod}
      />
      <QueryView query={query}>
        {(trends) => (
          <>
            <TwoColumns
              first={<TireTrend vehicleId={vehicleId} trends={trends} />}
              second={
                <>
                  {hasEngine && <EngineTrend vehicleId={vehicleId} trends={trends} />}
                  <PaintTrend vehicleId={vehicleId} trends={trends} />
                </>
              }
            />
            {CHECK_TYPES.some((type) => hasTrend(trends[type])) && (
              <Paragraph align="center">{t('trends.hint')}</Paragraph>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

import type { TireReportDetail } from '@/domain/reports/reportDetail';
import { listPositionsToMeasure } from '@/domain/tire/measuring';
import { TIRE_POSITIONS, type TirePosition } from '@/domain/tire/tire';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useWindowClass } from '@/hooks/useLayout';
import { useLocalizer } from '@/hooks/useLocalizer';
import { joinDetails } from '@/i18n/localizer';
import { listTireAdvice } from '@/i18n/tireText';
import { tireApi } from '@/store/tireApi';

import { TireCard } from './TireCard';
import { TireDiagram } from './TireDiagram';
import { Card, ListCard } from '../common/Card';
import { Column, Grid } from '../common/Layout';
import { ListRow } from '../common/ListRow';
import { AdviceCard } from '../reports/AdviceCard';
import { PhotoErrorNotices } from '../reports/PhotoErrorNotices';
import { ReportFooter } from '../reports/ReportFooter';

export function TireReport({ detail }: { detail: TireReportDetail }) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { isNarrow } = useWindowClass();
  const navigation = useAppNavigation();
  const [loadTireHistory] = tireApi.useLazyGetTireHistoryQuery();

  const { report } = detail;
  const readings = [...report.tireReadings].sort((first, second) => first.minMm - second.minMm);
  const uncheckedPositions = TIRE_POSITIONS.filter(
    (position) => !readings.some((reading) => reading.position === position),
  );

  async function startMeasuring(position: TirePosition) {
    const { periods } = await loadTireHistory(report.vehicleId).unwrap();
    navigation.navigate('Measure', {
      vehicleId: report.vehicleId,
      positions: listPositionsToMeasure(report, position, periods),
      destination: { reportId: report.id },
    });
  }

  return (
    <Grid>
      <Column>
        <Card>
          <TireDiagram readings={readings} carHeight={isNarrow ? 108 : 160} />
        </Card>
        <PhotoErrorNotices report={report} />
        <AdviceCard text={listTireAdvice(localizer, readings).join('\n')} />
      </Column>
      {readings.map((reading) => (
        <TireCard
          key={reading.position}
          detail={detail}
          reading={reading}
          onMeasure={() => startMeasuring(reading.position)}
        />
      ))}
      <Column>
        {uncheckedPositions.length > 0 && (
          <ListCard>
            {uncheckedPositions.map((position) => (
              <ListRow
                key={position}
                title={t(`tire.positions.${position}`)}
                subtitle={joinDetails(t('status.unchecked'), t('tireCapture.enterGauge'))}
                onPress={() => startMeasuring(position)}
              />
            ))}
          </ListCard>
        )}
        <ReportFooter detail={detail} />
      </Column>
    </Grid>
  );
}

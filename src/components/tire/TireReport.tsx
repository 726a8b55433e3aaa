import { useState } from 'react';

import type { TireReportDetail } from '@/domain/reports/reportDetail';
import { TIRE_POSITIONS, type TirePosition } from '@/domain/tire/tire';
import { useWindowClass } from '@/hooks/useLayout';
import { useLocalizer } from '@/hooks/useLocalizer';
import { joinDetails } from '@/i18n/localizer';
import { listTireAdvice } from '@/i18n/tireText';
import { tireApi } from '@/store/tireApi';

import { GaugeSheet } from './GaugeSheet';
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
  const [saveMeasurement] = tireApi.useSaveMeasurementMutation();
  const [gaugePosition, setGaugePosition] = useState<TirePosition | null>(null);

  const { report } = detail;
  const readings = [...report.tireReadings].sort((first, second) => first.minMm - second.minMm);
  const uncheckedPositions = TIRE_POSITIONS.filter(
    (position) => !readings.some((reading) => reading.position === position),
  );

  return (
    <>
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
            onEnterGauge={() => setGaugePosition(reading.position)}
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
                  onPress={() => setGaugePosition(position)}
                />
              ))}
            </ListCard>
          )}
          <ReportFooter detail={detail} />
        </Column>
      </Grid>
      {gaugePosition && (
        <GaugeSheet
          position={gaugePosition}
          initialDepths={
            readings.find(
              ({ position, measurementMethod }) =>
                position === gaugePosition && measurementMethod === 'gauge',
            )?.profile
          }
          onSave={(measurement) => saveMeasurement({ reportId: report.id, measurement }).unwrap()}
          onClose={() => setGaugePosition(null)}
        />
      )}
    </>
  );
}

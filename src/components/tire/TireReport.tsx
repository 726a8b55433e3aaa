import { useState } from 'react';

import type { ReportDetail } from '@/domain/reports/reportDetail';
import { TIRE_POSITIONS, type TirePosition } from '@/domain/tire/tire';
import { useWindowClass } from '@/hooks/useLayout';
import { useLocalizer } from '@/hooks/useLocalizer';
import { joinDetails } from '@/i18n/localizer';
import { describeTireAdvice, describeUncertainTires } from '@/i18n/tireText';
import { databaseApi } from '@/store/databaseApi';

import { GaugeSheet } from './GaugeSheet';
import { TireCard } from './TireCard';
import { TireDiagram } from './TireDiagram';
import { Card, ListCard } from '../common/Card';
import { Column, Grid } from '../common/Layout';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Status';
import { AdviceCard } from '../reports/AdviceCard';
import { PhotoErrorNotices } from '../reports/PhotoErrorNotices';
import { ReportFooter } from '../reports/ReportFooter';

export function TireReport({ detail }: { detail: ReportDetail }) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { isNarrow } = useWindowClass();
  const [saveGaugeReading] = databaseApi.useSaveGaugeReadingMutation();
  const [gaugePosition, setGaugePosition] = useState<TirePosition | null>(null);

  const { report } = detail;
  const readings = [...report.tireReadings].sort((first, second) => first.minMm - second.minMm);
  const uncertainTires = describeUncertainTires(localizer, readings);
  const uncheckedPositions = TIRE_POSITIONS.filter(
    (position) => !readings.some((reading) => reading.position === position),
  );

  return (
    <>
      {uncertainTires !== null && <Notice tone="attention" text={uncertainTires} />}
      <Grid>
        <Column>
          <Card>
            <TireDiagram readings={readings} carHeight={isNarrow ? 108 : 160} />
          </Card>
          <PhotoErrorNotices report={report} />
          <AdviceCard text={describeTireAdvice(localizer, readings)} />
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
          initialDepths={readings.find(
            ({ position, measurementMethod }) =>
              position === gaugePosition && measurementMethod === 'gauge',
          )}
          onSave={(entry) => saveGaugeReading({ reportId: report.id, entry }).unwrap()}
          onClose={() => setGaugePosition(null)}
        />
      )}
    </>
  );
}

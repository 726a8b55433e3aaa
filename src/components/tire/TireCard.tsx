import { StyleSheet } from 'react-native';

import type { TireReportDetail } from '@/domain/reports/reportDetail';
import { getCoinMarginMm, type TireReading } from '@/domain/tire/tireReading';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLocalizer } from '@/hooks/useLocalizer';
import {
  describeMeasuringRequest,
  describeSafety,
  describeUniformity,
  listTireFacts,
} from '@/i18n/tireText';
import { spacing } from '@/theme/tokens';

import { DepthResult } from './DepthResult';
import { RemoveTireButton } from './RemoveTireButton';
import { TirePhotos } from './TirePhotos';
import { TreadProfileChart } from './TreadProfileChart';
import { AppText, Paragraph } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Column, Divider, Row, SplitRow } from '../common/Layout';
import { Notice, StatusBadge, StatusLabel } from '../common/Status';

interface TireCardProps {
  detail: TireReportDetail;
  reading: TireReading;
  onMeasure: () => unknown;
}

export function TireCard({ detail, reading, onMeasure }: TireCardProps) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const navigation = useAppNavigation();
  const { report } = detail;
  const { position, profile, alertThresholdMm } = reading;
  const name = t(`tire.positions.${position}`);
  const measuringRequest = describeMeasuringRequest(localizer, reading);

  return (
    <Card role="group" aria-label={name}>
      <SplitRow>
        <Row wrap gap={spacing.cardGap}>
          <TirePhotos report={report} reading={reading} />
          <Column gap={2} style={styles.name}>
            <AppText role="heading" variant="subheading">
              {name}
            </AppText>
            <StatusLabel {...describeSafety(localizer, reading)} />
          </Column>
        </Row>
        {profile && <StatusBadge {...describeUniformity(localizer, profile.uniformity)} />}
      </SplitRow>
      {profile ? (
        <TreadProfileChart depths={profile} alertThresholdMm={alertThresholdMm} />
      ) : (
        <DepthResult
          depthMm={reading.minMm}
          marginMm={getCoinMarginMm(reading)}
          alertThresholdMm={alertThresholdMm}
          hasStatus={false}
        />
      )}
      {profile && profile.uniformity !== 'even' && (
        <Paragraph>{t(`tire.wearCauses.${profile.uniformity}`)}</Paragraph>
      )}
      <Divider />
      {listTireFacts(localizer, detail, reading).map(({ label, text }) => (
        <SplitRow key={label}>
          <Paragraph>{label}</Paragraph>
          <AppText variant="smallStrong">{text}</AppText>
        </SplitRow>
      ))}
      {measuringRequest && <Notice tone="attention" text={measuringRequest} />}
      <Row>
        <Row fill wrap>
          <Button
            label={t(reading.measurementMethod === 'photo' ? 'measure.start' : 'tire.measureAgain')}
            variant={measuringRequest ? 'primary' : 'glass'}
            size="small"
            onPress={onMeasure}
            style={styles.action}
          />
          {reading.measurementMethod === 'gauge' && (
            <Button
              label={t('tire.correctValue')}
              variant="glass"
              size="small"
              onPress={() =>
                navigation.navigate('Measure', {
                  vehicleId: report.vehicleId,
                  positions: [position],
                  destination: { reportId: report.id },
                  correctedMeasurement: reading,
                })
              }
              style={styles.action}
            />
          )}
        </Row>
        <RemoveTireButton report={report} position={position} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  name: { flexShrink: 1 },
  action: { flexGrow: 1 },
});

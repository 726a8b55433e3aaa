import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { TireReportDetail } from '@/domain/reports/reportDetail';
import type { TireReading } from '@/domain/tire/tireReading';
import { useLocalizer } from '@/hooks/useLocalizer';
import {
  describeGaugeRequest,
  describeSafety,
  describeUniformity,
  listTireFacts,
} from '@/i18n/tireText';
import { radii, spacing } from '@/theme/tokens';

import { TreadPhoto } from './TreadPhoto';
import { TreadProfileChart } from './TreadProfileChart';
import { PhotoSheet } from '../capture/PhotoSheet';
import { AppText, Paragraph } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Column, Divider, Row, SplitRow } from '../common/Layout';
import { Notice, StatusBadge, StatusLabel } from '../common/Status';
import { Touchable } from '../common/Touchable';

interface TireCardProps {
  detail: TireReportDetail;
  reading: TireReading;
  onEnterGauge: () => void;
}

export function TireCard({ detail, reading, onEnterGauge }: TireCardProps) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const [isPhotoOpen, setIsPhotoOpen] = useState(false);
  const { position, profile } = reading;
  const uniformity = profile?.uniformity;
  const name = t(`tire.positions.${position}`);
  const photo = detail.report.photos.find(({ tirePosition }) => tirePosition === position);
  const gaugeRequest = describeGaugeRequest(localizer, reading);

  return (
    <Card role="group" aria-label={name}>
      <SplitRow>
        <Row gap={spacing.cardGap}>
          {photo && (
            <Touchable
              aria-label={t('tire.photo', { position: name })}
              onPress={() => setIsPhotoOpen(true)}
              style={styles.photo}
            >
              <TreadPhoto photo={photo} />
            </Touchable>
          )}
          <Column gap={2} style={styles.name}>
            <AppText role="heading" variant="subheading">
              {name}
            </AppText>
            <StatusLabel {...describeSafety(localizer, reading)} />
          </Column>
        </Row>
        <StatusBadge {...describeUniformity(localizer, uniformity)} />
      </SplitRow>
      {profile && <TreadProfileChart depths={profile} />}
      {uniformity && uniformity !== 'even' && (
        <Paragraph>{t(`tire.wearCauses.${uniformity}`)}</Paragraph>
      )}
      <Divider />
      {listTireFacts(localizer, detail, reading).map(({ label, text }) => (
        <SplitRow key={label}>
          <Paragraph>{label}</Paragraph>
          <AppText variant="smallStrong">{text}</AppText>
        </SplitRow>
      ))}
      {gaugeRequest && <Notice {...gaugeRequest} />}
      <Button
        label={t(gaugeRequest ? 'tire.confirmWithGauge' : 'tire.correctWithGauge')}
        variant={gaugeRequest ? 'primary' : 'glass'}
        size="small"
        onPress={onEnterGauge}
      />
      {isPhotoOpen && photo && (
        <PhotoSheet photo={photo} title={name} onClose={() => setIsPhotoOpen(false)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: { width: 56, height: 56, overflow: 'hidden', borderRadius: radii.control },
  name: { flexShrink: 1 },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Powertrain } from '@/domain/garage/vehicle';
import { useWindowClass } from '@/hooks/useLayout';
import { spacing } from '@/theme/tokens';

import { Caption, Paragraph } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Column, Divider, Row } from '../common/Layout';
import { Notice } from '../common/Status';

const TIPS = [
  { name: 'warm', icon: 'thermometer-outline' },
  { name: 'idle', icon: 'speedometer-outline' },
  { name: 'near', icon: 'phone-portrait-outline' },
  { name: 'quiet', icon: 'volume-mute-outline' },
] as const;

export function RecordingTips({ powertrain }: { powertrain: Powertrain | null }) {
  const { t } = useTranslation();
  const tipWidth = useWindowClass().hasLargeText ? '50%' : '25%';
  return (
    <>
      {powertrain === 'hybrid' && <Notice tone="fair" text={t('engineCapture.hybridTip')} />}
      <Card style={styles.card}>
        <Row wrap gap={0} align="flex-start">
          {TIPS.map(({ name, icon }) => (
            <Column key={name} style={{ width: tipWidth }} gap={spacing.xs} align="center">
              <Icon name={icon} size={22} />
              <Caption align="center">{t(`engineCapture.tips.${name}`)}</Caption>
            </Column>
          ))}
        </Row>
        <Divider />
        <Row gap={spacing.cardGap}>
          <Icon name="hand-left-outline" size={22} />
          <Paragraph>{t('engineCapture.safety')}</Paragraph>
        </Row>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.cardGap },
});

import { StyleSheet } from 'react-native';

import type { VehicleOverview } from '@/domain/condition/computeCondition';
import { useWindowClass } from '@/hooks/useLayout';
import { useLocalizer } from '@/hooks/useLocalizer';
import { describeCheckStatus } from '@/i18n/conditionText';
import { joinDetails } from '@/i18n/localizer';
import { describeModel } from '@/i18n/vehicleText';
import { colors, spacing } from '@/theme/tokens';

import { VehiclePicture } from './VehiclePicture';
import { AppText, Caption, Paragraph } from '../common/AppText';
import { TouchableCard } from '../common/Card';
import { FadeInView } from '../common/FadeInView';
import { CHECK_ICONS, Icon } from '../common/Icon';
import { Column, Divider, Row } from '../common/Layout';
import { StatusLabel } from '../common/Status';
import { Touchable } from '../common/Touchable';

interface VehicleCardProps {
  overview: VehicleOverview;
  onPress: () => void;
  onShowActions: () => void;
}

export function VehicleCard({ overview, onPress, onShowActions }: VehicleCardProps) {
  const localizer = useLocalizer();
  const { t, formatOdometer } = localizer;
  const { hasLargeText, isNarrow } = useWindowClass();
  const { vehicle, condition } = overview;
  const model = describeModel(vehicle);
  const odometer = formatOdometer(vehicle);
  const checkLabels = condition.applicableChecks.map(
    (type) =>
      `${t(`checks.${type}`)} ${describeCheckStatus(localizer, type, condition[type]).text}`,
  );

  return (
    <FadeInView>
      <TouchableCard
        aria-label={joinDetails(vehicle.nickname, model, odometer, ...checkLabels)}
        onPress={onPress}
        style={styles.card}
      >
        <Row style={styles.summary}>
          <Column fill gap={2}>
            <AppText variant="subheading">{vehicle.nickname}</AppText>
            {model ? <Paragraph>{model}</Paragraph> : null}
            {odometer ? <Caption>{odometer}</Caption> : null}
          </Column>
          {!hasLargeText && (
            <VehiclePicture overview={overview} style={{ width: isNarrow ? '30%' : '34%' }} />
          )}
        </Row>
        <Divider />
        <Row wrap gap={spacing.xs} align="flex-start">
          {condition.applicableChecks.map((type) => (
            <Column key={type} gap={2} style={hasLargeText ? styles.wideCheck : styles.check}>
              <Row gap={spacing.xs}>
                <Icon name={CHECK_ICONS[type]} size={16} color={colors.textMuted} />
                <Caption>{t(`checks.${type}`)}</Caption>
              </Row>
              <StatusLabel {...describeCheckStatus(localizer, type, condition[type])} isCompact />
            </Column>
          ))}
        </Row>
      </TouchableCard>
      <Touchable
        aria-label={t('garage.actionsFor', { nickname: vehicle.nickname })}
        onPress={onShowActions}
        style={styles.actions}
      >
        <Icon name="ellipsis-vertical" size={18} color={colors.textMuted} />
      </Touchable>
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  summary: { flexGrow: 1, paddingRight: spacing.md },
  check: { flex: 1 },
  wideCheck: { width: '100%' },
  actions: {
    position: 'absolute',
    top: spacing.xs,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

import { StyleSheet } from 'react-native';

import { MAX_ALERT_THRESHOLD_MM, MIN_ALERT_THRESHOLD_MM } from '@/domain/settings/settings';
import { roundDepth } from '@/domain/tire/tire';
import { useLocalizer } from '@/hooks/useLocalizer';
import { usePermission } from '@/hooks/usePermission';
import { useChangeSettings, useSettings } from '@/hooks/useSettings';
import { joinDetails } from '@/i18n/localizer';
import { spacing } from '@/theme/tokens';

import { AppText } from '../common/AppText';
import { IconButton } from '../common/Button';
import { ListCard } from '../common/Card';
import { IconTile } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Status';
import { SwitchRow } from '../common/SwitchRow';

const THRESHOLD_STEP_MM = 0.1;

function ThresholdStepper() {
  const { t, depthUnit, formatDepth } = useLocalizer();
  const { alertThresholdMm } = useSettings();
  const changeSettings = useChangeSettings();
  const stepThreshold = (stepMm: number) =>
    changeSettings({ alertThresholdMm: roundDepth(alertThresholdMm + stepMm) });
  // A step is smaller than 0.5/32 in, so millimeters are always shown.
  const value = joinDetails(
    t('formats.depth.mm', { value: alertThresholdMm.toFixed(1) }),
    depthUnit === '32nds' && formatDepth(alertThresholdMm),
  );

  return (
    <Row aria-live="polite" justify="space-between" style={styles.stepper}>
      <IconButton
        icon="remove"
        label={t('settings.lowerThreshold')}
        disabled={alertThresholdMm <= MIN_ALERT_THRESHOLD_MM}
        onPress={() => stepThreshold(-THRESHOLD_STEP_MM)}
      />
      <AppText variant="subheading" align="center">
        {value}
      </AppText>
      <IconButton
        icon="add"
        label={t('settings.raiseThreshold')}
        disabled={alertThresholdMm >= MAX_ALERT_THRESHOLD_MM}
        onPress={() => stepThreshold(THRESHOLD_STEP_MM)}
      />
    </Row>
  );
}

export function AlertSettings() {
  const { t } = useLocalizer();
  const { remindersOn } = useSettings();
  const changeSettings = useChangeSettings();
  const notifications = usePermission('notifications');

  async function setRemindersOn(isOn: boolean) {
    await changeSettings({ remindersOn: isOn });
    if (isOn) await notifications.requestPermission();
  }

  return (
    <>
      <ListCard>
        <Column gap={0}>
          <ListRow
            leading={<IconTile name="disc-outline" />}
            title={t('settings.threshold')}
            subtitle={t('settings.thresholdHint')}
          />
          <ThresholdStepper />
        </Column>
        <SwitchRow
          icon="notifications-outline"
          title={t('settings.reminders')}
          subtitle={t('settings.remindersHint')}
          value={remindersOn}
          onChange={setRemindersOn}
        />
      </ListCard>
      {remindersOn && notifications.status === 'denied' && (
        <Notice tone="attention" text={t('settings.remindersBlocked')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  stepper: { paddingBottom: spacing.cardGap },
});

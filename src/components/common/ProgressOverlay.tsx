import { Overlay } from '@gluestack-ui/overlay';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { logRejection } from '@/services/diagnostics/errorLog';
import { colors, spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { Column, SplitRow } from './Layout';
import { ProgressBar } from './ProgressBar';

const KEEP_AWAKE_TAG = 'progress';

interface ProgressOverlayProps {
  title: string;
  fraction: number;
  onCancel: () => void;
}

/**
 * Blocks input and keeps the screen awake while a task needs the data to stay unchanged. It is not
 * a `Modal`, because iOS cannot present the share sheet while a modal is being dismissed.
 */
export function ProgressOverlay({ title, fraction, onCancel }: ProgressOverlayProps) {
  const { t } = useTranslation();
  const percent = Math.round(fraction * 100);

  useEffect(() => {
    // Both calls reject when Android has no current activity.
    void logRejection('activate keep-awake', activateKeepAwakeAsync(KEEP_AWAKE_TAG));
    return () => void logRejection('deactivate keep-awake', deactivateKeepAwake(KEEP_AWAKE_TAG));
  }, []);

  return (
    <Overlay isOpen onRequestClose={onCancel}>
      <View aria-modal style={styles.scrim}>
        <Card style={styles.card}>
          <Column
            accessible
            role="progressbar"
            aria-label={title}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
          >
            <SplitRow>
              <AppText variant="bodyStrong">{title}</AppText>
              <AppText variant="bodyStrong">{`${percent}%`}</AppText>
            </SplitRow>
            <ProgressBar fraction={fraction} />
          </Column>
          <Button label={t('common.cancel')} variant="outline" onPress={onCancel} />
        </Card>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.screen,
    backgroundColor: colors.scrim,
  },
  card: {
    gap: spacing.lg,
    width: '100%',
    maxWidth: 400,
    padding: spacing.lg,
    backgroundColor: colors.sheet,
  },
});

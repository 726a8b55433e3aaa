import { Overlay } from '@gluestack-ui/overlay';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { Card } from './Card';
import { SplitRow } from './Layout';
import { ProgressBar } from './ProgressBar';

/**
 * Blocks input while a task needs the data to stay unchanged. It is not a `Modal`, because iOS
 * cannot present the share sheet while a modal is being dismissed.
 */
export function ProgressOverlay({ title, fraction }: { title: string; fraction: number }) {
  const percent = Math.round(fraction * 100);
  return (
    <Overlay isOpen>
      <View aria-modal style={styles.scrim}>
        <Card
          accessible
          role="progressbar"
          aria-label={title}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={styles.card}
        >
          <SplitRow>
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText variant="bodyStrong">{`${percent}%`}</AppText>
          </SplitRow>
          <ProgressBar fraction={fraction} />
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
  card: { width: '100%', maxWidth: 400, padding: spacing.lg, backgroundColor: colors.sheet },
});

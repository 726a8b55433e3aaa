import { StyleSheet, View } from 'react-native';

import { clamp } from '@/domain/common/numbers';
import { colors, radii } from '@/theme/tokens';

const BAR_HEIGHT = 8;

/** Decorative: the caller shows the value as text beside it. */
export function ProgressBar({
  fraction,
  color = colors.accent,
}: {
  fraction: number;
  color?: string;
}) {
  const width = `${clamp(fraction, 0, 1) * 100}%` as const;
  return (
    <View style={styles.track}>
      <View style={[styles.fill, { width, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: BAR_HEIGHT, borderRadius: radii.pill, backgroundColor: colors.track },
  fill: { height: BAR_HEIGHT, minWidth: BAR_HEIGHT, borderRadius: radii.pill },
});

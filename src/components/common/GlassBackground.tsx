import { BlurView } from 'expo-blur';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/theme/tokens';

/** Fills its parent. The tint alone gives enough contrast on Android, which draws no blur here. */
export function GlassBackground() {
  return (
    <BlurView tint="dark" intensity={30} style={StyleSheet.absoluteFill}>
      <View style={styles.tint} />
    </BlurView>
  );
}

const styles = StyleSheet.create({
  tint: { flex: 1, backgroundColor: colors.bar },
});

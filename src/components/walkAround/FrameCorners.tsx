import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/theme/tokens';

const LINE_WIDTH = 3;
const CORNERS = [
  { top: 0, left: 0, borderTopWidth: LINE_WIDTH, borderLeftWidth: LINE_WIDTH },
  { top: 0, right: 0, borderTopWidth: LINE_WIDTH, borderRightWidth: LINE_WIDTH },
  { bottom: 0, left: 0, borderBottomWidth: LINE_WIDTH, borderLeftWidth: LINE_WIDTH },
  { bottom: 0, right: 0, borderBottomWidth: LINE_WIDTH, borderRightWidth: LINE_WIDTH },
];

/** Marks the part of the viewfinder that the panel should fill. */
export function FrameCorners() {
  return (
    <View style={styles.frame}>
      {CORNERS.map((corner, index) => (
        <View key={index} style={[styles.corner, corner]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { ...StyleSheet.absoluteFill, margin: spacing.cardGap, pointerEvents: 'none' },
  corner: { position: 'absolute', width: 32, height: 32, borderColor: colors.text },
});

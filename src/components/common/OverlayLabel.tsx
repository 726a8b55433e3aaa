import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/theme/tokens';

import { AppText, DIAGRAM_FONT_SCALE, MaxFontScaleContext } from './AppText';

/** A caption that stays legible on top of any photo. */
export function OverlayLabel({ text }: { text: string }) {
  return (
    <View style={styles.label}>
      <MaxFontScaleContext value={DIAGRAM_FONT_SCALE}>
        <AppText variant="captionStrong" align="center">
          {text}
        </AppText>
      </MaxFontScaleContext>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
    borderRadius: radii.card,
    backgroundColor: colors.overlayLabel,
  },
});

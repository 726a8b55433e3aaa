import { createContext, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { colors } from '@/theme/tokens';
import { getFontStyle, TEXT_VARIANTS, type TextVariant } from '@/theme/typography';

/** Limits the system text size inside diagrams, camera overlays and exported images. */
export const MaxFontScaleContext = createContext(Infinity);
export const DIAGRAM_FONT_SCALE = 1.2;
/** For text that never scrolls away, which would otherwise crowd out the content. */
export const FIXED_BAR_FONT_SCALE = 1.4;

export function useMaxFontScale(variant: TextVariant): number {
  return Math.min(TEXT_VARIANTS[variant].maxScale, useContext(MaxFontScaleContext));
}

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: string;
  align?: 'left' | 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = colors.text,
  align,
  style,
  ...textProps
}: AppTextProps) {
  const { i18n } = useTranslation();
  const maxFontScale = useMaxFontScale(variant);
  const { font, fontSize, lineHeight } = TEXT_VARIANTS[variant];
  return (
    <Text
      {...textProps}
      maxFontSizeMultiplier={maxFontScale}
      style={[
        styles.text,
        getFontStyle(font, i18n.language),
        { fontSize, lineHeight, color, textAlign: align },
        style,
      ]}
    />
  );
}

/** Running text on a card or on the background. */
export function Paragraph(props: AppTextProps) {
  return <AppText variant="small" color={colors.textSecondary} {...props} />;
}

/** Muted text. It has enough contrast only on a card. */
export function Caption(props: AppTextProps) {
  return <AppText variant="caption" color={colors.textMuted} {...props} />;
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%', fontVariant: ['lining-nums'] },
});

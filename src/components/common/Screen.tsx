import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { useContext, type PropsWithChildren, type ReactNode, type Ref } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { backgroundGradient, sizes, spacing } from '@/theme/tokens';

import { FIXED_BAR_FONT_SCALE, MaxFontScaleContext } from './AppText';
import { RevealingScrollView } from './ScrollIntoView';

interface ScreenProps extends PropsWithChildren {
  header?: ReactNode;
  /** The main action. It stays above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** A full-width bar at the bottom edge, which applies the bottom inset itself. */
  bottomBar?: ReactNode;
  /** False when `children` scroll by themselves. */
  isScrollable?: boolean;
  scrollRef?: Ref<ScrollView>;
}

/** Returns the padding that keeps content clear of the tab bar or the home indicator. */
export function useBottomPadding(): number {
  const insets = useSafeAreaInsets();
  return (useContext(BottomTabBarHeightContext) ?? insets.bottom) + spacing.md;
}

/** Owns the background, the safe area, keyboard avoidance and scrolling. */
export function Screen(props: ScreenProps) {
  const { header, footer, bottomBar, isScrollable = true, scrollRef, children } = props;
  const { top, left, right } = useSafeAreaInsets();
  const edgePadding = useBottomPadding();
  const paddingBottom = bottomBar ? spacing.md : edgePadding;

  return (
    <LinearGradient {...backgroundGradient} style={styles.fill}>
      {/* Android draws edge to edge, so it needs the same padding behavior as iOS. */}
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.fill, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
      >
        <View style={styles.section}>{header}</View>
        {isScrollable ? (
          <RevealingScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.section,
              styles.content,
              { paddingBottom: footer ? spacing.sm : paddingBottom },
            ]}
          >
            {children}
          </RevealingScrollView>
        ) : (
          <View style={[styles.section, styles.fill]}>{children}</View>
        )}
        {footer ? (
          <View style={[styles.section, styles.footer, { paddingBottom }]}>
            <MaxFontScaleContext value={FIXED_BAR_FONT_SCALE}>{footer}</MaxFontScaleContext>
          </View>
        ) : null}
        {bottomBar}
      </KeyboardAvoidingView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  section: {
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.screen,
  },
  content: { flexGrow: 1, gap: spacing.cardGap },
  footer: { maxWidth: sizes.narrowContentMaxWidth, gap: spacing.sm, paddingTop: spacing.sm },
});

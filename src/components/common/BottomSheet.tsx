import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getErrorCode, type ErrorCode } from '@/domain/common/errors';
import { ErrorHandlerContext } from '@/hooks/useAction';
import { useSheetMotion } from '@/hooks/useSheetMotion';
import { describeError } from '@/i18n/errorText';
import { logError } from '@/services/diagnostics/errorLog';
import { colors, radii, sizes, spacing } from '@/theme/tokens';

import { AppText, FIXED_BAR_FONT_SCALE, MaxFontScaleContext } from './AppText';
import { IconButton } from './Button';
import { Row } from './Layout';
import { RevealingScrollView, ScrollIntoView } from './ScrollIntoView';
import { SheetStackProvider, useIsSheetPresented } from './SheetStack';
import { Notice } from './Status';
import { useTapLock } from './TapLock';

export interface BottomSheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
  /** The main action. It does not scroll, and stays above the keyboard. */
  footer?: ReactNode;
}

/** Visible while mounted, unless a newer sheet is mounted too. */
export function BottomSheet(props: BottomSheetProps) {
  return useIsSheetPresented() ? <SheetModal {...props} /> : null;
}

/** The modal covers toasts, so errors of its own actions appear inside it. */
function SheetModal({ title, onClose, footer, children }: BottomSheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { isLocked } = useTapLock();
  const { dismissSheet, isSlidingOut, dragGesture, handleLayout, sheetStyle, scrimStyle } =
    useSheetMotion(onClose);
  const [errorCode, setErrorCode] = useState<ErrorCode | null>(null);
  const paddingBottom = insets.bottom + spacing.screen;
  // An open keyboard belongs to a field that the sheet covers.
  useEffect(() => Keyboard.dismiss(), []);

  function showError(error: unknown): void {
    logError('show error in sheet', error);
    setErrorCode(getErrorCode(error));
  }

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={dismissSheet}>
      {/* On Android a modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView>
        <Animated.View style={[styles.scrim, scrimStyle]} />
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.container, { paddingTop: insets.top + spacing.sm }]}
        >
          <Pressable
            aria-hidden
            disabled={isLocked}
            tabIndex={-1}
            style={StyleSheet.absoluteFill}
            onPress={dismissSheet}
          />
          <Animated.View
            aria-hidden={isSlidingOut}
            onAccessibilityEscape={dismissSheet}
            onLayout={handleLayout}
            style={[styles.sheet, isSlidingOut && styles.inert, sheetStyle]}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false} style={styles.header}>
                <View style={styles.handle} />
                <Row justify="space-between">
                  <AppText role="heading" variant="heading">
                    {title}
                  </AppText>
                  <IconButton icon="close" label={t('common.close')} onPress={dismissSheet} />
                </Row>
              </View>
            </GestureDetector>
            <ErrorHandlerContext value={showError}>
              <RevealingScrollView
                keyboardShouldPersistTaps="handled"
                alwaysBounceVertical={false}
                contentContainerStyle={[styles.content, !footer && { paddingBottom }]}
              >
                {errorCode && (
                  <ScrollIntoView>
                    <Notice tone="urgent" {...describeError(t, errorCode)} />
                  </ScrollIntoView>
                )}
                <MaxFontScaleContext value={Infinity}>
                  {/* A nested sheet is presented by this modal's own view controller. */}
                  <SheetStackProvider>{children}</SheetStackProvider>
                </MaxFontScaleContext>
              </RevealingScrollView>
              {footer ? (
                <View style={[styles.footer, { paddingBottom }]}>
                  <MaxFontScaleContext value={FIXED_BAR_FONT_SCALE}>{footer}</MaxFontScaleContext>
                </View>
              ) : null}
            </ErrorHandlerContext>
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  container: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.narrowContentMaxWidth,
    alignSelf: 'center',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.sheet,
  },
  inert: { pointerEvents: 'none' },
  header: { gap: spacing.xs, paddingHorizontal: spacing.screen, paddingVertical: spacing.sm },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.controlBorder,
  },
  content: { gap: spacing.cardGap, paddingHorizontal: spacing.screen },
  footer: { paddingHorizontal: spacing.screen, paddingTop: spacing.cardGap },
});

import { useEffect, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
} from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getErrorCode, type ErrorCode } from '@/domain/common/errors';
import { ErrorHandlerContext } from '@/hooks/useAction';
import { describeError } from '@/i18n/errorText';
import { logError } from '@/services/diagnostics/errorLog';
import { colors, durationsMs, radii, sizes, spacing } from '@/theme/tokens';

import { AppText, MaxFontScaleContext } from './AppText';
import { IconButton } from './Button';
import { Row } from './Layout';
import { SheetStackProvider, useIsSheetPresented } from './SheetStack';
import { Notice } from './Status';
import { useTapLock } from './TapLock';

const SLIDE_DISTANCE = 80;

export interface BottomSheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
}

/** Visible while mounted, unless a newer sheet is mounted too. */
export function BottomSheet(props: BottomSheetProps) {
  return useIsSheetPresented() ? <SheetModal {...props} /> : null;
}

/** The modal covers toasts, so errors of its own actions appear inside it. */
function SheetModal({ title, onClose, children }: BottomSheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { isLocked } = useTapLock();
  const [errorCode, setErrorCode] = useState<ErrorCode | null>(null);
  // KeyboardAvoidingView notices only a keyboard that opens after it has mounted.
  useEffect(() => Keyboard.dismiss(), []);

  const offset = useSharedValue(SLIDE_DISTANCE);
  useEffect(() => {
    offset.set(withTiming(0, { duration: durationsMs.fast }));
  }, [offset]);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  function showError(error: unknown): void {
    logError('show error in sheet', error);
    setErrorCode(getErrorCode(error));
  }

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { paddingTop: insets.top + spacing.sm }]}
      >
        <Pressable
          disabled={isLocked}
          aria-hidden
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={onClose}
        />
        <Animated.View onAccessibilityEscape={onClose} style={[styles.sheet, slideStyle]}>
          <Row justify="space-between" style={styles.header}>
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </Row>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={[
              styles.content,
              { paddingBottom: insets.bottom + spacing.screen },
            ]}
          >
            {errorCode && <Notice tone="urgent" {...describeError(t, errorCode)} />}
            <ErrorHandlerContext value={showError}>
              <MaxFontScaleContext value={Infinity}>
                {/* A nested sheet is presented by this modal's own view controller. */}
                <SheetStackProvider>{children}</SheetStackProvider>
              </MaxFontScaleContext>
            </ErrorHandlerContext>
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.narrowContentMaxWidth,
    alignSelf: 'center',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.sheet,
  },
  header: { paddingHorizontal: spacing.screen, paddingTop: spacing.md, paddingBottom: spacing.sm },
  content: { gap: spacing.cardGap, paddingHorizontal: spacing.screen },
});

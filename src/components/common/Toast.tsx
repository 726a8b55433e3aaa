import { OverlayProvider } from '@gluestack-ui/overlay';
import { createToastHook, ToastProvider } from '@gluestack-ui/toast';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Platform, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getErrorCode } from '@/domain/common/errors';
import { ErrorHandlerContext } from '@/hooks/useAction';
import { describeError } from '@/i18n/errorText';
import { joinDetails } from '@/i18n/localizer';
import { logError } from '@/services/diagnostics/errorLog';
import { radii, sizes, spacing } from '@/theme/tokens';
import type { StatusText } from '@/theme/tones';

import { FadeInView } from './FadeInView';
import { GlassBackground } from './GlassBackground';
import { Notice } from './Status';
import { Touchable } from './Touchable';

const TOAST_DURATION_MS = 5000;

interface ToastMessage extends StatusText {
  title?: string;
}

/** gluestack removes a hidden toast only when it is given a presence component. */
function ToastPresence({ children }: PropsWithChildren) {
  return children;
}

const useGluestackToast = createToastHook(FadeInView, ToastPresence);

function ToastCard({ message, onPress }: { message: ToastMessage; onPress: () => void }) {
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const width = Math.min(window.width, sizes.narrowContentMaxWidth) - 2 * spacing.screen;
  // gluestack wraps toasts in React Native's SafeAreaView, which applies insets only on iOS.
  const marginTop = spacing.sm + (Platform.OS === 'ios' ? 0 : insets.top);
  return (
    <Touchable
      role="alert"
      aria-label={joinDetails(message.title, message.text)}
      onPress={onPress}
      style={[styles.toast, { width, marginTop }]}
    >
      <GlassBackground />
      <Notice {...message} />
    </Touchable>
  );
}

export function useShowToast(): (message: ToastMessage) => void {
  const toast = useGluestackToast();
  return (message) => {
    AccessibilityInfo.announceForAccessibility(`${message.title ?? ''} ${message.text}`);
    toast.closeAll();
    toast.show({
      placement: 'top',
      duration: TOAST_DURATION_MS,
      render: ({ id }) => <ToastCard message={message} onPress={() => toast.close(id)} />,
    });
  };
}

function ErrorToastProvider({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const showError = (error: unknown) => {
    logError('show error toast', error);
    showToast({ tone: 'urgent', ...describeError(t, getErrorCode(error)) });
  };
  return <ErrorHandlerContext value={showError}>{children}</ErrorHandlerContext>;
}

export function ToastHost({ children }: PropsWithChildren) {
  return (
    <OverlayProvider>
      <ToastProvider>
        <ErrorToastProvider>{children}</ErrorToastProvider>
      </ToastProvider>
    </OverlayProvider>
  );
}

const styles = StyleSheet.create({
  toast: { overflow: 'hidden', borderRadius: radii.card },
});

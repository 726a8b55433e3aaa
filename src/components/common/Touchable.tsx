import * as Haptics from 'expo-haptics';
import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useAction } from '@/hooks/useAction';
import { logRejection } from '@/services/diagnostics/errorLog';
import { sizes } from '@/theme/tokens';

import { useTapLock } from './TapLock';

export interface TouchableProps extends Omit<PressableProps, 'onPress' | 'style' | 'children'> {
  /** Required because Android never clears `aria-busy` from an unlabelled view. */
  'aria-label': string;
  /** May return a promise; see `useAction`. */
  onPress: () => unknown;
  /** Set it when a press puts another control under the finger, which a double tap would hit. */
  locksTaps?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode | ((isPending: boolean) => ReactNode);
}

/** The base of every control: minimum size, pressed state, haptics and double-tap protection. */
export function Touchable({ onPress, locksTaps, style, children, ...props }: TouchableProps) {
  const { isLocked, lockTaps } = useTapLock();
  const [handlePress, isPending] = useAction(() => {
    if (locksTaps) lockTaps();
    void logRejection('play haptics', Haptics.selectionAsync());
    return onPress();
  });

  return (
    <Pressable
      role="button"
      aria-busy={isPending}
      {...props}
      disabled={isLocked || props.disabled}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    >
      {typeof children === 'function' ? children(isPending) : children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});

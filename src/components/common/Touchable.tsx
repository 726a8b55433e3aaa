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
import { sizes } from '@/theme/tokens';

export interface TouchableProps extends Omit<PressableProps, 'onPress' | 'style' | 'children'> {
  /** May return a promise; see `useAction`. */
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
  children: ReactNode | ((isPending: boolean) => ReactNode);
}

/** The base of every control: minimum size, pressed state, haptics and double-tap protection. */
export function Touchable({ onPress, style, children, ...props }: TouchableProps) {
  const [handlePress, isPending] = useAction(() => {
    // Some devices have no vibration motor.
    Haptics.selectionAsync().catch(() => undefined);
    return onPress();
  });

  return (
    <Pressable
      role="button"
      aria-busy={isPending}
      {...props}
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

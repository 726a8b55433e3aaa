import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const CONTENT_COLORS = {
  primary: colors.onAccent,
  outline: colors.text,
  glass: colors.text,
  overlay: colors.text,
  danger: colors.onLight,
};

interface BaseButtonProps extends Omit<TouchableProps, 'children' | 'aria-label'> {
  label: string;
  /** Replaces `label` for screen readers. */
  'aria-label'?: string;
  variant?: keyof typeof CONTENT_COLORS;
}

interface ButtonProps extends BaseButtonProps {
  size?: 'regular' | 'small';
  icon?: IconName;
}

export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  style,
  ...props
}: ButtonProps) {
  const color = CONTENT_COLORS[variant];
  const isSmall = size === 'small';
  return (
    <Touchable
      aria-label={label}
      {...props}
      style={[styles.button, styles[variant], styles[size], style]}
    >
      {(isPending) => (
        <>
          {isPending && <ActivityIndicator color={color} />}
          {!isPending && icon && <Icon name={icon} size={isSmall ? 18 : 20} color={color} />}
          <AppText variant={isSmall ? 'smallStrong' : 'bodyStrong'} color={color} align="center">
            {label}
          </AppText>
        </>
      )}
    </Touchable>
  );
}

/** A round button whose `label` is only for screen readers. */
export function IconButton({
  label,
  icon,
  variant = 'glass',
  style,
  ...props
}: BaseButtonProps & { icon: IconName }) {
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      {...props}
      style={[styles.button, styles[variant], styles.round, style]}
    >
      {(isPending) =>
        isPending ? (
          <ActivityIndicator color={color} />
        ) : (
          <Icon name={icon} size={22} color={color} />
        )
      }
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  regular: {
    minHeight: sizes.control,
    paddingHorizontal: spacing.cardGap,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  small: { flexShrink: 1, gap: 6, paddingHorizontal: 14, borderRadius: radii.sheet },
  round: { width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radii.pill },
  primary: { backgroundColor: colors.accent },
  outline: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.controlBorder },
  glass: { backgroundColor: colors.control },
  overlay: { backgroundColor: colors.overlayLabel },
  danger: { backgroundColor: colors.urgentFill },
});

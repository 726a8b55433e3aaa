import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';

interface MessageViewProps extends PropsWithChildren {
  illustration: ReactNode;
  title: string;
  message: string;
}

/** The empty, denied and error states. `children` are the actions. */
export function MessageView({ illustration, title, message, children }: MessageViewProps) {
  return (
    <Column gap={spacing.lg} style={styles.container}>
      <Column align="center">{illustration}</Column>
      <Column gap={spacing.sm} aria-live="polite">
        <AppText role="heading" variant="headline" align="center">
          {title}
        </AppText>
        <AppText color={colors.textSecondary} align="center">
          {message}
        </AppText>
      </Column>
      <Column>{children}</Column>
    </Column>
  );
}

export function MessageIcon({ name, color = colors.accent }: { name: IconName; color?: string }) {
  return (
    <View style={styles.icon}>
      <Icon name={name} size={48} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 400,
    alignSelf: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.lg,
  },
  icon: {
    padding: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.pill,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
});

import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useWindowClass } from '@/hooks/useLayout';
import { joinDetails } from '@/i18n/localizer';
import { colors, spacing } from '@/theme/tokens';

import { AppText, Caption } from './AppText';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  titleColor?: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Replaces the chevron of a row that has `onPress`. */
  trailing?: ReactNode;
  /** What `trailing` says, for screen readers. */
  trailingLabel?: string;
  onPress?: () => unknown;
}

export function ListRow(props: ListRowProps) {
  const { title, titleColor, subtitle, leading, trailing, trailingLabel, onPress } = props;
  const { hasLargeText } = useWindowClass();
  const content = (
    <>
      {leading}
      <Column fill gap={2} align="flex-start">
        <AppText variant="bodyStrong" color={titleColor}>
          {title}
        </AppText>
        {subtitle ? <Caption>{subtitle}</Caption> : null}
        {hasLargeText && trailing}
      </Column>
      {!hasLargeText && trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;

  return (
    <Touchable
      aria-label={joinDetails(title, subtitle, trailingLabel)}
      onPress={onPress}
      style={styles.row}
    >
      {(isPending) => (
        <>
          {content}
          {isPending && <ActivityIndicator color={colors.textMuted} />}
          {!isPending && !trailing && (
            <Icon name="chevron-forward" size={18} color={colors.textMuted} />
          )}
        </>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.cardGap, paddingVertical: 10 },
});

import { Children, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { useWindowClass } from '@/hooks/useLayout';
import { colors, spacing } from '@/theme/tokens';

interface FlexProps extends ViewProps {
  gap?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes an equal share of the parent's free space. */
  fill?: boolean;
}

export function Column({
  gap = spacing.cardGap,
  align,
  justify,
  fill,
  style,
  ...props
}: FlexProps) {
  const layout = { gap, alignItems: align, justifyContent: justify };
  return <View {...props} style={[layout, fill && styles.fill, style]} />;
}

export function Row({ wrap, style, ...props }: FlexProps & { wrap?: boolean }) {
  const rowStyle = [styles.row, wrap && styles.wrap, style];
  return <Column gap={spacing.sm} align="center" {...props} style={rowStyle} />;
}

/** Pushes its children to opposite ends, and stacks them when they do not fit on one line. */
export function SplitRow({ children }: PropsWithChildren) {
  return (
    <Row wrap justify="space-between" style={styles.splitRow}>
      {children}
    </Row>
  );
}

interface TwoColumnsProps {
  first: ReactNode;
  second: ReactNode;
  /** Centers both columns in the free height of the screen. */
  isCentered?: boolean;
}

/** Side by side on a tablet; stacked on a phone. */
export function TwoColumns({ first, second, isCentered }: TwoColumnsProps) {
  const { isWide } = useWindowClass();
  const alignment = isCentered ? 'center' : 'flex-start';
  return (
    <Column
      align={isWide ? alignment : 'stretch'}
      style={[isWide && styles.wideColumns, isCentered && styles.centered]}
    >
      <Column fill={isWide}>{first}</Column>
      <Column fill={isWide}>{second}</Column>
    </Column>
  );
}

/** Two cells a row on a tablet; one on a phone. */
export function Grid({ children }: PropsWithChildren) {
  const { isWide } = useWindowClass();
  return (
    <View style={styles.grid}>
      {Children.map(children, (child) =>
        isValidElement(child) ? (
          <View style={[styles.cell, { width: isWide ? '50%' : '100%' }]}>{child}</View>
        ) : null,
      )}
    </View>
  );
}

export function Divider() {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', maxWidth: '100%' },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1 },
  splitRow: { rowGap: spacing.xs },
  wideColumns: { flexDirection: 'row', gap: spacing.screen },
  centered: { flexGrow: 1, justifyContent: 'center' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.cardGap / 2 },
  cell: { padding: spacing.cardGap / 2 },
  divider: { height: 1, backgroundColor: colors.control },
});

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useWindowClass } from '@/hooks/useLayout';
import { spacing } from '@/theme/tokens';

import { Column, Row } from '../common/Layout';

/** Two footer buttons that share the free width. Large text stacks them. */
export function ButtonPair({ first, second }: { first: ReactNode; second: ReactNode }) {
  const { hasLargeText } = useWindowClass();
  if (hasLargeText) {
    return (
      <Column gap={spacing.sm}>
        {first}
        {second}
      </Column>
    );
  }
  return (
    <Row gap={spacing.cardGap}>
      <Column style={styles.button}>{first}</Column>
      <Column style={styles.button}>{second}</Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1 },
});

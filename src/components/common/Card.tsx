import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radii, spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Divider, Row } from './Layout';
import { Touchable, type TouchableProps } from './Touchable';

export function Card({ style, ...props }: ViewProps) {
  return <View {...props} style={[styles.card, style]} />;
}

export function TouchableCard({ style, ...props }: TouchableProps) {
  return <Touchable {...props} style={[styles.card, style]} />;
}

/** A card of rows with dividers between them. */
export function ListCard({ children }: PropsWithChildren) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={styles.list}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

export function CardTitle({ icon, title }: { icon: IconName; title: string }) {
  return (
    <Row>
      <Icon name={icon} color={colors.accent} />
      <AppText role="heading" variant="bodyStrong">
        {title}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.cardGap,
    padding: spacing.md,
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  list: { gap: 0, paddingVertical: spacing.xs },
});

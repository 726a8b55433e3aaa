import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@/theme/tokens';

import { AppText, FIXED_BAR_FONT_SCALE, MaxFontScaleContext } from './AppText';
import { IconButton } from './Button';
import { Column, Row, SplitRow } from './Layout';

interface HeaderProps {
  title: string;
  action?: ReactNode;
}

export function StackHeader({ title, action, isClosable }: HeaderProps & { isClosable?: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row style={styles.header}>
      <IconButton
        icon={isClosable ? 'close' : 'chevron-back'}
        label={t(isClosable ? 'common.close' : 'common.back')}
        onPress={() => navigation.goBack()}
      />
      <AppText
        role="heading"
        variant="heading"
        align="center"
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.action}>{action}</View>
    </Row>
  );
}

export function TabHeader({ title, subtitle, action }: HeaderProps & { subtitle: string }) {
  return (
    <Row style={styles.header}>
      <Column fill gap={0}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <MaxFontScaleContext value={FIXED_BAR_FONT_SCALE}>
          <AppText color={colors.textSecondary}>{subtitle}</AppText>
        </MaxFontScaleContext>
      </Column>
      {action}
    </Row>
  );
}

export function SectionHeader({ title, count, action }: HeaderProps & { count?: number }) {
  return (
    <SplitRow>
      <Row style={styles.section}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        {count !== undefined && (
          <View style={styles.count}>
            <AppText variant="captionStrong" color={colors.onAccent} align="center">
              {count}
            </AppText>
          </View>
        )}
      </Row>
      {action}
    </SplitRow>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: spacing.cardGap },
  title: { flex: 1 },
  action: { minWidth: sizes.touchTarget },
  section: { paddingVertical: spacing.xs },
  count: {
    minWidth: 24,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
});

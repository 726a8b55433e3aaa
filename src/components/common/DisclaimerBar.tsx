import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '@/theme/tokens';

import { Caption, FIXED_BAR_FONT_SCALE, MaxFontScaleContext } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';

export function DisclaimerBar() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const paddingBottom = Math.max(insets.bottom, spacing.cardGap);
  return (
    <Row justify="center" style={[styles.bar, { paddingBottom }]}>
      <Icon name="information-circle-outline" size={16} color={colors.textSecondary} />
      <MaxFontScaleContext value={FIXED_BAR_FONT_SCALE}>
        <Caption color={colors.textSecondary}>{t('common.shortDisclaimer')}</Caption>
      </MaxFontScaleContext>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingTop: spacing.cardGap,
    paddingHorizontal: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.cardBorder,
    backgroundColor: colors.bar,
  },
});

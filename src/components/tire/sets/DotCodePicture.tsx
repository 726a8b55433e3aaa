import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { colors, radii, spacing } from '@/theme/tokens';
import { TONE_FILLS } from '@/theme/tones';

import { AppText, Caption } from '../../common/AppText';
import { Figure } from '../../common/Figure';
import { Column, Row } from '../../common/Layout';

const SPOKES_PATH = 'M44 44V22M44 44L65 37M44 44L57 62M44 44L31 62M44 44L23 37';

/** A wheel with the code's place marked on its sidewall, beside an enlarged example. */
export function DotCodePicture() {
  const { t } = useTranslation();
  return (
    <Figure label={t('tireSet.pictureLabel')}>
      <Row gap={0} justify="center">
        <Svg width={100} height={88} style={styles.wheel}>
          <Circle
            cx={44}
            cy={44}
            r={42}
            fill={colors.onLight}
            stroke={TONE_FILLS.neutral}
            strokeWidth={3}
            strokeDasharray="5 2"
          />
          <Circle
            cx={44}
            cy={44}
            r={23}
            fill={colors.sheet}
            stroke={colors.textMuted}
            strokeWidth={3}
          />
          <Path d={SPOKES_PATH} stroke={colors.textMuted} strokeWidth={4} />
          <Circle cx={44} cy={44} r={6} fill={colors.textMuted} />
          <Path
            d="M73 30.5A32 32 0 0 1 73 57.5"
            fill="none"
            stroke={colors.accent}
            strokeWidth={7}
            strokeLinecap="round"
          />
          <Path d="M78 44H100" stroke={colors.accent} strokeWidth={1.5} />
        </Svg>
        <Column gap={spacing.xs} align="center" style={styles.example}>
          <Row wrap gap={spacing.xs} justify="center">
            <AppText variant="smallStrong" color={colors.textMuted}>
              DOT U2LL LMLR
            </AppText>
            <View style={styles.date}>
              <AppText variant="bodyStrong" color={colors.accent}>
                2319
              </AppText>
            </View>
          </Row>
          <Caption align="center">{t('tireSet.madeInWeek', { week: 23, year: 2019 })}</Caption>
        </Column>
      </Row>
    </Figure>
  );
}

const styles = StyleSheet.create({
  wheel: { flexShrink: 0 },
  example: {
    flexShrink: 1,
    padding: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.onLight,
  },
  date: {
    paddingHorizontal: spacing.sm,
    borderWidth: 1.5,
    borderRadius: radii.pill,
    borderColor: colors.accent,
  },
});

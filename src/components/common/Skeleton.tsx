import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { colors, durationsMs, radii, spacing } from '@/theme/tokens';

import { Card } from './Card';

const CARD_COUNT = 3;
const LINE_WIDTHS = ['45%', '80%', '60%'] as const;

export function Skeleton() {
  const { t } = useTranslation();
  const opacity = useSharedValue(0.4);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(1, { duration: durationsMs.slow }), -1, true));
  }, [opacity]);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-busy
      aria-label={t('common.loading')}
      style={[styles.cards, animatedStyle]}
    >
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index}>
          {LINE_WIDTHS.map((width) => (
            <View key={width} style={[styles.line, { width }]} />
          ))}
        </Card>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.cardGap },
  line: { height: 18, borderRadius: radii.small, backgroundColor: colors.control },
});

import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Line } from 'react-native-svg';

import { MAX_RECORDING_DURATION_S, MIN_RECORDING_DURATION_S } from '@/domain/engine/engine';
import { colors, durationsMs } from '@/theme/tokens';

import { AppText, Paragraph } from '../common/AppText';
import { Figure } from '../common/Figure';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const RADIUS = 106;
const STROKE_WIDTH = 15;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const MINIMUM_MARK_DEGREES = (360 * MIN_RECORDING_DURATION_S) / MAX_RECORDING_DURATION_S;
const RING = { r: RADIUS, fill: 'none', stroke: colors.accent, strokeWidth: STROKE_WIDTH };

export function RingTimer({ durationS, size }: { durationS: number; size: number }) {
  const { t } = useTranslation();
  const progress = useSharedValue(0);
  useEffect(() => {
    const timing = { duration: durationsMs.fast, easing: Easing.linear };
    progress.set(withTiming(durationS / MAX_RECORDING_DURATION_S, timing));
  }, [durationS, progress]);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - progress.get()),
  }));

  // Rounds down, so that "10.0" appears only once the recording is long enough.
  const elapsed = (Math.floor(durationS * 10) / 10).toFixed(1);
  const total = MAX_RECORDING_DURATION_S;
  return (
    <Figure
      label={t('engineCapture.timer', { elapsed: Math.floor(durationS), total })}
      style={[styles.ring, { width: size, height: size }]}
    >
      <Svg width={size} height={size} viewBox="-120 -120 240 240" style={StyleSheet.absoluteFill}>
        <Circle {...RING} opacity={0.2} />
        {durationS > 0 && (
          <AnimatedCircle
            {...RING}
            strokeLinecap="round"
            strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
            transform="rotate(-90)"
            animatedProps={arcProps}
          />
        )}
        <Line
          y1={-RADIUS - 12}
          y2={-RADIUS + 12}
          stroke={colors.text}
          strokeWidth={3}
          strokeLinecap="round"
          transform={`rotate(${MINIMUM_MARK_DEGREES})`}
        />
      </Svg>
      <AppText variant="timer" style={styles.digits}>
        {elapsed}
      </AppText>
      <Paragraph>{t('engineCapture.ofSeconds', { total })}</Paragraph>
    </Figure>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  digits: { fontVariant: ['tabular-nums'] },
});

import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import type { RecordingProgress } from '@/analysis/engine/recordingProcessor';
import { clamp } from '@/domain/common/numbers';
import {
  isAboveIdle,
  isClipped,
  MAX_RECORDING_DURATION_S,
  SILENCE_THRESHOLD_DBFS,
} from '@/domain/engine/engine';
import { useMeasuredLayout } from '@/hooks/useLayout';
import { useLocalizer } from '@/hooks/useLocalizer';
import { describeEngineSpeed } from '@/i18n/engineText';
import { colors, spacing } from '@/theme/tokens';

import { AppText, Paragraph } from '../common/AppText';
import { Card } from '../common/Card';
import { SplitRow } from '../common/Layout';
import { StatusLabel } from '../common/Status';

const METER_HEIGHT = 44;
const BAR_WIDTH = 4;
const BAR_PITCH = 7;
const FLOOR_DBFS = -60;

function classifyLevel(progress: RecordingProgress) {
  if (isClipped(progress)) return 'loud';
  return progress.levelDbfs < SILENCE_THRESHOLD_DBFS ? 'quiet' : 'good';
}

/** Returns one SVG path of bars for the recorded time and one of dots for the remaining time. */
function createMeterPaths(history: readonly RecordingProgress[], width: number) {
  const barCount = Math.floor(width / BAR_PITCH);
  const paths = { recorded: '', remaining: '' };
  for (let index = 0; index < barCount; index++) {
    const x = index * BAR_PITCH + BAR_WIDTH;
    const startS = (index / barCount) * MAX_RECORDING_DURATION_S;
    const progress = history.find(({ durationS }) => durationS > startS);
    const level = progress ? clamp(1 - progress.levelDbfs / FLOOR_DBFS, 0, 1) : 0;
    const length = Math.max(0.01, level * (METER_HEIGHT - BAR_WIDTH));
    paths[progress ? 'recorded' : 'remaining'] += `M${x} ${(METER_HEIGHT - length) / 2}v${length}`;
  }
  return paths;
}

interface LevelMeterProps {
  history: readonly RecordingProgress[];
  /** Null until the engine speed is clear. */
  rpm: number | null;
}

export function LevelMeter({ history, rpm }: LevelMeterProps) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const [layout, handleLayout] = useMeasuredLayout();
  const latestProgress = history.at(-1);
  const level = latestProgress && classifyLevel(latestProgress);
  const paths = createMeterPaths(history, layout?.width ?? 0);

  return (
    <Card style={styles.card}>
      <SplitRow>
        <AppText variant="smallStrong">{t('engineCapture.level')}</AppText>
        {level && (
          <StatusLabel
            text={t(`engineCapture.levels.${level}`)}
            tone={level === 'good' ? 'ok' : 'attention'}
          />
        )}
      </SplitRow>
      <View aria-hidden onLayout={handleLayout}>
        <Svg width="100%" height={METER_HEIGHT}>
          <G strokeWidth={BAR_WIDTH} strokeLinecap="round">
            <Path d={paths.remaining} stroke={colors.controlBorder} />
            <Path d={paths.recorded} stroke={level === 'loud' ? colors.attention : colors.accent} />
          </G>
        </Svg>
      </View>
      <SplitRow>
        <AppText variant="smallStrong">{t('engineCapture.speed')}</AppText>
        {rpm !== null ? (
          <AppText variant="smallStrong" color={isAboveIdle(rpm) ? colors.attention : colors.text}>
            {describeEngineSpeed(localizer, rpm)}
          </AppText>
        ) : (
          level && <Paragraph color={colors.textMuted}>{t('engineCapture.speedUnclear')}</Paragraph>
        )}
      </SplitRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.cardGap },
});

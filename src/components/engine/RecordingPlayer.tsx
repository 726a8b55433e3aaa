import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { Recording } from '@/domain/reports/report';
import { useAction } from '@/hooks/useAction';
import { useMeasuredLayout, useWindowClass } from '@/hooks/useLayout';
import { useLocalizer } from '@/hooks/useLocalizer';
import { usePlayback } from '@/hooks/usePlayback';
import { describeEngineSpeed } from '@/i18n/engineText';
import { colors, spacing } from '@/theme/tokens';

import { Spectrogram } from './Spectrogram';
import { AppText, Paragraph } from '../common/AppText';
import { IconButton } from '../common/Button';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Row, SplitRow } from '../common/Layout';

function formatClock(timeS: number): string {
  return `0:${String(Math.floor(timeS)).padStart(2, '0')}`;
}

export function RecordingPlayer({ recording }: { recording: Recording }) {
  const localizer = useLocalizer();
  const { isWide } = useWindowClass();
  const { localUri, durationS, rpm } = recording;
  const { isPlaying, positionS, togglePlayback, seekTo } = usePlayback(localUri);
  const [handleSeek] = useAction(seekTo);
  const [layout, handleLayout] = useMeasuredLayout();

  const tap = Gesture.Tap()
    .runOnJS(true)
    .onEnd(({ x }) => {
      if (layout) handleSeek((x / layout.width) * durationS);
    });

  return (
    <Card style={styles.card}>
      <Spectrogram recording={recording} imageHeight={isWide ? 220 : 132}>
        <GestureDetector gesture={tap}>
          <View collapsable={false} onLayout={handleLayout} style={StyleSheet.absoluteFill}>
            {positionS > 0 && (
              <View style={[styles.playhead, { left: `${(100 * positionS) / durationS}%` }]} />
            )}
          </View>
        </GestureDetector>
      </Spectrogram>
      <SplitRow>
        <Row>
          <IconButton
            variant="primary"
            icon={isPlaying ? 'pause' : 'play'}
            label={localizer.t(isPlaying ? 'engine.pause' : 'engine.play')}
            onPress={togglePlayback}
          />
          <Paragraph>{`${formatClock(positionS)} / ${formatClock(durationS)}`}</Paragraph>
        </Row>
        {rpm !== null && (
          <Row gap={spacing.xs}>
            <Icon name="speedometer-outline" size={18} />
            <AppText variant="smallStrong">{describeEngineSpeed(localizer, rpm)}</AppText>
          </Row>
        )}
      </SplitRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.cardGap },
  playhead: { position: 'absolute', top: 0, bottom: 0, width: 2, backgroundColor: colors.text },
});

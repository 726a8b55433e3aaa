import { StyleSheet } from 'react-native';

import type { Recording } from '@/domain/reports/report';
import { useWindowClass } from '@/hooks/useLayout';
import { useLocalizer } from '@/hooks/useLocalizer';
import { usePlayback } from '@/hooks/usePlayback';
import { describeEngineSpeed, formatPlaybackTime } from '@/i18n/engineText';
import { spacing } from '@/theme/tokens';

import { PlayButton } from './PlayButton';
import { SeekableSpectrogram } from './SeekableSpectrogram';
import { AppText, Caption, Paragraph } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Row, SplitRow } from '../common/Layout';

/** Plays a recording that has no earlier one to compare with. */
export function RecordingPlayer({ recording }: { recording: Recording }) {
  const localizer = useLocalizer();
  const { isWide } = useWindowClass();
  const { localUri, durationS, rpm } = recording;
  const playback = usePlayback(localUri);

  return (
    <Card style={styles.card}>
      <SeekableSpectrogram
        recording={recording}
        imageHeight={isWide ? 220 : 132}
        positionS={playback.positionS}
        onSeek={playback.seekTo}
      />
      <SplitRow>
        <Row>
          <PlayButton playback={playback} />
          <Paragraph>{formatPlaybackTime(playback.positionS, durationS)}</Paragraph>
        </Row>
        {rpm !== null && (
          <Row gap={spacing.xs}>
            <Icon name="speedometer-outline" size={18} />
            <AppText variant="smallStrong">{describeEngineSpeed(localizer, rpm)}</AppText>
          </Row>
        )}
      </SplitRow>
      <Caption>{localizer.t('engine.comparison.firstRecording')}</Caption>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.cardGap },
});

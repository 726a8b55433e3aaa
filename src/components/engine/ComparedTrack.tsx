import { ActivityIndicator, StyleSheet } from 'react-native';

import type { Recording } from '@/domain/reports/report';
import { useWindowClass } from '@/hooks/useLayout';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { PlaybackControls } from '@/hooks/usePlayback';
import { describeEngineSpeed, formatPlaybackTime } from '@/i18n/engineText';
import { joinDetails } from '@/i18n/localizer';
import { colors, spacing } from '@/theme/tokens';

import { SeekableSpectrogram } from './SeekableSpectrogram';
import { AppText, Caption } from '../common/AppText';
import { Column, Row } from '../common/Layout';

interface ComparedTrackProps {
  dateText: string;
  recording: Recording;
  /** True while the spectrogram is being drawn on the shared color scale. */
  isPending: boolean;
  /** Null unless this is the track that plays. */
  playback: PlaybackControls | null;
  axisDurationS: number;
  hasTimeAxis: boolean;
  onSeek: (positionS: number) => unknown;
}

export function ComparedTrack(props: ComparedTrackProps) {
  const { dateText, recording, isPending, playback, ...spectrogramProps } = props;
  const localizer = useLocalizer();
  const { isWide } = useWindowClass();
  const { rpm, durationS } = recording;

  return (
    <Column gap={spacing.sm}>
      <Row align="flex-start">
        <Column fill>
          <AppText variant="captionStrong" color={playback ? colors.text : colors.textMuted}>
            {joinDetails(dateText, rpm !== null && describeEngineSpeed(localizer, rpm))}
          </AppText>
        </Column>
        <Caption align="right" style={styles.time}>
          {playback && formatPlaybackTime(playback.positionS, durationS)}
        </Caption>
      </Row>
      <SeekableSpectrogram
        {...spectrogramProps}
        recording={isPending ? { durationS, spectrogramUri: null } : recording}
        imageHeight={isWide ? 168 : 92}
        positionS={playback?.positionS ?? 0}
      >
        {isPending && <ActivityIndicator aria-busy color={colors.textMuted} />}
      </SeekableSpectrogram>
    </Column>
  );
}

const styles = StyleSheet.create({
  // Keeps the label beside it from wrapping differently when the time appears.
  time: { minWidth: 68 },
});

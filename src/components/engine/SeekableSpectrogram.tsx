import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useAction } from '@/hooks/useAction';
import { useMeasuredLayout } from '@/hooks/useLayout';
import { colors } from '@/theme/tokens';

import { Spectrogram, type SpectrogramProps } from './Spectrogram';

interface SeekableSpectrogramProps extends SpectrogramProps {
  /** The playhead is hidden at 0. */
  positionS: number;
  onSeek: (positionS: number) => unknown;
}

/** A spectrogram with a playhead, which a tap moves. */
export function SeekableSpectrogram({ positionS, onSeek, ...props }: SeekableSpectrogramProps) {
  const { recording, axisDurationS = recording.durationS, children } = props;
  const [handleSeek] = useAction(onSeek);
  const [layout, handleLayout] = useMeasuredLayout();

  const tap = Gesture.Tap()
    .runOnJS(true)
    .onEnd(({ x }) => {
      if (layout) handleSeek(Math.min(recording.durationS, (x / layout.width) * axisDurationS));
    });

  return (
    <Spectrogram {...props}>
      <GestureDetector gesture={tap}>
        <View collapsable={false} onLayout={handleLayout} style={styles.overlay}>
          {children}
          {positionS > 0 && (
            <View style={[styles.playhead, { left: `${(100 * positionS) / axisDurationS}%` }]} />
          )}
        </View>
      </GestureDetector>
    </Spectrogram>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, justifyContent: 'center' },
  playhead: { position: 'absolute', top: 0, bottom: 0, width: 2, backgroundColor: colors.text },
});

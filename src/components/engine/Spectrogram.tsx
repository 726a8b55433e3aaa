import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Image } from 'react-native-svg';

import { getFrequencyTicks, getTimeTicks } from '@/analysis/engine/spectrogramAxes';
import type { Recording } from '@/domain/reports/report';
import { useMeasuredLayout } from '@/hooks/useLayout';
import { useLocalizer } from '@/hooks/useLocalizer';
import { describeFrequency } from '@/i18n/engineText';
import { colors, radii } from '@/theme/tokens';

import { ChartLabel } from '../charts/ChartLabel';
import { Figure } from '../common/Figure';

const FREQUENCY_AXIS_WIDTH = 48;
const TIME_AXIS_HEIGHT = 20;
const LABEL_GAP = 6;

export interface SpectrogramProps extends PropsWithChildren {
  recording: Pick<Recording, 'spectrogramUri' | 'durationS'>;
  imageHeight: number;
  /** The duration that the whole width stands for; by default that of `recording`. */
  axisDurationS?: number;
  /** False when another spectrogram below it shows the same axis. */
  hasTimeAxis?: boolean;
}

/** `children` are laid over the plot area. */
export function Spectrogram({
  recording: { spectrogramUri, durationS },
  imageHeight,
  axisDurationS = durationS,
  hasTimeAxis = true,
  children,
}: SpectrogramProps) {
  const localizer = useLocalizer();
  const [plotLayout, handlePlotLayout] = useMeasuredLayout();

  return (
    <Figure label={localizer.t('engine.spectrogram')} style={hasTimeAxis && styles.timeAxis}>
      <View onLayout={handlePlotLayout} style={[styles.plot, { height: imageHeight }]}>
        {plotLayout && spectrogramUri ? (
          <Svg width={plotLayout.width} height={imageHeight}>
            <Image
              href={{ uri: spectrogramUri }}
              width={(plotLayout.width * durationS) / axisDurationS}
              height={imageHeight}
              preserveAspectRatio="none"
            />
          </Svg>
        ) : null}
        {children}
      </View>
      {getFrequencyTicks().map(({ frequencyHz, fraction }) => (
        <ChartLabel
          key={frequencyHz}
          text={describeFrequency(localizer, frequencyHz)}
          align="right"
          x={FREQUENCY_AXIS_WIDTH - LABEL_GAP}
          y={imageHeight * (1 - fraction)}
        />
      ))}
      {plotLayout &&
        hasTimeAxis &&
        getTimeTicks(axisDurationS).map(({ timeS, fraction }) => (
          <ChartLabel
            key={timeS}
            text={localizer.t('engine.seconds', { value: timeS })}
            align="center"
            x={FREQUENCY_AXIS_WIDTH + plotLayout.width * fraction}
            y={imageHeight + 2 * LABEL_GAP}
          />
        ))}
    </Figure>
  );
}

const styles = StyleSheet.create({
  timeAxis: { paddingBottom: TIME_AXIS_HEIGHT },
  plot: {
    marginLeft: FREQUENCY_AXIS_WIDTH,
    overflow: 'hidden',
    borderRadius: radii.small,
    backgroundColor: colors.onLight,
  },
});

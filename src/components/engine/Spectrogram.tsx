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

interface SpectrogramProps extends PropsWithChildren {
  recording: Recording;
  imageHeight: number;
}

/** `children` are laid over the image. */
export function Spectrogram({ recording, imageHeight, children }: SpectrogramProps) {
  const localizer = useLocalizer();
  const [imageLayout, handleImageLayout] = useMeasuredLayout();
  const { spectrogramUri, durationS } = recording;

  return (
    <Figure label={localizer.t('engine.spectrogram')} style={styles.figure}>
      <View onLayout={handleImageLayout} style={[styles.image, { height: imageHeight }]}>
        {imageLayout && spectrogramUri ? (
          <Svg width={imageLayout.width} height={imageHeight}>
            <Image
              href={{ uri: spectrogramUri }}
              width={imageLayout.width}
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
      {imageLayout &&
        getTimeTicks(durationS).map(({ timeS, fraction }) => (
          <ChartLabel
            key={timeS}
            text={localizer.t('engine.seconds', { value: timeS })}
            align="center"
            x={FREQUENCY_AXIS_WIDTH + imageLayout.width * fraction}
            y={imageHeight + 2 * LABEL_GAP}
          />
        ))}
    </Figure>
  );
}

const styles = StyleSheet.create({
  figure: { paddingBottom: TIME_AXIS_HEIGHT },
  image: {
    marginLeft: FREQUENCY_AXIS_WIDTH,
    overflow: 'hidden',
    borderRadius: radii.small,
    backgroundColor: colors.onLight,
  },
});

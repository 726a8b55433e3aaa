import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import type { ManualMethod } from '@/domain/tire/tire';
import { useWindowClass } from '@/hooks/useLayout';
import { colors, spacing } from '@/theme/tokens';
import { TONE_FILLS } from '@/theme/tones';

import { Paragraph } from '../../common/AppText';
import { Card } from '../../common/Card';
import { Column, Row } from '../../common/Layout';

const VIEW_SIZE = { width: 120, height: 80 };
/** A cross-section of the tread, with a groove from x = 22 to 38. */
const TREAD_PATH = 'M2 57a5 5 0 0 1 5-5H22L23 68H37L38 52H60L61 68H71L72 52H87a5 5 0 0 1 5 5V78H2Z';

function CoinScene() {
  return (
    <>
      <Path d="M103 37L34 20V52Z" fill={colors.accent} opacity={0.16} />
      <Path d="M103 37L40 46" stroke={colors.accent} strokeWidth={1.2} strokeDasharray="3 3" />
      <Ellipse cx={31} cy={44} rx={7} ry={24} fill={colors.peach} />
      <Ellipse cx={33.5} cy={44} rx={6} ry={24} fill={colors.attention} />
      <Ellipse
        cx={34}
        cy={44}
        rx={3.6}
        ry={18}
        fill="none"
        stroke={colors.onLight}
        opacity={0.35}
      />
      <Path d={TREAD_PATH} fill={TONE_FILLS.neutral} />
      <G transform="rotate(-6 108 37)">
        <Rect x={105} y={28} width={8} height={48} rx={3} fill={colors.text} />
        <Circle cx={104.5} cy={37} r={3} fill={colors.accent} />
      </G>
    </>
  );
}

function GaugeScene() {
  return (
    <G transform="translate(13 0)">
      <Path d={TREAD_PATH} fill={TONE_FILLS.neutral} />
      <G fill={colors.text}>
        <Rect x={23} y={10} width={14} height={38} rx={3} />
        <Rect x={8} y={46} width={44} height={5} rx={2} />
      </G>
      <Path d="M25 18H32M25 24H30M25 30H32M25 36H30" stroke={colors.onLight} strokeWidth={1.5} />
      <Path d="M30 3V9M30 53V66" stroke={colors.accent} strokeWidth={4} strokeLinecap="round" />
    </G>
  );
}

export function MeasuringIllustration({ method, width }: { method: ManualMethod; width: number }) {
  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={(width * VIEW_SIZE.height) / VIEW_SIZE.width}
        viewBox={`0 0 ${VIEW_SIZE.width} ${VIEW_SIZE.height}`}
      >
        {method === 'coin' ? <CoinScene /> : <GaugeScene />}
      </Svg>
    </View>
  );
}

/** The illustration beside one sentence of instructions. */
export function MeasuringSummary({ method }: { method: ManualMethod }) {
  const { t } = useTranslation();
  const { isNarrow } = useWindowClass();
  return (
    <Card>
      <Row gap={spacing.cardGap}>
        <MeasuringIllustration method={method} width={isNarrow ? 84 : 108} />
        <Column fill>
          <Paragraph>{t(`measure.summaries.${method}`)}</Paragraph>
        </Column>
      </Row>
    </Card>
  );
}

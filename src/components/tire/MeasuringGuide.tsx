import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { colors, spacing } from '@/theme/tokens';
import { TONE_FILLS } from '@/theme/tones';

import { AppText, Caption } from '../common/AppText';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Layout';

/** A cross-section of two tread blocks with a groove between them. */
const TREAD_PATH = 'M2 56a4 4 0 0 1 4-4H19L23 68H49L53 52H66a4 4 0 0 1 4 4V78H2Z';

function Method({ title, steps, children }: PropsWithChildren<{ title: string; steps: string }>) {
  return (
    <Row gap={spacing.cardGap}>
      <View aria-hidden>
        <Svg width={72} height={80}>
          <Path d={TREAD_PATH} fill={TONE_FILLS.neutral} />
          {children}
        </Svg>
      </View>
      <Column fill gap={2}>
        <AppText variant="smallStrong">{title}</AppText>
        <Caption>{steps}</Caption>
      </Column>
    </Row>
  );
}

export function MeasuringGuide() {
  const { t } = useTranslation();
  return (
    <Card>
      <Method title={t('gauge.gaugeTitle')} steps={t('gauge.gaugeSteps')}>
        <G fill={colors.text}>
          <Rect x={29} y={10} width={14} height={38} rx={3} />
          <Rect x={12} y={46} width={48} height={5} rx={2} />
        </G>
        <Path d="M31 18H38M31 24H36M31 30H38M31 36H36" stroke={colors.onLight} strokeWidth={1.5} />
        <Path d="M36 3V9M36 53V66" stroke={colors.accent} strokeWidth={4} strokeLinecap="round" />
      </Method>
      <Method title={t('gauge.coinTitle')} steps={t('gauge.coinSteps')}>
        <Circle cx={36} cy={46} r={22} fill={colors.attention} />
        <Circle cx={36} cy={46} r={16} fill="none" stroke={colors.onLight} opacity={0.35} />
        <Path d="M8 52H64" stroke={colors.onLight} strokeWidth={2} strokeDasharray="4 3" />
        <Path
          d="M36 55V66M33 63L36 66L39 63"
          fill="none"
          stroke={colors.onLight}
          strokeWidth={1.5}
        />
      </Method>
    </Card>
  );
}

import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { clamp } from '@/domain/common/numbers';
import {
  getTireSafety,
  LEGAL_LIMIT_MM,
  NEW_TIRE_DEPTH_MM,
  TREAD_ZONES,
  type TreadDepths,
} from '@/domain/tire/tire';
import { useLocalizer } from '@/hooks/useLocalizer';
import { colors, radii, spacing } from '@/theme/tokens';
import { SAFETY_TONES, TONE_FILLS } from '@/theme/tones';

import { AppText, Caption } from '../common/AppText';
import { Figure } from '../common/Figure';
import { Column, Row } from '../common/Layout';

const CHART_HEIGHT = 88;

function getBarHeight(depthMm: number): number {
  return clamp(depthMm / NEW_TIRE_DEPTH_MM, 0.03, 1) * CHART_HEIGHT;
}

const LIMIT_Y = CHART_HEIGHT - getBarHeight(LEGAL_LIMIT_MM);

/** The three zones as bars against the legal limit. */
export function TreadProfileChart({
  depths,
  alertThresholdMm,
}: {
  depths: TreadDepths;
  alertThresholdMm: number;
}) {
  const { t, formatDepth, joinList } = useLocalizer();
  const zones = TREAD_ZONES.map((zone) => ({
    name: t(`tire.zones.${zone}`),
    depthMm: depths[`${zone}Mm`],
  }));

  return (
    <Figure label={joinList(zones.map(({ name, depthMm }) => `${name} ${formatDepth(depthMm)}`))}>
      <Row align="flex-start">
        <Row fill align="flex-start">
          {zones.map(({ name, depthMm }) => {
            const safety = getTireSafety({ minMm: depthMm, alertThresholdMm });
            const backgroundColor = TONE_FILLS[SAFETY_TONES[safety]];
            return (
              <Column key={name} fill gap={0} align="center">
                <View style={styles.track}>
                  <View style={{ height: getBarHeight(depthMm), backgroundColor }} />
                </View>
                <AppText variant="smallStrong" align="center">
                  {formatDepth(depthMm)}
                </AppText>
                <Caption>{name}</Caption>
              </Column>
            );
          })}
          <Svg width="100%" height={CHART_HEIGHT} style={StyleSheet.absoluteFill}>
            <Line x2="100%" y1={LIMIT_Y} y2={LIMIT_Y} stroke={colors.onLight} strokeWidth={2} />
            <Line
              x2="100%"
              y1={LIMIT_Y}
              y2={LIMIT_Y}
              stroke={colors.urgent}
              strokeWidth={2}
              strokeDasharray="5 4"
            />
          </Svg>
        </Row>
        <Column gap={0} justify="space-between" style={styles.axis}>
          <Caption>{t('tire.newDepth')}</Caption>
          <Caption
            color={colors.urgent}
          >{`${t('tire.limit')}\n${formatDepth(LEGAL_LIMIT_MM)}`}</Caption>
        </Column>
      </Row>
    </Figure>
  );
}

const styles = StyleSheet.create({
  track: {
    height: CHART_HEIGHT,
    alignSelf: 'stretch',
    justifyContent: 'flex-end',
    marginBottom: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.small,
    backgroundColor: colors.track,
  },
  axis: { height: CHART_HEIGHT },
});

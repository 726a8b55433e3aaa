import { pairs } from 'd3-array';
import { StyleSheet, View } from 'react-native';

import { clamp } from '@/domain/common/numbers';
import { convertDepth } from '@/domain/common/units';
import {
  getTireSafety,
  GOOD_DEPTH_MM,
  LEGAL_LIMIT_MM,
  NEW_TIRE_DEPTH_MM,
} from '@/domain/tire/tire';
import { useLocalizer } from '@/hooks/useLocalizer';
import { joinDetails } from '@/i18n/localizer';
import { describeMargin } from '@/i18n/tireText';
import { colors, radii, spacing } from '@/theme/tokens';
import { SAFETY_TONES, TONE_FILLS } from '@/theme/tones';

import { AppText, Caption, Paragraph } from '../common/AppText';
import { Figure } from '../common/Figure';
import { Column, Row, SplitRow } from '../common/Layout';
import { StatusLabel } from '../common/Status';

const MARKER_SIDE = 22;
const TICK_WIDTH = 32;
const MIN_TICK_DISTANCE_MM = 0.7;

interface DepthScaleProps {
  /** Null shows the scale without a marker. */
  depthMm: number | null;
  marginMm?: number | null;
  alertThresholdMm: number;
}

function toPercent(depthMm: number) {
  return `${(100 * clamp(depthMm, 0, NEW_TIRE_DEPTH_MM)) / NEW_TIRE_DEPTH_MM}%` as const;
}

/** The safety levels from bald to new, with a marker as wide as the margin of `depthMm`. */
function DepthScale({ depthMm, marginMm, alertThresholdMm }: DepthScaleProps) {
  const { t, depthUnit } = useLocalizer();
  const limitsMm = [...new Set([0, LEGAL_LIMIT_MM, alertThresholdMm, GOOD_DEPTH_MM])];
  const isClearOfOthers = (limitMm: number) =>
    limitMm - LEGAL_LIMIT_MM >= MIN_TICK_DISTANCE_MM &&
    GOOD_DEPTH_MM - limitMm >= MIN_TICK_DISTANCE_MM;
  const ticksMm = [LEGAL_LIMIT_MM, ...limitsMm.filter(isClearOfOthers), GOOD_DEPTH_MM];

  return (
    <Column gap={spacing.xs}>
      <Row gap={0} style={styles.bar}>
        {pairs([...limitsMm, NEW_TIRE_DEPTH_MM]).map(([fromMm, toMm]) => {
          const tone = SAFETY_TONES[getTireSafety({ minMm: fromMm, alertThresholdMm })];
          return (
            <View key={fromMm} style={{ width: toPercent(toMm - fromMm) }}>
              <View style={[styles.level, { backgroundColor: TONE_FILLS[tone] }]} />
            </View>
          );
        })}
        {depthMm !== null && (
          <View style={[styles.markerTrack, { left: toPercent(depthMm) }]}>
            <View style={[styles.marker, { width: toPercent(2 * (marginMm ?? 0)) }]} />
          </View>
        )}
      </Row>
      <Row justify="space-between">
        <Caption>0</Caption>
        <Caption>
          {t(`formats.depth.${depthUnit}`, { value: convertDepth(NEW_TIRE_DEPTH_MM, depthUnit) })}
        </Caption>
        {ticksMm.map((tickMm) => (
          <Caption key={tickMm} align="center" style={[styles.tick, { left: toPercent(tickMm) }]}>
            {convertDepth(tickMm, depthUnit)}
          </Caption>
        ))}
      </Row>
    </Column>
  );
}

/** One depth in large type above its scale. `hasStatus` adds its safety level. */
export function DepthResult({
  hasStatus = true,
  ...props
}: DepthScaleProps & { hasStatus?: boolean }) {
  const { depthMm, marginMm, alertThresholdMm } = props;
  const localizer = useLocalizer();
  const { t, depthUnit, formatDepth, formatDepthValue } = localizer;
  const safety = depthMm === null ? null : getTireSafety({ minMm: depthMm, alertThresholdMm });
  const status = safety && { text: t(`tire.safetyLevels.${safety}`), tone: SAFETY_TONES[safety] };
  const margin = marginMm ? describeMargin(localizer, marginMm) : null;
  const label = t('formats.labelAndText', {
    label: t('tire.depthScale'),
    text:
      depthMm === null
        ? t('tire.notMeasured')
        : joinDetails(formatDepth(depthMm), margin, status?.text),
  });

  return (
    <Figure label={label}>
      <Column gap={spacing.sm}>
        <SplitRow>
          <Row gap={spacing.xs} align="baseline">
            <AppText variant="display">
              {depthMm === null ? '–' : formatDepthValue(depthMm)}
            </AppText>
            <Paragraph>{[t(`units.${depthUnit}`), margin].filter(Boolean).join('  ')}</Paragraph>
          </Row>
          {hasStatus && status && <StatusLabel {...status} />}
        </SplitRow>
        <DepthScale {...props} />
      </Column>
    </Figure>
  );
}

const styles = StyleSheet.create({
  bar: { height: MARKER_SIDE },
  level: { height: 10, marginHorizontal: 1, borderRadius: 3 },
  // As wide as the bar and centered on the depth, so that the marker's width is a share of the bar.
  markerTrack: { position: 'absolute', width: '100%', marginLeft: '-50%', alignItems: 'center' },
  marker: {
    minWidth: MARKER_SIDE,
    height: MARKER_SIDE,
    borderWidth: 2,
    borderRadius: radii.pill,
    borderColor: colors.text,
    backgroundColor: colors.controlBorder,
  },
  tick: { position: 'absolute', width: TICK_WIDTH, marginLeft: -TICK_WIDTH / 2 },
});

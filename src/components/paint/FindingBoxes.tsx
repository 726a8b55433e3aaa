import { StyleSheet, View } from 'react-native';
import Svg, { G, Rect } from 'react-native-svg';

import { toPixelRectangle, type Box, type Size } from '@/domain/common/geometry';
import type { DamageKind } from '@/domain/paint/paint';
import { layOutBadges } from '@/theme/badgeLayout';
import { colors } from '@/theme/tokens';
import { DAMAGE_COLORS } from '@/theme/tones';

import { FindingNumber, FINDING_NUMBER_SIZE } from './FindingNumber';

interface FindingBoxesProps {
  findings: readonly { box: Box; kind: DamageKind; number?: number }[];
  /** Drawn dashed. */
  suggestions?: readonly { box: Box }[];
  /** The displayed size of the photo underneath. */
  size: Size;
  /** The photo's magnification. Lines and numbers keep their size on screen. */
  zoomScale?: number;
}

export function FindingBoxes({
  findings,
  suggestions = [],
  size,
  zoomScale = 1,
}: FindingBoxesProps) {
  const badgeCenters = layOutBadges(
    findings.map(({ box }) => box),
    size,
    FINDING_NUMBER_SIZE / zoomScale,
  );

  function renderBox(
    box: Box,
    key: string,
    line: { testID: string; stroke: string; strokeDasharray?: number[] },
  ) {
    const { left, top, ...extent } = toPixelRectangle(box, size);
    const rectangle = { x: left, y: top, rx: 4 / zoomScale, ...extent };
    return (
      <G key={key} fill="none">
        <Rect {...rectangle} stroke={colors.scrim} strokeWidth={4 / zoomScale} />
        <Rect {...rectangle} {...line} strokeWidth={2 / zoomScale} />
      </G>
    );
  }

  return (
    <View style={styles.overlay}>
      <Svg width={size.width} height={size.height}>
        {suggestions.map(({ box }, index) =>
          renderBox(box, `suggestion-${index}`, {
            testID: 'suggestion-box',
            stroke: colors.text,
            strokeDasharray: [7 / zoomScale, 5 / zoomScale],
          }),
        )}
        {findings.map(({ box, kind }, index) =>
          renderBox(box, `finding-${index}`, {
            testID: 'finding-box',
            stroke: DAMAGE_COLORS[kind],
          }),
        )}
      </Svg>
      {findings.map(({ kind, number }, index) => {
        if (number === undefined) return null;
        const position = {
          left: badgeCenters[index].x - FINDING_NUMBER_SIZE / 2,
          top: badgeCenters[index].y - FINDING_NUMBER_SIZE / 2,
          transform: [{ scale: 1 / zoomScale }],
        };
        return (
          <View key={number} style={[styles.number, position]}>
            <FindingNumber number={number} kind={kind} />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  number: { position: 'absolute' },
});

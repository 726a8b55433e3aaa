import { StyleSheet, View } from 'react-native';
import Svg, { G, Rect } from 'react-native-svg';

import { toPixelRectangle, type Box, type Size } from '@/domain/common/geometry';
import { clamp } from '@/domain/common/numbers';
import type { DamageKind } from '@/domain/paint/paint';
import { colors } from '@/theme/tokens';
import { DAMAGE_COLORS } from '@/theme/tones';

import { FindingNumber, FINDING_NUMBER_SIZE } from './FindingNumber';

interface FindingBoxesProps {
  findings: readonly { box: Box; kind: DamageKind; number?: number }[];
  /** The displayed size of the photo underneath. */
  size: Size;
  /** The photo's magnification. Lines and numbers keep their size on screen. */
  zoomScale?: number;
}

export function FindingBoxes({ findings, size, zoomScale = 1 }: FindingBoxesProps) {
  const numberRadius = FINDING_NUMBER_SIZE / 2 / zoomScale;
  const getNumberOffset = (corner: number, extent: number) =>
    clamp(corner - numberRadius / 2, numberRadius, extent - numberRadius) - FINDING_NUMBER_SIZE / 2;

  return (
    <View style={styles.overlay}>
      <Svg width={size.width} height={size.height}>
        {findings.map(({ box, kind }, index) => {
          const { left, top, ...extent } = toPixelRectangle(box, size);
          const rectangle = { x: left, y: top, rx: 4 / zoomScale, ...extent };
          return (
            <G key={index} fill="none">
              <Rect {...rectangle} stroke={colors.scrim} strokeWidth={4 / zoomScale} />
              <Rect
                {...rectangle}
                testID="finding-box"
                stroke={DAMAGE_COLORS[kind]}
                strokeWidth={2 / zoomScale}
              />
            </G>
          );
        })}
      </Svg>
      {findings.map(({ box, kind, number }) => {
        if (number === undefined) return null;
        const position = {
          left: getNumberOffset(box.x * size.width, size.width),
          top: getNumberOffset(box.y * size.height, size.height),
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

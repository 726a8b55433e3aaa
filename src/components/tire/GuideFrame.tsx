import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Rectangle, Size } from '@/domain/common/geometry';
import { TREAD_ZONES, type PhotoSide } from '@/domain/tire/tire';
import { colors, radii, spacing } from '@/theme/tokens';

import { Column, Row } from '../common/Layout';
import { OverlayLabel } from '../common/OverlayLabel';

const MAX_FRAME_SIDE = 520;
const MIN_FRAME_SIDE = 120;

/** Returns the largest centered square that leaves a margin in the viewfinder. */
export function getGuideFrame({ width, height }: Size): Rectangle {
  const freeSide = Math.min(width - 2 * spacing.md, height - spacing.xs, MAX_FRAME_SIDE);
  const side = Math.max(MIN_FRAME_SIDE, freeSide);
  return { left: (width - side) / 2, top: (height - side) / 2, width: side, height: side };
}

function createRoundedSquarePath({ left, top, width }: Rectangle, radius: number): string {
  const edge = width - 2 * radius;
  const arc = `a${radius} ${radius} 0 0 1`;
  return (
    `M${left + radius} ${top}h${edge}${arc} ${radius} ${radius}v${edge}${arc} ${-radius} ${radius}` +
    `h${-edge}${arc} ${-radius} ${-radius}v${-edge}${arc} ${radius} ${-radius}Z`
  );
}

interface GuideFrameProps extends PropsWithChildren {
  viewfinderSize: Size;
  /** Darkens the preview outside the frame. */
  hasScrim: boolean;
  innerSide: PhotoSide;
  actions: ReactNode;
}

/** `children` fill the frame, under its zone lines and labels. */
export function GuideFrame({
  viewfinderSize,
  hasScrim,
  innerSide,
  actions,
  children,
}: GuideFrameProps) {
  const { t } = useTranslation();
  const { width, height } = viewfinderSize;
  const frame = getGuideFrame(viewfinderSize);
  const side = frame.width;
  const zones = innerSide === 'left' ? TREAD_ZONES : [...TREAD_ZONES].reverse();

  return (
    <>
      {hasScrim && (
        <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
          <Path
            d={`M0 0H${width}V${height}H0Z${createRoundedSquarePath(frame, radii.sheet)}`}
            fill={colors.scrim}
            fillRule="evenodd"
          />
        </Svg>
      )}
      <View style={[styles.frame, frame]}>
        {children}
        <Svg width={side} height={side} style={StyleSheet.absoluteFill}>
          <Path
            d={`M${side / 3} 0V${side}M${(2 * side) / 3} 0V${side}`}
            stroke={colors.text}
            strokeDasharray="4 4"
            opacity={0.6}
          />
        </Svg>
        <Row justify="flex-end" style={styles.actions}>
          {actions}
        </Row>
        <Row gap={0} style={styles.zones}>
          {zones.map((zone) => (
            <Column key={zone} fill align="center">
              <OverlayLabel text={t(`tire.zones.${zone}`)} />
            </Column>
          ))}
        </Row>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    justifyContent: 'space-between',
    overflow: 'hidden',
    borderWidth: 3,
    borderRadius: radii.sheet,
    borderColor: colors.accent,
  },
  actions: { padding: spacing.sm },
  zones: { paddingBottom: spacing.sm },
});

import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Photo, TireSubject } from '@/domain/capture/photo';
import { fitInside, type Rectangle, type Size } from '@/domain/common/geometry';
import { TREAD_ZONES, type PhotoSide } from '@/domain/tire/tire';
import { useWindowClass } from '@/hooks/useLayout';
import { colors, radii, spacing } from '@/theme/tokens';

import { TreadPhoto } from './TreadPhoto';
import { Row } from '../common/Layout';
import { OverlayLabel } from '../common/OverlayLabel';
import { StoredPhoto } from '../common/StoredPhoto';

const FRAME_SHAPE: Size = { width: 3, height: 4 };

/**
 * Returns a centered 3:4 rectangle. On a phone it spans the preview's width, as a tread does from
 * 20 cm, and extends behind the header and the controls wherever the preview does.
 */
export function getGuideFrame({ width, height }: Size, isWide: boolean): Rectangle {
  const size = fitInside(FRAME_SHAPE, {
    width: width - 2 * spacing.sm,
    height: isWide ? height - 2 * spacing.sm : Infinity,
  });
  return { ...size, left: (width - size.width) / 2, top: (height - size.height) / 2 };
}

/** Returns the part of `frame` that a viewfinder of `height` points shows. */
function clipFrame(frame: Rectangle, height: number): Rectangle {
  const top = Math.max(frame.top, spacing.xs);
  return { ...frame, top, height: height - 2 * top };
}

function createRoundedPath({ left, top, width, height }: Rectangle, radius: number): string {
  const [edgeX, edgeY] = [width - 2 * radius, height - 2 * radius];
  const arc = `a${radius} ${radius} 0 0 1`;
  return (
    `M${left + radius} ${top}h${edgeX}${arc} ${radius} ${radius}v${edgeY}${arc} ${-radius} ${radius}` +
    `h${-edgeX}${arc} ${-radius} ${-radius}v${-edgeY}${arc} ${radius} ${-radius}Z`
  );
}

/** An imported photo has no guide frame, so it shows the square that is analyzed. */
function FramedPhoto({ photo }: { photo: Photo<TireSubject> }) {
  const { guideFrame } = photo;
  return (
    <View style={styles.photo}>
      <View style={{ aspectRatio: guideFrame ? FRAME_SHAPE.width / FRAME_SHAPE.height : 1 }}>
        {guideFrame ? (
          <StoredPhoto photo={photo} crop={guideFrame} />
        ) : (
          <TreadPhoto photo={photo} />
        )}
      </View>
    </View>
  );
}

interface GuideFrameProps extends PropsWithChildren {
  viewfinderSize: Size;
  /** Darkens the preview outside the frame. */
  hasScrim: boolean;
  /** Null hides the zone lines and labels. */
  innerSide: PhotoSide | null;
  photo?: Photo<TireSubject>;
  actions: ReactNode;
}

/** `photo` and `children` fill the frame, under its zone lines and labels. */
export function GuideFrame(props: GuideFrameProps) {
  const { viewfinderSize, hasScrim, innerSide, photo, actions, children } = props;
  const { t } = useTranslation();
  const { width, height } = viewfinderSize;
  const { isWide } = useWindowClass();
  const frame = clipFrame(getGuideFrame(viewfinderSize, isWide), height);
  const zoneWidth = frame.width / TREAD_ZONES.length;
  const zones = innerSide === 'left' ? TREAD_ZONES : [...TREAD_ZONES].reverse();

  return (
    <>
      {hasScrim && (
        <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
          <Path
            d={`M0 0H${width}V${height}H0Z${createRoundedPath(frame, radii.sheet)}`}
            fill={colors.scrim}
            fillRule="evenodd"
          />
        </Svg>
      )}
      <View style={[styles.frame, frame]}>
        {photo && <FramedPhoto photo={photo} />}
        {children}
        {innerSide && (
          <Svg width={frame.width} height={frame.height} style={StyleSheet.absoluteFill}>
            <Path
              d={`M${zoneWidth} 0V${frame.height}M${2 * zoneWidth} 0V${frame.height}`}
              stroke={colors.text}
              strokeDasharray="4 4"
              opacity={0.6}
            />
          </Svg>
        )}
        <Row wrap justify="flex-end" style={styles.actions}>
          {actions}
        </Row>
        {innerSide && (
          <Row gap={0} justify="space-around" style={styles.zones}>
            {zones.map((zone) => (
              <OverlayLabel key={zone} text={t(`tire.zones.${zone}`)} />
            ))}
          </Row>
        )}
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
  photo: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'center',
    backgroundColor: colors.sheet,
  },
  actions: { padding: spacing.sm },
  zones: { paddingBottom: spacing.sm },
});

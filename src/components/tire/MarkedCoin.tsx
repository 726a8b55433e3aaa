import { StyleSheet } from 'react-native';
import Svg, { Ellipse, G, Line } from 'react-native-svg';

import { getCoinDecodeOptions } from '@/analysis/coin/locateCoin';
import type { CoinSubject, Photo } from '@/domain/capture/photo';
import { FULL_BOX, type Box, type Point } from '@/domain/common/geometry';
import type { CoinMarks } from '@/domain/tire/coinGeometry';
import { colors } from '@/theme/tokens';

import { StoredPhoto } from '../common/StoredPhoto';

interface MarkedCoinProps {
  photo: Photo<CoinSubject>;
  marks: CoinMarks;
  side: number;
  /** The square part of the measured crop to show, in fractions of its side. */
  region?: Box;
}

/** Fills a square of `side` points with a coin photo, the coin's rim and the tread's edge. */
export function MarkedCoin({
  photo,
  marks: { rim, edge },
  side,
  region = FULL_BOX,
}: MarkedCoinProps) {
  const { crop } = getCoinDecodeOptions(photo, photo.guideFrame);
  const scale = side / region.w;
  const toPoints = ({ x, y }: Point) => ({ x: (x - region.x) * scale, y: (y - region.y) * scale });
  const [center, left, right] = [rim.center, ...edge].map(toPoints);
  const rotationDegrees = (rim.rotationRad * 180) / Math.PI;

  return (
    <>
      <StoredPhoto
        photo={photo}
        crop={{
          x: crop.x + region.x * crop.w,
          y: crop.y + region.y * crop.h,
          w: region.w * crop.w,
          h: region.h * crop.h,
        }}
      />
      <Svg width={side} height={side} style={styles.marks}>
        <G fill="none" strokeWidth={1.5}>
          <Ellipse
            cx={center.x}
            cy={center.y}
            rx={rim.radiusX * scale}
            ry={rim.radiusY * scale}
            transform={`rotate(${rotationDegrees} ${center.x} ${center.y})`}
            stroke={colors.accent}
          />
          <Line x1={left.x} y1={left.y} x2={right.x} y2={right.y} stroke={colors.text} />
        </G>
      </Svg>
    </>
  );
}

const styles = StyleSheet.create({
  marks: { position: 'absolute', pointerEvents: 'none' },
});

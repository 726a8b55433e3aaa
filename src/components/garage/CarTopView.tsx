import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { ROAD_POSITIONS, type TirePosition } from '@/domain/tire/tire';
import { CAR_TOP_VIEW } from '@/theme/carShapes';
import { colors } from '@/theme/tokens';
import { TONE_FILLS } from '@/theme/tones';

interface CarTopViewProps extends PropsWithChildren {
  height: number;
  getWheelColor?: (position: TirePosition) => string;
}

/** `children` are SVG elements drawn over the body, in the coordinates of `CAR_TOP_VIEW`. */
export function CarTopView({ height, getWheelColor, children }: CarTopViewProps) {
  const { wheels, wheelSize, body, windows, headlights } = CAR_TOP_VIEW;
  const scale = height / CAR_TOP_VIEW.height;
  return (
    <View aria-hidden>
      <Svg
        width={CAR_TOP_VIEW.width * scale}
        height={height}
        viewBox={`0 0 ${CAR_TOP_VIEW.width} ${CAR_TOP_VIEW.height}`}
      >
        {ROAD_POSITIONS.map((position) => (
          <Rect
            key={position}
            {...wheels[position]}
            {...wheelSize}
            fill={getWheelColor?.(position) ?? TONE_FILLS.neutral}
          />
        ))}
        <Path d={body} fill={colors.sheet} stroke={colors.textMuted} strokeWidth={1.2 / scale} />
        <Path d={windows} fill={colors.textMuted} opacity={0.35} />
        <Path d={headlights} stroke={colors.text} strokeWidth={3} strokeLinecap="round" />
        {children}
      </Svg>
    </View>
  );
}

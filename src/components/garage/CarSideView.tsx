import { View, type DimensionValue } from 'react-native';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';

import { colors } from '@/theme/tokens';

const VIEW_WIDTH = 220;
const VIEW_HEIGHT = 80;
const WHEEL_CENTERS_X = [49, 172];
const BODY_PATH =
  'M7 58C4.5 52 4.5 44 5.5 38L14 27C18 18 23 10.5 30 9C50 5 90 4.5 108 7.5' +
  'C120 9.5 138 20 152 28C170 30 195 33 208 41C214 45 215 54 213 59C212 62 208 62 204 62H190.5' +
  'A18.7 18.7 0 1 0 153.5 62H67.5A18.7 18.7 0 1 0 30.5 62H13C10 62 8 60.5 7 58Z';
const WINDOWS_PATH =
  'M25 27C28 20 31 15.5 36 14.5L46 13.5L43 27.5ZM52 13C61 12 72 11.5 81 11.5V28.5L49 27.7Z' +
  'M87 11.5C95 11.5 102 12 107 13C117 15 129 22 140 30L88 28.7Z';
const DOOR_PATH = 'M84 30V58M141 32C143 40 143 50 141 58M52 35H60M90 36H98';
const LIGHTS_PATH = 'M191 40L206 45M7 37H17';

export function CarSideView({ color, width }: { color: string; width: DimensionValue }) {
  return (
    <View aria-hidden style={{ width, maxWidth: '100%', aspectRatio: VIEW_WIDTH / VIEW_HEIGHT }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}>
        <Ellipse cx={110} cy={75} rx={102} ry={4} fill={colors.onLight} opacity={0.45} />
        <G strokeLinecap="round" strokeLinejoin="round">
          <Path d={BODY_PATH} fill={color} fillOpacity={0.12} stroke={color} strokeWidth={1.8} />
          <Path d={WINDOWS_PATH} fill={colors.track} stroke={colors.controlBorder} />
          <Path d={DOOR_PATH} fill="none" stroke={colors.controlBorder} />
          <Path d={LIGHTS_PATH} stroke={colors.text} strokeWidth={2.5} />
        </G>
        {WHEEL_CENTERS_X.map((x) => (
          <G key={x}>
            <Circle
              cx={x}
              cy={59}
              r={14.5}
              fill={colors.onLight}
              stroke={colors.text}
              strokeWidth={1.6}
            />
            <Circle
              cx={x}
              cy={59}
              r={7}
              fill="none"
              stroke={color}
              strokeWidth={3.5}
              strokeDasharray="5.3 3.5"
            />
          </G>
        ))}
      </Svg>
    </View>
  );
}

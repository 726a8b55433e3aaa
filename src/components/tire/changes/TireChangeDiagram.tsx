import { Path } from 'react-native-svg';

import { ROAD_POSITIONS, type TirePosition } from '@/domain/tire/tire';
import { ROTATION_DESTINATIONS, type TireChangeAction } from '@/domain/tire/tireChanges';
import { useWindowClass } from '@/hooks/useLayout';
import { colors } from '@/theme/tokens';
import { TONE_FILLS } from '@/theme/tones';

import { CarTopView } from '../../garage/CarTopView';

/** Arrow end points beside each wheel, in the coordinates of `CAR_TOP_VIEW`. */
const ARROW_POINTS = {
  rearward: { FL: [22, 50], FR: [78, 50], RL: [22, 140], RR: [78, 140] },
  forward: { FL: [36, 42], FR: [64, 42], RL: [36, 148], RR: [64, 148] },
};
const ARROWHEAD_LENGTH = 9;
const ARROWHEAD_RADIANS = 0.5;

function createArrowPath([fromX, fromY]: number[], [toX, toY]: number[]): string {
  const direction = Math.atan2(fromY - toY, fromX - toX);
  const barbs = [direction - ARROWHEAD_RADIANS, direction + ARROWHEAD_RADIANS].map(
    (angle) =>
      `M${toX} ${toY}l${ARROWHEAD_LENGTH * Math.cos(angle)} ${ARROWHEAD_LENGTH * Math.sin(angle)}`,
  );
  return `M${fromX} ${fromY}L${toX} ${toY}${barbs.join('')}`;
}

function isFront(position: TirePosition): boolean {
  return position === 'FL' || position === 'FR';
}

export function TireChangeDiagram({ change }: { change: TireChangeAction }) {
  const { isWide } = useWindowClass();

  function getWheelColor(position: TirePosition): string {
    if (change.kind === 'rotation') return isFront(position) ? colors.accent : colors.lavender;
    const isChanged = change.kind === 'swap' || change.positions.includes(position);
    return isChanged ? colors.accent : TONE_FILLS.neutral;
  }

  return (
    <CarTopView height={isWide ? 340 : 170} getWheelColor={getWheelColor}>
      {change.kind === 'rotation' &&
        ROAD_POSITIONS.map((position) => {
          const points = ARROW_POINTS[isFront(position) ? 'rearward' : 'forward'];
          const destination = ROTATION_DESTINATIONS[change.pattern][position];
          return (
            <Path
              key={position}
              d={createArrowPath(points[position], points[destination])}
              stroke={getWheelColor(position)}
              strokeWidth={2.5}
              strokeLinecap="round"
            />
          );
        })}
    </CarTopView>
  );
}

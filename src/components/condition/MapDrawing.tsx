import Svg, { Path } from 'react-native-svg';

import type { BodyArea } from '@/domain/paint/bodyAreas';
import {
  createMapShapes,
  getMapBounds,
  SCREEN_PALETTE,
  type MapContent,
} from '@/theme/conditionMap';

interface MapDrawingProps {
  content: MapContent;
  selectedArea?: BodyArea;
}

/** The map's shapes alone, filling the parent. */
export function MapDrawing({ content, selectedArea }: MapDrawingProps) {
  const { x, y, width, height } = getMapBounds(content);
  return (
    <Svg width="100%" height="100%" viewBox={`${x} ${y} ${width} ${height}`}>
      {createMapShapes(content, SCREEN_PALETTE, selectedArea).map((shape, index) => (
        <Path key={index} {...shape} strokeLinecap="round" strokeLinejoin="round" />
      ))}
    </Svg>
  );
}

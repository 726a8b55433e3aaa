import { View } from 'react-native';

import { getPanelStatus, type Shot } from '@/domain/capture/walkAround';
import { UNCHECKED_PART } from '@/domain/condition/partCondition';
import { PANEL_AREAS, type BodyArea } from '@/domain/paint/bodyAreas';
import { getMapBounds } from '@/theme/conditionMap';

import { MapDrawing } from '../condition/MapDrawing';

interface WalkAroundMapProps {
  shots: readonly Shot[];
  selectedArea: BodyArea;
  height: number;
}

/** The condition map of a draft. */
export function WalkAroundMap({ shots, selectedArea, height }: WalkAroundMapProps) {
  const panels = PANEL_AREAS.map((panel) => ({
    ...panel,
    ...UNCHECKED_PART,
    status: getPanelStatus(shots, panel),
    photo: null,
  }));
  const content = { paint: { panels, defects: [] } };
  const bounds = getMapBounds(content);
  return (
    <View aria-hidden style={{ height, width: (height * bounds.width) / bounds.height }}>
      <MapDrawing content={content} selectedArea={selectedArea} />
    </View>
  );
}

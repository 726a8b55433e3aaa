import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { Photo } from '@/domain/capture/photo';
import {
  centerBox,
  createBoxBetween,
  type Box,
  type Point,
  type Size,
} from '@/domain/common/geometry';
import type { DamageKind } from '@/domain/paint/paint';

import { FindingBoxes } from './FindingBoxes';
import { PhotoFrame } from './PhotoFrame';
import { Figure } from '../common/Figure';
import { StoredPhoto } from '../common/StoredPhoto';

/** Below a scroll view's threshold, so that a drag on the photo draws instead of scrolling. */
const DRAG_ACTIVATION_DISTANCE = 4;

interface BoxEditorProps {
  photo: Photo;
  kind: DamageKind;
  box: Box;
  onChange: (box: Box) => void;
}

export function BoxEditor({ photo, kind, box, onChange }: BoxEditorProps) {
  const { t } = useTranslation();
  const [dragOrigin, setDragOrigin] = useState<Point>({ x: 0, y: 0 });

  function createGesture(size: Size) {
    const normalizePoint = ({ x, y }: Point) => ({ x: x / size.width, y: y / size.height });
    const drag = Gesture.Pan()
      .runOnJS(true)
      .minDistance(DRAG_ACTIVATION_DISTANCE)
      .onBegin((event) => setDragOrigin(normalizePoint(event)))
      .onUpdate((event) => onChange(createBoxBetween(dragOrigin, normalizePoint(event))));
    const tap = Gesture.Tap()
      .runOnJS(true)
      .onEnd((event) => onChange(centerBox(box, normalizePoint(event))));
    return Gesture.Race(drag, tap);
  }

  return (
    <Figure label={t('markDamage.hint')}>
      <PhotoFrame photoSize={photo}>
        {(size) => (
          <GestureDetector gesture={createGesture(size)}>
            <View collapsable={false} style={size}>
              <StoredPhoto photo={photo} />
              <FindingBoxes findings={[{ box, kind }]} size={size} />
            </View>
          </GestureDetector>
        )}
      </PhotoFrame>
    </Figure>
  );
}

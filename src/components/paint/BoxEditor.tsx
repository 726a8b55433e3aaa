import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { StoredImage } from '@/domain/capture/photo';
import {
  centerBox,
  createBoxBetween,
  type Box,
  type Point,
  type Size,
} from '@/domain/common/geometry';
import type { DamageKind } from '@/domain/paint/paint';
import { spacing } from '@/theme/tokens';

import { FindingBoxes } from './FindingBoxes';
import { PhotoFrame } from './PhotoFrame';
import { constrainZoom, getCenteredZoom, getVisibleBox, scaleZoom, type Zoom } from './zoom';
import { IconButton } from '../common/Button';
import { Figure } from '../common/Figure';
import { Column } from '../common/Layout';
import { StoredPhoto } from '../common/StoredPhoto';

/** Below a scroll view's threshold, so that a drag on the photo draws instead of scrolling. */
const DRAG_ACTIVATION_DISTANCE = 4;
const ZOOM_STEP = 2;

interface BoxEditorProps {
  photo: StoredImage;
  /** The part of the photo that is visible at first. */
  initialVisibleBox: Box;
  kind: DamageKind;
  box: Box;
  onChange: (box: Box) => void;
}

/** One finger draws or moves the box; two fingers zoom and pan. */
function ZoomedEditor({
  photo,
  initialVisibleBox,
  kind,
  box,
  onChange,
  size,
}: BoxEditorProps & { size: Size }) {
  const { t } = useTranslation();
  const [dragOrigin, setDragOrigin] = useState<Point>({ x: 0, y: 0 });
  const [zoom, setZoom] = useState<Zoom>(() =>
    getCenteredZoom(initialVisibleBox, 1 / initialVisibleBox.w, size),
  );
  const visibleBox = getVisibleBox(zoom, size);
  const toPhotoPoint = ({ x, y }: Point) => ({
    x: visibleBox.x + (x / size.width) * visibleBox.w,
    y: visibleBox.y + (y / size.height) * visibleBox.h,
  });

  const draw = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .minDistance(DRAG_ACTIVATION_DISTANCE)
    .onBegin((event) => setDragOrigin(toPhotoPoint(event)))
    .onUpdate((event) => onChange(createBoxBetween(dragOrigin, toPhotoPoint(event))));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onEnd((event) => onChange(centerBox(box, toPhotoPoint(event))));
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) =>
      setZoom((current) => scaleZoom(current, scaleChange, { x: focalX, y: focalY }, size)),
    );
  const pan = Gesture.Pan()
    .runOnJS(true)
    .minPointers(2)
    .onChange(({ changeX, changeY }) =>
      setZoom(({ scale, x, y }) => constrainZoom({ scale, x: x + changeX, y: y + changeY }, size)),
    );
  const stepZoom = (factor: number) => setZoom(getCenteredZoom(box, zoom.scale * factor, size));

  const transform = [{ translateX: zoom.x }, { translateY: zoom.y }, { scale: zoom.scale }];
  return (
    <>
      <Figure label={t('markDamage.hint')}>
        <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(pinch, pan), draw, tap)}>
          <View collapsable={false} style={[styles.viewport, size]}>
            <View style={[size, { transform }]}>
              <StoredPhoto photo={photo} contentFit="fill" />
              <FindingBoxes findings={[{ box, kind }]} size={size} zoomScale={zoom.scale} />
            </View>
          </View>
        </GestureDetector>
      </Figure>
      <Column gap={spacing.sm} style={styles.controls}>
        <IconButton
          icon="add"
          variant="overlay"
          label={t('markDamage.zoomIn')}
          onPress={() => stepZoom(ZOOM_STEP)}
        />
        <IconButton
          icon="remove"
          variant="overlay"
          label={t('markDamage.zoomOut')}
          disabled={zoom.scale === 1}
          onPress={() => stepZoom(1 / ZOOM_STEP)}
        />
      </Column>
    </>
  );
}

export function BoxEditor(props: BoxEditorProps) {
  return (
    <PhotoFrame photoSize={props.photo}>
      {(size) => <ZoomedEditor {...props} size={size} />}
    </PhotoFrame>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden' },
  controls: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
});

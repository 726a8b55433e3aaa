import { useEffect, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Size } from '@/domain/common/geometry';
import { durationsMs } from '@/theme/tokens';

import { constrainZoom, NO_ZOOM, scaleZoom, type Zoom } from './zoom';

const SWIPE_ACTIVATION_DISTANCE = 16;
const DOUBLE_TAP_SCALE = 2.5;

interface ZoomableViewProps extends PropsWithChildren {
  size: Size;
  zoom: Zoom;
  /** Called when a gesture ends. */
  onZoomChange: (zoom: Zoom) => void;
  /** Called for a horizontal swipe while not zoomed: 1 for the next page, -1 for the previous. */
  onSwipe: (step: number) => void;
}

export function ZoomableView({ size, zoom, onZoomChange, onSwipe, children }: ZoomableViewProps) {
  const liveZoom = useSharedValue(zoom);
  useEffect(() => {
    liveZoom.set(withTiming({ ...zoom }, { duration: durationsMs.normal }));
  }, [liveZoom, zoom]);
  const isZoomed = zoom.scale > 1;

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      liveZoom.set(scaleZoom(liveZoom.get(), scaleChange, { x: focalX, y: focalY }, size));
    })
    .onEnd(() => scheduleOnRN(onZoomChange, liveZoom.get()));
  const drag = Gesture.Pan()
    .enabled(isZoomed)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = liveZoom.get();
      liveZoom.set(constrainZoom({ scale, x: x + changeX, y: y + changeY }, size));
    })
    .onEnd(() => scheduleOnRN(onZoomChange, liveZoom.get()));
  const swipe = Gesture.Pan()
    .enabled(!isZoomed)
    .maxPointers(1)
    .activeOffsetX([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .failOffsetY([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .runOnJS(true)
    .onEnd(({ translationX }, isSuccessful) => {
      if (isSuccessful) onSwipe(translationX < 0 ? 1 : -1);
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .runOnJS(true)
    .onEnd((tap) =>
      onZoomChange(isZoomed ? NO_ZOOM : scaleZoom(zoom, DOUBLE_TAP_SCALE, tap, size)),
    );

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = liveZoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, drag, swipe, doubleTap)}>
      <View collapsable={false} style={[styles.viewport, size]}>
        <Animated.View style={[size, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden' },
});

import { createContext, useContext, useEffect, useEffectEvent, useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { durationsMs } from '@/theme/tokens';

const SLIDE_IN = { duration: durationsMs.normal, easing: Easing.out(Easing.cubic) };
export const SLIDE_OUT = { duration: durationsMs.fast, easing: Easing.in(Easing.quad) };
/** A shorter movement is a tap on the header's button. */
const DRAG_THRESHOLD_PT = 8;
/** A released drag dismisses if, at its speed, it would pass half the sheet within this time. */
const PROJECTION_DURATION_S = 0.2;

/** `isLeaving` is true once the caller has removed the sheet. `skipExit` unmounts it without delay. */
export const SheetPresenceContext = createContext({ isLeaving: false, skipExit: () => {} });

/**
 * Slides a sheet in, and out before it calls `onClose`. A sheet that is still mounted afterwards,
 * such as a form that asks before discarding, slides in again.
 */
export function useSheetMotion(onClose: () => void) {
  const windowHeight = useWindowDimensions().height;
  const sheetHeight = useSharedValue(windowHeight);
  const offsetY = useSharedValue(windowHeight);
  const [isDismissing, setIsDismissing] = useState(false);
  const { isLeaving, skipExit } = useContext(SheetPresenceContext);
  const isSlidingOut = isDismissing || isLeaving;
  const dismissSheet = () => setIsDismissing(true);

  const finishDismissal = useEffectEvent(() => {
    onClose();
    skipExit();
    setIsDismissing(false);
  });
  useEffect(() => {
    offsetY.set(isSlidingOut ? withTiming(sheetHeight.get(), SLIDE_OUT) : withTiming(0, SLIDE_IN));
  }, [isSlidingOut, offsetY, sheetHeight]);
  useEffect(() => {
    if (!isDismissing) return;
    const timeoutId = setTimeout(() => finishDismissal(), SLIDE_OUT.duration);
    return () => clearTimeout(timeoutId);
  }, [isDismissing]);

  const dragGesture = Gesture.Pan()
    .enabled(!isSlidingOut)
    .activeOffsetY(DRAG_THRESHOLD_PT)
    .onUpdate(({ translationY }) => offsetY.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }, isCompleted) => {
      const projectedY = translationY + velocityY * PROJECTION_DURATION_S;
      if (isCompleted && projectedY > sheetHeight.get() / 2) scheduleOnRN(dismissSheet);
      else offsetY.set(withTiming(0, SLIDE_IN));
    });

  const sheetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  const scrimStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - offsetY.get() / Math.max(1, sheetHeight.get())),
  }));
  const handleLayout = (event: LayoutChangeEvent) =>
    sheetHeight.set(event.nativeEvent.layout.height);

  return { dismissSheet, isSlidingOut, dragGesture, handleLayout, sheetStyle, scrimStyle };
}

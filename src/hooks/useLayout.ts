import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent, type LayoutRectangle } from 'react-native';

import { sizes } from '@/theme/tokens';

const LARGE_FONT_SCALE = 1.3;
const SHORT_WINDOW_HEIGHT = 700;
const NARROW_WINDOW_WIDTH = 360;

export function useWindowClass() {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    isWide: width >= sizes.twoColumnMinWidth,
    isNarrow: width < NARROW_WINDOW_WIDTH,
    isShort: height < SHORT_WINDOW_HEIGHT,
    hasLargeText: fontScale > LARGE_FONT_SCALE,
  };
}

/** Returns a view's layout, null until it has an area, and its `onLayout` handler. */
export function useMeasuredLayout() {
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);

  function handleLayout({ nativeEvent }: LayoutChangeEvent) {
    const { x, y, width, height } = nativeEvent.layout;
    if (width > 0 && height > 0) setLayout({ x, y, width, height });
  }

  return [layout, handleLayout] as const;
}

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { fitInside, type Size } from '@/domain/common/geometry';
import { clamp } from '@/domain/common/numbers';
import { useMeasuredLayout } from '@/hooks/useLayout';
import { colors, radii } from '@/theme/tokens';

const MIN_ASPECT_RATIO = 1;
const MAX_ASPECT_RATIO = 4 / 3;

interface PhotoFrameProps {
  photoSize: Size;
  /** Receives the size at which the whole photo fits. */
  children: (displaySize: Size) => ReactNode;
}

/** A full-width frame that centers a photo of any orientation. */
export function PhotoFrame({ photoSize, children }: PhotoFrameProps) {
  const [layout, handleLayout] = useMeasuredLayout();
  const aspectRatio = clamp(photoSize.width / photoSize.height, MIN_ASPECT_RATIO, MAX_ASPECT_RATIO);
  return (
    <View onLayout={handleLayout} style={[styles.frame, { aspectRatio }]}>
      {layout && children(fitInside(photoSize, layout))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.onLight,
  },
});

import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useMeasuredLayout, useWindowClass } from '@/hooks/useLayout';
import { colors, radii } from '@/theme/tokens';

/** The share of the window's height. On a phone, the result below the frame needs room too. */
const MAX_HEIGHT_SHARES = { phone: 0.46, tablet: 0.62 };

/** A rounded square as wide as its parent. `children` receives its side, in points. */
export function SquareFrame({ children }: { children: (side: number) => ReactNode }) {
  const { height } = useWindowDimensions();
  const { isWide } = useWindowClass();
  const maxWidth = height * MAX_HEIGHT_SHARES[isWide ? 'tablet' : 'phone'];
  const [layout, handleLayout] = useMeasuredLayout();
  return (
    <View onLayout={handleLayout} style={[styles.frame, { maxWidth }]}>
      {layout && children(layout.width)}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    aspectRatio: 1,
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.sheet,
  },
});

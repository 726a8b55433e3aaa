import { useContext } from 'react';
import { View, type ViewProps } from 'react-native';

import { DIAGRAM_FONT_SCALE, MaxFontScaleContext } from './AppText';

/** Wraps a chart or a diagram: screen readers read `label`, and its text keeps its geometry. */
export function Figure({ label, children, ...props }: ViewProps & { label: string }) {
  const maxFontScale = Math.min(useContext(MaxFontScaleContext), DIAGRAM_FONT_SCALE);
  return (
    <View accessible role="img" aria-label={label} {...props}>
      <MaxFontScaleContext value={maxFontScale}>{children}</MaxFontScaleContext>
    </View>
  );
}

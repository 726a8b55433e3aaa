import { StyleSheet } from 'react-native';

import { Caption } from '../common/AppText';

const LABEL_WIDTH = 110;
const LABEL_HEIGHT = 16;
const LEFT_OFFSETS = { left: 0, center: LABEL_WIDTH / 2, right: LABEL_WIDTH };

interface ChartLabelProps {
  text: string;
  /** The edge or center of the text, according to `align`. */
  x: number;
  /** The vertical center of the text. */
  y: number;
  align: keyof typeof LEFT_OFFSETS;
  color?: string;
}

/** Native text over an SVG chart, so that it uses the app's fonts in both languages. */
export function ChartLabel({ text, x, y, ...props }: ChartLabelProps) {
  const position = { left: x - LEFT_OFFSETS[props.align], top: y - LABEL_HEIGHT / 2 };
  return (
    <Caption {...props} numberOfLines={1} style={[styles.label, position]}>
      {text}
    </Caption>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', width: LABEL_WIDTH, pointerEvents: 'none' },
});

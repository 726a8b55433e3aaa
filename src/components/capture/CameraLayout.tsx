import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getPreviewSize } from '@/domain/capture/preview';
import { useMeasuredLayout, useWindowClass } from '@/hooks/useLayout';
import { cameraColors } from '@/theme/camera';
import { sizes, spacing } from '@/theme/tokens';

import { DIAGRAM_FONT_SCALE, MaxFontScaleContext } from '../common/AppText';
import { Column } from '../common/Layout';

const SIDE_PANEL_WIDTH = 360;

interface CameraLayoutProps {
  preview: ReactNode;
  header: ReactNode;
  /** Fills the center of the preview that neither the header nor the controls cover. */
  viewfinder: ReactNode;
  controls: ReactNode;
  onPreviewLayout: (event: LayoutChangeEvent) => void;
  /** The position is relative to the preview. */
  onViewfinderLayout: (event: LayoutChangeEvent) => void;
}

/** A preview in the sensor's shape on a dark ground, with the controls below or beside it. */
export function CameraLayout(props: CameraLayoutProps) {
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const { isWide, isShort } = useWindowClass();
  const [freeSize, handleFreeLayout] = useMeasuredLayout();
  const isLandscape = isWide && window.width > window.height;
  const previewSize = freeSize && getPreviewSize(freeSize, { isWide, isLandscape });
  const gap = isShort ? spacing.xs : spacing.sm;

  return (
    <MaxFontScaleContext value={DIAGRAM_FONT_SCALE}>
      <KeyboardAvoidingView behavior="padding" style={[styles.ground, isLandscape && styles.row]}>
        <View style={styles.fill}>
          <View style={[styles.bar, styles.header, { paddingTop: insets.top }]}>
            {props.header}
          </View>
          <View style={styles.freeSpace} onLayout={handleFreeLayout}>
            <View
              style={[styles.preview, previewSize ?? StyleSheet.absoluteFill]}
              onLayout={props.onPreviewLayout}
            >
              {props.preview}
              <View
                style={[styles.viewfinder, { maxHeight: freeSize?.height }]}
                onLayout={props.onViewfinderLayout}
              >
                {props.viewfinder}
              </View>
            </View>
          </View>
        </View>
        <View style={[styles.bar, styles.controlBar, isLandscape && styles.sidePanel]}>
          <Column
            gap={isWide ? spacing.lg : gap}
            style={[
              styles.controls,
              {
                paddingTop: spacing.sm,
                paddingBottom: insets.bottom + (isWide ? spacing.lg : spacing.sm),
              },
            ]}
          >
            {props.controls}
          </Column>
        </View>
      </KeyboardAvoidingView>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1, overflow: 'hidden', backgroundColor: cameraColors.ground },
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
  bar: { zIndex: 1, backgroundColor: cameraColors.bar },
  header: { paddingHorizontal: spacing.screen },
  freeSpace: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  preview: { position: 'absolute', justifyContent: 'center', overflow: 'hidden' },
  viewfinder: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
  controlBar: { alignItems: 'center', justifyContent: 'center' },
  sidePanel: { width: SIDE_PANEL_WIDTH },
  controls: { width: '100%', maxWidth: sizes.narrowContentMaxWidth, paddingHorizontal: spacing.md },
});

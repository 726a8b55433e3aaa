import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWindowClass } from '@/hooks/useLayout';
import { backgroundGradient, colors, spacing } from '@/theme/tokens';

import { DIAGRAM_FONT_SCALE, MaxFontScaleContext } from '../common/AppText';
import { Column } from '../common/Layout';

const SIDE_PANEL_WIDTH = 360;

interface CameraLayoutProps {
  preview: ReactNode;
  header: ReactNode;
  viewfinder: ReactNode;
  controls: ReactNode;
  onPreviewLayout: (event: LayoutChangeEvent) => void;
  /** The viewfinder's parent starts at the preview's origin, so both layouts share coordinates. */
  onViewfinderLayout: (event: LayoutChangeEvent) => void;
}

/** A full-bleed preview with the controls on a scrim: below it on a phone, beside it on a tablet. */
export function CameraLayout(props: CameraLayoutProps) {
  const insets = useSafeAreaInsets();
  const { isWide, isShort } = useWindowClass();
  const scrim = props.preview ? styles.scrim : null;
  const gap = isShort ? spacing.sm : spacing.cardGap;

  return (
    <LinearGradient {...backgroundGradient} style={styles.fill}>
      <View style={StyleSheet.absoluteFill} onLayout={props.onPreviewLayout}>
        {props.preview}
      </View>
      <MaxFontScaleContext value={DIAGRAM_FONT_SCALE}>
        <KeyboardAvoidingView behavior="padding" style={[styles.fill, isWide && styles.wide]}>
          <View style={styles.viewfinderColumn}>
            <View style={[styles.header, scrim, { paddingTop: insets.top }]}>{props.header}</View>
            <View style={styles.viewfinder} onLayout={props.onViewfinderLayout}>
              {props.viewfinder}
            </View>
          </View>
          <Column
            gap={isWide ? spacing.xl : gap}
            style={[
              styles.controls,
              scrim,
              isWide && styles.sidePanel,
              { paddingTop: gap, paddingBottom: insets.bottom + gap },
            ]}
          >
            {props.controls}
          </Column>
        </KeyboardAvoidingView>
      </MaxFontScaleContext>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  wide: { flexDirection: 'row' },
  scrim: { backgroundColor: colors.scrim },
  header: { paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
  viewfinderColumn: { flex: 1, overflow: 'hidden' },
  viewfinder: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
  controls: { paddingHorizontal: spacing.md },
  sidePanel: { width: SIDE_PANEL_WIDTH, justifyContent: 'center' },
});

import { StyleSheet, View } from 'react-native';

import type { Photo } from '@/domain/capture/photo';
import { useWindowClass } from '@/hooks/useLayout';
import { radii } from '@/theme/tokens';

import { BottomSheet, type BottomSheetProps } from '../common/BottomSheet';
import { StoredPhoto } from '../common/StoredPhoto';

/** A sheet that shows one whole photo above its `children`. */
export function PhotoSheet({ photo, children, ...sheet }: BottomSheetProps & { photo: Photo }) {
  const { isShort } = useWindowClass();
  return (
    <BottomSheet {...sheet}>
      <View style={[styles.photo, { height: isShort ? 180 : 300 }]}>
        <StoredPhoto photo={photo} contentFit="contain" />
      </View>
      {children}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  photo: { overflow: 'hidden', borderRadius: radii.card },
});

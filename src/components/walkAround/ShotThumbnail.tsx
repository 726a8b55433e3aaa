import { StyleSheet, View } from 'react-native';

import type { Shot } from '@/domain/capture/walkAround';
import { getSquareCrop } from '@/domain/common/geometry';
import { radii, sizes } from '@/theme/tokens';

import { StoredPhoto } from '../common/StoredPhoto';

/** Shows the strongest detection of a shot, or else the middle of its photo. */
export function ShotThumbnail({ shot: { photo, result } }: { shot: Shot }) {
  const detection =
    result.state === 'analyzed' ? [...result.findings, ...result.suggestions].at(0) : undefined;
  return (
    <View style={styles.frame}>
      <StoredPhoto photo={photo} crop={detection && getSquareCrop(detection.box, photo)} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    overflow: 'hidden',
    borderRadius: radii.small,
  },
});

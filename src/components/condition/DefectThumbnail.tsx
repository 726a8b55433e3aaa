import { StyleSheet, View } from 'react-native';

import type { StoredImage } from '@/domain/capture/photo';
import { getSquareCrop, type Box } from '@/domain/common/geometry';
import { colors, radii } from '@/theme/tokens';

import { Icon, type IconName } from '../common/Icon';
import { StoredPhoto } from '../common/StoredPhoto';

export const SUBJECT_ICONS = {
  engine: 'pulse-outline',
  paint: 'color-palette-outline',
  tire: 'disc-outline',
  checklist: 'clipboard-outline',
} as const;

interface DefectThumbnailProps {
  photo: StoredImage | null;
  box?: Box | null;
  /** Shown when there is no photo. */
  icon: IconName;
}

export function DefectThumbnail({ photo, box, icon }: DefectThumbnailProps) {
  return (
    <View style={styles.frame}>
      {photo ? (
        <StoredPhoto photo={photo} crop={box ? getSquareCrop(box, photo) : undefined} />
      ) : (
        <Icon name={icon} size={24} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.control,
  },
});

import { StyleSheet, View } from 'react-native';

import type { Photo } from '@/domain/capture/photo';
import { useLocalizer } from '@/hooks/useLocalizer';
import { joinDetails } from '@/i18n/localizer';
import { cameraColors } from '@/theme/camera';
import { colors, radii } from '@/theme/tokens';

import { AppText } from '../common/AppText';
import { StoredPhoto } from '../common/StoredPhoto';
import { Touchable } from '../common/Touchable';

interface EarlierPhotoToggleProps {
  photo: Photo;
  isOverlaid: boolean;
  onToggle: () => void;
}

/** The panel's earlier photo. A tap lays it over the preview. */
export function EarlierPhotoToggle({ photo, isOverlaid, onToggle }: EarlierPhotoToggleProps) {
  const { t, formatRelativeDate } = useLocalizer();
  return (
    <Touchable
      role="switch"
      aria-checked={isOverlaid}
      aria-label={joinDetails(t('walkAround.overlayEarlier'), formatRelativeDate(photo.capturedAt))}
      onPress={onToggle}
      style={[styles.toggle, isOverlaid && styles.active]}
    >
      <StoredPhoto photo={photo} />
      <View style={styles.caption}>
        <AppText
          variant="captionStrong"
          align="center"
          color={isOverlaid ? colors.accent : colors.text}
        >
          {t('walkAround.earlier')}
        </AppText>
      </View>
    </Touchable>
  );
}

/** Fills the preview with a translucent copy of the earlier photo. */
export function EarlierPhotoOverlay({ photo }: { photo: Photo }) {
  return (
    <View style={styles.overlay}>
      <StoredPhoto photo={photo} />
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: {
    width: 72,
    height: 88,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderWidth: 2,
    borderRadius: radii.control,
    borderColor: colors.text,
  },
  active: { borderColor: colors.accent },
  caption: { paddingVertical: 2, backgroundColor: cameraColors.bar },
  overlay: { ...StyleSheet.absoluteFill, opacity: 0.45, pointerEvents: 'none' },
});

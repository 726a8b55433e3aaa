import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { Photo } from '@/domain/capture/photo';
import type { BodyZone } from '@/domain/paint/bodyAreas';
import { describeError } from '@/i18n/errorText';
import { joinDetails } from '@/i18n/localizer';
import type { PhotoRejections } from '@/services/capture/importPhoto';
import { colors, radii, spacing } from '@/theme/tokens';

import { PhotoSheet } from '../capture/PhotoSheet';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { Notice } from '../common/Status';
import { StoredPhoto } from '../common/StoredPhoto';
import { Touchable } from '../common/Touchable';

interface ThumbnailStripProps {
  zone: BodyZone;
  photos: readonly Photo[];
  rejections: PhotoRejections;
  onRetake: (photoId: string) => void;
  onDelete: (photoId: string) => void;
}

/** The photos of one zone. A tap opens a photo with Retake and Delete. */
export function ThumbnailStrip({
  zone,
  photos,
  rejections,
  onRetake,
  onDelete,
}: ThumbnailStripProps) {
  const { t } = useTranslation();
  const [openPhotoId, setOpenPhotoId] = useState<string | null>(null);
  const thumbnails = photos.map((photo, index) => {
    const errorCode = rejections[photo.id];
    return {
      photo,
      title: t('paintCapture.photo', { zone: t(`paint.zones.${zone}`), number: index + 1 }),
      error: errorCode && describeError(t, errorCode),
    };
  });
  const openThumbnail = thumbnails.find(({ photo }) => photo.id === openPhotoId);

  function applyToOpenPhoto(action: (photoId: string) => void) {
    if (openPhotoId) action(openPhotoId);
    setOpenPhotoId(null);
  }

  return (
    <>
      <ScrollView horizontal style={styles.strip} contentContainerStyle={styles.thumbnails}>
        {thumbnails.map(({ photo, title, error }) => (
          <Touchable
            key={photo.id}
            aria-label={joinDetails(title, error?.title)}
            onPress={() => setOpenPhotoId(photo.id)}
            style={[styles.thumbnail, error && styles.rejected]}
          >
            <StoredPhoto photo={photo} contentFit="cover" />
            {error && <Icon name="alert-circle" size={28} color={colors.attention} />}
          </Touchable>
        ))}
      </ScrollView>
      {openThumbnail && (
        <PhotoSheet
          photo={openThumbnail.photo}
          title={openThumbnail.title}
          onClose={() => setOpenPhotoId(null)}
        >
          {openThumbnail.error && <Notice tone="attention" {...openThumbnail.error} />}
          <Button
            label={t('capture.retake')}
            icon="camera-outline"
            onPress={() => applyToOpenPhoto(onRetake)}
          />
          <Button
            label={t('common.delete')}
            icon="trash-outline"
            variant="outline"
            onPress={() => applyToOpenPhoto(onDelete)}
          />
        </PhotoSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  thumbnails: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  thumbnail: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 2,
    borderRadius: radii.control,
    borderColor: colors.text,
  },
  rejected: { borderColor: colors.attention },
});

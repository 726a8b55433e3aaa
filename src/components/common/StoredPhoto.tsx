import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { StoredImage } from '@/domain/capture/photo';
import { FULL_BOX, type Box } from '@/domain/common/geometry';
import { useReportPhotoDisplay } from '@/hooks/usePhotoDisplay';
import { useServices } from '@/hooks/useServices';
import { colors } from '@/theme/tokens';

import { Icon } from './Icon';

interface StoredPhotoProps {
  photo: StoredImage;
  /** The part of the photo that fills the parent. */
  crop?: Box;
  /** `fill` makes expo-image decode at full resolution; use it only where the user can zoom. */
  contentFit?: 'cover' | 'contain' | 'fill';
}

/** Fills its parent with a photo from the document directory. */
export function StoredPhoto({ photo, crop = FULL_BOX, contentFit = 'cover' }: StoredPhotoProps) {
  const { t } = useTranslation();
  const uri = useServices().fileStorage.getDocumentUri(photo.localUri);
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const reportDisplay = useReportPhotoDisplay(uri);

  if (uri === failedUri) {
    return (
      <View accessible role="img" aria-label={t('errors.MEDIA_MISSING.title')} style={styles.frame}>
        <Icon name="image-outline" size={32} color={colors.textMuted} />
      </View>
    );
  }
  return (
    <View style={styles.frame}>
      <Image
        source={{ uri }}
        cachePolicy="memory"
        recyclingKey={photo.id}
        contentFit={contentFit}
        // Otherwise iOS decodes at full size, which takes 190 MB for 48 megapixels.
        enforceEarlyResizing={contentFit !== 'fill'}
        onDisplay={reportDisplay}
        onError={() => {
          setFailedUri(uri);
          reportDisplay();
        }}
        style={{
          position: 'absolute',
          left: `${(-100 * crop.x) / crop.w}%`,
          top: `${(-100 * crop.y) / crop.h}%`,
          width: `${100 / crop.w}%`,
          height: `${100 / crop.h}%`,
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    ...StyleSheet.absoluteFill,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.sheet,
    pointerEvents: 'none',
  },
});

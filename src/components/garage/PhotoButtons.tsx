import { useEffect, useRef, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import type { StoredImage } from '@/domain/capture/photo';
import { usePermission } from '@/hooks/usePermission';
import { useServices } from '@/hooks/useServices';
import type { PickedPhoto } from '@/services/services';
import { imageApi } from '@/store/imageApi';

import { Button, IconButton } from '../common/Button';
import { Row } from '../common/Layout';
import { Notice } from '../common/Status';

interface PhotoButtonsProps extends PropsWithChildren {
  hasPhoto: boolean;
  onChange: (photo: StoredImage | null) => unknown;
}

/** Returns the function that stores a photo. On unmount, those that nothing saved are deleted. */
function useImageStore() {
  const [storeImage] = imageApi.useStoreImageMutation();
  const [deleteUnattachedImages] = imageApi.useDeleteUnattachedImagesMutation();
  const imagesRef = useRef<StoredImage[]>([]);
  useEffect(() => {
    const images = imagesRef.current;
    return () => {
      if (images.length > 0) void deleteUnattachedImages(images);
    };
  }, [deleteUnattachedImages]);

  return async ({ uri }: PickedPhoto) => {
    const image = await storeImage(uri).unwrap();
    imagesRef.current.push(image);
    return image;
  };
}

/** Takes, picks or removes one photo. `children` are further buttons of the same row. */
export function PhotoButtons({ hasPhoto, onChange, children }: PhotoButtonsProps) {
  const { t } = useTranslation();
  const { filePicker, permissions } = useServices();
  const { status, requestPermission } = usePermission('camera');
  const [hasTriedCamera, setHasTriedCamera] = useState(false);
  const storePhoto = useImageStore();

  async function takePhoto() {
    setHasTriedCamera(true);
    const photo = (await requestPermission()) === 'granted' && (await filePicker.takePhoto());
    if (photo) await onChange(await storePhoto(photo));
  }

  async function pickPhoto() {
    const photo = (await filePicker.pickPhotos(1)).at(0);
    if (photo) await onChange(await storePhoto(photo));
  }

  return (
    <>
      <Row wrap>
        {children}
        {hasPhoto ? (
          <IconButton label={t('photoButtons.retake')} icon="camera-outline" onPress={takePhoto} />
        ) : (
          <Button
            label={t('photoButtons.camera')}
            icon="camera-outline"
            variant="glass"
            size="small"
            onPress={takePhoto}
          />
        )}
        <IconButton label={t('photoButtons.library')} icon="images-outline" onPress={pickPhoto} />
        {hasPhoto && (
          <IconButton
            label={t('photoButtons.remove')}
            icon="trash-outline"
            onPress={() => onChange(null)}
          />
        )}
      </Row>
      {hasTriedCamera && status === 'denied' && (
        <Notice
          tone="attention"
          title={t('capture.cameraDeniedTitle')}
          text={t('capture.cameraDeniedMessage')}
        >
          <Button
            label={t('common.openSettings')}
            variant="glass"
            size="small"
            onPress={() => permissions.openSystemSettings()}
          />
        </Notice>
      )}
    </>
  );
}

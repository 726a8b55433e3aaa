import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { CameraPreviewProps } from '../services';
import { alignPhotoWithPreview } from './alignPhotoWithPreview';

const JPEG_QUALITY = 0.92;

export function CameraPreview({ ref, subject, isTorchOn, onReady, onError }: CameraPreviewProps) {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const photo = await cameraRef.current?.takePictureAsync({
        quality: JPEG_QUALITY,
        exif: true,
      });
      if (!photo) throw new Error('camera is not mounted');
      // A guide frame is fixed to the screen, whereas a car body must stay upright.
      return subject === 'paint' ? photo.uri : alignPhotoWithPreview(photo, JPEG_QUALITY);
    },
  }));

  // `ratio` must stay unset: it makes Android letterbox the preview instead of cropping it.
  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}

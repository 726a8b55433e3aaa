import { useEffect, useImperativeHandle } from 'react';

import type { CameraPreviewProps } from '@/services/services';

import type { FakeFileStorage } from './fileStorage';
import { createPhotoFile } from './imageDecoder';

/** Each shot takes the next of `photoUris`, or else a new sharp photo. */
export function createFakeCamera(fileStorage: FakeFileStorage) {
  const photoUris: string[] = [];
  let mountedProps: CameraPreviewProps | null = null;

  function CameraPreview(props: CameraPreviewProps) {
    const { ref, onReady } = props;
    useImperativeHandle(ref, () => ({ takePhoto: () => camera.takePhoto() }));
    useEffect(() => {
      onReady();
    }, [onReady]);
    useEffect(() => {
      mountedProps = props;
      return () => {
        mountedProps = null;
      };
    });
    return null;
  }

  const camera = {
    CameraPreview,
    photoUris,
    /** Returns null while no preview is mounted. */
    getPreviewProps: () => mountedProps,
    takePhoto: async () => photoUris.shift() ?? createPhotoFile(fileStorage),
  };
  return camera;
}

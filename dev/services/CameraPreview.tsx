import { useImperativeHandle, useState, type CSSProperties } from 'react';

import type { CameraPreviewProps, FileStorage } from '@/services/services';

import {
  PHOTO_VARIANTS,
  SAMPLE_PHOTO_NAMES,
  type DevOptions,
  type SamplePhotoName,
} from '../options';
import { createSamplePhotoFile, getSamplePhoto, type SampleSubject } from './samplePhotos';

/** Returns the `selectedNames` that apply to `subject`, or all of its samples when none does. */
function getSequence(subject: SampleSubject, selectedNames: SamplePhotoName[]) {
  const variants = subject === 'coin' ? [] : PHOTO_VARIANTS;
  const validNames: SamplePhotoName[] = [...SAMPLE_PHOTO_NAMES[subject], ...variants];
  const sequence = selectedNames.filter((name) => validNames.includes(name));
  return sequence.length > 0 ? sequence : SAMPLE_PHOTO_NAMES[subject];
}

/** Creates a camera that shows a sample photo and advances to the next one after each shot. */
export function createCameraPreview(fileStorage: FileStorage, { camera, photo }: DevOptions) {
  // Screens unmount the preview whenever it is hidden, so the counts live outside of it.
  const shotCounts: Record<SampleSubject, number> = { paint: 0, tire: 0, coin: 0 };
  const incrementShotCount = (subject: SampleSubject) => ++shotCounts[subject];

  return function CameraPreview({ ref, subject, onReady, onError }: CameraPreviewProps) {
    const [shotCount, setShotCount] = useState(shotCounts[subject]);
    const sequence = getSequence(subject, photo);
    const name = sequence[shotCount % sequence.length];

    useImperativeHandle(ref, () => ({
      async takePhoto() {
        const uri = await createSamplePhotoFile({ fileStorage }, subject, name);
        setShotCount(incrementShotCount(subject));
        return uri;
      },
    }));

    const { url, filter, scale } = getSamplePhoto(subject, name);
    return (
      <img
        alt=""
        src={url}
        style={{ ...previewStyle, filter, transform: `scale(${scale})` }}
        onLoad={camera === 'failed' ? onError : onReady}
        onError={onError}
      />
    );
  };
}

const previewStyle: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};

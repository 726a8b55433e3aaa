import { useImperativeHandle, useState, type CSSProperties } from 'react';

import type { PhotoCheckType } from '@/domain/common/check';
import type { CameraPreviewProps, FileStorage } from '@/services/services';

import {
  PHOTO_VARIANTS,
  SAMPLE_PHOTO_NAMES,
  type DevOptions,
  type SamplePhotoName,
} from '../options';
import { createSamplePhotoFile, getSamplePhoto } from './samplePhotos';

/** Returns the `selectedNames` that apply to `subject`, or all of its samples when none does. */
function getSequence(subject: PhotoCheckType, selectedNames: SamplePhotoName[]) {
  const validNames: SamplePhotoName[] = [...SAMPLE_PHOTO_NAMES[subject], ...PHOTO_VARIANTS];
  const sequence = selectedNames.filter((name) => validNames.includes(name));
  return sequence.length > 0 ? sequence : SAMPLE_PHOTO_NAMES[subject];
}

/** Creates a camera that shows a sample photo and advances to the next one after each shot. */
export function createCameraPreview(fileStorage: FileStorage, { camera, photo }: DevOptions) {
  // Screens unmount the preview whenever it is hidden, so the counts live outside of it.
  const shotCounts: Record<PhotoCheckType, number> = { paint: 0, tire: 0 };
  const incrementShotCount = (subject: PhotoCheckType) => ++shotCounts[subject];

  return function CameraPreview({ ref, onReady, onError, ...props }: CameraPreviewProps) {
    const subject = props.subject === 'coin' ? 'tire' : props.subject;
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

    const { url, filter } = getSamplePhoto(subject, name);
    return (
      <img
        alt=""
        src={url}
        style={{ ...previewStyle, filter }}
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

import type { Photo, TireSubject } from '@/domain/capture/photo';
import { getDecodeOptions } from '@/services/capture/analyzers';

import { StoredPhoto } from '../common/StoredPhoto';

/** Fills its square parent with the part of `photo` that the model sees. */
export function TreadPhoto({ photo }: { photo: Photo<TireSubject> }) {
  return <StoredPhoto photo={photo} crop={getDecodeOptions(photo).crop} />;
}

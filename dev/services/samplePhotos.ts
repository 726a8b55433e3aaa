/// <reference types="expo/types/metro-require" />

import { Asset } from 'expo-asset';

import type { PhotoCheckType } from '@/domain/common/check';
import type { Services } from '@/services/services';

import { SAMPLE_PHOTO_NAMES, type SamplePhotoName } from '../options';
import { createCanvasContext } from './createCanvasContext';
import { fetchBlob } from './fetchBlob';

const requireSample = require.context('../samples', true, /\.jpg$/);

const VARIANT_FILTERS: Partial<Record<SamplePhotoName, string>> = {
  blurry: 'blur(12px)',
  dark: 'brightness(0.08)',
};

interface SamplePhoto {
  url: string;
  /** The CSS filter that produces a variant. */
  filter?: string;
}

export function getSamplePhoto(subject: PhotoCheckType, name: SamplePhotoName): SamplePhoto {
  const filter = VARIANT_FILTERS[name];
  const fileName = filter ? SAMPLE_PHOTO_NAMES[subject][0] : name;
  const asset = Asset.fromModule(requireSample<number>(`./${subject}/${fileName}.jpg`));
  return { url: asset.uri, filter };
}

async function renderPhoto({ url, filter }: SamplePhoto): Promise<Blob> {
  const original = await fetchBlob(url);
  if (!filter) return original;

  const bitmap = await createImageBitmap(original);
  const context = createCanvasContext(bitmap);
  context.filter = filter;
  context.drawImage(bitmap, 0, 0);
  return fetchBlob(context.canvas.toDataURL('image/jpeg'));
}

/** Resolves to the URI of a temporary copy of a sample, as a camera would deliver it. */
export async function createSamplePhotoFile(
  { fileStorage }: Pick<Services, 'fileStorage'>,
  subject: PhotoCheckType,
  name: SamplePhotoName,
): Promise<string> {
  const photo = await renderPhoto(getSamplePhoto(subject, name));
  const uri = fileStorage.getCacheUri(`${crypto.randomUUID()}.jpg`);
  const writer = await fileStorage.openWriter(uri);
  await writer.append(new Uint8Array(await photo.arrayBuffer()));
  await writer.close();
  return uri;
}

/// <reference types="expo/types/metro-require" />

import { Asset } from 'expo-asset';

import type { Services } from '@/services/services';

import { SAMPLE_PHOTO_NAMES, type SamplePhotoName } from '../options';
import { createCanvasContext } from './createCanvasContext';
import { fetchBlob } from './fetchBlob';

const requireSample = require.context('../samples', true, /\.jpg$/);

const VARIANT_FILTERS: Partial<Record<SamplePhotoName, string>> = {
  blurry: 'blur(12px)',
  dark: 'brightness(0.08)',
};

/** The coin samples are close-ups, whereas the app enlarges the middle of a photo from further away. */
const COIN_SAMPLE_SCALE = 0.5;

export type SampleSubject = keyof typeof SAMPLE_PHOTO_NAMES;

interface SamplePhoto {
  url: string;
  /** The CSS filter that produces a variant. */
  filter?: string;
  /** The share of the photo's width and height that the sample covers. */
  scale: number;
}

export function getSamplePhoto(subject: SampleSubject, name: SamplePhotoName): SamplePhoto {
  const filter = VARIANT_FILTERS[name];
  const fileName = filter ? SAMPLE_PHOTO_NAMES[subject][0] : name.replace(/^coin-/, '');
  const asset = Asset.fromModule(requireSample<number>(`./${subject}/${fileName}.jpg`));
  return { url: asset.uri, filter, scale: subject === 'coin' ? COIN_SAMPLE_SCALE : 1 };
}

async function renderPhoto({ url, filter, scale }: SamplePhoto): Promise<Blob> {
  const original = await fetchBlob(url);
  if (!filter && scale === 1) return original;

  const bitmap = await createImageBitmap(original);
  const size = { width: bitmap.width / scale, height: bitmap.height / scale };
  const context = createCanvasContext(size);
  context.filter = filter ?? 'none';
  context.drawImage(bitmap, (size.width - bitmap.width) / 2, (size.height - bitmap.height) / 2);
  return fetchBlob(context.canvas.toDataURL('image/jpeg'));
}

/** Resolves to the URI of a temporary copy of a sample, as a camera would deliver it. */
export async function createSamplePhotoFile(
  { fileStorage }: Pick<Services, 'fileStorage'>,
  subject: SampleSubject,
  name: SamplePhotoName,
): Promise<string> {
  const photo = await renderPhoto(getSamplePhoto(subject, name));
  const uri = fileStorage.getCacheUri(`${crypto.randomUUID()}.jpg`);
  const writer = await fileStorage.openWriter(uri);
  await writer.append(new Uint8Array(await photo.arrayBuffer()));
  await writer.close();
  return uri;
}

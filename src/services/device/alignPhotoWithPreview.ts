import type { CameraCapturedPicture } from 'expo-camera';
import { ImageManipulator } from 'expo-image-manipulator';
import { Dimensions } from 'react-native';

import { fileStorage } from './fileStorage';
import { saveImage } from './saveImage';

/** From this width the interface rotates with the device; below it, it is locked to portrait. */
const MIN_TABLET_WIDTH_DP = 600;

/** Clockwise degrees to portrait, by EXIF orientation. A phone held in portrait writes 6. */
const PORTRAIT_ROTATIONS: Partial<Record<number, number>> = { 3: 270, 6: 0, 8: 180 };

function getRotationDegrees(photo: CameraCapturedPicture): number {
  const screen = Dimensions.get('screen');
  if (Math.min(screen.width, screen.height) >= MIN_TABLET_WIDTH_DP) return 0;

  const exif = photo.exif as { Orientation?: number } | undefined;
  // Some Android cameras rotate the pixels and write no rotation, which leaves only the shape.
  return PORTRAIT_ROTATIONS[exif?.Orientation ?? 1] ?? (photo.width > photo.height ? 90 : 0);
}

/**
 * expo-camera orients a photo by gravity even while the interface is locked to portrait. Resolves
 * to the URI of a file that replaces `photo` and is oriented like the preview.
 */
export async function alignPhotoWithPreview(
  photo: CameraCapturedPicture,
  jpegQuality: number,
): Promise<string> {
  const degrees = getRotationDegrees(photo);
  if (degrees === 0) return photo.uri;

  const context = ImageManipulator.manipulate(photo.uri);
  try {
    const { uri } = await saveImage(context.rotate(degrees), { compress: jpegQuality });
    return uri;
  } finally {
    context.release();
    await fileStorage.deleteFile(photo.uri);
  }
}

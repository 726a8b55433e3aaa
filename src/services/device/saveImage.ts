import type { ImageManipulatorContext, ImageResult, SaveOptions } from 'expo-image-manipulator';

/** Renders `context` to a temporary file without metadata, and releases the rendered bitmap. */
export async function saveImage(
  context: ImageManipulatorContext,
  options: SaveOptions,
): Promise<ImageResult> {
  const image = await context.renderAsync();
  try {
    return await image.saveAsync(options);
  } finally {
    image.release();
  }
}

import { render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { File, Paths } from 'expo-file-system';
import { createRef } from 'react';
import { Dimensions } from 'react-native';

import type { CameraHandle } from '../../services';
import { CameraPreview } from '../CameraPreview';
import { mockManipulator, SAVED_IMAGE_URI } from './mockManipulator';

jest.mock('expo-image-manipulator', () => ({ ImageManipulator: { manipulate: jest.fn() } }));

const PHOTO_URI = `${Paths.cache.uri}photo.jpg`;
const SENSOR_SIZE = { width: 4000, height: 3000 };

function renderCamera({
  subject = 'tire',
  orientation = 6,
  photoSize = SENSOR_SIZE,
  screenSize = { width: 390, height: 844 },
} = {}) {
  jest.spyOn(Dimensions, 'get').mockReturnValue({ ...screenSize, scale: 3, fontScale: 1 });
  jest.spyOn(CameraView.prototype, 'takePictureAsync').mockImplementation(async ({ exif }) => {
    new File(PHOTO_URI).create({ overwrite: true });
    return { uri: PHOTO_URI, ...photoSize, exif: exif ? { Orientation: orientation } : undefined };
  });
  const ref = createRef<CameraHandle>();
  render(
    <CameraPreview ref={ref} subject={subject} isTorchOn onReady={jest.fn()} onError={jest.fn()} />,
  );
  return { camera: ref.current, ...mockManipulator(photoSize) };
}

it('turns on the torch of the back camera', () => {
  renderCamera();
  expect(screen.UNSAFE_getByType(CameraView).props).toMatchObject({
    facing: 'back',
    enableTorch: true,
  });
});

it('sets no ratio, so that Android crops the preview', () => {
  renderCamera();
  expect(screen.UNSAFE_getByType(CameraView).props.ratio).toBeUndefined();
});

it.each([
  ['a tire photo in portrait', {}],
  [
    'a tire photo whose pixels the camera rotated to portrait',
    { orientation: 1, photoSize: { width: 3000, height: 4000 } },
  ],
  ['a tire photo on a tablet', { orientation: 1, screenSize: { width: 1024, height: 768 } }],
  ['a paint photo in landscape', { subject: 'paint', orientation: 1 }],
])('keeps %s unchanged', async (_description, options) => {
  const { camera } = renderCamera(options);
  expect(await camera.takePhoto()).toBe(PHOTO_URI);
});

it.each([
  [1, 90],
  [3, 270],
  [8, 180],
])('rotates a tire photo of EXIF orientation %d by %d degrees', async (orientation, degrees) => {
  const { camera, context } = renderCamera({ orientation });
  await camera.takePhoto();
  expect(context.rotate).toHaveBeenCalledWith(degrees);
});

it('replaces the file of a rotated photo', async () => {
  const { camera } = renderCamera({ orientation: 1 });
  expect(await camera.takePhoto()).toBe(SAVED_IMAGE_URI);
  expect(new File(PHOTO_URI).exists).toBe(false);
});

// The libraries that produce or decode images. An image file holds its description as JSON.
import { createElement, useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';

import {
  createPermissionMethods,
  phone,
  readTextFile,
  SharedObject,
  writeCacheFile,
} from './phone';

export interface ImageDescription {
  format: 'jpeg' | 'png' | 'heic';
  width: number;
  height: number;
  /** Makes the bytes of each photo differ. */
  id?: number;
}

let photoCount = 0;

export function encodePhoto(format: ImageDescription['format']): Uint8Array {
  const description = { format, width: 3024, height: 4032, id: ++photoCount };
  return new Uint8Array(Buffer.from(JSON.stringify(description)));
}

export function decodeImage(uri: string): ImageDescription {
  return JSON.parse(readTextFile(uri));
}

const [getCameraPermissionsAsync, requestCameraPermissionsAsync] =
  createPermissionMethods('camera');

export const expoCamera = {
  Camera: { getCameraPermissionsAsync, requestCameraPermissionsAsync },
  CameraView({ ref, onCameraReady }) {
    useImperativeHandle(ref, () => ({
      async takePictureAsync() {
        if (phone.permissions.camera !== 'granted') throw new Error('permission denied');
        const uri = writeCacheFile('Camera', 'jpg', encodePhoto('jpeg'));
        return { ...decodeImage(uri), uri, exif: { Orientation: 6 } };
      },
    }));
    useEffect(() => void onCameraReady(), [onCameraReady]);
    return null;
  },
};

/** A test emits `display` on the view, as the native view does once it has drawn the image. */
function Image(props) {
  return createElement(View, { ...props, testID: 'expo-image' });
}

export const expoImage = {
  Image: Object.assign(Image, {
    clearDiskCache: async () => true,
    clearMemoryCache: async () => true,
  }),
};

class ImageRef extends SharedObject {
  constructor(
    readonly width: number,
    readonly height: number,
  ) {
    super();
  }

  async saveAsync({ format = 'jpeg', base64 = false }) {
    this.assertNotReleased();
    const { width, height } = this;
    const content = JSON.stringify({ format, width, height });
    const uri = writeCacheFile('ImageManipulator', format, content);
    return { uri, width, height, base64: base64 ? btoa(content) : undefined };
  }
}

/** Queues its operations, so a bad file or a bad rectangle rejects `renderAsync`. */
class ManipulatorContext extends SharedObject {
  private readonly operations = [];

  constructor(private readonly uri: string) {
    super();
  }

  crop({ originX, originY, width, height }) {
    this.operations.push((size) => {
      if (originX + width > size.width || originY + height > size.height) {
        throw new Error('Invalid crop options');
      }
      return { width, height };
    });
    return this;
  }

  resize(size) {
    this.operations.push(() => size);
    return this;
  }

  async renderAsync() {
    this.assertNotReleased();
    const size = this.operations.reduce((input, apply) => apply(input), decodeImage(this.uri));
    return new ImageRef(size.width, size.height);
  }
}

export const expoImageManipulator = {
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: { manipulate: (uri: string) => new ManipulatorContext(uri) },
};

export const nitroImage = {
  Images: {
    async loadFromFileAsync(uri: string) {
      const { width, height } = decodeImage(uri);
      // Alternating columns pass the brightness and sharpness checks.
      const pixelPair = Uint8Array.of(100, 100, 100, 255, 160, 160, 160, 255);
      const { buffer } = new Uint8Array(Buffer.alloc(width * height * 4, pixelPair));
      return {
        toRawPixelDataAsync: async () => ({ buffer, width, height, pixelFormat: 'RGBA' }),
        dispose() {},
      };
    },
  },
};

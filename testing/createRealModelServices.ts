import { createTestServices, type TestServices } from './createTestServices';
import { loadModel } from '../scripts/common/loadModel';
import { sharpImageDecoder } from '../scripts/common/sharpImageDecoder';

/** Creates test services that decode real image files and run the shipped models. */
export function createRealModelServices(): TestServices {
  const services = createTestServices();
  const { readBytes } = services.fileStorage;
  return {
    ...services,
    modelRuntime: { ...services.modelRuntime, loadModel },
    imageDecoder: {
      readSize: async (uri) => sharpImageDecoder.readSize(readBytes(uri)),
      decodePixels: async (uri, options) => sharpImageDecoder.decodePixels(readBytes(uri), options),
      encodeDataUri: async (uri, options) =>
        sharpImageDecoder.encodeDataUri(readBytes(uri), options),
    },
  };
}

import { CodedError } from '@/domain/common/errors';

import { createTestContext } from '../../../../testing/createTestServices';
import { createPhotoFile } from '../../../../testing/fakes/imageDecoder';
import { createTireOutput } from '../../../../testing/modelOutputs/tire';
import { addPhoto, addReport, addVehicle } from '../../../../testing/seed';
import { findPhotoRejections, importPhoto } from '../importPhoto';

const SUBJECT = { type: 'tire', tirePosition: 'FL', innerSide: 'left' };

let context;

beforeEach(async () => {
  context = await createTestContext();
});

function importTirePhoto(description = {}, overrides = {}) {
  const sourceUri = createPhotoFile(context.fileStorage, description);
  return importPhoto(context, {
    sourceUri,
    subject: SUBJECT,
    guide: null,
    ...overrides,
  });
}

async function expectRejectionWithoutFile(promise, code) {
  await expect(promise).rejects.toMatchObject({ code });
  expect(context.fileStorage.listDocumentPaths()).toEqual([]);
}

describe('importPhoto', () => {
  it('moves the original into the media directory with its extension', async () => {
    const { fileStorage } = context;
    const sourceUri = fileStorage.getCacheUri('IMG 1.HEIC');
    await fileStorage.moveFile(createPhotoFile(fileStorage), sourceUri);
    const original = fileStorage.readBytes(sourceUri);
    const { photo } = await importTirePhoto({}, { sourceUri });
    expect(fileStorage.readBytes(fileStorage.getDocumentUri(`media/${photo.id}.heic`))).toBe(
      original,
    );
  });

  it('decodes only the part inside the guide frame', async () => {
    const decodePixels = jest.spyOn(context.imageDecoder, 'decodePixels');
    const guide = {
      frame: { left: 50, top: 200, width: 300, height: 300 },
      previewSize: { width: 400, height: 800 },
    };
    await importTirePhoto({}, { guide });
    expect(decodePixels.mock.calls[0][1].crop).toEqual({ x: 0.25, y: 0.25, w: 0.5, h: 0.375 });
  });

  it.each([
    ['sharp', null],
    ['blurry', 'blurry'],
    ['dark', 'dark'],
  ])('gives a %s photo the quality issue %s', async (quality, expected) => {
    expect((await importTirePhoto({ quality })).qualityIssue).toBe(expected);
  });

  it.each([
    [{ quality: 'corrupt' }, 'MEDIA_UNREADABLE'],
    [{ width: 20_000, height: 20_000 }, 'PHOTO_TOO_LARGE'],
  ])('rejects a photo with %j', async (description, code) => {
    await expectRejectionWithoutFile(importTirePhoto(description), code);
  });

  it('rejects a photo whose header is readable and whose pixels are not', async () => {
    jest
      .spyOn(context.imageDecoder, 'decodePixels')
      .mockRejectedValue(new CodedError('MEDIA_UNREADABLE', 'truncated'));
    await expectRejectionWithoutFile(importTirePhoto(), 'MEDIA_UNREADABLE');
  });

  it('rejects when less than 50 MB are free', async () => {
    context.fileStorage.freeBytes = 49_999_999;
    await expectRejectionWithoutFile(importTirePhoto(), 'LOW_STORAGE');
  });

  it('decodes a photo again instead of holding its pixels behind a long backlog', async () => {
    const model = await context.modelRuntime.loadModel('tire');
    let resolveModel;
    jest
      .spyOn(context.modelRuntime, 'loadModel')
      .mockReturnValue(new Promise((resolve) => (resolveModel = resolve)));
    const photos = [];
    while (photos.length < 10) photos.push((await importTirePhoto()).photo);
    const decodePixels = jest.spyOn(context.imageDecoder, 'decodePixels');

    resolveModel(model);
    await findPhotoRejections(context, photos);

    expect(decodePixels).toHaveBeenCalledTimes(1);
  });

  it('keeps the photo when the model does not load', async () => {
    jest
      .spyOn(context.modelRuntime, 'loadModel')
      .mockRejectedValue(new CodedError('MODEL_FAILED', 'corrupt model'));
    const { photo } = await importTirePhoto();
    expect(context.fileStorage.listDocumentPaths()).toEqual([photo.localUri]);
  });
});

describe('importPhoto from the library', () => {
  function importBytes(bytes, library = {}) {
    const sourceUri = createPhotoFile(context.fileStorage);
    if (bytes) context.fileStorage.files.set(sourceUri, bytes);
    return importTirePhoto(
      {},
      { sourceUri, library: { takenAt: null, unsavedHashes: [], ...library } },
    );
  }

  function readPhoto({ localUri }) {
    return context.fileStorage.readBytes(context.fileStorage.getDocumentUri(localUri));
  }

  it('dates and orders the photo by its EXIF date', async () => {
    const takenAt = Date.UTC(2021, 5, 5);
    const { photo } = await importBytes(null, { takenAt });
    expect(photo).toMatchObject({ capturedAt: takenAt, sequence: takenAt });
  });

  it.each([-1, Date.UTC(2999, 0)])('ignores the impossible EXIF date %d', async (takenAt) => {
    const { photo } = await importBytes(null, { takenAt });
    expect(Math.abs(photo.capturedAt - Date.now())).toBeLessThan(60_000);
  });

  it('refuses a photo that a report holds', async () => {
    const { photo } = await importBytes();
    const content = { type: 'tire', photos: [photo], measurements: [] };
    await addReport(context, { vehicleId: await addVehicle(context) }, content);
    await expect(importBytes(readPhoto(photo))).rejects.toMatchObject({ code: 'PHOTO_DUPLICATE' });
  });

  it('accepts a photo that differs from an unsaved one', async () => {
    const { photo } = await importBytes();
    await importBytes(null, { unsavedHashes: [photo.contentHash] });
    expect(context.fileStorage.listDocumentPaths()).toHaveLength(2);
  });
});

it('rejects a replacement that the model cannot use', async () => {
  context.modelRuntime.setOutputs('tire', createTireOutput({ treadProbability: 0 }));
  await expectRejectionWithoutFile(importTirePhoto({}, { isReplacement: true }), 'TREAD_NOT_FOUND');
});

describe('findPhotoRejections', () => {
  it('lists only the photos that another attempt cannot analyse', async () => {
    context.modelRuntime.setOutputs(
      'tire',
      createTireOutput(),
      createTireOutput({ treadProbability: 0 }),
      new CodedError('MODEL_FAILED', 'run failed'),
    );
    const photos = [];
    for (const tirePosition of ['FL', 'FR', 'RL']) {
      photos.push(await addPhoto(context, { tirePosition }));
    }
    expect(await findPhotoRejections(context, photos)).toEqual({
      [photos[1].id]: 'TREAD_NOT_FOUND',
    });
  });
});

import { screen, waitFor } from '@testing-library/react-native';
import { isToday } from 'date-fns';

import { createEmptyDraft } from '@/domain/capture/draft';
import { startInspection } from '@/services/inspection/inspections';
import { listReports } from '@/services/reports/history';
import { listMediaFiles } from '@/services/storage/mediaFiles';
import { saveDrafts } from '@/services/storage/preferences';

import { createPhotoFile } from '../../../testing/fakes/imageDecoder';
import { loadReport } from '../../../testing/loadReport';
import { createPaintOutput } from '../../../testing/modelOutputs/paint';
import {
  createContextWithVehicle,
  fillField,
  pressButton,
  pressControl,
  renderAppAt,
} from '../../../testing/renderApp';
import { addPaintReport, addPhoto } from '../../../testing/seed';

const NO_CAR = { carProbability: 0 };
const DAY_MS = 24 * 60 * 60 * 1000;

function findAnalyzeButton(name) {
  return screen.findByRole('button', { name, disabled: false });
}

function storePaintDraft({ keyValueStorage }, vehicleId, content) {
  const draft = createEmptyDraft({ vehicleId, type: 'paint', target: { kind: 'newReport' } });
  return saveDrafts(keyValueStorage, [{ ...draft, ...content }]);
}

async function loadStoredDrafts({ keyValueStorage }) {
  return JSON.parse(await keyValueStorage.getItem('drafts'));
}

async function openCapture(
  tileName,
  { details = {}, prepare = (_context, _vehicleId) => {} } = {},
) {
  const { context, vehicleId } = await createContextWithVehicle(details);
  await prepare(context, vehicleId);
  await renderAppAt(context, { vehicleId });
  await pressButton(tileName);
  return context;
}

describe('Paint Capture', () => {
  async function takePhoto(description = {}) {
    const context = await openCapture(/Check paint/);
    context.camera.photoUris.push(createPhotoFile(context.fileStorage, description));
    await pressButton('Take photo');
    return context;
  }

  async function startRetake() {
    const context = await takePhoto();
    await pressButton('Front · Nothing found');
    const [firstFile] = await listMediaFiles(context.fileStorage);
    await pressButton('Retake');
    return { ...context, firstFile };
  }

  it('adds a blurry photo after Use anyway', async () => {
    await takePhoto({ quality: 'blurry' });
    await screen.findByText('Retake, photo is blurry');
    await pressButton('Use anyway');

    expect(await findAnalyzeButton('Analyse 1 photo')).toBeOnTheScreen();
  });

  it('deletes a dark photo after Retake', async () => {
    const { fileStorage } = await takePhoto({ quality: 'dark' });
    await pressButton('Retake');

    expect(await listMediaFiles(fileStorage)).toEqual([]);
  });

  it('refuses a photo above 250 megapixels', async () => {
    await takePhoto({ width: 20_000, height: 13_000 });

    expect(await screen.findByText('This photo is too large')).toBeOnTheScreen();
  });

  it('disables the shutter at eight photos of a zone', async () => {
    const { filePicker, fileStorage } = await openCapture(/Check paint/);
    filePicker.photoUris.push(...Array.from({ length: 9 }, () => createPhotoFile(fileStorage)));
    await pressButton('Import from library');
    await findAnalyzeButton('Analyse 8 photos');

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
  });

  it('replaces the file of a retaken photo', async () => {
    const { fileStorage, firstFile } = await startRetake();
    await pressButton('Take photo');

    await waitFor(async () =>
      expect(await listMediaFiles(fileStorage)).toEqual([expect.not.objectContaining(firstFile)]),
    );
  });

  it('keeps a good photo when its retake shows no car', async () => {
    const { fileStorage, modelRuntime, firstFile } = await startRetake();
    modelRuntime.setOutputs('paint', createPaintOutput(NO_CAR));
    await pressButton('Take photo');
    await screen.findByText('No car body found');

    expect(await listMediaFiles(fileStorage)).toEqual([firstFile]);
  });

  it('deletes the photos of a discarded draft', async () => {
    const { fileStorage } = await takePhoto();
    await findAnalyzeButton('Analyse 1 photo');
    await pressButton('Close');
    await pressButton('Discard');

    expect(await listMediaFiles(fileStorage)).toEqual([]);
  });
});

describe('an import', () => {
  const TAKEN_IN_2021 = new Date(2021, 5, 5, 12).getTime();

  async function importFiles({ filePicker, fileStorage }, ...files) {
    for (const { bytes, quality = 'sharp', ...metadata } of files) {
      const uri = createPhotoFile(fileStorage, { quality });
      if (bytes) fileStorage.files.set(uri, bytes);
      filePicker.metadataByUri.set(uri, metadata);
      filePicker.photoUris.push(uri);
    }
    await pressButton('Import from library');
  }

  async function importOldPhoto(answer) {
    const context = await openCapture(/Check paint/);
    await importFiles(context, { takenAt: TAKEN_IN_2021 });
    await pressButton(answer);
    await findAnalyzeButton('Analyse 1 photo');
    const [{ photos }] = await loadStoredDrafts(context);
    return photos[0];
  }

  it('names each unreadable file', async () => {
    await importFiles(
      await openCapture(/Check paint/),
      { fileName: 'a.jpg', quality: 'corrupt' },
      { fileName: 'b.jpg' },
      { fileName: 'c.jpg', quality: 'corrupt' },
    );
    await screen.findByText("We couldn't read this file");

    expect(screen.getAllByText(/\.jpg$/).map(({ props }) => props.children)).toEqual([
      'a.jpg',
      'c.jpg',
    ]);
  });

  it('keeps the date of an old photo when the user chooses it', async () => {
    expect((await importOldPhoto(/^Use .*2021/)).capturedAt).toBe(TAKEN_IN_2021);
  });

  it('dates an old photo today when the user chooses that', async () => {
    expect(isToday((await importOldPhoto("Use today's date")).capturedAt)).toBe(true);
  });

  it('asks nothing about a photo of six days ago', async () => {
    await importFiles(await openCapture(/Check paint/), { takenAt: Date.now() - 6 * DAY_MS });

    expect(await findAnalyzeButton('Analyse 1 photo')).toBeOnTheScreen();
  });

  it('refuses by name the same 2021 photo for a second tire', async () => {
    const context = await openCapture(/Check tires/);
    const bytes = context.fileStorage.readBytes(createPhotoFile(context.fileStorage));
    const file = { bytes, fileName: 'IMG_2021.jpg', takenAt: TAKEN_IN_2021 };
    await importFiles(context, file);
    await pressButton(/^Use .*2021/);
    await pressControl('radio', /Front right/);
    await importFiles(context, file);
    await screen.findByText('Already added');

    expect(screen.getByText('IMG_2021.jpg')).toBeOnTheScreen();
  });

  it('leaves no photo after Discard during the import', async () => {
    const context = await openCapture(/Check paint/);
    const { fileStorage } = context;
    const { moveFile } = fileStorage;
    let resumeStorage;
    const storageResumed = new Promise((resolve) => (resumeStorage = resolve));
    jest
      .spyOn(fileStorage, 'moveFile')
      .mockImplementationOnce(moveFile)
      .mockImplementation((...uris) => storageResumed.then(() => moveFile(...uris)));
    await importFiles(context, {}, {}, {});
    await screen.findByRole('button', { name: 'Analyse 1 photo' });
    await pressButton('Close');
    await pressButton('Discard');
    resumeStorage();
    await pressButton('Check paint');
    await screen.findByText('0 of 12 panels');

    await waitFor(async () => expect(await listMediaFiles(fileStorage)).toEqual([]));
  });

  it('continues after a restart during the pick', async () => {
    await openCapture(/Check paint/, {
      prepare: (context, vehicleId) => {
        context.filePicker.pendingPhotoUris.push(createPhotoFile(context.fileStorage));
        const pendingImport = { type: 'paint', zone: 'roof', panel: null };
        return storePaintDraft(context, vehicleId, { pendingImport });
      },
    });

    expect(await screen.findByRole('button', { name: /Roof, photo 1/ })).toBeOnTheScreen();
  });
});

describe('a kept draft', () => {
  it('continues after a restart with its photos and odometer', async () => {
    const { context, vehicleId } = await createContextWithVehicle();
    await renderAppAt(context, { vehicleId });
    await pressButton('Check paint');
    await fillField(/Odometer/, '84,200');
    await pressButton('Take photo');
    await findAnalyzeButton('Analyse 1 photo');
    screen.unmount();
    await renderAppAt(context, { vehicleId });
    await pressButton('Check paint · Continue');
    await findAnalyzeButton('Analyse 1 photo');

    expect(screen.getByLabelText(/Odometer/)).toHaveDisplayValue('84,200');
  });

  it('of an inspection stays part of it when finished from the tile', async () => {
    let inspectionId;
    const context = await openCapture('Check paint · Continue', {
      async prepare(context, vehicleId) {
        const reading = { odometer: 84_200, odoUnit: 'km' };
        inspectionId = await startInspection(context, { vehicleId, reading });
        const target = { kind: 'inspectionStep', inspectionId };
        await storePaintDraft(context, vehicleId, {
          target,
          photos: [await addPhoto(context, {})],
        });
      },
    });
    await pressButton('Analyse 1 photo');

    await waitFor(async () =>
      expect(await listReports(context, { pageSize: 5 })).toMatchObject([
        { inspectionId, odometer: 84_200 },
      ]),
    );
  });

  describe('and a retake in an older report', () => {
    let context, keptPhoto;

    beforeEach(async () => {
      let vehicleId;
      ({ context, vehicleId } = await createContextWithVehicle());
      const photos = [{ zone: 'front' }, { zone: 'hood', ...NO_CAR }];
      const reportId = await addPaintReport(context, { vehicleId, photos });
      context.modelRuntime.setOutputs('paint', createPaintOutput());
      keptPhoto = await addPhoto(context, { zone: 'roof' });
      await storePaintDraft(context, vehicleId, { photos: [keptPhoto] });
      await renderAppAt(context, { reportId });
      await pressButton('Retake');
      await pressButton('Take photo');
      await findAnalyzeButton('Analyse 1 photo');
    });

    it('stay apart after Analyse', async () => {
      await pressButton('Analyse 1 photo');

      await waitFor(async () =>
        expect(await listReports(context, { pageSize: 5 })).toMatchObject([
          { photos: [{ zone: 'front' }, { zone: 'hood', errorCode: null }] },
        ]),
      );
    });

    it('stay apart after Discard', async () => {
      await pressButton('Close');
      await pressButton('Discard');

      expect(await loadStoredDrafts(context)).toMatchObject([{ photos: [{ id: keptPhoto.id }] }]);
    });
  });
});

it('removes a rejected photo and its file from a report', async () => {
  const { context, vehicleId } = await createContextWithVehicle();
  const reportId = await addPaintReport(context, { vehicleId, photos: [{}, NO_CAR] });
  const [{ localUri }] = (await loadReport(context, reportId)).photos;
  await renderAppAt(context, { reportId });
  await pressButton('Remove');
  await pressButton('Remove photo');

  await waitFor(async () =>
    expect(await listMediaFiles(context.fileStorage)).toEqual([{ localUri }]),
  );
});

import { screen, waitFor } from '@testing-library/react-native';

import { startInspection } from '@/services/inspection/inspections';
import { listReports } from '@/services/reports/history';
import { listMediaFiles } from '@/services/storage/mediaFiles';

import { createPhotoFile } from '../../../testing/fakes/imageDecoder';
import { loadReport } from '../../../testing/loadReport';
import { createPaintOutput } from '../../../testing/modelOutputs/paint';
import {
  findAnalyzeButton,
  loadStoredDrafts,
  openCapture,
  storePaintDraft,
} from '../../../testing/photoCapture';
import {
  createContextWithVehicle,
  fillField,
  pressButton,
  renderAppAt,
} from '../../../testing/renderApp';
import { addPaintReport, addPhoto } from '../../../testing/seed';

const NO_CAR = { carProbability: 0 };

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

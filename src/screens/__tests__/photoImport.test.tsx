import { screen, waitFor } from '@testing-library/react-native';
import { isToday } from 'date-fns';

import { listMediaFiles } from '@/services/storage/mediaFiles';

import { createPhotoFile } from '../../../testing/fakes/imageDecoder';
import {
  findAnalyzeButton,
  loadStoredDrafts,
  openCapture,
  storePaintDraft,
} from '../../../testing/photoCapture';
import { pressButton, pressControl } from '../../../testing/renderApp';

const DAY_MS = 24 * 60 * 60 * 1000;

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

import { act, screen, waitFor } from '@testing-library/react-native';

import { listMediaFiles } from '@/services/storage/mediaFiles';
import { saveDrafts } from '@/services/storage/preferences';

import { createAudioChunk } from '../../../testing/builders';
import { createPhotoFile } from '../../../testing/fakes/imageDecoder';
import { createEngineOutput } from '../../../testing/modelOutputs/engine';
import { createContextWithVehicle, pressButton, renderAppAt } from '../../../testing/renderApp';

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

describe('Engine Capture', () => {
  async function recordChunk(chunk, details = {}) {
    const context = await openCapture(/Check engine sound/, { details });
    await pressButton('Start recording');
    await screen.findByRole('button', { name: 'Stop recording' });
    act(() => context.audioRecorder.emitChunk(chunk));
    return context;
  }

  it('stops the microphone at 15 s', async () => {
    const { audioRecorder } = await recordChunk(createAudioChunk({ durationS: 15 }));

    expect(audioRecorder.isRecording()).toBe(false);
  });

  it('rejects a recording below -50 dBFS', async () => {
    await recordChunk(createAudioChunk({ durationS: 15, amplitude: 0.001 }));

    expect(await screen.findByText('The recording is silent')).toBeOnTheScreen();
  });

  it('warns when more than 5% of the samples are at full scale', async () => {
    await recordChunk(createAudioChunk({ durationS: 15, amplitude: 4 }));

    expect(await screen.findByText('The sound is distorted')).toBeOnTheScreen();
  });

  it('applies the 10 s rule to an interrupted recording', async () => {
    const { audioRecorder } = await recordChunk(createAudioChunk({ durationS: 2 }));
    act(() => audioRecorder.emitInterruption());

    expect(await screen.findByText('Recording too short')).toBeOnTheScreen();
  });

  it('stops the microphone when the user leaves', async () => {
    const { audioRecorder } = await recordChunk(createAudioChunk({ durationS: 1 }));
    await pressButton('Close');
    await pressButton('Discard');

    expect(audioRecorder.isRecording()).toBe(false);
  });

  it('offers Record again when the sound is not an engine', async () => {
    const { modelRuntime } = await recordChunk(createAudioChunk({ durationS: 15 }));
    modelRuntime.setOutputs('engine', createEngineOutput({ engineProbability: 0 }));
    await pressButton('Analyse');
    await screen.findByRole('heading', { name: "We couldn't hear an engine" });
    await pressButton('Record again');

    expect(await screen.findByRole('button', { name: 'Start recording' })).toBeOnTheScreen();
  });

  it('tells the driver of a hybrid to make sure that the engine is running', async () => {
    await openCapture(/Check engine sound/, { details: { powertrain: 'hybrid' } });

    expect(await screen.findByText(/Make sure that the engine is running/)).toBeOnTheScreen();
  });

  it('blocks the capture below 50 MB of free storage', async () => {
    await openCapture(/Check engine sound/, {
      prepare: ({ fileStorage }) => jest.spyOn(fileStorage, 'getFreeBytes').mockResolvedValue(49e6),
    });

    expect(await screen.findByText('Not enough storage')).toBeOnTheScreen();
  });
});

describe('Paint Capture', () => {
  async function takePhoto(description = {}) {
    const context = await openCapture(/Check paint/);
    context.camera.photoUris.push(createPhotoFile(context.fileStorage, description));
    await pressButton('Take photo');
    return context;
  }

  it('adds a blurry photo after Use anyway', async () => {
    await takePhoto({ quality: 'blurry' });
    await screen.findByText('Retake, photo is blurry');
    await pressButton('Use anyway');

    expect(
      await screen.findByRole('button', { name: 'Analyse 1 photo', disabled: false }),
    ).toBeOnTheScreen();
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
    await screen.findByRole('button', { name: 'Analyse 8 photos', disabled: false });

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
  });

  it('replaces the file of a retaken photo', async () => {
    const { fileStorage } = await takePhoto();
    await pressButton('Front, photo 1');
    const [firstFile] = await listMediaFiles(fileStorage);
    await pressButton('Retake');
    await pressButton('Take photo');

    await waitFor(async () =>
      expect(await listMediaFiles(fileStorage)).toEqual([expect.not.objectContaining(firstFile)]),
    );
  });

  it('deletes the photos of a discarded draft', async () => {
    const { fileStorage } = await takePhoto();
    await screen.findByRole('button', { name: 'Analyse 1 photo' });
    await pressButton('Close');
    await pressButton('Discard');

    expect(await listMediaFiles(fileStorage)).toEqual([]);
  });

  it('imports the photos of a pick during which the app was restarted', async () => {
    await openCapture(/Check paint/, {
      prepare: ({ filePicker, fileStorage, keyValueStorage }, vehicleId) => {
        filePicker.pendingPhotoUris.push(createPhotoFile(fileStorage));
        const pendingImport = { zone: 'roof', tirePosition: null, innerSide: null };
        return saveDrafts(keyValueStorage, [
          { vehicleId, type: 'paint', photos: [], measurements: [], pendingImport },
        ]);
      },
    });

    expect(await screen.findByRole('radio', { name: 'Roof: 1 of 8 photos' })).toBeOnTheScreen();
  });
});

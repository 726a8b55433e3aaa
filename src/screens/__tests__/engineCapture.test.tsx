import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { CodedError } from '@/domain/common/errors';

import { createRandom } from '../../../dev/simulation/random';
import { scaleToLevel } from '../../../dev/simulation/signals';
import { synthesizeEngine } from '../../../dev/simulation/synthesizeEngine';
import { createAudioChunk } from '../../../testing/builders';
import { createEngineOutput } from '../../../testing/modelOutputs/engine';
import { createContextWithVehicle, pressButton, renderAppAt } from '../../../testing/renderApp';

async function openCapture({ details = {}, prepare = (_context) => {} } = {}) {
  const { context, vehicleId } = await createContextWithVehicle(details);
  prepare(context);
  await renderAppAt(context, { vehicleId });
  await pressButton(/Check engine sound/);
  return context;
}

describe('Engine Capture', () => {
  async function recordChunk(chunk, details = {}) {
    const context = await openCapture({ details });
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
    await openCapture({ details: { powertrain: 'hybrid' } });

    expect(await screen.findByText(/Make sure that the engine is running/)).toBeOnTheScreen();
  });

  it('keeps the recording when the app returns to the foreground with low storage', async () => {
    const addListener = jest.mocked(AppState.addEventListener).mockClear();
    const { fileStorage } = await recordChunk(createAudioChunk({ durationS: 15 }));
    fileStorage.freeBytes = 0;
    jest
      .spyOn(fileStorage, 'openWriter')
      .mockRejectedValueOnce(new CodedError('LOW_STORAGE', 'ENOSPC'));
    await pressButton('Analyse');
    const getFreeBytes = jest.spyOn(fileStorage, 'getFreeBytes');
    await act(async () => addListener.mock.calls.forEach(([, listener]) => listener('active')));
    await waitFor(() => expect(getFreeBytes).toHaveBeenCalled());

    fileStorage.freeBytes = 20e9;
    await pressButton('Analyse');

    expect(await screen.findByRole('heading', { name: 'No fault heard' })).toBeOnTheScreen();
  });

  it('blocks the capture below 50 MB of free storage', async () => {
    await openCapture({
      prepare: ({ fileStorage }) => jest.spyOn(fileStorage, 'getFreeBytes').mockResolvedValue(49e6),
    });

    expect(await screen.findByText('Not enough storage')).toBeOnTheScreen();
  });
});

describe('Engine Capture while recording', () => {
  const STEP_SAMPLE_COUNT = 44_100;

  async function recordEngine(rpm: number, { durationS = 4, prepare = (_context) => {} } = {}) {
    const context = await openCapture({ prepare });
    await pressButton('Start recording');
    await screen.findByRole('button', { name: 'Stop recording' });
    const sampleCount = durationS * 44_100;
    const signalContext = { sampleCount, sampleRateHz: 44_100, random: createRandom(1) };
    const engine = scaleToLevel(synthesizeEngine(signalContext, { rpm, cylinderCount: 4 }), -24);
    for (let offset = 0; offset < sampleCount; offset += STEP_SAMPLE_COUNT) {
      const samples = engine.subarray(offset, offset + STEP_SAMPLE_COUNT);
      await act(async () => {
        context.audioRecorder.emitChunk({ samples, sampleRateHz: 44_100, channelCount: 1 });
      });
    }
  }

  it('shows the engine speed once it is clear', async () => {
    await recordEngine(750);

    expect(await screen.findByText('About 750 rpm')).toBeOnTheScreen();
  });

  it('shows the engine speed when the model fails', async () => {
    const failure = new CodedError('MODEL_FAILED', 'invoke failed');
    await recordEngine(750, {
      prepare: ({ modelRuntime }) => modelRuntime.setOutputs('engine', failure),
    });

    expect(await screen.findByText('About 750 rpm')).toBeOnTheScreen();
  });

  it('asks to let the engine settle well above idle', async () => {
    await recordEngine(1500, { durationS: 7 });

    expect(await screen.findByText('Let the engine settle')).toBeOnTheScreen();
  });

  it('advises a new recording after one well above idle', async () => {
    await recordEngine(1500, { durationS: 10 });
    await pressButton('Stop recording');

    expect(await screen.findByText('The engine was not idling')).toBeOnTheScreen();
  });

  it('says that it hears no engine', async () => {
    const output = createEngineOutput({ engineProbability: 0 });
    await recordEngine(750, {
      prepare: ({ modelRuntime }) => modelRuntime.setOutputs('engine', output),
    });

    expect(await screen.findByText("We can't hear an engine")).toBeOnTheScreen();
  });

  it('does not call a recording without an engine ready', async () => {
    const output = createEngineOutput({ engineProbability: 0 });
    await recordEngine(750, {
      durationS: 10,
      prepare: ({ modelRuntime }) => modelRuntime.setOutputs('engine', output),
    });
    await pressButton('Stop recording');

    expect(await screen.findByText('No engine heard at the end')).toBeOnTheScreen();
  });
});

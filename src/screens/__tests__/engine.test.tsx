import { act, screen, waitFor, within } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { readWavPcm } from '@/analysis/engine/wav';
import { CodedError } from '@/domain/common/errors';
import { media } from '@/services/database/schema';
import { colors } from '@/theme/tokens';

import { createRandom } from '../../../dev/simulation/random';
import { scaleSignal, scaleToLevel } from '../../../dev/simulation/signals';
import { synthesizeEngine } from '../../../dev/simulation/synthesizeEngine';
import { synthesizeSound, type SimulatedSound } from '../../../dev/simulation/synthesizeSound';
import { processAudio } from '../../../scripts/engine/processAudio';
import { createAudioChunk } from '../../../testing/builders';
import { createEngineOutput } from '../../../testing/modelOutputs/engine';
import { openReport } from '../../../testing/openReport';
import {
  createContextWithVehicle,
  fillField,
  pressButton,
  pressControl,
  renderAppAt,
} from '../../../testing/renderApp';
import { addEngineReport, addReport, getDefaultRecording } from '../../../testing/seed';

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

describe('Engine report', () => {
  it('tells the driver to stop for a high probability of knocking', async () => {
    await openReport(addEngineReport, { probabilities: { knock: 0.9 } });

    expect(screen.getByText(/Call a mechanic before you drive again/)).toBeOnTheScreen();
  });

  it('says what to do about a second fault', async () => {
    await openReport(addEngineReport, { probabilities: { knock: 0.9, belt: 0.6 } });

    expect(screen.getByText(/^Belt noise likely: Ask a mechanic/)).toBeOnTheScreen();
  });

  it('gives a fault that was not heard no status color', async () => {
    await openReport(addEngineReport, {});

    const [row] = screen.getAllByRole('listitem');
    expect(within(row).getByText('None')).toHaveStyle({ color: colors.textMuted });
  });

  it('warns that the engine was well above idle', async () => {
    const recording = { ...getDefaultRecording(), engineSpeed: { rpm: 2000, isReliable: true } };
    await openReport(
      (context, options) => addReport(context, options, { type: 'engine', recording }),
      {},
    );

    expect(screen.getByText(/was running well above idle/)).toBeOnTheScreen();
  });

  it('sends the recording as a WAV file named after the vehicle', async () => {
    const { exporter, fileStorage } = await openReport(addEngineReport, {}, { nickname: 'Golf' });
    await pressButton('Send the recording');

    const [{ uri, type }] = exporter.sharedFiles;
    expect(type).toBe('wav');
    expect(uri).toMatch(/Tappet-Engine-sound-Golf-[\d-]+\.wav$/);
    expect(Buffer.compare(fileStorage.readBytes(uri), getDefaultRecording().wav)).toBe(0);
  });

  it('explains that some clatter is normal for a diesel', async () => {
    await openReport(addEngineReport, {}, { powertrain: 'diesel' });

    expect(screen.getByText(/Some clatter is normal for a diesel/)).toBeOnTheScreen();
  });

  it('completes a failed report on Retry', async () => {
    const { modelRuntime } = await openReport((context, options) => {
      context.modelRuntime.setOutputs('engine', new CodedError('MODEL_FAILED', 'invoke failed'));
      return addReport(context, options, { type: 'engine', recording: getDefaultRecording() });
    }, {});
    modelRuntime.setOutputs('engine', createEngineOutput());
    await pressButton('Retry');

    expect(await screen.findByRole('heading', { name: 'No fault heard' })).toBeOnTheScreen();
  });

  it('shows a saved note', async () => {
    await openReport(addEngineReport, {});
    await pressButton('Add a note');
    await fillField('Note', 'Cold start');
    await pressButton('Save');

    expect(await screen.findByText('Cold start')).toBeOnTheScreen();
  });

  it('leaves the check unchecked after its only report is deleted', async () => {
    await openReport(addEngineReport, {});
    await pressButton('Delete report');
    await pressButton('Delete');

    await screen.findByRole('heading', { name: 'Garage' });
    expect(screen.getAllByText('Not checked')).toHaveLength(3);
  });
});

describe('then and now', () => {
  const DAY_MS = 86_400_000;

  interface Check {
    sound: SimulatedSound;
    gain?: number;
  }

  /** Adds one report a day up to today, runs `prepare`, and opens the last report. */
  async function openLastReport(checks: Check[], prepare = async (_context) => {}) {
    const loadedUris: string[] = [];
    const context = await openReport(async (context, options) => {
      let reportId;
      for (const [index, { sound, gain = 1 }] of checks.entries()) {
        const samples = synthesizeSound({ sound, durationS: 2, sampleRateHz: 44_100, seed: 1 });
        // Two seconds suffice for the comparison; saving checks only the stated duration.
        const recording = {
          ...processAudio({ samples: scaleSignal(samples, gain) }),
          durationS: 10,
        };
        const createdAt = Date.now() - (checks.length - 1 - index) * DAY_MS;
        context.modelRuntime.setOutputs('engine', createEngineOutput({ [sound]: 0.9 }));
        reportId = await addReport(
          context,
          { ...options, createdAt },
          { type: 'engine', recording },
        );
      }
      const { load } = context.audioPlayer;
      context.audioPlayer.load = (uri, onStatus) => {
        loadedUris.push(uri);
        return load(uri, onStatus);
      };
      await prepare(context);
      return reportId;
    }, {});
    await screen.findByRole('radio', { name: 'Then' });
    return { ...context, loadedUris };
  }

  const removeSoundProfiles = ({ database }) =>
    database.write((session) => session.update(media).set({ soundProfile: null, updatedAt: 1 }));

  it('names a new whine', async () => {
    await openLastReport([{ sound: 'healthy' }, { sound: 'belt' }]);

    expect(screen.getByText(/^A new steady whine at \d(\.\d)? kHz$/)).toBeOnTheScreen();
  });

  it('names nothing new in an unchanged engine', async () => {
    await openLastReport([{ sound: 'healthy' }, { sound: 'healthy' }]);

    expect(screen.getByRole('heading', { name: 'Then and now' })).toBeOnTheScreen();
  });

  it('compares with the latest recording without a fault', async () => {
    await openLastReport([{ sound: 'healthy' }, { sound: 'valve' }, { sound: 'valve' }]);

    expect(screen.getByText('A new regular tick')).toBeOnTheScreen();
  });

  it('compares with the recording that the user chooses', async () => {
    await openLastReport([{ sound: 'healthy' }, { sound: 'valve' }, { sound: 'valve' }]);
    await pressButton('Compare with');
    await pressControl('radio', /^Yesterday/);

    expect(await screen.findByRole('heading', { name: 'Then and now' })).toBeOnTheScreen();
  });

  it('keeps playing when the user switches', async () => {
    await openLastReport([{ sound: 'healthy' }, { sound: 'belt' }]);
    await pressButton('Play recording');
    await pressControl('radio', 'Then');

    expect(screen.getByRole('radio', { name: 'Then' })).toBeChecked();
    expect(screen.getByRole('button', { name: 'Pause recording' })).toBeOnTheScreen();
  });

  it('plays both recordings at the level of the quieter', async () => {
    const { loadedUris, fileStorage } = await openLastReport([
      { sound: 'healthy' },
      { sound: 'healthy', gain: 0.25 },
    ]);
    await waitFor(() => expect(loadedUris).toHaveLength(2));

    const [firstPeak, secondPeak] = loadedUris.map((uri) =>
      readWavPcm(fileStorage.readBytes(uri)).reduce((peak, sample) => Math.max(peak, sample)),
    );
    expect(firstPeak / secondPeak).toBeCloseTo(1);
  });

  it('deletes the attenuated copy when the report closes', async () => {
    const { fileStorage } = await openLastReport([
      { sound: 'healthy' },
      { sound: 'healthy', gain: 0.25 },
    ]);
    await waitFor(() => expect(fileStorage.listCachePaths()).toHaveLength(1));
    await pressButton('Back');

    await waitFor(() => expect(fileStorage.listCachePaths()).toEqual([]));
  });

  it('compares recordings that were stored without a sound profile', async () => {
    await openLastReport([{ sound: 'healthy' }, { sound: 'valve' }], removeSoundProfiles);

    expect(await screen.findByText('A new regular tick')).toBeOnTheScreen();
  });

  it('stores a derived sound profile without marking the row as edited', async () => {
    const { database } = await openLastReport(
      [{ sound: 'healthy' }, { sound: 'valve' }],
      removeSoundProfiles,
    );
    await screen.findByText('A new regular tick');

    const row = { soundProfile: expect.any(Object), updatedAt: 1 };
    expect(await database.read((session) => session.select().from(media))).toMatchObject([
      row,
      row,
    ]);
  });

  it('stays on the current recording when the earlier file is missing', async () => {
    await openLastReport([{ sound: 'healthy' }, { sound: 'belt' }], async (context) => {
      const [earlierRow] = await context.database.read((session) =>
        session.select().from(media).orderBy(media.sequence),
      );
      await context.fileStorage.deleteFile(context.fileStorage.getDocumentUri(earlierRow.localUri));
    });
    await pressControl('radio', 'Then');

    expect(screen.getByRole('radio', { name: 'Now' })).toBeChecked();
  });
});

import { screen, waitFor } from '@testing-library/react-native';

import { readWavPcm } from '@/analysis/engine/wav';
import { media } from '@/services/database/schema';

import { scaleSignal } from '../../../dev/simulation/signals';
import { synthesizeSound, type SimulatedSound } from '../../../dev/simulation/synthesizeSound';
import { processAudio } from '../../../scripts/engine/processAudio';
import { createEngineOutput } from '../../../testing/modelOutputs/engine';
import { openReport } from '../../../testing/openReport';
import { pressButton, pressControl } from '../../../testing/renderApp';
import { addReport } from '../../../testing/seed';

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

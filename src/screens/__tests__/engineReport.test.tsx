import { screen, within } from '@testing-library/react-native';

import { CodedError } from '@/domain/common/errors';
import { colors } from '@/theme/tokens';

import { createEngineOutput } from '../../../testing/modelOutputs/engine';
import { openReport } from '../../../testing/openReport';
import { fillField, pressButton } from '../../../testing/renderApp';
import { addEngineReport, addReport, getDefaultRecording } from '../../../testing/seed';

describe('Engine report', () => {
  it('tells the driver to stop for a high probability of knocking', async () => {
    await openReport(addEngineReport, { probabilities: { knock: 0.9 } });

    expect(screen.getByText(/Call a mechanic before you drive again/)).toBeOnTheScreen();
  });

  it('does not head a distorted recording with "No fault heard"', async () => {
    await openReport(addEngineReport, { isClipped: true });

    expect(screen.getByRole('heading', { name: 'Too distorted to judge' })).toBeOnTheScreen();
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

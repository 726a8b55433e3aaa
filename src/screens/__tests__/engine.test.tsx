import { screen } from '@testing-library/react-native';

import { CodedError } from '@/domain/common/errors';

import { createEngineOutput } from '../../../testing/modelOutputs/engine';
import { openReport } from '../../../testing/openReport';
import { fillField, pressButton } from '../../../testing/renderApp';
import { addEngineReport, addReport, getDefaultRecording } from '../../../testing/seed';

describe('Engine report', () => {
  it('tells the driver to stop for a high probability of knocking', async () => {
    await openReport(addEngineReport, { probabilities: { knock: 0.9 } });

    expect(screen.getByText(/Call a mechanic before you drive again/)).toBeOnTheScreen();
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

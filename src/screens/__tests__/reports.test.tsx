import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { CodedError } from '@/domain/common/errors';

import { createEngineOutput } from '../../../testing/modelOutputs/engine';
import {
  createContextWithVehicle,
  emitLayouts,
  fillField,
  pressButton,
  pressControl,
  renderApp,
  renderAppAt,
} from '../../../testing/renderApp';
import {
  addEngineReport,
  addPaintReport,
  addReport,
  addTireReport,
  getDefaultRecording,
} from '../../../testing/seed';

async function openReport(addTypedReport, options, details = {}) {
  const { context, vehicleId } = await createContextWithVehicle(details);
  const reportId = await addTypedReport(context, { vehicleId, ...options });
  await renderAppAt(context, { reportId });
  await screen.findByText(/For reference only/);
  await emitLayouts();
  return context;
}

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

describe('Paint report', () => {
  const ONE_DENT = { photos: [{ findings: [{ kind: 'dent' }] }] };

  it('changes the verdict when the only finding is dismissed', async () => {
    await openReport(addPaintReport, ONE_DENT);
    await pressButton('Dismiss finding 1');

    expect(await screen.findByRole('heading', { name: 'No damage found' })).toBeOnTheScreen();
  });

  it('identifies a rejected photo by its number', async () => {
    await openReport(addPaintReport, { photos: [{}, { carProbability: 0 }] });

    expect(await screen.findByText('Front · 2 of 2 · No car body found')).toBeOnTheScreen();
  });

  it('zooms in when a finding is tapped', async () => {
    await openReport(addPaintReport, ONE_DENT);
    await pressButton(/paintless repair/);

    expect(screen.getByRole('button', { name: 'Show the whole photo' })).toBeOnTheScreen();
  });

  it('counts damage that the user marks', async () => {
    await openReport(addPaintReport, ONE_DENT);
    await pressButton('Mark damage we missed');
    await emitLayouts();
    await pressButton('Add to report');

    expect(await screen.findByRole('heading', { name: '1 scratch, 1 dent' })).toBeOnTheScreen();
  });
});

describe('Tire report', () => {
  const UNCERTAIN_TIRE = { photos: { FL: { leftMm: 4.2, lowerBoundMm: 2.9 } } };

  it('asks for a gauge check when a good reading’s interval reaches below the threshold', async () => {
    await openReport(addTireReport, UNCERTAIN_TIRE);

    expect(screen.getByText(/^Front left: the photo leaves it in doubt/)).toBeOnTheScreen();
  });

  it('replaces a photo reading with gauge values', async () => {
    await openReport(addTireReport, UNCERTAIN_TIRE);
    await pressButton('Confirm with a gauge or coin');
    for (const zone of ['Inner', 'Center', 'Outer']) await fillField(zone, '1,5');
    await pressButton('Save');

    expect(await screen.findByRole('heading', { name: '1 tire is unsafe' })).toBeOnTheScreen();
  });

  it('shows "Still analysing" when the model takes more than 10 s', async () => {
    const { context, vehicleId } = await createContextWithVehicle();
    jest.spyOn(context.modelRuntime, 'loadModel').mockReturnValue(new Promise(() => {}));
    await renderAppAt(context, { vehicleId });
    await pressButton(/Check tires/);
    await pressButton('Take photo');
    await pressButton('Analyse 1 tire');

    expect(
      await screen.findByText('Still analysing', {}, { timeout: 30_000, interval: 1000 }),
    ).toBeOnTheScreen();
  });

  it('stays usable while the share sheet’s promise is pending', async () => {
    const { exporter } = await openReport(addTireReport, UNCERTAIN_TIRE);
    const shareFile = jest.spyOn(exporter, 'shareFile').mockReturnValue(new Promise(() => {}));
    await pressButton('Share report');
    await pressButton('Share as PDF');
    await pressButton('Share as PDF');

    expect(shareFile).toHaveBeenCalledTimes(2);
  });
});

describe('Trends', () => {
  async function openTrends(depthsMm: number[]) {
    const { context, vehicleId } = await createContextWithVehicle();
    for (const FL of depthsMm) await addTireReport(context, { vehicleId, gaugeDepthsMm: { FL } });
    await renderAppAt(context, { vehicleId });
    await pressButton('Trends');
    await screen.findByText('Tread depth');
    await emitLayouts();
  }

  it('keeps an unsafe tire as the latest result after a good tire is checked', async () => {
    const { context, vehicleId } = await createContextWithVehicle();
    await addTireReport(context, { vehicleId, gaugeDepthsMm: { FL: 1.2, FR: 6, RL: 6, RR: 6 } });
    await addTireReport(context, { vehicleId, gaugeDepthsMm: { RR: 5.9 } });
    await renderAppAt(context, { vehicleId });
    await pressButton('Trends');
    await screen.findByText('Latest');

    expect(screen.getByText('1.2 mm')).toBeOnTheScreen();
  });

  it('asks for another check when a chart has fewer than two reports', async () => {
    await openTrends([5]);

    expect(screen.getAllByText('Run another check to see a trend')).toHaveLength(3);
  });

  it('describes a chart to screen readers', async () => {
    await openTrends([5, 4.2]);

    expect(screen.getByLabelText(/^FL: 5\.0\smm on .+, 4\.2\smm on /)).toBeOnTheScreen();
  });
});

describe('History', () => {
  it('shows the no-match state when a filter excludes every report', async () => {
    const { context, vehicleId } = await createContextWithVehicle();
    await addTireReport(context, { vehicleId, gaugeDepthsMm: { FL: 5 } });
    await renderApp(context);
    await pressControl('tab', 'History');
    await pressControl('radio', 'Paint');

    expect(await screen.findByText('No matching reports')).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  async function openSettings() {
    const { context, vehicleId } = await createContextWithVehicle();
    await addTireReport(context, { vehicleId, gaugeDepthsMm: { FL: 3 } });
    await renderApp(context);
    await pressControl('tab', 'Settings');
    return context;
  }

  it('turns reminders off when their row is pressed', async () => {
    await openSettings();
    await pressControl('switch', /Reminders/);

    expect(screen.getByRole('switch', { name: /Reminders/ })).not.toBeChecked();
  });

  it('applies a higher alert threshold to stored readings', async () => {
    await openSettings();
    await pressButton('Raise the alert depth');
    await pressControl('tab', 'Garage');

    expect(await screen.findByText('1 vehicle needs attention')).toBeOnTheScreen();
  });

  it('shows a permission that was revoked in the background', async () => {
    const addListener = jest.mocked(AppState.addEventListener).mockClear();
    const { permissions } = await openSettings();
    permissions.statuses.camera = 'denied';
    act(() => addListener.mock.calls.forEach(([, listener]) => listener('active')));

    expect(await screen.findByText('Off')).toBeOnTheScreen();
  });

  it('credits the TyreNet authors on the About screen', async () => {
    await openSettings();
    await pressButton(/About Tappet/);

    expect(await screen.findByText(/TyreNet/)).toBeOnTheScreen();
  });
});

import { fireEvent, screen } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';
import { Path } from 'react-native-svg';

import { listReports } from '@/services/reports/history';
import { listTireChanges, recordTireChange } from '@/services/tires/tireChanges';
import { colors } from '@/theme/tokens';

import { createPhotoFile } from '../../../testing/fakes/imageDecoder';
import { createTireOutput } from '../../../testing/modelOutputs/tire';
import { openReport } from '../../../testing/openReport';
import {
  createContextWithVehicle,
  emitLayouts,
  fillField,
  pressButton,
  pressControl,
  renderAppAt,
} from '../../../testing/renderApp';
import { addEngineReport, addTireReport } from '../../../testing/seed';

async function openTireCapture(details = {}) {
  const { context, vehicleId } = await createContextWithVehicle(details);
  await renderAppAt(context, { vehicleId });
  await pressButton(/Check tires/);
  return context;
}

describe('Tire Capture', () => {
  it('creates one report for a double tap on Analyse', async () => {
    const context = await openTireCapture();
    await pressButton('Take photo');
    const button = await screen.findByRole('button', { name: 'Analyse 1 tire', disabled: false });
    fireEvent.press(button);
    fireEvent.press(button);
    await screen.findByRole('button', { name: 'Share report' });

    expect(await listReports(context, { pageSize: 10 })).toHaveLength(1);
  });

  it('moves to the next tire after a photo', async () => {
    await openTireCapture();
    await screen.findByText('Front left tire');
    await emitLayouts();
    await pressButton('Take photo');

    expect(await screen.findByText('Front right tire')).toBeOnTheScreen();
  });

  it('asks before accepting an odometer reading below the last one', async () => {
    await openTireCapture({ odometer: 84_200 });
    await pressButton('Take photo');
    await fillField(/Odometer/, '8420');
    await pressButton('Analyse 1 tire');

    expect(await screen.findByText('Lower than last time')).toBeOnTheScreen();
  });

  it('passes the torch state to the camera', async () => {
    const { camera } = await openTireCapture();
    await pressButton('Turn torch on');

    expect(camera.getPreviewProps().isTorchOn).toBe(true);
  });
});

describe('Retaking a tire', () => {
  async function openRetake() {
    const photos = { FL: { leftMm: 1.2, lowerBoundMm: 0.8 }, FR: { treadProbability: 0 } };
    const context = await openReport(addTireReport, { photos });
    await pressButton('Retake');
    await screen.findByText('Front right tire');
    await emitLayouts();
    return context;
  }

  it('stays on its tire through a failed and a good shot', async () => {
    const { modelRuntime } = await openRetake();
    await pressButton('Take photo');
    await screen.findByText('Front right · Tread not found');
    modelRuntime.setOutputs('tire', createTireOutput({}));
    await pressButton('Take photo');
    await pressButton('Analyse 1 tire');

    expect(
      await screen.findByLabelText(/Front left · 1\.2\smm · Unsafe, Front right · 6\.0\smm/),
    ).toBeOnTheScreen();
  });

  it('disables the shutter on a tire that has a reading', async () => {
    await openRetake();
    await pressControl('radio', 'Front left');

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
  });
});

describe('Tire report', () => {
  const UNCERTAIN_TIRE = { photos: { FL: { leftMm: 4.2, lowerBoundMm: 2.9 } } };

  it('asks for a gauge check when a good reading’s interval reaches below the threshold', async () => {
    await openReport(addTireReport, UNCERTAIN_TIRE);

    expect(screen.getByText(/^Front left: a photo cannot settle this/)).toBeOnTheScreen();
  });

  it('names the cause when a photo was accepted as blurry', async () => {
    const { camera, fileStorage } = await openTireCapture();
    camera.photoUris.push(createPhotoFile(fileStorage, { quality: 'blurry' }));
    await pressButton('Take photo');
    await pressButton('Use anyway');
    await pressButton('Analyse 1 tire');

    expect(await screen.findByText(/The photo was blurry/)).toBeOnTheScreen();
  });

  it('removes a reading that was entered on the wrong tire', async () => {
    await openReport(addTireReport, { gaugeDepthsMm: { FL: 1.2, FR: 6 } });
    await pressButton('Remove Front left from this report');
    await pressButton('Remove');

    expect(await screen.findByRole('heading', { name: '1 tire looks good' })).toBeOnTheScreen();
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

describe('Tires', () => {
  async function openTires(prepare = async (_context, _vehicleId) => {}) {
    const { context, vehicleId } = await createContextWithVehicle({ odometer: null });
    await prepare(context, vehicleId);
    await renderAppAt(context, { vehicleId });
    await pressButton(/Sets, age, rotations/);
    return { context, vehicleId };
  }

  function addRotation(context, vehicleId) {
    const action = { kind: 'rotation', pattern: 'cross' };
    return recordTireChange(context, { vehicleId, action, odometer: 90_000, odoUnit: 'km' });
  }

  it('shows a rotated tire where it is now, with its method and date', async () => {
    await openTires(async (context, vehicleId) => {
      await addTireReport(context, { vehicleId, gaugeDepthsMm: { FL: 2.4 } });
      await addRotation(context, vehicleId);
    });

    expect(
      await screen.findByLabelText(/Rear right · 2\.4\smm · Replace soon · Gauge · Today/),
    ).toBeOnTheScreen();
  });

  it('never shows an outdated reading as good', async () => {
    const createdAt = subDays(Date.now(), 200).getTime();
    await openTires((context, vehicleId) =>
      addTireReport(context, { vehicleId, createdAt, gaugeDepthsMm: { FL: 6 } }),
    );

    expect(await screen.findByLabelText(/Front left · 6\.0\smm · Check due/)).toBeOnTheScreen();
  });

  it('deletes a change', async () => {
    const { context, vehicleId } = await openTires(addRotation);
    await pressButton(/^Rotation: X pattern/);
    await pressButton('Delete this change');
    await pressButton('Delete');
    await screen.findByText('No changes yet');

    expect(await listTireChanges(context, vehicleId)).toEqual([]);
  });

  it('edits the odometer of a change without moving it or comparing it with itself', async () => {
    const { context, vehicleId } = await openTires(addRotation);
    const [{ id, sequence }] = await listTireChanges(context, vehicleId);
    await pressButton(/^Rotation: X pattern/);
    await fillField(/Odometer at the change/, '9000');
    await pressButton('Save tire change');
    await screen.findByText(/9,000\skm/);

    expect(await listTireChanges(context, vehicleId)).toMatchObject([{ id, sequence }]);
  });

  it('advises replacing tires whose DOT code is over 10 years old', async () => {
    await openTires();
    await pressButton(/On the car/);
    await fillField('DOT code: Front left', 'DOT U2LL LMLR 2309');
    await pressButton('Save');

    expect(await screen.findByText(/years old: replace them/)).toBeOnTheScreen();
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

  it('marks a high engine severity in the urgent color', async () => {
    const { context, vehicleId } = await createContextWithVehicle();
    await addEngineReport(context, { vehicleId });
    await addEngineReport(context, { vehicleId, probabilities: { belt: 0.95 } });
    await renderAppAt(context, { vehicleId });
    await pressButton('Trends');
    await screen.findByText('Engine severity');
    await emitLayouts();
    const paths = screen.getByLabelText(/^Engine severity: /).findAllByType(Path);

    expect(paths.map(({ props }) => props.stroke)).toContain(colors.urgentFill);
  });

  it('describes a chart to screen readers', async () => {
    await openTrends([5, 4.2]);

    expect(screen.getByLabelText(/^FL: 5\.0\smm on .+, 4\.2\smm on /)).toBeOnTheScreen();
  });
});

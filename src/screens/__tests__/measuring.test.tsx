import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';

import { listReports } from '@/services/reports/history';
import { listMediaFiles } from '@/services/storage/mediaFiles';

import { openReport } from '../../../testing/openReport';
import {
  createContextWithVehicle,
  emitLayouts,
  fillField,
  pressButton,
  pressControl,
  renderAppAt,
} from '../../../testing/renderApp';
import { addTireReport } from '../../../testing/seed';

const DOUBTFUL_PHOTO = { leftMm: 4.2, lowerBoundMm: 2.9 };

async function listReadings(context) {
  const reports = await listReports(context, { pageSize: 10 });
  return reports.flatMap((report) => report.tireReadings);
}

async function enterGaugeValue(text: string, buttonName = 'Save') {
  await pressControl('radio', 'Gauge');
  await fillField('Tread depth', text);
  await pressButton(buttonName);
}

describe('Measuring with a gauge', () => {
  it('takes at most 10 taps from Vehicle Detail to a report of four tires', async () => {
    const { context, vehicleId } = await createContextWithVehicle();
    await renderAppAt(context, { vehicleId });
    const press = jest.spyOn(fireEvent, 'press');
    await pressButton(/Check tires/);
    await pressButton('Measure with a coin or gauge');
    await pressControl('radio', 'Gauge');
    for (const buttonName of [...Array(3).fill('Save, next tire'), 'Save']) {
      // A focused field needs no tap.
      expect(screen.getByLabelText('Tread depth')).toHaveProp('autoFocus', true);
      await fillField('Tread depth', '6');
      await pressButton(buttonName);
    }
    await pressButton('Analyse 4 tires');
    await screen.findByRole('heading', { name: 'Tread looks good' });

    expect(press).toHaveBeenCalledTimes(8);
    press.mockRestore();
  });

  it('moves from one doubtful tire to the next', async () => {
    await openReport(addTireReport, { photos: { FL: DOUBTFUL_PHOTO, FR: {}, RL: DOUBTFUL_PHOTO } });
    fireEvent.press(screen.getAllByRole('button', { name: 'Measure' })[0]);
    await enterGaugeValue('4', 'Save, next tire');

    expect(await screen.findByRole('heading', { name: 'Rear left · gauge' })).toBeOnTheScreen();
  });

  it('shows the photo estimate that it corrected', async () => {
    await openReport(addTireReport, { photos: { FL: DOUBTFUL_PHOTO } });
    await pressButton('Measure');
    await enterGaugeValue('1,5');
    await screen.findByRole('heading', { name: '1 tire is unsafe' });

    expect(screen.getByLabelText('Front left')).toHaveTextContent(/The photo suggested4\.2\smm/);
  });

  it('keeps 1.5 mm when it is reopened and saved in 32nds', async () => {
    const { context, vehicleId } = await createContextWithVehicle();
    const reportId = await addTireReport(context, { vehicleId, gaugeDepthsMm: { FL: 1.5 } });
    context.settings.depthUnit = '32nds';
    await renderAppAt(context, { reportId });
    await pressButton('Edit');
    await pressButton('Save');
    await screen.findByRole('heading', { name: '1 tire is unsafe' });

    expect(await listReadings(context)).toMatchObject([{ minMm: 1.5 }]);
  });

  it('converts the typed value when the unit is switched', async () => {
    await openReport(addTireReport, { gaugeDepthsMm: { FL: 2.4 } });
    await pressButton('Edit');
    await pressControl('radio', '1/32 in');

    expect(screen.getByLabelText('Inner')).toHaveDisplayValue('3');
  });

  it('keeps the date of a corrected value', async () => {
    const createdAt = subDays(Date.now(), 90).getTime();
    const context = await openReport(addTireReport, { createdAt, gaugeDepthsMm: { FL: 5 } });
    await pressButton('Edit');
    await fillField('Inner', '1.2');
    await pressButton('Save');
    await screen.findByRole('heading', { name: '1 tire is unsafe' });

    expect(await listReadings(context)).toMatchObject([{ minMm: 1.2, measuredAt: createdAt }]);
  });

  it('opens the new report after measuring from a 90-day-old one', async () => {
    const createdAt = subDays(Date.now(), 90).getTime();
    const context = await openReport(addTireReport, { createdAt, photos: { FL: DOUBTFUL_PHOTO } });
    await pressButton('Measure');
    await enterGaugeValue('1.2');
    await screen.findByRole('heading', { name: '1 tire is unsafe' });

    expect(await listReadings(context)).toMatchObject([{ minMm: 1.2 }, { minMm: 4.2 }]);
  });

  it('asks before it discards a typed value', async () => {
    await openReport(addTireReport, { photos: { FL: DOUBTFUL_PHOTO } });
    await pressButton('Measure');
    await enterGaugeValue('4', 'Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('Measuring with a coin that is not found', () => {
  async function photographCoin() {
    const context = await openReport(addTireReport, { gaugeDepthsMm: { FL: 5 } });
    await pressButton('Measure again');
    await pressControl('radio', 'Coin');
    await emitLayouts();
    await pressButton('Take photo');
    await screen.findByText("We couldn't find the coin");
    await emitLayouts();
    return context;
  }

  it('cannot save the default marks', async () => {
    await photographCoin();

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('saves the marks that the user placed, with a typed diameter', async () => {
    const context = await photographCoin();
    fireEvent(screen.getByLabelText('Top of the tread, left'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });
    await pressButton(/mm across|Choose your coin/);
    await fillField('Diameter of another round coin', '22,6');
    await pressButton('Use this diameter');
    await pressButton('Save');
    await screen.findByRole('button', { name: 'Photo of the coin: Front left' });

    expect(await listReadings(context)).toMatchObject([
      { measurementMethod: 'coin', profile: null, coinMarks: [{ geometry: { diameterMm: 22.6 } }] },
    ]);
    expect(await listMediaFiles(context.fileStorage)).toHaveLength(1);
  });

  it('deletes the photo when the user leaves', async () => {
    const { fileStorage } = await photographCoin();
    await pressButton('Close');
    await pressButton('Discard');

    await waitFor(async () => expect(await listMediaFiles(fileStorage)).toEqual([]));
  });
});

import { act, render, screen } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';

import { App } from '@/App';
import { CodedError } from '@/domain/common/errors';
import { listTireMounts } from '@/services/garage/tireChanges';

import { createTestContext, createTestServices } from '../../../testing/createTestServices';
import { VIN_RECORD } from '../../../testing/fakes/vinLookup';
import {
  createContextWithVehicle,
  fillField,
  pressButton,
  pressControl,
  renderApp,
  renderAppAt,
} from '../../../testing/renderApp';
import { addTireReport, addVehicle } from '../../../testing/seed';

const VIN = '1HGCM82633A004352';

describe('launch', () => {
  it('starts in Simplified Chinese on any zh device locale', async () => {
    jest.mocked(getLocales).mockReturnValueOnce([{ languageTag: 'zh-Hant-TW' }]);
    render(<App services={createTestServices()} />);

    expect(await screen.findByRole('button', { name: '我已了解' })).toBeOnTheScreen();
  });

  it('continues from the recovery screen once the database opens', async () => {
    const services = createTestServices();
    jest.spyOn(services, 'openSqliteConnection').mockRejectedValueOnce(new Error('disk I/O error'));
    render(<App services={services} />);
    await screen.findByText("We couldn't open your data");
    await pressButton('Retry');

    expect(await screen.findByRole('button', { name: 'I understand' })).toBeOnTheScreen();
  });
});

describe('Garage', () => {
  it('does not show the tires as OK when only one was checked', async () => {
    const { context, vehicleId } = await createContextWithVehicle();
    await addTireReport(context, { vehicleId, gaugeDepthsMm: { FL: 7 } });
    await renderApp(context);

    expect(await screen.findByText('1 of 4 OK')).toBeOnTheScreen();
  });
});

describe('Vehicle form', () => {
  async function startLookup(lookup) {
    await renderApp({ ...(await createTestContext()), vinLookup: { lookup } });
    await pressButton('Add your first vehicle');
    await fillField('VIN', VIN);
    await pressButton('Look up VIN');
  }

  it('keeps a make that was typed while the lookup was pending', async () => {
    let resolveLookup;
    await startLookup(() => new Promise((resolve) => (resolveLookup = resolve)));
    await fillField('Make', 'Acura');
    await act(async () => resolveLookup(VIN_RECORD));

    await screen.findByDisplayValue('Civic');
    expect(screen.getByLabelText('Make')).toHaveDisplayValue('Acura');
  });

  it('ignores a response for a VIN that was edited since', async () => {
    let resolveLookup;
    await startLookup(() => new Promise((resolve) => (resolveLookup = resolve)));
    await fillField('VIN', 'WVWZZZ1KZ6W000001');
    await act(async () => resolveLookup(VIN_RECORD));

    await screen.findByRole('button', { name: 'Look up VIN', busy: false });
    expect(screen.getByLabelText('Make')).toHaveDisplayValue('');
  });

  it('names an unknown VIN as the cause', async () => {
    await startLookup(() => Promise.reject(new CodedError('VIN_NOT_FOUND', 'empty result')));

    expect(
      await screen.findByText("We couldn't find this VIN. Enter details manually"),
    ).toBeOnTheScreen();
  });

  it('asks before discarding typed text', async () => {
    await renderApp(await createTestContext());
    await pressButton('Add vehicle');
    await fillField('Nickname', 'Blue hatch');
    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('shows an edited nickname in Vehicle Detail', async () => {
    const { context, vehicleId } = await createContextWithVehicle();
    await renderAppAt(context, { vehicleId });
    await pressButton('Edit vehicle');
    await fillField('Nickname', 'Weekend car');
    await pressButton('Save vehicle');

    expect(await screen.findByRole('heading', { name: 'Weekend car' })).toBeOnTheScreen();
  });
});

describe('Full inspection', () => {
  it('has no engine step for an electric car', async () => {
    const { context, vehicleId } = await createContextWithVehicle({ powertrain: 'electric' });
    await renderAppAt(context, { vehicleId });
    await pressButton('Full inspection');
    await pressButton('Start inspection');

    expect(await screen.findByText('0 of 2 checks done')).toBeOnTheScreen();
  });

  it('says that no check was run when every step is skipped', async () => {
    const { context, vehicleId } = await createContextWithVehicle({ powertrain: 'electric' });
    await renderAppAt(context, { vehicleId });
    await pressButton('Full inspection');
    await pressButton('Start inspection');
    await pressButton('Skip this step');
    await screen.findByRole('button', { name: 'Check tires' });
    await pressButton('Skip this step');
    await pressButton('See the summary');

    expect(await screen.findByText('No check was run')).toBeOnTheScreen();
  });
});

describe('Compare', () => {
  it('allows no fourth vehicle', async () => {
    const context = await createTestContext();
    for (const nickname of ['A', 'B', 'C', 'D']) await addVehicle(context, { nickname });
    await renderApp(context);
    await pressButton('Compare');

    expect(await screen.findByRole('checkbox', { checked: false })).toBeDisabled();
  });
});

describe('Tire changes', () => {
  it('undoes the latest change', async () => {
    const { context, vehicleId } = await createContextWithVehicle({ odometer: null });
    await renderAppAt(context, { vehicleId });
    await pressButton(/Tire changes/);
    await pressControl('radio', 'Seasonal');
    await fillField(/Odometer at the change/, '90000');
    await pressButton('Save tire change');
    await pressButton(/Tire changes/);
    await pressButton('Undo');
    await screen.findByText('Undo this tire change?');
    await pressButton('Undo');

    expect(await listTireMounts(context, vehicleId)).toEqual([]);
  });
});

import { act, screen } from '@testing-library/react-native';

import { CodedError } from '@/domain/common/errors';

import { createTestContext } from '../../../testing/createTestServices';
import { VIN_RECORD } from '../../../testing/fakes/vinLookup';
import {
  createContextWithVehicle,
  fillField,
  pressButton,
  renderApp,
  renderAppAt,
} from '../../../testing/renderApp';
import { addTireReport } from '../../../testing/seed';

const VIN = '1HGCM82633A004352';

describe('Garage', () => {
  it('does not show the tires as OK when only one was checked', async () => {
    const { context, vehicleId } = await createContextWithVehicle();
    await addTireReport(context, { vehicleId, gaugeDepthsMm: { FL: 7 } });
    await renderApp(context);

    expect(await screen.findByText('1 of 4')).toBeOnTheScreen();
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

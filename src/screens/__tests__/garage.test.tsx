import { act, screen, waitFor } from '@testing-library/react-native';

import { CodedError } from '@/domain/common/errors';
import { getVehicle } from '@/services/garage/vehicles';
import { listMediaFiles } from '@/services/storage/mediaFiles';

import { createTestContext } from '../../../testing/createTestServices';
import { createPhotoFile } from '../../../testing/fakes/imageDecoder';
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

  it("shows a check's result", async () => {
    const { context, vehicleId } = await createContextWithVehicle();
    await addTireReport(context, { vehicleId, gaugeDepthsMm: { FL: 2.4 } });
    await renderApp(context);

    expect(await screen.findByText(/^2.4\smm$/)).toBeOnTheScreen();
  });

  it('leaves a sold vehicle out of its count', async () => {
    const { context, vehicleId } = await createContextWithVehicle();
    await addTireReport(context, { vehicleId, gaugeDepthsMm: { FL: 1 } });
    await renderApp(context);
    await screen.findByText('1 vehicle needs urgent care');
    await pressButton('Edit or delete Blue hatch');
    await pressButton(/^Sold/);

    expect(await screen.findByText('Your vehicles at a glance')).toBeOnTheScreen();
  });
});

describe('Cover photo', () => {
  async function openFormWithPhoto() {
    const { context, vehicleId } = await createContextWithVehicle();
    context.filePicker.photoUris.push(createPhotoFile(context.fileStorage));
    await renderAppAt(context, { vehicleId });
    await pressButton('Edit vehicle');
    await pressButton('Choose from library');
    await screen.findByRole('button', { name: 'Remove photo' });
    return { context, vehicleId };
  }

  it('is saved with the vehicle', async () => {
    const { context, vehicleId } = await openFormWithPhoto();
    await pressButton('Save vehicle');
    await screen.findByRole('heading', { name: 'Blue hatch' });

    const { coverPhoto } = await getVehicle(context, vehicleId);
    expect(await listMediaFiles(context.fileStorage)).toEqual([{ localUri: coverPhoto.localUri }]);
  });

  it('leaves no file when the form is discarded', async () => {
    const { context } = await openFormWithPhoto();
    await pressButton('Back');
    await pressButton('Discard');

    await waitFor(async () => expect(await listMediaFiles(context.fileStorage)).toEqual([]));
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

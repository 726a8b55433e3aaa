import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import {
  createContextWithVehicle,
  pressButton,
  pressControl,
  renderApp,
} from '../../../testing/renderApp';
import { addTireReport } from '../../../testing/seed';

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

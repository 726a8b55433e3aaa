import { screen } from '@testing-library/react-native';

import { createTestContext } from '../../../testing/createTestServices';
import {
  createContextWithVehicle,
  pressButton,
  pressControl,
  renderApp,
  renderAppAt,
} from '../../../testing/renderApp';
import { addTireReport, addVehicle } from '../../../testing/seed';

describe('Full inspection', () => {
  it('has no engine step for an electric car', async () => {
    const { context, vehicleId } = await createContextWithVehicle({ powertrain: 'electric' });
    await renderAppAt(context, { vehicleId });
    await pressButton('Full inspection');
    await pressButton('Start inspection');

    expect(await screen.findByText('0 of 2 checks done')).toBeOnTheScreen();
  });

  it('says that nothing is checked when every step is skipped', async () => {
    const { context, vehicleId } = await createContextWithVehicle({ powertrain: 'electric' });
    await renderAppAt(context, { vehicleId });
    await pressButton('Full inspection');
    await pressButton('Start inspection');
    await pressButton('Skip this step');
    await screen.findByRole('button', { name: 'Check tires' });
    await pressButton('Skip this step');
    await pressButton('See the summary');

    expect(await screen.findByText('Not checked yet')).toBeOnTheScreen();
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

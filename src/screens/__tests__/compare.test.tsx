import { screen, waitFor } from '@testing-library/react-native';

import { recordDecision } from '@/services/garage/vehicles';

import { createTestContext } from '../../../testing/createTestServices';
import { createContextWithVehicle, pressButton, renderApp } from '../../../testing/renderApp';
import { addTireReport, addVehicle } from '../../../testing/seed';

describe('Compare', () => {
  async function compareTires(tireReport) {
    const { context, vehicleId } = await createContextWithVehicle();
    await addTireReport(context, { vehicleId, ...tireReport });
    await addVehicle(context, { nickname: 'Other' });
    await renderApp(context);
    await pressButton('Compare');
    return context;
  }

  async function openChoiceAmongFour() {
    const context = await createTestContext();
    for (const nickname of ['A', 'B', 'C', 'D']) await addVehicle(context, { nickname });
    await renderApp(context);
    await pressButton('Compare');
    await pressButton(/^Choose vehicles/);
  }

  it('allows no fourth vehicle', async () => {
    await openChoiceAmongFour();

    expect(await screen.findByRole('checkbox', { checked: false })).toBeDisabled();
  });

  it('says why no fourth vehicle can be chosen', async () => {
    await openChoiceAmongFour();

    expect(await screen.findByText(/^Three fit side by side/)).toBeOnTheScreen();
  });

  it('lists the chosen vehicles first', async () => {
    await openChoiceAmongFour();

    expect((await screen.findAllByRole('checkbox')).at(-1)).toHaveAccessibleName('A');
  });

  it('counts one tire as unchecked when three road tires and the spare are gauged', async () => {
    await compareTires({ gaugeDepthsMm: { FL: 6, FR: 6, RL: 6, spare: 6 } });

    expect(
      await screen.findByLabelText('Blue hatch · 0 of 3 · 1 tire not checked'),
    ).toBeOnTheScreen();
  });

  it('reads Measure for a fair photo among good tires', async () => {
    await compareTires({
      gaugeDepthsMm: { FL: 7, FR: 7, RL: 7 },
      photos: { RR: { leftMm: 3.8, lowerBoundMm: 2.7 } },
    });

    expect(await screen.findByLabelText(/^Blue hatch · Measure/)).toBeOnTheScreen();
  });

  it('shares an image', async () => {
    const { exporter } = await compareTires({ gaugeDepthsMm: { FL: 6 } });
    await pressButton('Share comparison');
    await pressButton('Share as image');

    await waitFor(() =>
      expect(exporter.sharedFiles).toEqual([
        { uri: expect.stringMatching(/Tappet-Compare-[\d-]+\.png$/), type: 'png' },
      ]),
    );
  });

  it('leaves out an archived vehicle', async () => {
    const { context, vehicleId } = await createContextWithVehicle();
    for (const nickname of ['A', 'B']) await addVehicle(context, { nickname });
    await recordDecision(context, { vehicleId, decision: 'sold' });
    await renderApp(context);
    await pressButton('Compare');
    await screen.findByRole('heading', { name: 'Too early to say' });

    expect(screen.queryByText('Blue hatch')).not.toBeOnTheScreen();
  });
});

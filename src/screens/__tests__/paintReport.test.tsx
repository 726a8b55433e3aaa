import { screen } from '@testing-library/react-native';

import { openReport } from '../../../testing/openReport';
import {
  createContextWithVehicle,
  emitLayouts,
  pressButton,
  pressControl,
  renderAppAt,
} from '../../../testing/renderApp';
import { addPaintReport } from '../../../testing/seed';

describe('Paint report', () => {
  const ONE_DENT = { photos: [{ findings: [{ kind: 'dent' }] }] };

  it('changes the verdict when the only finding is dismissed', async () => {
    await openReport(addPaintReport, ONE_DENT);
    await pressButton('Correct or dismiss finding 1');
    await pressButton('Dismiss: not damage');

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
    await pressButton('Mark damage');
    await emitLayouts();
    await pressButton('Add to report');

    expect(await screen.findByRole('heading', { name: '1 scratch, 1 dent' })).toBeOnTheScreen();
  });

  it('marks damage on another photo of the report', async () => {
    await openReport(addPaintReport, { photos: [{}, { zone: 'hood' }] });
    await pressButton('Mark damage');
    await pressControl('radio', 'Hood · 2 of 2');
    await pressButton('Add to report');

    expect(await screen.findByText('Hood · Scratch')).toBeOnTheScreen();
  });

  it('calls a depth an estimate', async () => {
    await openReport(addPaintReport, { photos: [{ findings: [{ kind: 'scratch' }] }] });

    expect(screen.getByText(/\(estimate\)/)).toBeOnTheScreen();
  });

  it('takes the kind and depth that the user corrects', async () => {
    await openReport(addPaintReport, ONE_DENT);
    await pressButton('Correct or dismiss finding 1');
    await pressControl('radio', 'Scratch');
    await pressControl('radio', /^Primer or metal/);
    await pressButton('Save');

    expect(await screen.findByText('Primer or metal: repaint soon to stop rust')).toBeOnTheScreen();
  });

  it('removes a photo with its findings', async () => {
    await openReport(addPaintReport, { photos: [...ONE_DENT.photos, {}] });
    await pressButton('Remove this photo');
    await pressButton('Remove');

    expect(await screen.findByRole('heading', { name: 'No damage found' })).toBeOnTheScreen();
  });

  it('shows a rechecked panel before and after', async () => {
    const { context, vehicleId } = await createContextWithVehicle();
    await addPaintReport(context, { vehicleId });
    await renderAppAt(context, { reportId: await addPaintReport(context, { vehicleId }) });

    expect(await screen.findByText('Front: before and after')).toBeOnTheScreen();
  });
});

describe('a suggestion', () => {
  beforeEach(() => openReport(addPaintReport, { photos: [{ suggestions: [{ kind: 'dent' }] }] }));

  it('leaves the report uncertain until it is answered', () => {
    expect(screen.getByText('Look closer')).toBeOnTheScreen();
  });

  it.each([
    ['Damage', '1 dent'],
    ['Not damage', 'No damage found'],
  ])('answered with "%s" gives the verdict "%s"', async (answer, expected) => {
    await pressButton(answer);

    expect(await screen.findByRole('heading', { name: expected })).toBeOnTheScreen();
  });

  it('opens the camera for a close-up', async () => {
    await pressButton('Take a close-up');

    expect(await screen.findByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
  });
});

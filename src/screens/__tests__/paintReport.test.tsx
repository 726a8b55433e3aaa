import { screen } from '@testing-library/react-native';

import { openReport } from '../../../testing/openReport';
import { emitLayouts, pressButton } from '../../../testing/renderApp';
import { addPaintReport } from '../../../testing/seed';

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

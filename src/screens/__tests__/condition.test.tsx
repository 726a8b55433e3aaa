import { act, screen, within } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { AppState } from 'react-native';

import { getVehicle } from '@/services/garage/vehicles';

import { openReport } from '../../../testing/openReport';
import {
  createContextWithVehicle,
  emitLayouts,
  fillField,
  pressButton,
  pressControl,
  renderAppAt,
} from '../../../testing/renderApp';
import { addEngineReport, addPaintReport } from '../../../testing/seed';

const HOOD_DENT = { zone: 'hood', findings: [{ kind: 'dent' }] };

async function openDentedVehicle(photos = [HOOD_DENT]) {
  const { context, vehicleId } = await createContextWithVehicle();
  await addPaintReport(context, { vehicleId, photos });
  await renderAppAt(context, { vehicleId });
}

async function markDentRepaired() {
  await pressButton(/^1 · Hood · Dent · found/);
  await pressButton('Mark repaired');
  await pressButton('Save');
  await screen.findByText(/^Marked repaired on/);
}

describe('Vehicle Detail', () => {
  it("opens a check's result from its tile", async () => {
    await openDentedVehicle();
    await pressButton(/^Paint result/);

    expect(await screen.findByRole('heading', { name: '1 dent' })).toBeOnTheScreen();
  });

  it('opens a defect from its pin', async () => {
    await openDentedVehicle();
    await pressButton('1 · Hood · Dent');

    expect(await screen.findByRole('button', { name: 'Mark repaired' })).toBeOnTheScreen();
  });

  it('describes the map to screen readers', async () => {
    await openDentedVehicle();

    expect(await screen.findByLabelText(/Front: Not checked, Hood: Attention/)).toBeOnTheScreen();
  });

  it('stops listing a defect that is marked repaired', async () => {
    await openDentedVehicle();
    await markDentRepaired();
    await pressButton('Back');

    expect(await screen.findByRole('heading', { name: 'Nothing found so far' })).toBeOnTheScreen();
  });

  it('opens a defect again when its repair is undone', async () => {
    await openDentedVehicle();
    await markDentRepaired();
    await pressButton('Undo');

    expect(await screen.findByRole('button', { name: 'Mark repaired' })).toBeOnTheScreen();
  });

  it('stops saying "Today" when the app resumes three days later', async () => {
    const addListener = jest.mocked(AppState.addEventListener).mockClear();
    await openDentedVehicle();
    await screen.findAllByText('Today');
    const dateSpy = jest.spyOn(Date, 'now').mockReturnValue(addDays(Date.now(), 3).getTime());
    await act(async () => addListener.mock.calls.forEach(([, listener]) => listener('active')));
    dateSpy.mockRestore();

    expect(screen.queryAllByText('Today')).toEqual([]);
  });
});

describe('a recheck that does not find known damage', () => {
  async function openRecheck() {
    const { context, vehicleId } = await createContextWithVehicle();
    await addPaintReport(context, { vehicleId, photos: [HOOD_DENT] });
    const reportId = await addPaintReport(context, { vehicleId, photos: [{ zone: 'hood' }] });
    await renderAppAt(context, { reportId });
    await screen.findByText('Was it repaired?');
  }

  it('stops asking once the damage is called repaired', async () => {
    await openRecheck();
    await pressButton('Yes, repaired');

    expect(screen.queryByText('Was it repaired?')).toBeNull();
  });

  it('lets the user mark the damage on the new photo', async () => {
    await openRecheck();
    await pressButton('Still there');
    await emitLayouts();
    await pressButton('Add to report');

    expect(await screen.findByRole('heading', { name: '1 dent' })).toBeOnTheScreen();
  });
});

describe('the odometer of a vehicle at 84,200 km', () => {
  async function openMistypedReport(odometer) {
    const { context, vehicleId } = await createContextWithVehicle({ odometer: 84_200 });
    await renderAppAt(context, {
      reportId: await addEngineReport(context, { vehicleId, odometer }),
    });
    await pressButton(/^Odometer/);
    return () => getVehicle(context, vehicleId);
  }

  async function tapMiles() {
    const { context, vehicleId } = await createContextWithVehicle({ odometer: 84_200 });
    await renderAppAt(context, { vehicleId });
    await pressButton('Edit vehicle');
    await pressControl('radio', 'mi');
  }

  it('asks before it takes 850,000', async () => {
    await openMistypedReport(null);
    await fillField('Odometer', '850000');
    await pressButton('Save');

    expect(await screen.findByText('Much higher than last time')).toBeOnTheScreen();
  });

  it('takes a correction from 850,000 to 85,000 without a question', async () => {
    const loadVehicle = await openMistypedReport(850_000);
    await fillField('Odometer', '85000');
    await pressButton('Save');

    expect((await loadVehicle()).odometer).toBe(85_000);
  });

  it.each([
    [/^Convert to/, '52319'],
    [/^Correct to/, '84200'],
  ])('after a tap on mi and the choice %s is %s', async (choice, expected) => {
    await tapMiles();
    await pressButton(choice);

    expect(screen.getByLabelText('Odometer')).toHaveDisplayValue(expected);
  });
});

describe('a shared image', () => {
  it('names the cause of doubt about a clipped recording', async () => {
    await openReport(addEngineReport, { isClipped: true });
    await pressButton('Share report');

    expect(
      within(await screen.findByLabelText('Preview of the summary image')).getByText(
        /This recording is distorted/,
      ),
    ).toBeOnTheScreen();
  });

  it('names where and what the paint damage is', async () => {
    await openReport(addPaintReport, { photos: [HOOD_DENT] });
    await pressButton('Share report');

    expect(await screen.findByText('1 · Hood · Dent')).toBeOnTheScreen();
  });

  it('of the vehicle lists its worst defects', async () => {
    await openDentedVehicle();
    await pressButton(/^Condition report/);

    expect(
      within(await screen.findByLabelText('Preview of the summary image')).getByText(
        /^1 · Hood · Dent/,
      ),
    ).toBeOnTheScreen();
  });
});

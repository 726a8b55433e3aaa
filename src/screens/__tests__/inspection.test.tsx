import { screen, waitFor } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';

import { createEmptyDraft } from '@/domain/capture/draft';
import { createSequenceClock } from '@/services/database/sequenceClock';
import { getVehicle } from '@/services/garage/vehicles';
import {
  getInspectionDetail,
  getLatestInspection,
  skipInspectionStep,
  startInspection,
  updateInspection,
} from '@/services/inspection/inspections';
import { listMediaFiles } from '@/services/storage/mediaFiles';
import { saveDrafts } from '@/services/storage/preferences';

import { createPhotoFile } from '../../../testing/fakes/imageDecoder';
import {
  createContextWithVehicle,
  fillField,
  pressButton,
  pressControl,
  renderApp,
  renderAppAt,
} from '../../../testing/renderApp';
import { addPhoto, addTireReport } from '../../../testing/seed';

async function createInspectedVehicle({ ageDays = 0, odometer = 84_200 } = {}) {
  const { context, vehicleId } = await createContextWithVehicle({ odometer: null });
  const sequenceClock = createSequenceClock(() => subDays(Date.now(), ageDays).getTime());
  const inspectionId = await startInspection(
    { ...context, sequenceClock },
    { vehicleId, reading: { odometer, odoUnit: 'km' } },
  );
  return { context, vehicleId, inspectionId };
}

async function resumeInspection({ context, vehicleId }) {
  await renderAppAt(context, { vehicleId });
  await pressButton('Resume inspection');
}

async function addPaintDraft({ context, vehicleId, inspectionId }) {
  const target = { kind: 'inspectionStep', inspectionId };
  const draft = createEmptyDraft({ vehicleId, type: 'paint', target });
  await saveDrafts(context.keyValueStorage, [{ ...draft, photos: [await addPhoto(context, {})] }]);
}

describe('Full inspection', () => {
  it('has no engine step for an electric car', async () => {
    const { context, vehicleId } = await createContextWithVehicle({ powertrain: 'electric' });
    await renderAppAt(context, { vehicleId });
    await pressButton('Full inspection');
    await pressButton('Start inspection');

    expect(await screen.findByText('0 of 3 checks done')).toBeOnTheScreen();
  });

  it('says that nothing is checked when every step is skipped', async () => {
    await resumeInspection(await createInspectedVehicle());
    for (const nextAction of [
      'Check paint',
      'Check tires',
      'Open the checklist',
      'See the summary',
    ]) {
      await pressButton('Skip this step');
      await screen.findByRole('button', { name: nextAction });
    }
    await pressButton('See the summary');

    expect(await screen.findByText('Not checked yet')).toBeOnTheScreen();
  });

  it('corrects a wrong odometer', async () => {
    const { context, vehicleId } = await createInspectedVehicle({ odometer: 842_000 });
    await resumeInspection({ context, vehicleId });
    await pressButton(/^Correct the odometer/);
    await fillField('Odometer', '84200');
    await pressButton('Save');

    await waitFor(async () => expect((await getVehicle(context, vehicleId)).odometer).toBe(84_200));
  });

  it('offers a new inspection after one is cancelled', async () => {
    await resumeInspection(await createInspectedVehicle());
    await pressButton('Cancel inspection');
    await screen.findByRole('button', { name: 'Keep it' });
    await pressButton('Cancel inspection');

    expect(await screen.findByRole('button', { name: 'Full inspection' })).toBeOnTheScreen();
  });

  it('names the draft photos that a cancellation deletes', async () => {
    const inspected = await createInspectedVehicle();
    await addPaintDraft(inspected);
    await resumeInspection(inspected);
    await pressButton('Cancel inspection');

    expect(await screen.findByText(/^1 photo or reading that is not analysed/)).toBeOnTheScreen();
  });

  it('shows a step with a draft as Continue', async () => {
    const inspected = await createInspectedVehicle();
    await addPaintDraft(inspected);
    await resumeInspection(inspected);

    expect(
      await screen.findByRole('button', { name: /^Paint · Started.* Continue$/ }),
    ).toBeOnTheScreen();
  });

  it.each([
    ['its progress', false],
    ['its summary', true],
  ])('opens a skipped step from %s', async (_description, isCompleted) => {
    const { context, vehicleId, inspectionId } = await createInspectedVehicle();
    await skipInspectionStep(context, { inspectionId, type: 'engine' });
    if (isCompleted) await updateInspection(context, { id: inspectionId, completedAt: Date.now() });
    await renderAppAt(context, { vehicleId });
    await pressButton(/^(Resume|Last full) inspection/);
    await pressButton('Engine · Skipped · Do it now');

    expect(await screen.findByRole('button', { name: 'Start recording' })).toBeOnTheScreen();
  });

  it('offers no check after 180 days', async () => {
    await resumeInspection(await createInspectedVehicle({ ageDays: 180 }));
    await screen.findByRole('button', { name: 'Start again' });

    expect(screen.queryAllByRole('button', { name: /engine|paint|tire/i })).toEqual([]);
  });

  it('starts again with a new odometer after 180 days', async () => {
    const { context, vehicleId } = await createInspectedVehicle({ ageDays: 180 });
    await resumeInspection({ context, vehicleId });
    await pressButton('Start again');
    await fillField('Odometer', '91000');
    await pressButton('Start inspection');
    await screen.findByRole('button', { name: 'Skip this step' });

    expect((await getLatestInspection(context, vehicleId)).odometer).toBe(91_000);
  });
});

describe('Checklist', () => {
  async function reportProblem() {
    const inspected = await createInspectedVehicle();
    await resumeInspection(inspected);
    await pressButton(/^Checklist/);
    await pressControl('radio', 'Wipers · Problem');
    await screen.findByText('1 of 6 answered');
    return inspected;
  }

  async function takePhoto(context) {
    context.filePicker.cameraUris.push(createPhotoFile(context.fileStorage));
    await pressButton('Photo');
    await screen.findByRole('button', { name: 'Remove photo' });
  }

  it('keeps the photo of an answer after leaving the screen', async () => {
    const { context, inspectionId } = await reportProblem();
    await takePhoto(context);
    await pressButton('Done');
    await screen.findByRole('button', { name: 'Skip this step' });

    const [{ photo }] = (await getInspectionDetail(context, inspectionId)).condition.checklist
      .answers;
    expect(await listMediaFiles(context.fileStorage)).toEqual([{ localUri: photo.localUri }]);
  });

  it('restores the previous choice when a save fails', async () => {
    const { context } = await reportProblem();
    await context.sqlite.query('PRAGMA query_only = ON');
    await pressControl('radio', 'Wipers · Fine');

    await screen.findByRole('alert');
    expect(screen.getByRole('radio', { name: 'Wipers · Problem' })).toBeChecked();
  });

  it('asks before Skip deletes a photo', async () => {
    await takePhoto((await reportProblem()).context);
    await pressControl('radio', 'Wipers · Skip');

    expect(await screen.findByText('Skip this item?')).toBeOnTheScreen();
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

  it('opens an inspection', async () => {
    await renderApp((await createInspectedVehicle()).context);
    await pressControl('tab', 'History');
    await pressButton(/^Full inspection · Blue hatch/);

    expect(await screen.findByText('0 of 4 checks done')).toBeOnTheScreen();
  });

  it('clears the type filter on "See all reports"', async () => {
    const { context, vehicleId } = await createContextWithVehicle();
    for (let index = 0; index < 5; index++) {
      await addTireReport(context, { vehicleId, gaugeDepthsMm: { FL: 5 } });
    }
    await renderApp(context);
    await pressControl('tab', 'History');
    await pressControl('radio', 'Paint');
    await pressControl('tab', 'Garage');
    await pressButton(/^Blue hatch/);
    await pressButton('See all reports');

    expect(await screen.findByRole('radio', { name: 'All' })).toBeChecked();
  });
});

import { screen } from '@testing-library/react-native';

import { createPhotoFile } from '../../../testing/fakes/imageDecoder';
import { createPaintOutput } from '../../../testing/modelOutputs/paint';
import {
  createContextWithVehicle,
  pressButton,
  pressControl,
  renderAppAt,
} from '../../../testing/renderApp';
import { addPaintReport } from '../../../testing/seed';

const NO_CAR = { carProbability: 0 };

let context, vehicleId;

beforeEach(async () => {
  ({ context, vehicleId } = await createContextWithVehicle());
});

async function startWalkAround(...results) {
  if (results.length > 0) {
    context.modelRuntime.setOutputs('paint', ...results.map(createPaintOutput));
  }
  await renderAppAt(context, { vehicleId });
  await pressButton('Check paint');
}

const findHeading = (name) => screen.findByRole('heading', { name });
const findButton = (name) => screen.findByRole('button', { name });

it('skips a panel', async () => {
  await startWalkAround();
  await pressButton('Skip this panel');

  expect(await findHeading('Hood')).toBeOnTheScreen();
});

it('continues in walking order from a chosen panel', async () => {
  await startWalkAround();
  await pressButton('Choose a panel');
  await pressControl('radio', /^Left rear door/);
  await pressButton('Take photo');

  expect(await findHeading('Left rear quarter')).toBeOnTheScreen();
});

it.each([
  ['Dent', { findings: [{ kind: 'dent' }] }],
  ['Take a closer look', { suggestions: [{ kind: 'dent' }] }],
  ['No car body found', NO_CAR],
])('shows "%s" before Analyse', async (text, result) => {
  await startWalkAround(result);
  await pressButton('Take photo');

  expect(await findButton(`Front · ${text}`)).toBeOnTheScreen();
});

it('returns to the next panel after a close-up', async () => {
  await startWalkAround();
  await pressButton('Take photo');
  await pressButton('Close-up · Front');
  await pressButton('Take photo');
  await findButton('Analyse 2 photos');

  expect(await findButton('1 of 12 panels · Next: Left front fender')).toBeOnTheScreen();
});

it('replaces a rejected photo with the next one of its panel', async () => {
  await startWalkAround(NO_CAR, {});
  await pressButton('Take photo');
  await findButton('Front · No car body found');
  await pressButton('Choose a panel');
  await pressControl('radio', /^Front/);
  await pressButton('Take photo');
  await findButton('Front · Nothing found');

  expect(await findButton('Analyse 1 photo')).toBeOnTheScreen();
});

it('assigns an imported photo to a whole side', async () => {
  await startWalkAround();
  context.filePicker.photoUris.push(createPhotoFile(context.fileStorage));
  await pressButton('Import from library');
  await pressButton(/Front, photo 1/);
  await pressButton('Move');
  await pressControl('radio', /^Right side/);

  expect(await screen.findByText('4 of 12 panels')).toBeOnTheScreen();
});

it('offers the earlier photo of the panel on a recheck', async () => {
  await addPaintReport(context, { vehicleId, photos: [{ zone: 'front' }] });
  await startWalkAround();
  await pressControl('switch', /Line up with the last photo/);

  expect(screen.getByRole('switch', { name: /Line up with the last photo/ })).toBeChecked();
});

it('stays on the panel of a retake', async () => {
  const photos = [{}, { zone: 'left', panel: 'rearDoor', ...NO_CAR }];
  const reportId = await addPaintReport(context, { vehicleId, photos });
  context.modelRuntime.setOutputs('paint', createPaintOutput());
  await renderAppAt(context, { reportId });
  await pressButton('Retake');
  await pressButton('Take photo');
  await findButton('Analyse 1 photo');

  expect(await findHeading('Left rear door')).toBeOnTheScreen();
});

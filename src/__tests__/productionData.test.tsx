import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTireOutput } from '../../testing/modelOutputs/tire';
import { DATABASE_URI, phone, readFile, readTextFile } from '../../testing/nativeMocks/phone';
import * as app from '../../testing/nativeMocks/productionApp';
import { pressButton } from '../../testing/renderApp';

async function waitForSharedFile() {
  await waitFor(() => expect(phone.sharedFiles).toHaveLength(1));
  return phone.sharedFiles[0];
}

beforeEach(async () => {
  await app.installApp();
  await app.addVehicle('Blue hatch');
});

it('opens the report of a notification that launches the app', async () => {
  phone.permissions.notifications = 'granted';
  phone.models.setOutputs('tire', createTireOutput({ leftMm: 1.2 }));
  await app.runTireCheck();
  const findAlert = () =>
    [...phone.notifications.values()].find(({ content }) => 'reportId' in content.data);
  await waitFor(() => expect(findAlert()).toBeDefined());
  app.terminateApp();

  phone.lastNotificationResponse = { notification: { request: findAlert() } };
  app.launchApp();

  expect(await screen.findByRole('button', { name: 'Share report' })).toBeOnTheScreen();
});

describe('sharing a paint report', () => {
  beforeEach(app.runPaintCheck);

  it('shares a PDF that embeds the photo', async () => {
    await app.shareReport('PDF');
    const { uri, mimeType } = await waitForSharedFile();

    expect(mimeType).toBe('application/pdf');
    expect(readTextFile(uri)).toMatch(/Blue hatch.*data:image\/jpeg;base64,/s);
  });

  it('captures the image only after its photo is displayed', async () => {
    await app.shareReport('image');
    expect(phone.sharedFiles).toEqual([]);

    fireEvent(screen.getAllByTestId('expo-image', { hidden: true }).at(-1), 'display');
    expect(await waitForSharedFile()).toMatchObject({ mimeType: 'image/png' });
  });
});

it('restores a backup from a content:// URI', async () => {
  await app.runPaintCheck();
  app.terminateApp();
  app.launchApp();
  await app.openSettingsTab();
  await pressButton(/Export backup/);
  const archive = readFile((await waitForSharedFile()).uri);
  app.terminateApp();

  await app.installApp();
  phone.selectedUris = ['content://com.android.providers.downloads.documents/document/42'];
  phone.files.set(phone.selectedUris[0], archive);
  await app.openSettingsTab();
  await pressButton(/Restore backup/);
  await screen.findByText('Backup restored');
  app.terminateApp();
  app.launchApp();

  expect(await screen.findByText('Blue hatch')).toBeOnTheScreen();
});

it.each([
  ['header', 0, 100],
  ['schema page', 100, 4096],
])('changes no file when the database has a corrupt %s', async (_part, startOffset, endOffset) => {
  const takeFileSnapshot = () =>
    [...phone.files].map(([uri, bytes]) => [uri, Buffer.from(bytes).toString('base64')]);
  await app.runPaintCheck();
  app.terminateApp();
  readFile(DATABASE_URI).fill(0xa5, startOffset, endOffset);
  const filesBeforeLaunch = takeFileSnapshot();

  app.launchApp();
  await screen.findByRole('heading', { name: "We couldn't open your data" });

  expect(takeFileSnapshot()).toEqual(filesBeforeLaunch);
});

it('restores a backup from the recovery screen and keeps the corrupt file', async () => {
  app.terminateApp();
  app.launchApp();
  await app.openSettingsTab();
  await pressButton(/Export backup/);
  const archive = readFile((await waitForSharedFile()).uri);
  app.terminateApp();
  const corruptBytes = readFile(DATABASE_URI).fill(0xa5, 0, 100).slice();

  phone.selectedUris = ['content://com.android.providers.downloads.documents/document/42'];
  phone.files.set(phone.selectedUris[0], archive);
  app.launchApp();
  await pressButton('Restore backup');
  await screen.findByText('Backup restored');
  app.terminateApp();
  app.launchApp();

  expect(await screen.findByText('Blue hatch')).toBeOnTheScreen();
  expect(Buffer.from(readFile(DATABASE_URI)).equals(corruptBytes)).toBe(true);
});

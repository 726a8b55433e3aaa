import { act, screen, waitFor } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { saveNote } from '@/services/reports/reportEdits';
import { loadDrafts } from '@/services/storage/preferences';

import { createArchiveFile, exportArchive, replaceEntry } from '../../../testing/backups';
import { createTestContext } from '../../../testing/createTestServices';
import {
  createContextWithVehicle,
  pressButton,
  pressControl,
  renderApp,
} from '../../../testing/renderApp';
import { addPaintReport } from '../../../testing/seed';
import { addStoredDraft } from '../../../testing/seedGarage';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

let source, vehicleId, reportId;

beforeEach(async () => {
  ({ context: source, vehicleId } = await createContextWithVehicle());
  reportId = await addPaintReport(source, { vehicleId });
});

async function openSettings(context) {
  await renderApp(context);
  await pressControl('tab', 'Settings');
}

async function restoreInSettings(context, archive) {
  await openSettings(context);
  context.filePicker.archiveUris.push(createArchiveFile(context, archive));
  await pressButton(/Restore backup/);
  await screen.findByText('Backup restored');
}

describe('the result of a restore', () => {
  it('counts the added records by kind', async () => {
    await restoreInSettings(await createTestContext(), await exportArchive(source));

    expect(screen.getByText('1 paint report')).toBeOnTheScreen();
  });

  it('names a skipped record and the reason', async () => {
    const archive = await exportArchive(source);
    await saveNote(source, { reportId, note: 'Polished' });
    await restoreInSettings(source, archive);

    expect(
      screen.getByText(/^Blue hatch · .+ Your changes on this phone were kept$/),
    ).toBeOnTheScreen();
  });

  it('counts the missing files', async () => {
    const [path] = source.fileStorage.listDocumentPaths();
    await restoreInSettings(
      await createTestContext(),
      replaceEntry(await exportArchive(source), path, null),
    );

    expect(screen.getByText('1 photo or recording is missing')).toBeOnTheScreen();
  });

  it('says when the phone has everything', async () => {
    await restoreInSettings(source, await exportArchive(source));

    expect(screen.getByText(/already on this phone/)).toBeOnTheScreen();
  });
});

it('hands a restored draft to the store, which saves it beside its own', async () => {
  const restoredDraft = await addStoredDraft(source, vehicleId);
  const { context: target, vehicleId: localVehicleId } = await createContextWithVehicle();
  const localDraft = await addStoredDraft(target, localVehicleId);
  await restoreInSettings(target, await exportArchive(source));

  expect(await loadDrafts(target.keyValueStorage)).toEqual([localDraft, restoredDraft]);
});

describe('an export in progress', () => {
  let resumeExport;

  beforeEach(async () => {
    await openSettings(source);
    jest.mocked(activateKeepAwakeAsync).mockClear();
    jest.mocked(deactivateKeepAwake).mockClear();
    const freeBytes = new Promise(
      (resolve) => (resumeExport = () => act(async () => resolve(1e9))),
    );
    jest.spyOn(source.fileStorage, 'getFreeBytes').mockReturnValue(freeBytes);
    await pressButton(/Export backup/);
  });

  it('keeps the screen awake until it ends', async () => {
    expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
    expect(deactivateKeepAwake).not.toHaveBeenCalled();
    await resumeExport();

    await waitFor(() => expect(deactivateKeepAwake).toHaveBeenCalledTimes(1));
  });

  it('can be cancelled', async () => {
    await pressButton('Cancel');
    await resumeExport();

    expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  });
});

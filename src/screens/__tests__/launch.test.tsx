import { render, screen } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';

import { App } from '@/App';
import { saveSettings } from '@/services/storage/preferences';

import { createArchiveFile, exportArchive } from '../../../testing/backups';
import { createSettings } from '../../../testing/builders';
import { createTestServices } from '../../../testing/createTestServices';
import { createContextWithVehicle, pressButton } from '../../../testing/renderApp';
import { addPaintReport } from '../../../testing/seed';

describe('launch', () => {
  it('starts in Simplified Chinese on any zh device locale', async () => {
    jest.mocked(getLocales).mockReturnValueOnce([{ languageTag: 'zh-Hant-TW' }]);
    render(<App services={createTestServices()} />);

    expect(await screen.findByRole('button', { name: '我已了解' })).toBeOnTheScreen();
  });

  it('continues from the recovery screen once the database opens', async () => {
    const services = createTestServices();
    jest.spyOn(services, 'openSqliteConnection').mockRejectedValueOnce(new Error('disk I/O error'));
    render(<App services={services} />);
    await screen.findByText("We couldn't open your data");
    await pressButton('Retry');

    expect(await screen.findByRole('button', { name: 'I understand' })).toBeOnTheScreen();
  });
});

describe('the recovery screen', () => {
  async function launchWithEmptyDatabase() {
    const { context, vehicleId } = await createContextWithVehicle();
    await addPaintReport(context, { vehicleId });
    await saveSettings(context.keyValueStorage, createSettings());
    const archive = await exportArchive(context);
    const { fileStorage, keyValueStorage } = context;
    const services = { ...createTestServices(), fileStorage, keyValueStorage };
    render(<App services={services} />);
    await screen.findByText("We couldn't open your data");
    return { services, archive };
  }

  it('names the cause', async () => {
    await launchWithEmptyDatabase();

    expect(screen.getByText('The file with your reports is empty')).toBeOnTheScreen();
  });

  it('restores a backup and opens the garage', async () => {
    const { services, archive } = await launchWithEmptyDatabase();
    services.filePicker.archiveUris.push(createArchiveFile(services, archive));
    await pressButton('Restore backup');
    await pressButton('Done');

    expect(await screen.findByText('Blue hatch')).toBeOnTheScreen();
  });

  it('starts with an empty garage after a confirmation', async () => {
    await launchWithEmptyDatabase();
    await pressButton('Start with an empty garage');
    await pressButton('Start empty');

    expect(await screen.findByText('Your garage is empty')).toBeOnTheScreen();
  });
});

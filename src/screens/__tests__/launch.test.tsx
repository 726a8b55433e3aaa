import { render, screen } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';

import { App } from '@/App';

import { createTestServices } from '../../../testing/createTestServices';
import { pressButton } from '../../../testing/renderApp';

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

import { render, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import '@/i18n/i18n';

import { BottomSheet } from '../BottomSheet';
import { SheetStackProvider } from '../SheetStack';

function Sheets({ titles }) {
  return (
    <SheetStackProvider>
      {titles.map((title) => (
        <BottomSheet key={title} title={title} onClose={() => {}} />
      ))}
    </SheetStackProvider>
  );
}

async function showSheets(titles, expectedTitle) {
  screen.rerender(<Sheets titles={titles} />);
  return screen.findByRole('heading', { name: expectedTitle });
}

beforeEach(async () => {
  render(<Sheets titles={[]} />);
  await showSheets(['Photo'], 'Photo');
});

it('presents only the newer of two mounted sheets', async () => {
  await showSheets(['Photo', 'Too dark'], 'Too dark');
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
});

it('presents the older sheet again when the newer one unmounts', async () => {
  await showSheets(['Photo', 'Too dark'], 'Too dark');
  expect(await showSheets(['Photo'], 'Photo')).toBeOnTheScreen();
});

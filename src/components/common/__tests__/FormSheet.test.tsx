import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import '@/i18n/i18n';

import { FormSheet } from '../FormSheet';

async function closeSheet({ isDirty }) {
  const onClose = jest.fn();
  render(<FormSheet title="Note" isDirty={isDirty} onSave={() => {}} onClose={onClose} />);
  fireEvent.press(await screen.findByRole('button', { name: 'Close' }));
  return onClose;
}

it('calls onClose after sliding out', async () => {
  const onClose = await closeSheet({ isDirty: false });
  await waitFor(() => expect(onClose).toHaveBeenCalledTimes(1));
});

it('returns with a usable question when it has typed text', async () => {
  const onClose = await closeSheet({ isDirty: true });
  fireEvent.press(await screen.findByRole('button', { name: 'Discard' }));
  expect(onClose).toHaveBeenCalledTimes(1);
});

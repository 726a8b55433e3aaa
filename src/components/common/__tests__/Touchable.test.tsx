import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { Button } from '../Button';
import { ListRow } from '../ListRow';
import { TAP_LOCK_DURATION_MS, TapLockProvider } from '../TapLock';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function tapTwoButtons({ locksTaps, intervalMs }) {
  const onSecondPress = jest.fn();
  render(
    <TapLockProvider>
      <Button label="Skip" locksTaps={locksTaps} onPress={() => {}} />
      <Button label="Finish" onPress={onSecondPress} />
    </TapLockProvider>,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Skip' }));
  act(() => jest.advanceTimersByTime(intervalMs));
  fireEvent.press(screen.getByRole('button', { name: 'Finish' }));
  return onSecondPress;
}

it.each([0, 200, 400])('ignores a tap %i ms after a control with locksTaps', (intervalMs) => {
  expect(tapTwoButtons({ locksTaps: true, intervalMs })).not.toHaveBeenCalled();
});

it('accepts a tap once the lock has expired', () => {
  expect(tapTwoButtons({ locksTaps: true, intervalMs: TAP_LOCK_DURATION_MS })).toHaveBeenCalled();
});

it('accepts an immediate tap after a control without locksTaps', () => {
  expect(tapTwoButtons({ locksTaps: false, intervalMs: 0 })).toHaveBeenCalled();
});

it('labels a row with its title, subtitle and trailing label', async () => {
  render(<ListRow title="Knocking" subtitle="Today" trailingLabel="Urgent" onPress={() => {}} />);
  expect(await screen.findByLabelText('Knocking · Today · Urgent')).toBeOnTheScreen();
});

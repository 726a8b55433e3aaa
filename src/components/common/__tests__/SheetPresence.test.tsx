import { act, render, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { SLIDE_OUT } from '@/hooks/useSheetMotion';
import '@/i18n/i18n';

import { BottomSheet } from '../BottomSheet';
import { SheetPresence } from '../SheetPresence';

function Caller({ isOpen }) {
  return <SheetPresence>{isOpen && <BottomSheet title="Note" onClose={() => {}} />}</SheetPresence>;
}

describe('a sheet that its caller has removed', () => {
  beforeEach(() => {
    jest.useFakeTimers();
    render(<Caller isOpen />);
    screen.rerender(<Caller isOpen={false} />);
  });
  afterEach(() => jest.useRealTimers());

  it('keeps its modal while it slides out', () => {
    expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(1);
  });

  it('is hidden from screen readers at once', () => {
    expect(screen.queryByRole('heading', { name: 'Note' })).toBeNull();
  });

  it('unmounts after the slide', () => {
    act(() => jest.advanceTimersByTime(SLIDE_OUT.duration));

    expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(0);
  });
});

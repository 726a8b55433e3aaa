import { createSelector } from '@reduxjs/toolkit';

import { createLocalizer, type Localizer } from '@/i18n/localizer';
import type { RootState } from '@/store/createStore';

import { useAppSelector } from './useStore';

/** Depends on `today` so that relative dates are formatted again on a new day. */
const selectLocalizer = createSelector(
  [(state: RootState) => state.settings, (state: RootState) => state.today],
  (settings) => createLocalizer(settings),
);

export function useLocalizer(): Localizer {
  return useAppSelector(selectLocalizer);
}

import { createSelector } from '@reduxjs/toolkit';

import { createLocalizer, type Localizer } from '@/i18n/localizer';
import type { RootState } from '@/store/createStore';

import { useAppSelector } from './useStore';

const selectLocalizer = createSelector([(state: RootState) => state.settings], createLocalizer, {
  devModeChecks: { identityFunctionCheck: 'never' },
});

export function useLocalizer(): Localizer {
  return useAppSelector(selectLocalizer);
}

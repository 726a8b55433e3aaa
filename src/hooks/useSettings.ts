import type { Settings } from '@/domain/settings/settings';
import { changeSettings } from '@/store/settingsSlice';

import { useAppDispatch, useAppSelector } from './useStore';

export function useSettings(): Settings {
  return useAppSelector((state) => state.settings);
}

export function useChangeSettings(): (changes: Partial<Settings>) => Promise<void> {
  const dispatch = useAppDispatch();
  return (changes) => dispatch(changeSettings(changes));
}

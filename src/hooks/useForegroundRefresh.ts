import { useEffect } from 'react';
import { AppState } from 'react-native';

import { appActivated } from '@/store/appActions';

import { useAppDispatch } from './useStore';

export function useForegroundRefresh(): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') dispatch(appActivated());
    });
    return () => subscription.remove();
  }, [dispatch]);
}

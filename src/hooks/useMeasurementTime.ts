import type { MeasurementTime } from '@/domain/common/sequence';

import { useAppDispatch } from './useStore';

/** Returns the function that dates a measurement at the moment when the user enters it. */
export function useMeasurementTime(): () => MeasurementTime {
  const dispatch = useAppDispatch();
  return () =>
    dispatch((_dispatch, _getState, { sequenceClock }) => sequenceClock.getMeasurementTime());
}

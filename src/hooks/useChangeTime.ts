import { startOfDay } from 'date-fns/startOfDay';
import { useState } from 'react';

import type { MeasurementTime } from '@/domain/common/sequence';
import type { Vehicle } from '@/domain/garage/vehicle';
import type { TireChange } from '@/domain/tire/tireChanges';
import { tireApi } from '@/store/tireApi';

import { useMeasurementTime } from './useMeasurementTime';

/** Holds the day of a tire change and its slot among that day's checks. */
export function useChangeTime({ id: vehicleId, odoUnit }: Vehicle, editedChange?: TireChange) {
  const getMeasurementTime = useMeasurementTime();
  const [initialDayStart] = useState(() =>
    startOfDay(editedChange?.changedAt ?? Date.now()).getTime(),
  );
  const [dayStart, setDayStart] = useState(initialDayStart);
  const [chosenSlotIndex, setChosenSlotIndex] = useState<number | null>(null);
  const request = { vehicleId, odoUnit, dayStart, changeId: editedChange?.id };
  const { data: day, isFetching, isError, refetch } = tireApi.useGetChangeDayQuery(request);

  const checks = day?.checks ?? [];
  const unmovedChange = dayStart === initialDayStart ? editedChange : undefined;
  const defaultSlotIndex = checks.filter(
    ({ firstSequence }) => firstSequence < (unmovedChange?.sequence ?? Infinity),
  ).length;
  const slotIndex = chosenSlotIndex ?? defaultSlotIndex;
  const slot = day?.slots.at(slotIndex);

  function getTime(): MeasurementTime {
    if (unmovedChange && slotIndex === defaultSlotIndex) {
      return { measuredAt: unmovedChange.changedAt, sequence: unmovedChange.sequence };
    }
    return slot?.time ?? getMeasurementTime();
  }

  return {
    dayStart,
    checks,
    slotIndex,
    slot,
    /** False until `slot` is that of `dayStart`. */
    isReady: slot !== undefined && !isFetching && !isError,
    isChanged: dayStart !== initialDayStart || slotIndex !== defaultSlotIndex,
    isError,
    reloadDay: refetch,
    getTime,
    selectSlot: setChosenSlotIndex,
    selectDay: (nextDayStart: number) => {
      setDayStart(nextDayStart);
      setChosenSlotIndex(null);
    },
  };
}

export type ChangeTime = ReturnType<typeof useChangeTime>;

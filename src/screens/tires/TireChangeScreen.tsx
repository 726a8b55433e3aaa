import { useState } from 'react';

import { Button } from '@/components/common/Button';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { DiscardChangesSheet } from '@/components/common/DiscardChangesSheet';
import { StackHeader } from '@/components/common/Headers';
import { Column, TwoColumns } from '@/components/common/Layout';
import { QueryScreen } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { ScrollIntoView } from '@/components/common/ScrollIntoView';
import { SheetPresence } from '@/components/common/SheetPresence';
import { useShowToast } from '@/components/common/Toast';
import { OdometerField } from '@/components/garage/OdometerField';
import { ChangeTimeFields } from '@/components/tire/changes/ChangeTimeFields';
import { DeleteChangeButton } from '@/components/tire/changes/DeleteChangeButton';
import { TireChangeDetails } from '@/components/tire/changes/TireChangeDetails';
import { TireChangePicker } from '@/components/tire/changes/TireChangePicker';
import type { DistanceUnit } from '@/domain/common/units';
import { createRequiredOdometerFormSchema } from '@/domain/input/formSchemas';
import { ROAD_POSITIONS } from '@/domain/tire/tire';
import type { TireChangeAction } from '@/domain/tire/tireChanges';
import type { TireOverview } from '@/domain/tire/tireOverview';
import { createSetId, listSets, type TireSeason } from '@/domain/tire/tireSets';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useChangeTime } from '@/hooks/useChangeTime';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useOdometerConfirmation } from '@/hooks/useOdometerConfirmation';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import type { ScreenProps } from '@/navigation/routes';
import { tireApi } from '@/store/tireApi';

const NO_ODOMETER = { odometer: null, odoUnit: 'km', odometerAt: null } as const;

function TireChangeForm(props: { overview: TireOverview; changeId?: string }) {
  const { t } = useLocalizer();
  const navigation = useAppNavigation();
  const showToast = useShowToast();
  const [recordTireChange, { isSuccess: isSaved }] = tireApi.useRecordTireChangeMutation();
  // The form keeps what it opened with, also while its screen closes after a save or a deletion.
  const [{ vehicle, history, changes }] = useState(props.overview);
  const editedChange = changes.find(({ id }) => id === props.changeId);
  const changeTime = useChangeTime(vehicle, editedChange);
  const { slot } = changeTime;

  const sets = listSets(history);
  const storedSets = sets.filter(({ id }) => id !== slot?.mountedSetId);
  const newSetId = createSetId(vehicle.id, sets);
  const choices: TireChangeAction[] = [
    { kind: 'rotation', pattern: 'frontToRear' },
    { kind: 'replacement', positions: [...ROAD_POSITIONS] },
    { kind: 'swap', setId: storedSets.at(0)?.id ?? newSetId },
  ];
  const [chosenAction, setChosenAction] = useState(editedChange?.action ?? choices[0]);
  // After a change of date, the chosen set can be the one that was already on the vehicle.
  const isSetMounted = chosenAction.kind === 'swap' && chosenAction.setId === slot?.mountedSetId;
  const action = isSetMounted ? choices[2] : chosenAction;
  const hasWinterSet = sets.some(({ season }) => season === 'winter');
  const [season, setSeason] = useState<TireSeason>(hasWinterSet ? 'summer' : 'winter');

  const form = useSchemaForm(createRequiredOdometerFormSchema, {
    odometer: String(editedChange?.odometer ?? ''),
    odoUnit: editedChange?.odoUnit ?? vehicle.odoUnit,
  });
  const { errors, isDirty, submitCount } = form.formState;
  const isActionEdited = editedChange !== undefined && chosenAction !== editedChange.action;
  const leaveGuard = useLeaveGuard(isDirty || isActionEdited || changeTime.isChanged);

  function leaveScreen() {
    leaveGuard.disableGuard();
    navigation.goBack();
  }

  async function saveChange(reading: { odometer: number; odoUnit: DistanceUnit }) {
    const isNewSet = action.kind === 'swap' && action.setId === newSetId;
    await recordTireChange({
      ...reading,
      id: editedChange?.id,
      vehicleId: vehicle.id,
      action,
      time: changeTime.getTime(),
      newSet: isNewSet ? { id: newSetId, name: null, season, size: null } : undefined,
    }).unwrap();
    showToast({ tone: 'ok', text: t('tireChange.saved') });
    leaveScreen();
  }
  const { submitReading, confirmation } = useOdometerConfirmation(
    slot?.previousOdometer ?? NO_ODOMETER,
    saveChange,
    slot?.time?.measuredAt,
  );
  const isEmpty = action.kind === 'replacement' && action.positions.length === 0;

  return (
    <Screen
      header={
        <StackHeader
          title={t('tireChange.title')}
          action={
            editedChange && (
              <DeleteChangeButton changeId={editedChange.id} onDeleted={leaveScreen} />
            )
          }
        />
      }
      footer={
        <Button
          label={t('tireChange.save')}
          disabled={isEmpty || isSaved || !changeTime.isReady}
          onPress={form.handleSubmit(submitReading)}
        />
      }
    >
      <TwoColumns
        first={<TireChangePicker choices={choices} change={action} onChange={setChosenAction} />}
        second={
          <>
            <TireChangeDetails
              change={action}
              swap={{ storedSets, newSetId, season, onSeasonChange: setSeason }}
              onChange={setChosenAction}
            />
            <ChangeTimeFields changeTime={changeTime} />
            <Column gap={0}>
              <OdometerField
                control={form.control}
                label={t('tireChange.odometer')}
                lastReading={slot?.previousOdometer}
                isUnitFixed
              />
              {errors.odometer && <ScrollIntoView key={submitCount} />}
            </Column>
          </>
        }
      />
      <SheetPresence>{confirmation && <ConfirmSheet {...confirmation} />}</SheetPresence>
      <DiscardChangesSheet guard={leaveGuard} />
    </Screen>
  );
}

export function TireChangeScreen({ route: { params } }: ScreenProps<'TireChange'>) {
  const { t } = useLocalizer();
  const { data, isFetching, ...query } = tireApi.useGetTireOverviewQuery(params.vehicleId);
  // A cached overview that is being refreshed can lack the latest set.
  const [isLoaded, setIsLoaded] = useState(false);
  if (!isLoaded && !isFetching && data !== undefined) setIsLoaded(true);
  return (
    <QueryScreen
      query={{ ...query, data: isLoaded ? data : undefined }}
      title={t('tireChange.title')}
    >
      {(overview) => <TireChangeForm overview={overview} changeId={params.changeId} />}
    </QueryScreen>
  );
}

import { useState } from 'react';

import { Paragraph } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { ListCard } from '@/components/common/Card';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { StackHeader } from '@/components/common/Headers';
import { TwoColumns } from '@/components/common/Layout';
import { QueryScreen } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { SwitchRow } from '@/components/common/SwitchRow';
import { useShowToast } from '@/components/common/Toast';
import { OdometerField } from '@/components/garage/OdometerField';
import { TireChangeDetails } from '@/components/tire/TireChangeDetails';
import { TireChangeHistory } from '@/components/tire/TireChangeHistory';
import { TireChangePicker } from '@/components/tire/TireChangePicker';
import { findLatest, sortBySequence } from '@/domain/common/sequence';
import type { DistanceUnit } from '@/domain/common/units';
import type { VehicleOverview } from '@/domain/condition/computeCondition';
import { createRequiredOdometerFormSchema } from '@/domain/input/formSchemas';
import { ROAD_POSITIONS } from '@/domain/tire/tire';
import { getOtherSetId, type TireChange, type TireChangeAction } from '@/domain/tire/tireChanges';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useOdometerConfirmation } from '@/hooks/useOdometerConfirmation';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import type { ScreenProps } from '@/navigation/routes';
import { conditionApi } from '@/store/conditionApi';
import { tireApi } from '@/store/tireApi';

function TireChangeForm({
  overview,
  changes,
}: {
  overview: VehicleOverview;
  changes: TireChange[];
}) {
  const { t, formatDate } = useLocalizer();
  const navigation = useAppNavigation();
  const showToast = useShowToast();
  const [recordTireChange, { isSuccess: isSaved }] = tireApi.useRecordTireChangeMutation();
  const { vehicle, condition } = overview;
  const choices: TireChangeAction[] = [
    { kind: 'rotation', pattern: 'frontToRear' },
    { kind: 'replacement', positions: [...ROAD_POSITIONS] },
    { kind: 'swap', setId: getOtherSetId(vehicle.id, changes) },
  ];
  const [change, setChange] = useState(choices[0]);
  const [isBackdated, setIsBackdated] = useState(false);
  const readings = condition.tire.tires.flatMap(({ reading }) => reading ?? []);
  const lastReportId = findLatest(readings)?.reportId;
  const lastCheck = sortBySequence(readings).find(({ reportId }) => reportId === lastReportId);
  const form = useSchemaForm(createRequiredOdometerFormSchema, {
    odometer: '',
    odoUnit: vehicle.odoUnit,
  });

  async function saveChange(reading: { odometer: number; odoUnit: DistanceUnit }) {
    const time =
      isBackdated && lastCheck ? { ...lastCheck, sequence: lastCheck.sequence - 1 } : undefined;
    await recordTireChange({ ...reading, vehicleId: vehicle.id, action: change, time }).unwrap();
    showToast({ tone: 'ok', text: t('tireChange.saved') });
    navigation.goBack();
  }
  const { submitReading, confirmation } = useOdometerConfirmation(vehicle, saveChange);
  const isEmpty = change.kind === 'replacement' && change.positions.length === 0;

  return (
    <Screen
      header={<StackHeader title={t('tireChange.title')} />}
      footer={
        <Button
          label={t('tireChange.save')}
          disabled={isEmpty || isSaved}
          onPress={form.handleSubmit(submitReading)}
        />
      }
    >
      <Paragraph align="center">{t('tireChange.intro')}</Paragraph>
      <TwoColumns
        first={<TireChangePicker choices={choices} change={change} onChange={setChange} />}
        second={
          <>
            <TireChangeDetails
              change={change}
              hasStoredSet={changes.some(({ action }) => action.kind === 'swap')}
              onChange={setChange}
            />
            <OdometerField
              control={form.control}
              label={t('tireChange.odometer')}
              lastReading={vehicle}
              isUnitFixed
            />
            {lastCheck && (
              <ListCard>
                <SwitchRow
                  icon="calendar-outline"
                  title={t('tireChange.beforeLastCheck')}
                  subtitle={t('tireChange.lastCheck', { date: formatDate(lastCheck.measuredAt) })}
                  value={isBackdated}
                  onChange={setIsBackdated}
                />
              </ListCard>
            )}
            <TireChangeHistory changes={changes} />
          </>
        }
      />
      {confirmation && <ConfirmSheet {...confirmation} />}
    </Screen>
  );
}

export function TireChangeScreen({ route }: ScreenProps<'TireChange'>) {
  const { t } = useLocalizer();
  const overviewQuery = conditionApi.useGetVehicleOverviewQuery(route.params.vehicleId);
  const changesQuery = tireApi.useListTireChangesQuery(route.params.vehicleId);
  return (
    <QueryScreen query={overviewQuery} title={t('tireChange.title')}>
      {(overview) => (
        <QueryScreen query={changesQuery} title={t('tireChange.title')}>
          {(changes) => <TireChangeForm overview={overview} changes={changes} />}
        </QueryScreen>
      )}
    </QueryScreen>
  );
}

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
import { DEFAULT_TIRE_CHANGES, TireChangePicker } from '@/components/tire/TireChangePicker';
import type { DistanceUnit } from '@/domain/common/units';
import { getCheckedAt, type VehicleOverview } from '@/domain/condition/vehicleOverview';
import { createRequiredOdometerFormSchema } from '@/domain/input/formSchemas';
import { getStoredTires, getTimeBeforeCheck, type TireMount } from '@/domain/tire/tireMounts';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useOdometerConfirmation } from '@/hooks/useOdometerConfirmation';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import type { ScreenProps } from '@/navigation/routes';
import { databaseApi } from '@/store/databaseApi';

function TireChangeForm({ overview, mounts }: { overview: VehicleOverview; mounts: TireMount[] }) {
  const { t, formatDate } = useLocalizer();
  const navigation = useAppNavigation();
  const showToast = useShowToast();
  const [recordTireChange, { isSuccess: isSaved }] = databaseApi.useRecordTireChangeMutation();
  const [change, setChange] = useState(DEFAULT_TIRE_CHANGES.rotation);
  const [isBackdated, setIsBackdated] = useState(false);
  const { vehicle } = overview;
  const backdatedAt = getTimeBeforeCheck(mounts, getCheckedAt(overview, 'tire'));
  const form = useSchemaForm(createRequiredOdometerFormSchema, {
    odometer: '',
    odoUnit: vehicle.odoUnit,
  });

  async function saveChange(reading: { odometer: number; odoUnit: DistanceUnit }) {
    const mountedAt = isBackdated && backdatedAt !== null ? backdatedAt : Date.now();
    await recordTireChange({ ...reading, vehicleId: vehicle.id, change, mountedAt }).unwrap();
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
        first={<TireChangePicker change={change} onChange={setChange} />}
        second={
          <>
            <TireChangeDetails
              change={change}
              hasStoredSet={getStoredTires(mounts).size > 0}
              onChange={setChange}
            />
            <OdometerField
              control={form.control}
              label={t('tireChange.odometer')}
              lastReading={vehicle}
              isUnitFixed
            />
            {backdatedAt !== null && (
              <ListCard>
                <SwitchRow
                  icon="calendar-outline"
                  title={t('tireChange.beforeLastCheck')}
                  subtitle={t('tireChange.lastCheck', { date: formatDate(backdatedAt) })}
                  value={isBackdated}
                  onChange={setIsBackdated}
                />
              </ListCard>
            )}
            <TireChangeHistory vehicleId={vehicle.id} mounts={mounts} />
          </>
        }
      />
      {confirmation && <ConfirmSheet {...confirmation} />}
    </Screen>
  );
}

export function TireChangeScreen({ route }: ScreenProps<'TireChange'>) {
  const { t } = useLocalizer();
  const overviewQuery = databaseApi.useGetVehicleOverviewQuery(route.params.vehicleId);
  const mountsQuery = databaseApi.useListTireMountsQuery(route.params.vehicleId);
  return (
    <QueryScreen query={overviewQuery} title={t('tireChange.title')}>
      {(overview) => (
        <QueryScreen query={mountsQuery} title={t('tireChange.title')}>
          {(mounts) => <TireChangeForm overview={overview} mounts={mounts} />}
        </QueryScreen>
      )}
    </QueryScreen>
  );
}

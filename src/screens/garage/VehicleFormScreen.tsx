import { useState } from 'react';
import { Controller, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { DiscardChangesSheet } from '@/components/common/DiscardChangesSheet';
import { SectionHeader, StackHeader } from '@/components/common/Headers';
import { TwoColumns } from '@/components/common/Layout';
import { QueryScreen } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { SheetPresence } from '@/components/common/SheetPresence';
import { TextField } from '@/components/common/TextField';
import { CoverPhotoField } from '@/components/garage/CoverPhotoField';
import { CurrencyField } from '@/components/garage/CurrencyField';
import { PowertrainField } from '@/components/garage/PowertrainField';
import { VehicleOdometerField } from '@/components/garage/VehicleOdometerField';
import { VinLookupField } from '@/components/garage/VinLookupField';
import { PURPOSES, type Vehicle } from '@/domain/garage/vehicle';
import { createVehicleFormSchema, type VehicleFormValues } from '@/domain/input/formSchemas';
import { createPriceFormSchema } from '@/domain/price/formSchemas';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useOdometerConfirmation } from '@/hooks/useOdometerConfirmation';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { getDeviceCurrency } from '@/i18n/deviceCurrency';
import { getDeviceDistanceUnit } from '@/i18n/deviceLocale';
import type { ScreenProps } from '@/navigation/routes';
import type { VehicleUpdate } from '@/services/garage/vehicles';
import { databaseApi } from '@/store/databaseApi';

const NO_ODOMETER = { odometer: null, odoUnit: 'km', odometerAt: null } as const;

function createFormValues(vehicle?: Vehicle): VehicleFormValues {
  return {
    nickname: vehicle?.nickname ?? '',
    purpose: vehicle?.purpose ?? 'owned',
    vin: vehicle?.vin ?? '',
    make: vehicle?.make ?? '',
    model: vehicle?.model ?? '',
    year: vehicle?.year?.toString() ?? '',
    engine: vehicle?.engine ?? '',
    powertrain: vehicle?.powertrain ?? null,
    odometer: vehicle?.odometer?.toString() ?? '',
    odoUnit: vehicle?.odoUnit ?? getDeviceDistanceUnit(),
  };
}

function VehicleForm({ vehicle }: { vehicle?: Vehicle }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [saveVehicle, { isSuccess: isSaved }] = databaseApi.useSaveVehicleMutation();
  const form = useSchemaForm(createVehicleFormSchema, createFormValues(vehicle));
  const { control } = form;
  const { value: purpose, onChange: setPurpose } = useController({
    control,
    name: 'purpose',
  }).field;
  const priceForm = useSchemaForm(createPriceFormSchema, {
    askingPrice: vehicle?.askingPrice?.toString() ?? '',
    currency: vehicle?.currency ?? getDeviceCurrency(),
  });
  const storedPhoto = vehicle?.coverPhoto ?? null;
  const [coverPhoto, setCoverPhoto] = useState(storedPhoto);
  const leaveGuard = useLeaveGuard(
    [
      form.formState.isDirty,
      priceForm.formState.isDirty,
      coverPhoto?.id !== storedPhoto?.id,
    ].includes(true),
  );

  const [isUnitCorrected, setIsUnitCorrected] = useState(false);

  async function saveDetails(details: VehicleUpdate['details']) {
    const vehicleId = await saveVehicle({
      vehicleId: vehicle?.id,
      details: { ...details, coverPhoto },
      isUnitCorrected,
    }).unwrap();
    leaveGuard.disableGuard();
    navigation.popTo('VehicleDetail', { vehicleId });
  }
  const previousOdometer = vehicle && !isUnitCorrected ? vehicle : NO_ODOMETER;
  const { submitReading, confirmation } = useOdometerConfirmation(previousOdometer, saveDetails);
  const hasPrice = purpose === 'evaluating';
  const submitForm = form.handleSubmit((details) =>
    hasPrice
      ? priceForm.handleSubmit((price) => submitReading({ ...details, ...price }))()
      : submitReading(details),
  );

  return (
    <Screen
      header={<StackHeader title={t(vehicle ? 'vehicle.edit' : 'vehicle.add')} />}
      footer={<Button label={t('vehicle.save')} disabled={isSaved} onPress={submitForm} />}
    >
      <TwoColumns
        first={
          <TextField
            control={control}
            name="nickname"
            label={t('vehicle.nickname')}
            placeholder={t('vehicle.nicknameHint')}
            icon="pricetag-outline"
          />
        }
        second={
          <SegmentedControl
            label={t('vehicle.purpose')}
            segments={PURPOSES.map((value) => ({ value, label: t(`vehicle.purposes.${value}`) }))}
            value={purpose}
            onChange={setPurpose}
          />
        }
      />
      {hasPrice && (
        <TwoColumns
          first={
            <TextField
              control={priceForm.control}
              name="askingPrice"
              label={t('price.askingPrice')}
              placeholder={t('price.optional')}
              icon="cash-outline"
              inputMode="decimal"
            />
          }
          second={
            <Controller
              control={priceForm.control}
              name="currency"
              render={({ field }) => (
                <CurrencyField value={field.value} onChange={field.onChange} />
              )}
            />
          }
        />
      )}
      <SectionHeader title={t('vehicle.optionalDetails')} />
      <TwoColumns
        first={
          <>
            <CoverPhotoField photo={coverPhoto} onChange={setCoverPhoto} />
            <VinLookupField form={form} />
          </>
        }
        second={
          <>
            <TextField
              control={control}
              name="make"
              label={t('vehicle.make')}
              placeholder={t('vehicle.examples.make')}
              icon="ribbon-outline"
              autoCapitalize="words"
              autoCorrect={false}
            />
            <TextField
              control={control}
              name="model"
              label={t('vehicle.model')}
              placeholder={t('vehicle.examples.model')}
              icon="car-sport-outline"
              autoCapitalize="words"
              autoCorrect={false}
            />
            <TextField
              control={control}
              name="year"
              label={t('vehicle.year')}
              placeholder={t('vehicle.examples.year')}
              icon="calendar-outline"
              inputMode="numeric"
            />
            <VehicleOdometerField
              form={form}
              hasStoredReading={typeof vehicle?.odometer === 'number'}
              onUnitChanged={setIsUnitCorrected}
            />
            <PowertrainField control={control} />
            <TextField
              control={control}
              name="engine"
              label={t('vehicle.engine')}
              placeholder={t('vehicle.examples.engine')}
              icon="cog-outline"
              autoCorrect={false}
            />
          </>
        }
      />
      <SheetPresence>{confirmation && <ConfirmSheet {...confirmation} />}</SheetPresence>
      <DiscardChangesSheet guard={leaveGuard} />
    </Screen>
  );
}

function StoredVehicleForm({ vehicleId }: { vehicleId: string }) {
  const { t } = useTranslation();
  const query = databaseApi.useGetVehicleQuery(vehicleId);
  return (
    <QueryScreen query={query} title={t('vehicle.edit')}>
      {(vehicle) => <VehicleForm vehicle={vehicle} />}
    </QueryScreen>
  );
}

export function VehicleFormScreen({ route }: ScreenProps<'VehicleForm'>) {
  const { vehicleId } = route.params;
  return vehicleId ? <StoredVehicleForm vehicleId={vehicleId} /> : <VehicleForm />;
}

import type { UseFormReturn } from 'react-hook-form';

import { getErrorCode } from '@/domain/common/errors';
import type { VehicleDetails } from '@/domain/garage/vehicle';
import { requiredVinSchema, type VehicleFormValues } from '@/domain/input/formSchemas';
import { taskApi } from '@/store/taskApi';

export type VehicleForm = UseFormReturn<VehicleFormValues, unknown, VehicleDetails>;

const LOOKUP_FIELDS = ['make', 'model', 'year', 'engine', 'powertrain'] as const;

export function useVinLookup(form: VehicleForm) {
  const [lookUpVin, { error, isSuccess }] = taskApi.useLookUpVinMutation();

  /** Fills the fields that the user has not edited since the request was sent. */
  async function fillFromVin(): Promise<void> {
    const valuesAtRequest = { ...form.getValues() };
    const vin = requiredVinSchema.safeParse(valuesAtRequest.vin);
    if (!vin.success) return form.setError('vin', { message: vin.error.issues[0].message });
    form.clearErrors('vin');

    const { data: record } = await lookUpVin(vin.data);
    if (!record || form.getValues('vin') !== valuesAtRequest.vin) return;

    const values = { ...record, year: record.year?.toString() ?? null };
    for (const field of LOOKUP_FIELDS) {
      const value = values[field];
      if (value === null || form.getValues(field) !== valuesAtRequest[field]) continue;
      form.setValue(field, value, { shouldDirty: true, shouldValidate: true });
    }
  }

  return { fillFromVin, isSuccess, errorCode: error ? getErrorCode(error) : null };
}

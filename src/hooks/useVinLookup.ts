import { useRef, useState } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';

import { getErrorCode, type ErrorCode } from '@/domain/common/errors';
import type { VehicleDetails } from '@/domain/garage/vehicle';
import { requiredVinSchema, type VehicleFormValues } from '@/domain/input/formSchemas';
import type { VinRecord } from '@/services/services';
import { taskApi } from '@/store/taskApi';

export type VehicleForm = UseFormReturn<VehicleFormValues, unknown, VehicleDetails>;
export type VinOutcome = { errorCode: ErrorCode } | { match: 'full' | 'makeOnly' };

const LOOKUP_FIELDS = ['make', 'model', 'year', 'engine', 'powertrain'] as const;
type LookupValues = Pick<VehicleFormValues, (typeof LOOKUP_FIELDS)[number]>;

/** Returns the normalized VIN, or null when `text` is not one. */
function parseVin(text: string): string | null {
  return requiredVinSchema.safeParse(text).data ?? null;
}

function toFormValues({ make, model, year, engine, powertrain }: VinRecord): LookupValues {
  return {
    make: make ?? '',
    model: model ?? '',
    year: year?.toString() ?? '',
    engine: engine ?? '',
    powertrain,
  };
}

export function useVinLookup(form: VehicleForm) {
  const [lookUpVin] = taskApi.useLookUpVinMutation();
  const [result, setResult] = useState<{ vin: string; outcome: VinOutcome } | null>(null);
  const currentVin = parseVin(useWatch({ control: form.control, name: 'vin' }));
  const previousLookup = useRef<LookupValues | null>(null);

  /** Returns the values that came from another car: the last lookup's, or those of a saved VIN. */
  function getOtherCarValues(vin: string, make: string): Partial<LookupValues> {
    if (previousLookup.current) return previousLookup.current;
    const savedValues = form.formState.defaultValues ?? {};
    const savedVin = parseVin(savedValues.vin ?? '');
    // With the same make, a new VIN may only correct a typing error.
    const isOtherMake = savedValues.make?.toLowerCase() !== make.toLowerCase();
    return savedVin !== null && savedVin !== vin && isOtherMake ? savedValues : {};
  }

  /** A field that `values` lacks keeps typed text, but not the value of another car. */
  function applyValues(vin: string, values: LookupValues, valuesAtRequest: LookupValues): void {
    const otherCarValues = getOtherCarValues(vin, values.make);
    for (const field of LOOKUP_FIELDS) {
      const currentValue = form.getValues(field);
      const isEditedSinceRequest = currentValue !== valuesAtRequest[field];
      if (!isEditedSinceRequest && (values[field] || currentValue === otherCarValues[field])) {
        form.setValue(field, values[field], { shouldDirty: true, shouldValidate: true });
      }
    }
    previousLookup.current = values;
  }

  async function fillFromVin(): Promise<void> {
    const valuesAtRequest = { ...form.getValues() };
    const { data: vin, error: vinError } = requiredVinSchema.safeParse(valuesAtRequest.vin);
    if (vinError) return form.setError('vin', { message: vinError.issues[0].message });
    form.clearErrors('vin');
    setResult(null);

    const { data: record, error } = await lookUpVin(vin);
    if (parseVin(form.getValues('vin')) !== vin) return;
    if (!record) return setResult({ vin, outcome: { errorCode: getErrorCode(error) } });
    applyValues(vin, toFormValues(record), valuesAtRequest);
    setResult({ vin, outcome: { match: record.model ? 'full' : 'makeOnly' } });
  }

  return { fillFromVin, outcome: result?.vin === currentVin ? result.outcome : null };
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DistanceUnit, OdometerReading } from '@/domain/common/units';
import { parseOdometer } from '@/domain/input/typedInput';
import type { VehicleForm } from '@/hooks/useVinLookup';

import { OdometerField } from './OdometerField';
import { UnitChangeSheet, type UnitChange } from './UnitChangeSheet';
import { SheetPresence } from '../common/SheetPresence';

interface VehicleOdometerFieldProps {
  form: VehicleForm;
  /** True when the vehicle already has a reading, whose meaning a new unit would change. */
  hasStoredReading: boolean;
  onUnitChanged: (isUnitCorrected: boolean) => void;
}

export function VehicleOdometerField({
  form,
  hasStoredReading,
  onUnitChanged,
}: VehicleOdometerFieldProps) {
  const { t } = useTranslation();
  const [question, setQuestion] = useState<{
    reading: OdometerReading;
    newUnit: DistanceUnit;
  } | null>(null);
  const setUnit = (unit: DistanceUnit) => form.setValue('odoUnit', unit, { shouldDirty: true });

  function requestUnit(newUnit: DistanceUnit) {
    const { odometer: text, odoUnit } = form.getValues();
    const parsed = parseOdometer(text, odoUnit);
    const odometer = 'value' in parsed ? parsed.value : null;
    if (hasStoredReading && odometer !== null && newUnit !== odoUnit) {
      setQuestion({ reading: { odometer, odoUnit }, newUnit });
    } else {
      setUnit(newUnit);
    }
  }

  function applyChange(newUnit: DistanceUnit, { odometer, isUnitCorrected }: UnitChange) {
    form.setValue('odometer', odometer?.toString() ?? '', { shouldDirty: true });
    setUnit(newUnit);
    onUnitChanged(isUnitCorrected);
    setQuestion(null);
  }

  return (
    <>
      <OdometerField
        control={form.control}
        label={t('odometer.label')}
        onUnitRequest={requestUnit}
      />
      <SheetPresence>
        {question && (
          <UnitChangeSheet
            {...question}
            onChoose={(change) => applyChange(question.newUnit, change)}
            onClose={() => setQuestion(null)}
          />
        )}
      </SheetPresence>
    </>
  );
}

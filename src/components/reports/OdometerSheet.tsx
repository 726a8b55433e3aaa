import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { OdometerReading } from '@/domain/common/units';
import type { DatedOdometer } from '@/domain/garage/odometer';
import { createOdometerFormSchema } from '@/domain/input/formSchemas';
import { useOdometerConfirmation } from '@/hooks/useOdometerConfirmation';
import { useSchemaForm } from '@/hooks/useSchemaForm';

import { FormSheet } from '../common/FormSheet';
import { OdometerField } from '../garage/OdometerField';

interface OdometerSheetProps {
  title: string;
  instructions?: ReactNode;
  /** The report or inspection whose reading is corrected. */
  entry: OdometerReading & { createdAt: number };
  previousOdometer: DatedOdometer;
  onSave: (reading: OdometerReading) => Promise<unknown>;
  onClose: () => void;
}

export function OdometerSheet({ entry, previousOdometer, onSave, ...sheet }: OdometerSheetProps) {
  const { t } = useTranslation();
  const form = useSchemaForm(createOdometerFormSchema, {
    odometer: entry.odometer?.toString() ?? '',
    odoUnit: entry.odoUnit,
  });
  const { submitReading, confirmation } = useOdometerConfirmation(
    previousOdometer,
    async (reading) => {
      await onSave(reading);
      sheet.onClose();
    },
    entry.createdAt,
  );

  return (
    <FormSheet
      {...sheet}
      isDirty={form.formState.isDirty}
      confirmation={confirmation}
      onSave={form.formState.isDirty ? form.handleSubmit(submitReading) : sheet.onClose}
    >
      <OdometerField
        control={form.control}
        label={t('odometer.label')}
        lastReading={previousOdometer}
      />
    </FormSheet>
  );
}

import { useTranslation } from 'react-i18next';

import { createOdometerFormSchema } from '@/domain/input/formSchemas';
import type { ReportDetail } from '@/domain/reports/reportDetail';
import { useOdometerConfirmation } from '@/hooks/useOdometerConfirmation';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { databaseApi } from '@/store/databaseApi';

import { FormSheet } from '../common/FormSheet';
import { OdometerField } from '../garage/OdometerField';

export function OdometerSheet({ detail, onClose }: { detail: ReportDetail; onClose: () => void }) {
  const { t } = useTranslation();
  const { report, previousOdometer } = detail;
  const [correctOdometer] = databaseApi.useCorrectOdometerMutation();
  const form = useSchemaForm(createOdometerFormSchema, {
    odometer: report.odometer?.toString() ?? '',
    odoUnit: report.odoUnit,
  });
  const { submitReading, confirmation } = useOdometerConfirmation(
    previousOdometer,
    async (reading) => {
      await correctOdometer({ reportId: report.id, reading }).unwrap();
      onClose();
    },
    report.createdAt,
  );

  return (
    <FormSheet
      title={t('odometer.atCheck')}
      isDirty={form.formState.isDirty}
      confirmation={confirmation}
      onSave={form.formState.isDirty ? form.handleSubmit(submitReading) : onClose}
      onClose={onClose}
    >
      <OdometerField
        control={form.control}
        label={t('odometer.label')}
        lastReading={previousOdometer}
      />
    </FormSheet>
  );
}

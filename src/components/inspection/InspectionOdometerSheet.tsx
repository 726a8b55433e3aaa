import { useTranslation } from 'react-i18next';

import type { DatedOdometer } from '@/domain/garage/odometer';
import { createOdometerFormSchema } from '@/domain/input/formSchemas';
import type { Inspection } from '@/domain/inspection/inspection';
import { useOdometerConfirmation } from '@/hooks/useOdometerConfirmation';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { inspectionApi } from '@/store/inspectionApi';

import { Paragraph } from '../common/AppText';
import { FormSheet } from '../common/FormSheet';
import { OdometerField } from '../garage/OdometerField';

interface InspectionOdometerSheetProps {
  inspection: Inspection;
  previousOdometer: DatedOdometer;
  onClose: () => void;
}

export function InspectionOdometerSheet(props: InspectionOdometerSheetProps) {
  const { t } = useTranslation();
  const { inspection, previousOdometer, onClose } = props;
  const [correctOdometer] = inspectionApi.useCorrectInspectionOdometerMutation();
  const form = useSchemaForm(createOdometerFormSchema, {
    odometer: inspection.odometer?.toString() ?? '',
    odoUnit: inspection.odoUnit,
  });
  const { submitReading, confirmation } = useOdometerConfirmation(
    previousOdometer,
    async (reading) => {
      await correctOdometer({ inspectionId: inspection.id, reading }).unwrap();
      onClose();
    },
    inspection.createdAt,
  );

  return (
    <FormSheet
      title={t('inspection.correctOdometer')}
      isDirty={form.formState.isDirty}
      confirmation={confirmation}
      instructions={<Paragraph>{t('inspection.correctOdometerHint')}</Paragraph>}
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

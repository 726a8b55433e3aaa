import { useController } from 'react-hook-form';

import type { Defect } from '@/domain/condition/defect';
import { getDefectQuestion } from '@/domain/condition/sellerQuestions';
import type { Vehicle } from '@/domain/garage/vehicle';
import type { DefectNote } from '@/domain/price/cost';
import { createDefectNoteFormSchema } from '@/domain/price/formSchemas';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { describeDefect } from '@/i18n/defectText';
import { getDeviceCurrency } from '@/i18n/deviceCurrency';
import { garageApi } from '@/store/garageApi';

import { CurrencyField } from './CurrencyField';
import { Paragraph } from '../common/AppText';
import { FormSheet } from '../common/FormSheet';
import { TextField } from '../common/TextField';

interface DefectNoteSheetProps {
  vehicle: Vehicle;
  defect: Defect;
  note: DefectNote | undefined;
  onClose: () => void;
}

export function DefectNoteSheet({ vehicle, defect, note, onClose }: DefectNoteSheetProps) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const [saveDefectNote] = garageApi.useSaveDefectNoteMutation();
  const form = useSchemaForm(createDefectNoteFormSchema, {
    repairQuote: note?.repairQuote?.toString() ?? '',
    currency: vehicle.currency ?? getDeviceCurrency(),
    sellerAnswer: note?.sellerAnswer ?? '',
  });
  const { control } = form;
  const { value: currency, onChange: setCurrency } = useController({
    control,
    name: 'currency',
  }).field;
  // The currency of an asking price is changed beside it, in the vehicle's form.
  const hasPriceCurrency = vehicle.purpose === 'evaluating' && vehicle.askingPrice !== null;

  const submitForm = form.handleSubmit(async (values) => {
    await saveDefectNote({ ...values, vehicleId: vehicle.id, subject: defect.subject }).unwrap();
    onClose();
  });

  return (
    <FormSheet
      title={describeDefect(localizer, defect).title}
      isDirty={form.formState.isDirty}
      onSave={submitForm}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="repairQuote"
        label={t('price.repairQuote')}
        placeholder={t('price.repairQuoteHint')}
        icon="construct-outline"
        unit={currency}
        inputMode="decimal"
      />
      {!hasPriceCurrency && <CurrencyField value={currency} onChange={setCurrency} />}
      {vehicle.purpose === 'evaluating' && (
        <>
          <Paragraph>{t(`seller.questions.${getDefectQuestion(defect)}`)}</Paragraph>
          <TextField
            control={control}
            name="sellerAnswer"
            label={t('seller.answer')}
            placeholder={t('seller.answerHint')}
            multiline
          />
        </>
      )}
    </FormSheet>
  );
}

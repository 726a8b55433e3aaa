import { useTranslation } from 'react-i18next';

import type { DefectSubject, ResolutionOutcome } from '@/domain/condition/defect';
import { noteFormSchema } from '@/domain/input/formSchemas';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { conditionApi } from '@/store/conditionApi';

import { Paragraph } from '../common/AppText';
import { FormSheet } from '../common/FormSheet';
import { TextField } from '../common/TextField';

interface ResolutionSheetProps {
  vehicleId: string;
  subject: DefectSubject;
  outcome: ResolutionOutcome;
  onClose: () => void;
}

export function ResolutionSheet({ onClose, ...resolution }: ResolutionSheetProps) {
  const { t } = useTranslation();
  const [resolveDefect] = conditionApi.useResolveDefectMutation();
  const form = useSchemaForm(() => noteFormSchema, { note: '' });

  const submitForm = form.handleSubmit(async ({ note }) => {
    await resolveDefect({ ...resolution, note }).unwrap();
    onClose();
  });

  return (
    <FormSheet
      title={t(`defect.sheetTitles.${resolution.outcome}`)}
      isDirty={form.formState.isDirty}
      onSave={submitForm}
      onClose={onClose}
    >
      <Paragraph>{t('defect.reopensHint')}</Paragraph>
      <TextField
        control={form.control}
        name="note"
        label={t('report.note')}
        placeholder={t(`defect.noteHints.${resolution.outcome}`)}
        multiline
      />
    </FormSheet>
  );
}

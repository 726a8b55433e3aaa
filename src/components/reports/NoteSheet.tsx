import { useTranslation } from 'react-i18next';

import { noteFormSchema } from '@/domain/input/formSchemas';
import type { Report } from '@/domain/reports/report';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { databaseApi } from '@/store/databaseApi';

import { FormSheet } from '../common/FormSheet';
import { TextField } from '../common/TextField';

export function NoteSheet({ report, onClose }: { report: Report; onClose: () => void }) {
  const { t } = useTranslation();
  const [saveNote] = databaseApi.useSaveNoteMutation();
  const form = useSchemaForm(() => noteFormSchema, { note: report.note ?? '' });

  const submitForm = form.handleSubmit(async ({ note }) => {
    await saveNote({ reportId: report.id, note }).unwrap();
    onClose();
  });

  return (
    <FormSheet
      title={t(report.note ? 'report.editNote' : 'report.addNote')}
      isDirty={form.formState.isDirty}
      onSave={submitForm}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="note"
        label={t('report.note')}
        placeholder={t('report.noteHint')}
        multiline
      />
    </FormSheet>
  );
}

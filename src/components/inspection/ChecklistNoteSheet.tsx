import { useTranslation } from 'react-i18next';

import { noteFormSchema } from '@/domain/input/formSchemas';
import type { ChecklistAnswer } from '@/domain/inspection/checklist';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { inspectionApi } from '@/store/inspectionApi';

import { FormSheet } from '../common/FormSheet';
import { TextField } from '../common/TextField';

export function ChecklistNoteSheet({
  answer,
  onClose,
}: {
  answer: ChecklistAnswer;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const { inspectionId, item } = answer;
  const [updateAnswer] = inspectionApi.useUpdateChecklistAnswerMutation();
  const form = useSchemaForm(() => noteFormSchema, { note: answer.note ?? '' });

  const submitForm = form.handleSubmit(async ({ note }) => {
    await updateAnswer({ inspectionId, item, note }).unwrap();
    onClose();
  });

  return (
    <FormSheet
      title={t(`checklistItems.${item}`)}
      isDirty={form.formState.isDirty}
      onSave={submitForm}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="note"
        label={t('checklist.note')}
        placeholder={t('checklist.noteHint')}
        multiline
      />
    </FormSheet>
  );
}

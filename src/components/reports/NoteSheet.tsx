import { noteFormSchema } from '@/domain/input/formSchemas';
import { useSchemaForm } from '@/hooks/useSchemaForm';

import { FormSheet } from '../common/FormSheet';
import { TextField } from '../common/TextField';

interface NoteSheetProps {
  title: string;
  label: string;
  placeholder: string;
  note: string | null;
  onSave: (note: string | null) => Promise<unknown>;
  onClose: () => void;
}

export function NoteSheet({ title, note, onSave, onClose, ...field }: NoteSheetProps) {
  const form = useSchemaForm(() => noteFormSchema, { note: note ?? '' });

  const submitForm = form.handleSubmit(async (values) => {
    await onSave(values.note);
    onClose();
  });

  return (
    <FormSheet title={title} isDirty={form.formState.isDirty} onSave={submitForm} onClose={onClose}>
      <TextField {...field} control={form.control} name="note" multiline />
    </FormSheet>
  );
}

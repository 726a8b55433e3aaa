import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ChecklistAnswer } from '@/domain/inspection/checklist';
import { inspectionApi } from '@/store/inspectionApi';
import { radii } from '@/theme/tokens';

import { Paragraph } from '../common/AppText';
import { Button } from '../common/Button';
import { Figure } from '../common/Figure';
import { SheetPresence } from '../common/SheetPresence';
import { StoredPhoto } from '../common/StoredPhoto';
import { PhotoButtons } from '../garage/PhotoButtons';
import { NoteSheet } from '../reports/NoteSheet';

/** The optional note and photo of an answer. */
export function ChecklistEvidence({ answer }: { answer: ChecklistAnswer }) {
  const { t } = useTranslation();
  const [isEditingNote, setIsEditingNote] = useState(false);
  const [updateAnswer] = inspectionApi.useUpdateChecklistAnswerMutation();
  const { inspectionId, item, note, photo } = answer;
  return (
    <>
      {photo && (
        <Figure
          label={t('checklist.photoOf', { item: t(`checklistItems.${item}`) })}
          style={styles.photo}
        >
          <StoredPhoto photo={photo} />
        </Figure>
      )}
      {note !== null && <Paragraph>{note}</Paragraph>}
      <PhotoButtons
        hasPhoto={photo !== null}
        onChange={(newPhoto) => updateAnswer({ inspectionId, item, photo: newPhoto }).unwrap()}
      >
        <Button
          label={t('checklist.note')}
          icon="create-outline"
          variant="glass"
          size="small"
          onPress={() => setIsEditingNote(true)}
        />
      </PhotoButtons>
      <SheetPresence>
        {isEditingNote && (
          <NoteSheet
            title={t(`checklistItems.${item}`)}
            label={t('checklist.note')}
            placeholder={t('checklist.noteHint')}
            note={answer.note}
            onSave={(note) => updateAnswer({ inspectionId, item, note }).unwrap()}
            onClose={() => setIsEditingNote(false)}
          />
        )}
      </SheetPresence>
    </>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 2, overflow: 'hidden', borderRadius: radii.control },
});

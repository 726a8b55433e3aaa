import type { Photo } from '@/domain/capture/photo';
import { sortBySequence } from '@/domain/common/sequence';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { DateChoice } from '@/hooks/usePhotoImport';

import { PhotoSheet } from './PhotoSheet';
import { Paragraph } from '../common/AppText';
import { Button } from '../common/Button';

interface DatePromptSheetProps {
  photos: readonly Photo[];
  onAnswer: (choice: DateChoice) => void;
}

/** Asks once which date applies to all the old photos of an import. */
export function DatePromptSheet({ photos, onAnswer }: DatePromptSheetProps) {
  const { t, formatDate } = useLocalizer();
  const [oldestPhoto] = sortBySequence(photos);
  const values = { count: photos.length, date: formatDate(oldestPhoto.capturedAt) };
  return (
    <PhotoSheet
      photo={oldestPhoto}
      title={t('capture.oldImport.title')}
      onClose={() => onAnswer('discard')}
    >
      <Paragraph>
        {t(
          photos.length > 1 ? 'capture.oldImport.severalPhotos' : 'capture.oldImport.onePhoto',
          values,
        )}
      </Paragraph>
      <Button
        label={t(
          photos.length > 1 ? 'capture.oldImport.useOwnDates' : 'capture.oldImport.useDate',
          values,
        )}
        icon="calendar-outline"
        locksTaps
        onPress={() => onAnswer('original')}
      />
      <Button
        label={t('capture.oldImport.useToday')}
        variant="outline"
        locksTaps
        onPress={() => onAnswer('today')}
      />
    </PhotoSheet>
  );
}

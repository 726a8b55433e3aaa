import type { TFunction } from 'i18next';

import type { ErrorCode } from '@/domain/common/errors';
import {
  getMaxModelYear,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MIN_MODEL_YEAR,
  type InputIssue,
} from '@/domain/input/typedInput';
import type { PhotoReport, ReportPhoto } from '@/domain/reports/report';

import { joinDetails, type Localizer } from './localizer';
import { describePhoto } from './paintText';

export function describeError(t: TFunction, code: ErrorCode): { title: string; text: string } {
  return { title: t(`errors.${code}.title`), text: t(`errors.${code}.text`) };
}

export function describeInputIssue(t: TFunction, issue: InputIssue): string {
  return t(`validation.${issue}`, {
    maxNameLength: MAX_NAME_LENGTH,
    maxNoteLength: MAX_NOTE_LENGTH,
    minYear: MIN_MODEL_YEAR,
    maxYear: getMaxModelYear(),
  });
}

/** Describes why `photo` has no result, and identifies it in the title. */
export function describePhotoError(localizer: Localizer, report: PhotoReport, photo: ReportPhoto) {
  const { t } = localizer;
  const { title, text } = describeError(t, photo.errorCode ?? 'INTERRUPTED');
  const subject =
    photo.type === 'tire'
      ? t(`tire.positions.${photo.tirePosition}`)
      : describePhoto(
          localizer,
          report,
          report.photos.findIndex(({ id }) => id === photo.id),
        );
  return { title: joinDetails(subject, title), text };
}

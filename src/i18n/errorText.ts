import type { TFunction } from 'i18next';

import type { ErrorCode } from '@/domain/errors';
import type { PhotoSubject } from '@/domain/photo';
import {
  getMaxModelYear,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MIN_MODEL_YEAR,
  type InputIssue,
} from '@/domain/typedInput';

import { joinDetails } from './localizer';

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

/** Describes an error of one photo, with its tire position or body zone in the title. */
export function describePhotoError(
  t: TFunction,
  { zone, tirePosition }: PhotoSubject,
  code: ErrorCode,
) {
  const { title, text } = describeError(t, code);
  const subject = tirePosition
    ? t(`tire.positions.${tirePosition}`)
    : zone && t(`paint.zones.${zone}`);
  return { title: joinDetails(subject, title), text, tone: 'attention' as const };
}

import type { TFunction } from 'i18next';

import type { ErrorCode } from '@/domain/errors';
import {
  getMaxModelYear,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MIN_MODEL_YEAR,
  type InputIssue,
} from '@/domain/typedInput';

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

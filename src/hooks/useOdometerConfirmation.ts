import { useState } from 'react';

import type { OdometerReading } from '@/domain/common/units';
import {
  findOdometerProblem,
  type DatedOdometer,
  type OdometerProblem,
} from '@/domain/garage/odometer';

import { useLocalizer } from './useLocalizer';

/**
 * Wraps `submit` so that a reading below `previous`, or implausibly far above it, first needs the
 * user's confirmation. `readAt` is the date of a reading from the past.
 */
export function useOdometerConfirmation<Reading extends OdometerReading>(
  previous: DatedOdometer,
  submit: (reading: Reading) => Promise<void>,
  readAt?: number,
) {
  const { t, formatOdometer } = useLocalizer();
  const [question, setQuestion] = useState<{ reading: Reading; problem: OdometerProblem } | null>(
    null,
  );

  async function submitReading(reading: Reading) {
    const problem = findOdometerProblem(reading, previous, readAt ?? Date.now());
    if (problem) setQuestion({ reading, problem });
    else await submit(reading);
  }

  const confirmation = question && {
    title: t(`odometer.problems.${question.problem}`),
    message: t('odometer.problemMessage', {
      entered: formatOdometer(question.reading),
      last: formatOdometer(previous),
    }),
    confirmLabel: t('odometer.useReading'),
    onConfirm: () => submit(question.reading).then(() => setQuestion(null)),
    onCancel: () => setQuestion(null),
  };
  return { submitReading, confirmation };
}

import { useState } from 'react';

import { isOdometerLower, type OdometerReading } from '@/domain/common/units';

import { useLocalizer } from './useLocalizer';

/** Wraps `submit` so that a reading below `lastReading` first needs the user's confirmation. */
export function useOdometerConfirmation<Reading extends OdometerReading>(
  lastReading: OdometerReading,
  submit: (reading: Reading) => Promise<void>,
) {
  const { t, formatOdometer } = useLocalizer();
  const [lowerReading, setLowerReading] = useState<Reading | null>(null);

  async function submitReading(reading: Reading) {
    if (isOdometerLower(reading, lastReading)) setLowerReading(reading);
    else await submit(reading);
  }

  const confirmation = lowerReading && {
    title: t('odometer.lowerTitle'),
    message: t('odometer.lowerMessage', {
      entered: formatOdometer(lowerReading),
      last: formatOdometer(lastReading),
    }),
    confirmLabel: t('odometer.lowerConfirm'),
    onConfirm: () => submit(lowerReading).then(() => setLowerReading(null)),
    onCancel: () => setLowerReading(null),
  };
  return { submitReading, confirmation };
}

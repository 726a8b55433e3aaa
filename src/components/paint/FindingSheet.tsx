import { useState } from 'react';

import type { NumberedFinding } from '@/domain/paint/paintNumbering';
import { useLocalizer } from '@/hooks/useLocalizer';
import { joinDetails } from '@/i18n/localizer';
import { describeFinding } from '@/i18n/paintText';
import { paintApi } from '@/store/paintApi';

import { DamageFields, type Damage } from './DamageFields';
import { Button } from '../common/Button';
import { FormSheet } from '../common/FormSheet';

/** Corrects a finding's kind and depth, or dismisses it. */
export function FindingSheet({
  finding,
  onClose,
}: {
  finding: NumberedFinding;
  onClose: () => void;
}) {
  const localizer = useLocalizer();
  const [correctFinding] = paintApi.useCorrectFindingMutation();
  const [setFindingDismissed] = paintApi.useSetFindingDismissedMutation();
  const { id: findingId, kind, depthClass, number } = finding;
  const [damage, setDamage] = useState<Damage>({ kind, depthClass });

  async function saveCorrection() {
    await correctFinding({ findingId, ...damage }).unwrap();
    onClose();
  }

  async function dismissFinding() {
    await setFindingDismissed({ findingId, isDismissed: true }).unwrap();
    onClose();
  }

  return (
    <FormSheet
      title={joinDetails(String(number), describeFinding(localizer, finding))}
      isDirty={damage.kind !== kind || damage.depthClass !== depthClass}
      onSave={saveCorrection}
      onClose={onClose}
    >
      <DamageFields value={damage} onChange={setDamage} />
      <Button
        label={localizer.t('paint.dismiss')}
        icon="eye-off-outline"
        variant="outline"
        onPress={dismissFinding}
      />
    </FormSheet>
  );
}

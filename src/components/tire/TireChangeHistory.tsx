import { useState } from 'react';

import { listTireChanges, type TireMount } from '@/domain/tire/tireMounts';
import { useLocalizer } from '@/hooks/useLocalizer';
import { joinDetails } from '@/i18n/localizer';
import { databaseApi } from '@/store/databaseApi';

import { Button } from '../common/Button';
import { ListCard } from '../common/Card';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { SectionHeader } from '../common/Headers';
import { IconTile } from '../common/Icon';
import { ListRow } from '../common/ListRow';

const CHANGE_ICONS = {
  rotation: 'sync-outline',
  replacement: 'sparkles-outline',
  swap: 'snow-outline',
} as const;

export function TireChangeHistory({
  vehicleId,
  mounts,
}: {
  vehicleId: string;
  mounts: readonly TireMount[];
}) {
  const { t, formatDate, formatOdometer } = useLocalizer();
  const [undoTireChange] = databaseApi.useUndoTireChangeMutation();
  const [isConfirmingUndo, setIsConfirmingUndo] = useState(false);
  const changes = listTireChanges(mounts);
  if (changes.length === 0) return null;

  async function undoLatestChange() {
    await undoTireChange({ vehicleId, mountedAt: changes[0].mountedAt }).unwrap();
    setIsConfirmingUndo(false);
  }

  const undoButton = (
    <Button
      label={t('tireChange.undo')}
      variant="glass"
      size="small"
      onPress={() => setIsConfirmingUndo(true)}
    />
  );
  return (
    <>
      <SectionHeader title={t('tireChange.earlier')} />
      <ListCard>
        {changes.map((change, index) => (
          <ListRow
            key={change.mountedAt}
            leading={<IconTile name={CHANGE_ICONS[change.changeKind]} />}
            title={t(`tireChange.kinds.${change.changeKind}`)}
            subtitle={joinDetails(formatDate(change.mountedAt), formatOdometer(change))}
            trailing={index === 0 && undoButton}
          />
        ))}
      </ListCard>
      {isConfirmingUndo && (
        <ConfirmSheet
          isDestructive
          title={t('tireChange.undoTitle')}
          message={t('tireChange.undoMessage')}
          confirmLabel={t('tireChange.undo')}
          onConfirm={undoLatestChange}
          onCancel={() => setIsConfirmingUndo(false)}
        />
      )}
    </>
  );
}

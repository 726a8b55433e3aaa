import { useState } from 'react';

import type { TireChange } from '@/domain/tire/tireChanges';
import { useLocalizer } from '@/hooks/useLocalizer';
import { joinDetails } from '@/i18n/localizer';
import { tireApi } from '@/store/tireApi';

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

export function TireChangeHistory({ changes }: { changes: readonly TireChange[] }) {
  const { t, formatDate, formatOdometer } = useLocalizer();
  const [deleteTireChange] = tireApi.useDeleteTireChangeMutation();
  const [isConfirmingUndo, setIsConfirmingUndo] = useState(false);
  if (changes.length === 0) return null;

  async function undoLatestChange() {
    await deleteTireChange(changes[0].id).unwrap();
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
            key={change.id}
            leading={<IconTile name={CHANGE_ICONS[change.action.kind]} />}
            title={t(`tireChange.kinds.${change.action.kind}`)}
            subtitle={joinDetails(formatDate(change.changedAt), formatOdometer(change))}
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

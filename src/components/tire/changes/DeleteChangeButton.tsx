import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { tireApi } from '@/store/tireApi';

import { IconButton } from '../../common/Button';
import { ConfirmSheet } from '../../common/ConfirmSheet';
import { SheetPresence } from '../../common/SheetPresence';

export function DeleteChangeButton(props: { changeId: string; onDeleted: () => void }) {
  const { t } = useTranslation();
  const [deleteTireChange] = tireApi.useDeleteTireChangeMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  async function deleteChange() {
    await deleteTireChange(props.changeId).unwrap();
    setIsConfirming(false);
    props.onDeleted();
  }

  return (
    <>
      <IconButton
        icon="trash-outline"
        label={t('tireChange.delete')}
        onPress={() => setIsConfirming(true)}
      />
      <SheetPresence>
        {isConfirming && (
          <ConfirmSheet
            isDestructive
            title={t('tireChange.deleteTitle')}
            message={t('tireChange.deleteMessage')}
            confirmLabel={t('common.delete')}
            onConfirm={deleteChange}
            onCancel={() => setIsConfirming(false)}
          />
        )}
      </SheetPresence>
    </>
  );
}

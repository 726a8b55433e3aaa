import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Vehicle } from '@/domain/garage/vehicle';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { databaseApi } from '@/store/databaseApi';
import { colors } from '@/theme/tokens';

import { DecisionList } from './DecisionList';
import { BottomSheet } from '../common/BottomSheet';
import { ListCard } from '../common/Card';
import { ConfirmationContent } from '../common/ConfirmSheet';
import { IconTile } from '../common/Icon';
import { ListRow } from '../common/ListRow';

export function VehicleActionsSheet({
  vehicle,
  onClose,
}: {
  vehicle: Vehicle;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [deleteVehicle] = databaseApi.useDeleteVehicleMutation();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  function editVehicle() {
    onClose();
    navigation.navigate('VehicleForm', { vehicleId: vehicle.id });
  }

  if (isConfirmingDelete) {
    return (
      <BottomSheet
        title={t('vehicle.deleteTitle', { nickname: vehicle.nickname })}
        onClose={onClose}
      >
        <ConfirmationContent
          isDestructive
          message={t('vehicle.deleteMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={() => deleteVehicle(vehicle.id).unwrap().then(onClose)}
          onCancel={onClose}
        />
      </BottomSheet>
    );
  }
  return (
    <BottomSheet title={vehicle.nickname} onClose={onClose}>
      <DecisionList vehicle={vehicle} onDecided={onClose} />
      <ListCard>
        <ListRow
          leading={<IconTile name="create-outline" />}
          title={t('vehicle.edit')}
          onPress={editVehicle}
        />
        <ListRow
          leading={<IconTile name="trash-outline" color={colors.urgent} />}
          title={t('vehicle.delete')}
          titleColor={colors.urgent}
          onPress={() => setIsConfirmingDelete(true)}
        />
      </ListCard>
    </BottomSheet>
  );
}

import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { VehicleOverview } from '@/domain/condition/computeCondition';
import type { Vehicle } from '@/domain/garage/vehicle';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLocalizer } from '@/hooks/useLocalizer';
import { describeArchival } from '@/i18n/vehicleText';
import { colors } from '@/theme/tokens';

import { VehiclePicture } from './VehiclePicture';
import { IconButton } from '../common/Button';
import { ListCard } from '../common/Card';
import { Icon, IconTile } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { ListRow } from '../common/ListRow';

interface ArchivedVehiclesProps {
  overviews: readonly VehicleOverview[];
  onShowActions: (vehicle: Vehicle) => void;
}

export function ArchivedVehicles({ overviews, onShowActions }: ArchivedVehiclesProps) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const navigation = useAppNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (overviews.length === 0) return null;

  function renderVehicle(overview: VehicleOverview) {
    const { vehicle } = overview;
    return (
      <Row key={vehicle.id}>
        <Column fill>
          <ListRow
            leading={<VehiclePicture overview={overview} style={styles.picture} />}
            title={vehicle.nickname}
            subtitle={describeArchival(localizer, vehicle) ?? undefined}
            onPress={() => navigation.navigate('VehicleDetail', { vehicleId: vehicle.id })}
          />
        </Column>
        <IconButton
          icon="ellipsis-vertical"
          label={t('garage.actionsFor', { nickname: vehicle.nickname })}
          onPress={() => onShowActions(vehicle)}
        />
      </Row>
    );
  }

  return (
    <ListCard>
      <ListRow
        leading={<IconTile name="archive-outline" />}
        title={t('garage.archive')}
        subtitle={t('garage.vehicleCount', { count: overviews.length })}
        trailing={
          <Icon
            name={isExpanded ? 'chevron-up' : 'chevron-down'}
            size={18}
            color={colors.textMuted}
          />
        }
        trailingLabel={t(isExpanded ? 'garage.hideArchive' : 'garage.showArchive')}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && overviews.map(renderVehicle)}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  picture: { width: 60 },
});

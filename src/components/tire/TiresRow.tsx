import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@/hooks/useAppNavigation';

import { IconTile } from '../common/Icon';
import { ListRow } from '../common/ListRow';

/** The way from Vehicle Detail to the vehicle's tires. */
export function TiresRow({ vehicleId }: { vehicleId: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ListRow
      leading={<IconTile name="sync-outline" />}
      title={t('tireChange.title')}
      subtitle={t('tireChange.subtitle')}
      onPress={() => navigation.navigate('TireChange', { vehicleId })}
    />
  );
}

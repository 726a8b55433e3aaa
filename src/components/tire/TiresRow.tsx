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
      leading={<IconTile name="disc-outline" />}
      title={t('tires.title')}
      subtitle={t('tireChange.subtitle')}
      onPress={() => navigation.navigate('Tires', { vehicleId })}
    />
  );
}

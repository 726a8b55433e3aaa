import type { VehicleOverview } from '@/domain/condition/computeCondition';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLocalizer } from '@/hooks/useLocalizer';
import { describeCost } from '@/i18n/comparisonText';
import { joinDetails } from '@/i18n/localizer';
import { garageApi } from '@/store/garageApi';

import { AppText } from '../common/AppText';
import { ListCard } from '../common/Card';
import { IconTile } from '../common/Icon';
import { ListRow } from '../common/ListRow';

/** A candidate's asking price with its repair quotes. */
export function PriceCard({ overview }: { overview: VehicleOverview }) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const navigation = useAppNavigation();
  const { id: vehicleId, purpose, askingPrice } = overview.vehicle;
  const { data: notes } = garageApi.useListDefectNotesQuery(vehicleId, {
    skip: purpose === 'owned',
  });
  if (purpose === 'owned' || !notes) return null;

  const { text, details } = describeCost(localizer, { ...overview, notes });
  const total = askingPrice === null ? undefined : text;
  const title = details.length > 0 ? 'price.withRepairs' : 'price.askingPrice';
  return (
    <ListCard>
      <ListRow
        leading={<IconTile name="cash-outline" />}
        title={t(total ? title : 'price.addAskingPrice')}
        subtitle={joinDetails(...details)}
        trailing={total && <AppText variant="subheading">{total}</AppText>}
        trailingLabel={total}
        onPress={() => navigation.navigate('VehicleForm', { vehicleId })}
      />
    </ListCard>
  );
}

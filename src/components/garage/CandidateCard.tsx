import { StyleSheet } from 'react-native';

import type { VehicleOverview } from '@/domain/condition/computeCondition';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLocalizer } from '@/hooks/useLocalizer';
import { describeStatus } from '@/i18n/conditionText';
import { joinDetails } from '@/i18n/localizer';
import { spacing } from '@/theme/tokens';
import { TONE_COLORS } from '@/theme/tones';

import { CarSideView } from './CarSideView';
import { AppText, Caption } from '../common/AppText';
import { TouchableCard } from '../common/Card';
import { Column } from '../common/Layout';
import { StatusLabel } from '../common/Status';

/** The heading of one column of the comparison. */
export function CandidateCard({ overview }: { overview: VehicleOverview }) {
  const localizer = useLocalizer();
  const navigation = useAppNavigation();
  const { vehicle } = overview;
  const status = describeStatus(localizer, overview.condition.status);
  return (
    <TouchableCard
      aria-label={joinDetails(
        vehicle.nickname,
        vehicle.year?.toString(),
        localizer.formatOdometer(vehicle),
        status.text,
      )}
      onPress={() => navigation.navigate('VehicleDetail', { vehicleId: vehicle.id })}
      style={styles.card}
    >
      <CarSideView width={132} color={TONE_COLORS[status.tone]} />
      <Column gap={0} style={styles.name}>
        <AppText variant="bodyStrong" numberOfLines={3}>
          {vehicle.nickname}
        </AppText>
        {vehicle.year !== null && <Caption>{vehicle.year}</Caption>}
        {vehicle.odometer !== null && <Caption>{localizer.formatOdometer(vehicle)}</Caption>}
      </Column>
      <StatusLabel {...status} isCompact />
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.cardGap,
  },
  name: { flexGrow: 1 },
});

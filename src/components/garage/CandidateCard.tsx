import { StyleSheet } from 'react-native';

import type { VehicleOverview } from '@/domain/condition/computeCondition';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useWindowClass } from '@/hooks/useLayout';
import { useLocalizer } from '@/hooks/useLocalizer';
import { describeStatus } from '@/i18n/conditionText';
import { joinDetails } from '@/i18n/localizer';
import { describeModel } from '@/i18n/vehicleText';
import { colors, spacing } from '@/theme/tokens';

import { VehiclePicture } from './VehiclePicture';
import { AppText, Caption } from '../common/AppText';
import { Card, TouchableCard } from '../common/Card';
import { Column } from '../common/Layout';

interface CandidateCardProps {
  overview: VehicleOverview;
  isLeader: boolean;
  /** False in the shared image. */
  isInteractive: boolean;
}

/** The heading of one column of the comparison. */
export function CandidateCard({ overview, isLeader, isInteractive }: CandidateCardProps) {
  const localizer = useLocalizer();
  const navigation = useAppNavigation();
  const { isNarrow } = useWindowClass();
  const { vehicle, condition } = overview;
  const model = describeModel(vehicle);
  const style = [styles.card, isLeader && styles.leader];
  const content = (
    <>
      <VehiclePicture
        overview={overview}
        style={[styles.picture, !vehicle.coverPhoto && styles.drawing]}
      />
      <Column gap={0} style={[styles.name, isNarrow && styles.narrowName]}>
        <AppText variant="smallStrong" numberOfLines={3}>
          {vehicle.nickname}
        </AppText>
        {model ? <Caption numberOfLines={isNarrow ? 1 : 2}>{model}</Caption> : null}
      </Column>
    </>
  );
  if (!isInteractive) return <Card style={style}>{content}</Card>;
  return (
    <TouchableCard
      aria-label={joinDetails(
        vehicle.nickname,
        model,
        describeStatus(localizer, condition.status).text,
      )}
      onPress={() => navigation.navigate('VehicleDetail', { vehicleId: vehicle.id })}
      style={style}
    >
      {content}
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: 0, padding: 0, overflow: 'hidden' },
  leader: { borderColor: colors.accent },
  picture: { width: '100%', borderRadius: 0 },
  drawing: { paddingHorizontal: spacing.sm },
  name: { paddingHorizontal: 10, paddingVertical: spacing.sm },
  narrowName: { paddingHorizontal: spacing.xs },
});

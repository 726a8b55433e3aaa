import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { StoredImage } from '@/domain/capture/photo';
import type { VehicleOverview } from '@/domain/condition/computeCondition';
import type { Vehicle } from '@/domain/garage/vehicle';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useWindowClass } from '@/hooks/useLayout';
import { useLocalizer } from '@/hooks/useLocalizer';
import { describeCheckStatus } from '@/i18n/conditionText';
import { joinDetails } from '@/i18n/localizer';
import { describeAskingPrice, describeCheckSummary, describeModel } from '@/i18n/vehicleText';
import { colors, radii, sizes, spacing } from '@/theme/tokens';

import { VehiclePicture } from './VehiclePicture';
import { AppText, Caption, Paragraph } from '../common/AppText';
import { TouchableCard } from '../common/Card';
import { FadeInView } from '../common/FadeInView';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { StatusLabel } from '../common/Status';
import { StoredPhoto } from '../common/StoredPhoto';
import { Touchable } from '../common/Touchable';

/** From clear to a ground on which white text keeps its contrast over any photo. */
const CAPTION_GRADIENT = {
  colors: [`${colors.onLight}00`, `${colors.onLight}B8`, `${colors.onLight}E0`],
  locations: [0, 0.42, 1],
} as const;

function PhotoHeader({
  overview: { vehicle },
  photo,
}: {
  overview: VehicleOverview;
  photo: StoredImage;
}) {
  const { formatOdometer } = useLocalizer();
  const { isNarrow, isWide } = useWindowClass();
  const details = joinDetails(describeModel(vehicle), formatOdometer(vehicle));
  return (
    <View style={[styles.photoHeader, isNarrow && styles.narrowPhoto, isWide && styles.widePhoto]}>
      <StoredPhoto photo={photo} />
      <LinearGradient {...CAPTION_GRADIENT} style={styles.photoCaption}>
        <AppText variant="heading">{vehicle.nickname}</AppText>
        {details ? <Paragraph>{details}</Paragraph> : null}
      </LinearGradient>
    </View>
  );
}

function CompactHeader({ overview }: { overview: VehicleOverview }) {
  const localizer = useLocalizer();
  const { hasLargeText } = useWindowClass();
  const { vehicle } = overview;
  const model = describeModel(vehicle);
  const odometer = localizer.formatOdometer(vehicle);
  const price = describeAskingPrice(localizer, vehicle);
  return (
    <Row gap={spacing.cardGap} style={styles.compactHeader}>
      {!hasLargeText && <VehiclePicture overview={overview} style={styles.picture} />}
      <Column fill gap={0}>
        <AppText variant="subheading">{vehicle.nickname}</AppText>
        {model ? <Caption>{model}</Caption> : null}
        {odometer ? <Caption>{odometer}</Caption> : null}
        {price ? <AppText variant="bodyStrong">{price}</AppText> : null}
      </Column>
    </Row>
  );
}

function CheckResults({ overview: { condition } }: { overview: VehicleOverview }) {
  const localizer = useLocalizer();
  const { hasLargeText, isNarrow } = useWindowClass();
  return (
    <Row wrap gap={2} align="flex-start" style={styles.results}>
      {condition.applicableChecks.map((type) => {
        const { source } = condition[type];
        return (
          <Column key={type} gap={2} style={hasLargeText ? styles.wideCheck : styles.check}>
            <Caption>{localizer.t(`checks.${type}`)}</Caption>
            <StatusLabel
              {...describeCheckSummary(localizer, condition, type)}
              isCompact={isNarrow}
            />
            {source && <Caption>{localizer.formatRelativeDate(source.measuredAt)}</Caption>}
          </Column>
        );
      })}
    </Row>
  );
}

interface VehicleCardProps {
  overview: VehicleOverview;
  onShowActions: (vehicle: Vehicle) => void;
}

export const VehicleCard = memo(function VehicleCard({
  overview,
  onShowActions,
}: VehicleCardProps) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const navigation = useAppNavigation();
  const { vehicle, condition } = overview;
  const leadPhoto = vehicle.purpose === 'owned' ? vehicle.coverPhoto : null;
  const checkLabels = condition.applicableChecks.map((type) => {
    const status = describeCheckStatus(localizer, type, condition[type]).text;
    const summary = describeCheckSummary(localizer, condition, type).text;
    return joinDetails(`${t(`checks.${type}`)} ${status}`, summary !== status && summary);
  });

  return (
    <FadeInView>
      <TouchableCard
        aria-label={joinDetails(
          vehicle.nickname,
          describeModel(vehicle),
          localizer.formatOdometer(vehicle),
          describeAskingPrice(localizer, vehicle),
          ...checkLabels,
        )}
        onPress={() => navigation.navigate('VehicleDetail', { vehicleId: vehicle.id })}
        style={styles.card}
      >
        {leadPhoto ? (
          <PhotoHeader overview={overview} photo={leadPhoto} />
        ) : (
          <CompactHeader overview={overview} />
        )}
        <CheckResults overview={overview} />
      </TouchableCard>
      <Touchable
        aria-label={t('garage.actionsFor', { nickname: vehicle.nickname })}
        onPress={() => onShowActions(vehicle)}
        style={styles.actions}
      >
        <View style={leadPhoto && styles.actionsBackground}>
          <Icon name="ellipsis-vertical" size={18} color={colors.textSecondary} />
        </View>
      </Touchable>
    </FadeInView>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 0, padding: 0, overflow: 'hidden' },
  photoHeader: { flexGrow: 1, minHeight: 210, justifyContent: 'flex-end' },
  narrowPhoto: { minHeight: 184 },
  widePhoto: { minHeight: 260 },
  photoCaption: {
    paddingHorizontal: spacing.cardGap,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
  compactHeader: {
    flexGrow: 1,
    paddingTop: spacing.cardGap,
    paddingLeft: spacing.cardGap,
    paddingRight: sizes.touchTarget - spacing.sm,
  },
  picture: { width: '38%' },
  results: { padding: spacing.cardGap },
  check: { flex: 1 },
  wideCheck: { width: '100%' },
  actions: {
    position: 'absolute',
    top: spacing.xs,
    right: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  actionsBackground: { padding: 6, borderRadius: radii.pill, backgroundColor: colors.scrim },
});

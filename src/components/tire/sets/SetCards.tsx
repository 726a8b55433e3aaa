import { least } from 'd3-array';

import type { Vehicle } from '@/domain/garage/vehicle';
import type { SetOverview, TireState } from '@/domain/tire/tireOverview';
import type { NumberedSet, TireSeason } from '@/domain/tire/tireSets';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useWindowClass } from '@/hooks/useLayout';
import { useLocalizer } from '@/hooks/useLocalizer';
import { joinDetails } from '@/i18n/localizer';
import {
  describeAgeAdvice,
  describeSet,
  describeSource,
  describeTread,
  getSetName,
} from '@/i18n/tireSetText';
import { colors, spacing } from '@/theme/tokens';

import { AppText, Caption } from '../../common/AppText';
import { Card, TouchableCard } from '../../common/Card';
import { Icon, type IconName } from '../../common/Icon';
import { Column, Divider, Row, SplitRow } from '../../common/Layout';
import { StatusLabel } from '../../common/Status';
import { Touchable } from '../../common/Touchable';
import { TireLayout } from '../TireDiagram';

const SEASON_ICONS: Record<TireSeason, { name: IconName; color: string }> = {
  summer: { name: 'sunny-outline', color: colors.attention },
  allSeason: { name: 'partly-sunny-outline', color: colors.peach },
  winter: { name: 'snow-outline', color: colors.fair },
};

interface SetCardProps {
  vehicle: Vehicle;
  overview: SetOverview;
}

export function SetDiagram({ tires }: { tires: readonly TireState[] }) {
  const localizer = useLocalizer();
  const { isNarrow } = useWindowClass();
  return (
    <TireLayout
      carHeight={isNarrow ? 108 : 170}
      tires={tires.map((tire) => ({
        position: tire.position,
        depthMm: tire.reading?.minMm ?? null,
        status: describeTread(localizer, tire),
        detail: describeSource(localizer, tire),
      }))}
    />
  );
}

function SetHeading(props: {
  set: NumberedSet;
  locationText: string;
  locationColor: string;
  details: string;
}) {
  const localizer = useLocalizer();
  const { season } = props.set;
  return (
    <Row>
      <Column fill gap={spacing.xs}>
        <SplitRow>
          <Row>
            <Icon size={22} {...(season ? SEASON_ICONS[season] : { name: 'disc-outline' })} />
            <AppText variant="subheading">{getSetName(localizer, props.set)}</AppText>
          </Row>
          <AppText variant="captionStrong" color={props.locationColor}>
            {props.locationText}
          </AppText>
        </SplitRow>
        <Caption>{props.details}</Caption>
      </Column>
      <Icon name="chevron-forward" size={18} color={colors.textMuted} />
    </Row>
  );
}

export function MountedSetCard({ vehicle, overview, spare }: SetCardProps & { spare: TireState }) {
  const localizer = useLocalizer();
  const { t, formatDepth } = localizer;
  const navigation = useAppNavigation();
  const { set, tires, alertThresholdMm } = overview;
  const hasDetails = [set.name, set.season, set.size].some(Boolean);
  const details = joinDetails(
    describeSet(localizer, overview, vehicle.odoUnit),
    hasDetails
      ? t('tires.alertAt', { depth: formatDepth(alertThresholdMm) })
      : t('tires.addDetails'),
  );
  const ageAdvice = describeAgeAdvice(localizer, tires);
  const spareAgeAdvice = describeAgeAdvice(localizer, [spare]);

  return (
    <Card>
      <Touchable
        aria-label={joinDetails(getSetName(localizer, set), t('tires.mounted'), details)}
        onPress={() => navigation.navigate('TireSet', { vehicleId: vehicle.id, setId: set.id })}
      >
        <SetHeading
          set={set}
          locationText={t('tires.mounted')}
          locationColor={colors.accent}
          details={details}
        />
      </Touchable>
      <Divider />
      <SetDiagram tires={[...tires, spare]} />
      {ageAdvice && <StatusLabel {...ageAdvice} />}
      {spareAgeAdvice && (
        <StatusLabel
          {...spareAgeAdvice}
          text={joinDetails(t('tire.positions.spare'), spareAgeAdvice.text)}
        />
      )}
    </Card>
  );
}

export function StoredSetCard({ vehicle, overview }: SetCardProps) {
  const localizer = useLocalizer();
  const { t, formatDepth, formatRecentDate } = localizer;
  const navigation = useAppNavigation();
  const { set, tires, storedAt } = overview;
  const lowestTire = least(tires, ({ reading }) => reading?.minMm);
  const storageText =
    storedAt === null ? '' : t('tires.stored', { date: formatRecentDate(storedAt) });
  const details = joinDetails(
    lowestTire?.reading
      ? t('tires.lowest', { depth: formatDepth(lowestTire.reading.minMm) })
      : t('status.unchecked'),
    describeSet(localizer, overview, vehicle.odoUnit),
  );
  const hasTreadDefect = lowestTire?.defects.some(({ type }) => type === 'tread');
  const warnings = [
    lowestTire && hasTreadDefect ? describeTread(localizer, lowestTire) : null,
    describeAgeAdvice(localizer, tires),
  ].filter((warning) => warning !== null);

  return (
    <TouchableCard
      aria-label={joinDetails(
        getSetName(localizer, set),
        storageText,
        details,
        ...warnings.map(({ text }) => text),
      )}
      onPress={() => navigation.navigate('TireSet', { vehicleId: vehicle.id, setId: set.id })}
      style={{ gap: spacing.sm }}
    >
      <SetHeading
        set={set}
        locationText={storageText}
        locationColor={colors.textMuted}
        details={details}
      />
      {warnings.map((warning) => (
        <StatusLabel key={warning.text} {...warning} />
      ))}
    </TouchableCard>
  );
}

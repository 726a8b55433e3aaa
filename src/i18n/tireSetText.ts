import { differenceInYears } from 'date-fns/differenceInYears';

import { convertDistance, type DistanceUnit } from '@/domain/common/units';
import type { ManufactureDate } from '@/domain/tire/dotCode';
import { TIRE_POSITIONS } from '@/domain/tire/tire';
import type { TireChangeAction } from '@/domain/tire/tireChanges';
import { findOldestTire, type SetOverview, type TireState } from '@/domain/tire/tireOverview';
import { getManufacturedAt, type NumberedSet } from '@/domain/tire/tireSets';
import type { StatusText } from '@/theme/tones';

import { describeStatus } from './conditionText';
import { joinDetails, type Localizer } from './localizer';
import { describeSafety } from './tireText';

const DISTANCE_STEP = 100;

export function getSetName({ t }: Localizer, { name, season, number }: NumberedSet): string {
  return name ?? (season ? t(`tires.setNames.${season}`) : t('tires.numberedSet', { number }));
}

export function describeTread(localizer: Localizer, tire: TireState): StatusText {
  const { treadStatus, reading } = tire;
  if (treadStatus === 'outdated') return describeStatus(localizer, treadStatus);
  return describeSafety(
    localizer,
    reading
      ? { ...reading, ...(treadStatus === 'uncertain' && { status: treadStatus }) }
      : undefined,
  );
}

/** Returns how and when the tire was last measured; null when it never was. */
export function describeSource(localizer: Localizer, { reading }: TireState): string | null {
  if (!reading) return null;
  const method = localizer.t(`tire.methods.${reading.measurementMethod}`);
  return joinDetails(method, localizer.formatRelativeDate(reading.measuredAt));
}

function describeDistance(localizer: Localizer, overview: SetOverview, unit: DistanceUnit) {
  const stepCount = Math.floor(
    Math.round(convertDistance(overview.distanceKm, 'km', unit)) / DISTANCE_STEP,
  );
  if (stepCount === 0) return null;
  const distance = localizer.formatDistance(stepCount * DISTANCE_STEP, unit);
  return overview.isDistancePartial ? localizer.t('tires.atLeast', { distance }) : distance;
}

/** Returns the season that the name does not tell, the size, the year and the distance driven. */
export function describeSet(localizer: Localizer, overview: SetOverview, unit: DistanceUnit) {
  const { t } = localizer;
  const { name, season, size } = overview.set;
  const oldest = findOldestTire(overview.tires);
  return joinDetails(
    name && season && t(`tires.seasons.${season}`),
    size,
    oldest && t('tires.made', { year: oldest.tire.manufactureYear }),
    describeDistance(localizer, overview, unit),
  );
}

function getAgeYears(date: ManufactureDate): number {
  return differenceInYears(Date.now(), getManufacturedAt(date));
}

/** Returns null unless one of `tires` has an open age defect. */
export function describeAgeAdvice(
  { t }: Localizer,
  tires: readonly TireState[],
): StatusText | null {
  const oldest = findOldestTire(tires);
  if (!oldest?.advice) return null;
  const text = t(`tires.ageAdvice.${oldest.advice}`, { ageYears: getAgeYears(oldest.tire) });
  return { text, tone: 'attention' };
}

export function describeManufactureDate({ t }: Localizer, date: ManufactureDate): string {
  const count = getAgeYears(date);
  return joinDetails(
    t('tireSet.madeInWeek', { week: date.manufactureWeek, year: date.manufactureYear }),
    count === 0 ? t('tireSet.underOneYear') : t('tireSet.age', { count }),
  );
}

export function describeTireChange(
  localizer: Localizer,
  action: TireChangeAction,
  sets: readonly NumberedSet[],
): string {
  const { t, joinList } = localizer;
  switch (action.kind) {
    case 'rotation':
      return t('formats.labelAndText', {
        label: t('tireChange.kinds.rotation'),
        text: t(`tireChange.patterns.${action.pattern}.name`),
      });
    case 'replacement': {
      const positions = TIRE_POSITIONS.filter((position) => action.positions.includes(position));
      const names = joinList(positions.map((position) => t(`tire.shortPositions.${position}`)));
      return t('tireChange.newTires', { count: positions.length, positions: names });
    }
    case 'swap': {
      const set = sets.find(({ id }) => id === action.setId);
      return set ? t('tireChange.fitted', { name: getSetName(localizer, set) }) : '';
    }
  }
}

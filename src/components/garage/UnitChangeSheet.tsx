import { convertOdometer, type DistanceUnit, type OdometerReading } from '@/domain/common/units';
import { useLocalizer } from '@/hooks/useLocalizer';

import { BottomSheet } from '../common/BottomSheet';
import { ListCard } from '../common/Card';
import { IconTile } from '../common/Icon';
import { ListRow } from '../common/ListRow';

export interface UnitChange {
  odometer: number | null;
  isUnitCorrected: boolean;
}

interface UnitChangeSheetProps {
  reading: OdometerReading;
  newUnit: DistanceUnit;
  onChoose: (change: UnitChange) => void;
  onClose: () => void;
}

/** Asks whether a new unit converts the odometer, or corrects the unit that it was typed in. */
export function UnitChangeSheet({ reading, newUnit, onChoose, onClose }: UnitChangeSheetProps) {
  const { t, formatOdometer } = useLocalizer();
  const choices = [
    { key: 'convert', icon: 'swap-horizontal', odometer: convertOdometer(reading, newUnit) },
    { key: 'correct', icon: 'create-outline', odometer: reading.odometer },
  ] as const;
  return (
    <BottomSheet title={t('odometer.unitChange.title')} onClose={onClose}>
      <ListCard>
        {choices.map(({ key, icon, odometer }) => (
          <ListRow
            key={key}
            leading={<IconTile name={icon} />}
            title={t(`odometer.unitChange.${key}`, {
              value: formatOdometer({ odometer, odoUnit: newUnit }),
            })}
            subtitle={t(`odometer.unitChange.${key}Hint`, { value: formatOdometer(reading) })}
            onPress={() => onChoose({ odometer, isUnitCorrected: key === 'correct' })}
          />
        ))}
      </ListCard>
    </BottomSheet>
  );
}

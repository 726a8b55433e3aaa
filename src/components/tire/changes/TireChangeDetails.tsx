import { TIRE_POSITIONS } from '@/domain/tire/tire';
import { ROTATION_PATTERNS, type TireChangeAction } from '@/domain/tire/tireChanges';
import type { NumberedSet, TireSeason } from '@/domain/tire/tireSets';
import { useLocalizer } from '@/hooks/useLocalizer';
import { getSetName } from '@/i18n/tireSetText';

import { AppText, Paragraph } from '../../common/AppText';
import { Card } from '../../common/Card';
import { Chip, toggleSelection } from '../../common/Chip';
import { Row } from '../../common/Layout';
import { OptionList } from '../../common/OptionList';
import { SeasonPicker } from '../sets/SeasonPicker';

/** A swap fits one of `storedSets`, or a new set of `season`. */
interface SwapOptions {
  storedSets: readonly NumberedSet[];
  newSetId: string;
  season: TireSeason;
  onSeasonChange: (season: TireSeason) => void;
}

interface TireChangeDetailsProps {
  change: TireChangeAction;
  swap: SwapOptions;
  onChange: (change: TireChangeAction) => void;
}

export function TireChangeDetails({ change, swap, onChange }: TireChangeDetailsProps) {
  const localizer = useLocalizer();
  const { t } = localizer;
  switch (change.kind) {
    case 'rotation':
      return (
        <OptionList
          label={t('tireChange.pattern')}
          options={ROTATION_PATTERNS.map((value) => ({
            value,
            label: t(`tireChange.patterns.${value}.name`),
            description: t(`tireChange.patterns.${value}.description`),
          }))}
          value={change.pattern}
          onChange={(pattern) => onChange({ ...change, pattern })}
        />
      );
    case 'replacement':
      return (
        <Card>
          <AppText variant="bodyStrong">{t('tireChange.choosePositions')}</AppText>
          <Row wrap>
            {TIRE_POSITIONS.map((position) => (
              <Chip
                key={position}
                label={t(`tire.positions.${position}`)}
                isSelected={change.positions.includes(position)}
                onPress={() =>
                  onChange({ ...change, positions: toggleSelection(change.positions, position) })
                }
              />
            ))}
          </Row>
        </Card>
      );
    case 'swap':
      return (
        <>
          <Paragraph>{t('tireChange.chooseSet')}</Paragraph>
          <OptionList
            label={t('tireChange.chooseSet')}
            options={[
              ...swap.storedSets.map((set) => ({
                value: set.id,
                label: getSetName(localizer, set),
                description: t('tireChange.storedSet'),
              })),
              {
                value: swap.newSetId,
                label: t('tireChange.newSet'),
                description: t('tireChange.newSetHint'),
              },
            ]}
            value={change.setId}
            onChange={(setId) => onChange({ ...change, setId })}
          />
          {change.setId === swap.newSetId && (
            <SeasonPicker season={swap.season} onChange={swap.onSeasonChange} />
          )}
        </>
      );
  }
}

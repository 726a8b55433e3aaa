import { useTranslation } from 'react-i18next';

import { TIRE_POSITIONS } from '@/domain/tire/tire';
import { ROTATION_PATTERNS, type TireChangeAction } from '@/domain/tire/tireChanges';

import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Chip, toggleSelection } from '../common/Chip';
import { Row } from '../common/Layout';
import { OptionList } from '../common/OptionList';
import { Notice } from '../common/Status';

interface TireChangeDetailsProps {
  change: TireChangeAction;
  hasStoredSet: boolean;
  onChange: (change: TireChangeAction) => void;
}

export function TireChangeDetails({ change, hasStoredSet, onChange }: TireChangeDetailsProps) {
  const { t } = useTranslation();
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
        <Notice
          tone="fair"
          text={t(hasStoredSet ? 'tireChange.laterSwap' : 'tireChange.firstSwap')}
        />
      );
  }
}

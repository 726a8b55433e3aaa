import { useTranslation } from 'react-i18next';

import { ROAD_POSITIONS, TIRE_POSITIONS } from '@/domain/tire';
import {
  ROTATION_PATTERNS,
  TIRE_CHANGE_KINDS,
  type TireChange,
  type TireChangeKind,
} from '@/domain/tireMounts';

import { TireChangeDiagram } from './TireChangeDiagram';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Chip, toggleSelection } from '../common/Chip';
import { Column, Row } from '../common/Layout';
import { OptionList } from '../common/OptionList';
import { SegmentedControl } from '../common/SegmentedControl';
import { Notice } from '../common/Status';

export const DEFAULT_TIRE_CHANGES: Record<TireChangeKind, TireChange> = {
  rotation: { kind: 'rotation', pattern: 'frontToRear' },
  replacement: { kind: 'replacement', positions: [...ROAD_POSITIONS] },
  swap: { kind: 'swap' },
};

interface TireChangePickerProps {
  change: TireChange;
  hasStoredSet: boolean;
  onChange: (change: TireChange) => void;
}

export function TireChangePicker({ change, hasStoredSet, onChange }: TireChangePickerProps) {
  const { t } = useTranslation();
  return (
    <>
      <SegmentedControl
        isDense
        label={t('tireChange.kind')}
        segments={TIRE_CHANGE_KINDS.map((value) => ({
          value,
          label: t(`tireChange.kinds.${value}`),
        }))}
        value={change.kind}
        onChange={(kind) => onChange(DEFAULT_TIRE_CHANGES[kind])}
      />
      <Column align="center">
        <TireChangeDiagram change={change} />
      </Column>
      {change.kind === 'rotation' && (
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
      )}
      {change.kind === 'replacement' && (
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
      )}
      {change.kind === 'swap' && (
        <Notice
          tone="fair"
          text={t(hasStoredSet ? 'tireChange.laterSwap' : 'tireChange.firstSwap')}
        />
      )}
    </>
  );
}

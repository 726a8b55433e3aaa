import { useTranslation } from 'react-i18next';

import { ROAD_POSITIONS } from '@/domain/tire/tire';
import { TIRE_CHANGE_KINDS, type TireChange, type TireChangeKind } from '@/domain/tire/tireMounts';

import { TireChangeDiagram } from './TireChangeDiagram';
import { Column } from '../common/Layout';
import { SegmentedControl } from '../common/SegmentedControl';

export const DEFAULT_TIRE_CHANGES: Record<TireChangeKind, TireChange> = {
  rotation: { kind: 'rotation', pattern: 'frontToRear' },
  replacement: { kind: 'replacement', positions: [...ROAD_POSITIONS] },
  swap: { kind: 'swap' },
};

interface TireChangePickerProps {
  change: TireChange;
  onChange: (change: TireChange) => void;
}

export function TireChangePicker({ change, onChange }: TireChangePickerProps) {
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
    </>
  );
}

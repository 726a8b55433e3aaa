import { useTranslation } from 'react-i18next';

import { type TireChangeAction } from '@/domain/tire/tireChanges';

import { TireChangeDiagram } from './TireChangeDiagram';
import { Column } from '../../common/Layout';
import { SegmentedControl } from '../../common/SegmentedControl';

interface TireChangePickerProps {
  /** The action that each kind starts with. */
  choices: readonly TireChangeAction[];
  change: TireChangeAction;
  onChange: (change: TireChangeAction) => void;
}

export function TireChangePicker({ choices, change, onChange }: TireChangePickerProps) {
  const { t } = useTranslation();
  return (
    <>
      <SegmentedControl
        isDense
        label={t('tireChange.kind')}
        segments={choices.map(({ kind: value }) => ({
          value,
          label: t(`tireChange.kinds.${value}`),
        }))}
        value={change.kind}
        onChange={(kind) => onChange(choices.find((choice) => choice.kind === kind) ?? change)}
      />
      <Column align="center">
        <TireChangeDiagram change={change} />
      </Column>
    </>
  );
}

import { useController, type Control } from 'react-hook-form';

import {
  DISTANCE_UNITS,
  convertOdometer,
  type DistanceUnit,
  type OdometerReading,
} from '@/domain/common/units';
import type { OdometerFormValues } from '@/domain/input/formSchemas';
import { useLocalizer } from '@/hooks/useLocalizer';

import { Column, Row } from '../common/Layout';
import { SegmentedControl } from '../common/SegmentedControl';
import { TextField } from '../common/TextField';

interface OdometerFieldProps<Values extends OdometerFormValues, Output> {
  control: Control<Values, unknown, Output>;
  label: string;
  /** Shown as a hint while the field is empty. */
  lastReading?: OdometerReading;
  /** The hint when there is no last reading. */
  placeholder?: string;
  /** Shows the unit as text instead of a selector. */
  isUnitFixed?: boolean;
  /** Receives a selected unit instead of the form. */
  onUnitRequest?: (unit: DistanceUnit) => void;
}

export function OdometerField<Values extends OdometerFormValues, Output>(
  props: OdometerFieldProps<Values, Output>,
) {
  const { t, language } = useLocalizer();
  const { label, lastReading, isUnitFixed, placeholder = t('odometer.example') } = props;
  // `Control` is invariant in its values, although every such form has these two fields.
  const control = props.control as unknown as Control<OdometerFormValues, unknown, Output>;
  const { value: unit, onChange: setUnit } = useController({ control, name: 'odoUnit' }).field;
  const lastValue = lastReading && convertOdometer(lastReading, unit)?.toLocaleString(language);

  return (
    <Row align="flex-start">
      <Column fill>
        <TextField
          control={control}
          name="odometer"
          label={isUnitFixed ? `${label} (${t(`units.${unit}`)})` : label}
          icon={isUnitFixed ? undefined : 'speedometer-outline'}
          inputMode="numeric"
          placeholder={lastValue ? t('odometer.lastHint', { value: lastValue }) : placeholder}
        />
      </Column>
      {!isUnitFixed && (
        <SegmentedControl
          label={t('odometer.unit')}
          segments={DISTANCE_UNITS.map((value) => ({ value, label: t(`units.${value}`) }))}
          value={unit}
          onChange={props.onUnitRequest ?? setUnit}
          isDense
          isInline
        />
      )}
    </Row>
  );
}

import { useController } from 'react-hook-form';

import { createGaugeFormSchema } from '@/domain/input/formSchemas';
import {
  TREAD_ZONES,
  type TirePosition,
  type TreadDepths,
  type TreadZone,
} from '@/domain/tire/tire';
import { createGaugeMeasurement, type ManualMeasurement } from '@/domain/tire/tireReading';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useMeasurementTime } from '@/hooks/useMeasurementTime';
import { useSchemaForm } from '@/hooks/useSchemaForm';

import { DepthUnitPicker } from './DepthUnitPicker';
import { MeasuringGuide } from './MeasuringGuide';
import { FormSheet } from '../common/FormSheet';
import { TextField } from '../common/TextField';

interface GaugeSheetProps {
  position: TirePosition;
  initialDepths?: TreadDepths | null;
  onSave: (measurement: ManualMeasurement) => unknown;
  onClose: () => void;
}

export function GaugeSheet({ position, initialDepths, onSave, onClose }: GaugeSheetProps) {
  const { t, depthUnit, formatDepthValue } = useLocalizer();
  const getMeasurementTime = useMeasurementTime();
  const getInitialText = (zone: TreadZone) =>
    initialDepths ? formatDepthValue(initialDepths[`${zone}Mm`]) : '';
  const { control, formState, handleSubmit } = useSchemaForm(createGaugeFormSchema, {
    depthUnit,
    inner: getInitialText('inner'),
    center: getInitialText('center'),
    outer: getInitialText('outer'),
  });
  const { value: unit, onChange: setUnit } = useController({ control, name: 'depthUnit' }).field;

  const submitForm = handleSubmit(async (depths) => {
    await onSave(createGaugeMeasurement(position, depths, getMeasurementTime()));
    onClose();
  });

  return (
    <FormSheet
      title={t('gauge.title', { position: t(`tire.positions.${position}`) })}
      instructions={<MeasuringGuide />}
      isDirty={formState.isDirty}
      onSave={submitForm}
      onClose={onClose}
    >
      <DepthUnitPicker value={unit} onChange={setUnit} />
      {TREAD_ZONES.map((zone) => (
        <TextField
          key={zone}
          control={control}
          name={zone}
          label={t(`tire.zones.${zone}`)}
          unit={t(`units.${unit}`)}
          inputMode="decimal"
        />
      ))}
    </FormSheet>
  );
}
